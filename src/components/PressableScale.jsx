import {useState} from 'react';
import {Animated, Pressable} from 'react-native';
import {useReduceMotion} from '../hooks/useReduceMotion';
import {interpolateProgress} from '../hooks/useTransitionValue';
import {DIMMED_OPACITY, durations} from '../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export default function PressableScale({
  label,
  role = 'button',
  isDisabled = false,
  isDimmed = false,
  pressedScale = 0.97,
  style,
  ...pressableProps
}) {
  const isMotionReduced = useReduceMotion();
  const [pressProgress] = useState(() => new Animated.Value(0));

  function animatePress(toValue) {
    Animated.timing(pressProgress, {
      toValue,
      duration: durations.short,
      useNativeDriver: true,
    }).start();
  }

  const feedbackStyle = {
    opacity: interpolateProgress(
      pressProgress,
      isDimmed ? DIMMED_OPACITY : 1,
      0.8,
    ),
    transform: [
      {
        scale: interpolateProgress(
          pressProgress,
          1,
          isMotionReduced ? 1 : pressedScale,
        ),
      },
    ],
  };

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, feedbackStyle]}
      {...pressableProps}
    />
  );
}
