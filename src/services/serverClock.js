import AsyncStorage from '@react-native-async-storage/async-storage';

// The offset belongs to the phone, so it outlasts a sign-out.
const OFFSET_KEY = 'wellmet.clockOffsetMs';

let offsetMs = 0;

/** Return the server's current time in epoch milliseconds. */
export function getServerTime() {
  return Date.now() + offsetMs;
}

/**
 * The server read `serverTimeMs` between `requestTimeMs`, on the phone's clock, and now.
 * An offset that fits that interval is kept, so a response that was slow, or that waited
 * while the phone slept, does not set the clock back.
 */
export function setServerTime(serverTimeMs, requestTimeMs = Date.now()) {
  const minOffsetMs = serverTimeMs - Date.now();
  const maxOffsetMs = serverTimeMs - requestTimeMs;
  if (offsetMs < minOffsetMs || offsetMs > maxOffsetMs) {
    // The lower bound never runs ahead, so a refetch at a deadline finds it passed.
    offsetMs = minOffsetMs;
    // Without a saved offset, an offline launch uses the phone's clock.
    AsyncStorage.setItem(OFFSET_KEY, String(offsetMs)).catch(() => {});
  }
}

/** Load the last known offset, for a launch without a connection. */
export async function restoreServerClock() {
  offsetMs = Number(await AsyncStorage.getItem(OFFSET_KEY)) || 0;
}
