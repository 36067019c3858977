import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import Pill from './Pill';

export default function SegmentedPills({
  label,
  options,
  value,
  onChange,
  style,
}) {
  return (
    <View role="tablist" aria-label={label} style={[styles.row, style]}>
      {options.map(option => (
        <Pill
          key={option.value}
          role="tab"
          label={option.label}
          accessibilityLabel={
            option.badgeCount
              ? `${option.label}, ${option.badgeCount}`
              : option.label
          }
          badgeCount={option.badgeCount}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[
            styles.segment,
            option.badgeCount > 0 && styles.badgedSegment,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  segment: {flex: 1, paddingHorizontal: spacing.xs},
  badgedSegment: {minWidth: 98},
});
