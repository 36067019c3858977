import {Animated, StyleSheet, View} from 'react-native';
import {IconDisc} from '../../components';
import {useTransitionValue} from '../../hooks/useTransitionValue';
import {durations} from '../../theme';

const SIZE = 36;

/** An outlined heart. While `isActive`, a solid one grows over it with a small overshoot. */
export default function HeartIndicator({isActive}) {
  const progress = useTransitionValue(isActive, {duration: durations.long});
  const scale = progress.interpolate({
    inputRange: [0, 0.75, 1],
    outputRange: [0.4, 1.3, 1],
  });

  return (
    <View>
      <IconDisc icon="heart-outline" size={SIZE} />
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {opacity: progress, transform: [{scale}]},
        ]}>
        <IconDisc icon="heart" tone="match" isSolid size={SIZE} />
      </Animated.View>
    </View>
  );
}
