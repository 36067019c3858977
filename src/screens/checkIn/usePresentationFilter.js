import {useState} from 'react';

/** A code must be out of view for this long to count as presented again. */
export const PRESENTATION_GAP_MS = 2000;

/** Returns a handler for the camera's frames that calls `onPresented` once per presentation. */
export function usePresentationFilter(onPresented) {
  // Per code, because two tickets in view are reported alternately.
  const [lastSeenTimes] = useState(() => new Map());

  return function handleFrame(code) {
    const now = Date.now();
    const elapsedMs = now - (lastSeenTimes.get(code) ?? -Infinity);
    lastSeenTimes.set(code, now);
    if (elapsedMs >= PRESENTATION_GAP_MS) {
      onPresented(code);
    }
  };
}
