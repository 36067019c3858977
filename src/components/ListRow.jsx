import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {DIMMED_OPACITY, sizes, spacing} from '../theme';
import AppText from './AppText';
import Icon from './Icon';

/** `subtitle` is one line or an array of lines. */
export default function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive = false,
  isDisabled = false,
  isDimmed = false,
  hasChevron = Boolean(onPress) && !trailing,
  numberOfLines,
  label,
  style,
  children,
  ...pressableProps
}) {
  const subtitleLines = [subtitle].flat().filter(Boolean);
  const titleColor = isDestructive ? 'error' : 'text';
  const content = (
    <View style={[styles.row, isDimmed && styles.dimmed, style]}>
      {icon && <Icon name={icon} size={22} color={titleColor} />}
      {leading}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={titleColor}
          numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {subtitleLines.map((line, index) => (
          <AppText
            key={index}
            variant="caption"
            color="textSecondary"
            numberOfLines={numberOfLines}>
            {line}
          </AppText>
        ))}
        {children && <View style={styles.details}>{children}</View>}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      {hasChevron && (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      )}
    </View>
  );

  if (!onPress) {
    return content;
  }
  return (
    <TouchableRipple
      role="button"
      aria-label={label ?? [title, ...subtitleLines].join(', ')}
      disabled={isDisabled}
      onPress={onPress}
      {...pressableProps}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  dimmed: {opacity: DIMMED_OPACITY},
  text: {flex: 1},
  details: {marginTop: 6, gap: spacing.xs},
  trailing: {maxWidth: '50%'},
});
