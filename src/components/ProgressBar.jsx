import {StyleSheet, View} from 'react-native';
import {ProgressBar as PaperProgressBar} from 'react-native-paper';
import {colors, radii} from '../theme';

/** The wrapper is the accessible element, because Paper's bar always reports itself as busy. */
export default function ProgressBar({
  value,
  max,
  label,
  color = 'primary',
  style,
}) {
  const progress = max > 0 ? Math.min(1, Math.max(0, value / max)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.bar, style]}>
      <PaperProgressBar
        aria-hidden
        progress={progress}
        color={colors[color]}
        style={styles.bar}
        fillStyle={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: radii.round},
});
