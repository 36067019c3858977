import {useEffect, useState} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {useReduceMotion} from '../hooks/useReduceMotion';
import {spacing} from '../theme';

const PULSE_DURATION_MS = 1400;

export default function SkeletonGroup({style, children}) {
  const isMotionReduced = useReduceMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const pulse = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, phase]);

  const opacity = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.55, 1],
  });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, {opacity}, style]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexShrink: 1,
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
  },
});
