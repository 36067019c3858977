import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../theme';

export default function ProgressBar({
  value,
  max,
  label,
  color = 'primary',
  style,
}) {
  const percentage =
    max > 0 ? Math.min(100, Math.max(0, (value / max) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.track, style]}>
      <View
        style={[
          styles.fill,
          {width: `${percentage}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.round,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
  fill: {height: '100%', borderRadius: radii.round},
});
