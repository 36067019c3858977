import {timeoutManager} from '@tanstack/react-query';

const timers = [];

timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    timers.push(setTimeout(callback, delayMs));
    return timers.at(-1);
  },
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});

/** Cancel React Query's timeouts, so that a throttled save cannot reach the next test's storage. */
export function clearQueryTimers() {
  timers.splice(0).forEach(timer => clearTimeout(timer));
}
