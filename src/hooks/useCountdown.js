import {useSyncExternalStore} from 'react';
import {getServerTime} from '../services/serverClock';

// Shorter than a second, so that timer drift never skips a displayed second.
const TICK_INTERVAL_MS = 250;

const tickListeners = new Set();
let tickTimer = null;

function subscribeToTicks(listener) {
  if (tickListeners.size === 0) {
    tickTimer = setInterval(
      () => tickListeners.forEach(notifyListener => notifyListener()),
      TICK_INTERVAL_MS,
    );
  }
  tickListeners.add(listener);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) {
      clearInterval(tickTimer);
    }
  };
}

export function getRemainingMs(instant) {
  return Math.max(0, new Date(instant).getTime() - getServerTime());
}

/** Returns `format(remainingMs)`, a string, and re-renders only when it changes. */
export function useCountdown(until, format) {
  return useSyncExternalStore(subscribeToTicks, () =>
    format(getRemainingMs(until)),
  );
}

/** Returns whether the server clock has reached `instant`; false when `instant` is null. */
export function useHasPassed(instant) {
  return useSyncExternalStore(
    subscribeToTicks,
    () => Boolean(instant) && getRemainingMs(instant) === 0,
  );
}
