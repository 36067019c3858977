import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, sizes, spacing} from '../theme';
import AppText from './AppText';
import BackButton from './BackButton';
import Wallpaper from './Wallpaper';

/** `center` replaces the title. `children` go below the title row. */
export default function PatternHeader({
  title,
  isLarge = false,
  hasBack = !isLarge,
  onBack,
  left,
  center,
  right,
  isTransparent = false,
  style,
  children,
}) {
  const {top} = useSafeAreaInsets();
  const leftControl = left ?? (hasBack && <BackButton onPress={onBack} />);
  return (
    <View
      style={[
        styles.header,
        !isTransparent && styles.filled,
        {paddingTop: top + spacing.sm},
        style,
      ]}>
      <StatusBar barStyle="light-content" />
      {!isTransparent && <Wallpaper />}
      <View style={styles.row}>
        {(leftControl || !isLarge) && (
          <View style={styles.side}>{leftControl}</View>
        )}
        <View style={styles.center}>
          {center ?? (
            <AppText
              role="heading"
              variant={isLarge ? 'display' : 'heading'}
              color="onPrimary"
              align={isLarge ? 'left' : 'center'}
              numberOfLines={isLarge ? undefined : 2}
              maxFontSizeMultiplier={1.5}>
              {title}
            </AppText>
          )}
        </View>
        <View style={styles.side}>{right}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  filled: {
    overflow: 'hidden',
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.primary,
  },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  side: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  center: {flex: 1, paddingHorizontal: spacing.xs},
});
