import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Screen, ScrollContent} from '../../components';
import {colors, radii, spacing} from '../../theme';

/** A navy page with `hero` above a white panel that holds `children`. */
export default function SignInLayout({header, hero, children}) {
  const insets = useSafeAreaInsets();

  return (
    <Screen variant="navy" header={header}>
      <ScrollContent
        bounces={false}
        showsVerticalScrollIndicator={false}
        style={!header && {marginTop: insets.top}}
        contentStyle={styles.content}>
        <View style={styles.hero}>{hero}</View>
        <View
          style={[styles.panel, {paddingBottom: insets.bottom + spacing.md}]}>
          {children}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: 0, padding: 0, paddingBottom: 0},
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
