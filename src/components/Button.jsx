import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import PressableScale from './PressableScale';
import Spinner from './Spinner';

const VARIANTS = {
  primary: {background: 'primary', content: 'onPrimary'},
  secondary: {background: 'surfaceVariant', content: 'primary'},
  accent: {background: 'accent', content: 'text'},
  match: {background: 'match', content: 'onPrimary'},
  onNavy: {background: 'primaryRaised', content: 'onPrimary'},
  light: {background: 'surface', content: 'matchText'},
  destructive: {background: 'error', content: 'onPrimary'},
  text: {background: 'transparent', content: 'primary'},
  textOnNavy: {background: 'transparent', content: 'onPrimary'},
  textDestructive: {background: 'transparent', content: 'error'},
};

// A disabled label can carry information ("Opens to all on 11 Feb"), so it keeps AA contrast.
const DISABLED_PALETTE = {
  background: 'surfaceVariant',
  content: 'textSecondary',
};
const DIMMED_VARIANTS = ['onNavy', 'text', 'textOnNavy', 'textDestructive'];

/** Ignores presses while `isLoading` and while a promise returned by `onPress` is pending. */
export default function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}) {
  const isPressPending = useRef(false);
  const isDimmed = isDisabled && DIMMED_VARIANTS.includes(variant);
  const {background, content} =
    isDisabled && !isDimmed ? DISABLED_PALETTE : VARIANTS[variant];

  async function handlePress() {
    if (isPressPending.current) {
      return;
    }
    isPressPending.current = true;
    try {
      await onPress();
    } finally {
      isPressPending.current = false;
    }
  }

  return (
    <PressableScale
      label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      isDimmed={isDimmed}
      onPress={handlePress}
      style={[
        styles.button,
        size === 'small' && styles.small,
        {backgroundColor: colors[background]},
        style,
      ]}>
      {isLoading && <Spinner aria-hidden color={content} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={content} />}
      <AppText
        variant={size === 'small' ? 'bodyStrong' : 'button'}
        color={content}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  small: {minHeight: sizes.touchTarget},
  label: {flexShrink: 1},
});
