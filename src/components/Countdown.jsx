import {useEffect, useEffectEvent} from 'react';
import {
  getRemainingMs,
  useCountdown,
  useHasPassed,
} from '../hooks/useCountdown';
import {formatTimeLeft} from '../utils/duration';
import AppText from './AppText';

/** `children(text, remainingMs)`, when given, replaces the default text element. */
export default function Countdown({
  until,
  format = formatTimeLeft,
  onExpire,
  children,
  ...textProps
}) {
  const text = useCountdown(until, format);
  const hasExpired = useHasPassed(until);
  const notifyExpiry = useEffectEvent(() => onExpire?.());

  useEffect(() => {
    if (hasExpired) {
      notifyExpiry();
    }
  }, [hasExpired]);

  if (children) {
    return children(text, getRemainingMs(until));
  }
  return (
    <AppText role="timer" {...textProps}>
      {text}
    </AppText>
  );
}
