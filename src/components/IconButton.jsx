import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from '../theme';
import CountBadge from './CountBadge';
import Icon from './Icon';
import PressableScale from './PressableScale';

const VARIANTS = {
  onNavy: {background: 'primaryRaised', content: 'onPrimary'},
  surface: {background: 'surface', content: 'text'},
  neutral: {background: 'surfaceVariant', content: 'primary'},
  primary: {background: 'primary', content: 'onPrimary'},
  match: {background: 'match', content: 'onPrimary'},
};

export default function IconButton({
  icon,
  variant = 'onNavy',
  badgeCount = 0,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const {background, content} = VARIANTS[variant];
  return (
    <PressableScale
      pressedScale={0.9}
      isDisabled={isDisabled}
      isDimmed={isDisabled}
      style={[styles.button, {backgroundColor: colors[background]}, style]}
      {...pressableProps}>
      <Icon name={icon} size={22} color={content} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  badge: {position: 'absolute', top: -3, right: -3},
});
