import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';
import AppText from '../AppText';
import CountBadge from '../CountBadge';
import Icon from '../Icon';
import PressableScale from '../PressableScale';

const STATE_PROP_BY_ROLE = {
  button: 'aria-selected',
  tab: 'aria-selected',
  radio: 'aria-checked',
  checkbox: 'aria-checked',
};

export default function Pill({
  label,
  accessibilityLabel = label,
  isSelected = false,
  role = 'button',
  trailingIcon,
  badgeCount,
  style,
  ...pressableProps
}) {
  const contentColor = isSelected ? 'onPrimary' : 'text';
  const stateProps = {[STATE_PROP_BY_ROLE[role]]: isSelected};
  return (
    <PressableScale
      role={role}
      label={accessibilityLabel}
      style={[styles.pill, isSelected && styles.selected, style]}
      {...stateProps}
      {...pressableProps}>
      <AppText
        variant="pill"
        color={contentColor}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
      <CountBadge count={badgeCount} />
      {trailingIcon && (
        <Icon name={trailingIcon} size={16} color={contentColor} />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  label: {flexShrink: 1},
});
