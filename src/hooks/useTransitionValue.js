import {useEffect, useRef, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {durations} from '../theme';
import {useReduceMotion} from './useReduceMotion';

/** Returns an Animated.Value that moves to 1 while `isActive` and to 0 otherwise. */
export function useTransitionValue(
  isActive,
  {duration = durations.medium, isAnimatedOnMount = false} = {},
) {
  const isMotionReduced = useReduceMotion();
  const target = isActive ? 1 : 0;
  const previousTarget = useRef(isAnimatedOnMount ? 0 : target);
  const [progress] = useState(() => new Animated.Value(previousTarget.current));

  useEffect(() => {
    if (previousTarget.current === target) {
      return;
    }
    previousTarget.current = target;
    Animated.timing(progress, {
      toValue: target,
      duration: isMotionReduced ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [duration, isMotionReduced, progress, target]);

  return progress;
}

/** Maps a 0..1 `progress` value to the range `from`..`to`. */
export function interpolateProgress(progress, from, to) {
  return progress.interpolate({inputRange: [0, 1], outputRange: [from, to]});
}
