import {Animated, StyleSheet, View} from 'react-native';
import {
  interpolateProgress,
  useTransitionValue,
} from '../hooks/useTransitionValue';
import {colors, durations, radii} from '../theme';
import ListRow from './ListRow';

const THUMB_TRAVEL = 20;

/** The whole row is the switch, so it is one touch target and one screen reader stop. */
export default function ToggleRow({
  title,
  value,
  onValueChange,
  isDisabled = false,
  ...rowProps
}) {
  const progress = useTransitionValue(value, {duration: durations.short});
  const translateX = interpolateProgress(progress, 0, THUMB_TRAVEL);
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={title}
      label={title}
      accessibilityHint={rowProps.subtitle}
      isDisabled={isDisabled}
      isDimmed={isDisabled}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, {transform: [{translateX}]}]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.outlineStrong,
  },
  activeTrack: {backgroundColor: colors.primary},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
