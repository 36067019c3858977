import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing, tones} from '../theme';
import AppText from './AppText';
import Icon from './Icon';

export default function Chip({
  label,
  icon,
  tone = 'neutral',
  numberOfLines,
  style,
  children,
}) {
  const {container, content} = tones[tone];
  return (
    <View style={[styles.chip, {backgroundColor: colors[container]}, style]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <AppText
        variant="chip"
        color={content}
        numberOfLines={numberOfLines}
        style={styles.label}>
        {label ?? children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 28,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  label: {flexShrink: 1},
});
