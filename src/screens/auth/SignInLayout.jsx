import {useEffect, useRef} from 'react';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Screen} from '../../components';
import {colors, radii, spacing} from '../../theme';

/** A navy page with `hero` above a white panel that holds `children`. */
export default function SignInLayout({header, hero, children}) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealPanel);
    return () => subscription.remove();
  }, []);

  // iOS resizes the page before keyboardDidShow, and Android after it.
  function revealPanel() {
    if (Keyboard.isVisible()) {
      scrollViewRef.current.scrollToEnd();
    }
  }

  return (
    <Screen variant="navy" header={header}>
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        onLayout={revealPanel}
        style={!header && {marginTop: insets.top}}
        contentContainerStyle={styles.content}>
        <View style={styles.hero}>{hero}</View>
        <View
          style={[styles.panel, {paddingBottom: insets.bottom + spacing.md}]}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    overflow: 'hidden',
  },
  panel: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
