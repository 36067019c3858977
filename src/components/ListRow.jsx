import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import PressableScale from './PressableScale';

/** `subtitle` is one line or an array of lines. */
export default function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive = false,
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
    <>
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
    </>
  );

  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <PressableScale
      label={label ?? [title, ...subtitleLines].join(', ')}
      onPress={onPress}
      pressedScale={0.985}
      style={[styles.row, style]}
      {...pressableProps}>
      {content}
    </PressableScale>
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
  text: {flex: 1},
  details: {marginTop: 6, gap: spacing.xs},
  trailing: {maxWidth: '50%'},
});
