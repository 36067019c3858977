// Smaller differences are network latency, and would make countdowns jitter.
const TOLERANCE_MS = 1000;

let offsetMs = 0;

/** Return the server's current time in epoch milliseconds. */
export function getServerTime() {
  return Date.now() + offsetMs;
}

export function setServerTime(serverTimeMs) {
  if (Math.abs(serverTimeMs - getServerTime()) > TOLERANCE_MS) {
    offsetMs = serverTimeMs - Date.now();
  }
}
