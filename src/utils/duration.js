import {formatCount, NO_BREAK_SPACE} from './text';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Rounds down to the largest whole unit, with a minimum of "1 min". */
export function formatTimeLeft(remainingMs) {
  if (remainingMs >= DAY_MS) {
    return formatCount(Math.floor(remainingMs / DAY_MS), 'day');
  }
  if (remainingMs >= HOUR_MS) {
    return `${Math.floor(remainingMs / HOUR_MS)}${NO_BREAK_SPACE}h`;
  }
  const minuteCount = Math.max(1, Math.floor(remainingMs / MINUTE_MS));
  return `${minuteCount}${NO_BREAK_SPACE}min`;
}

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** "9:42" or "1:59:03". Rounds up, so "0:00" appears only when no time remains. */
export function formatTimer(remainingMs) {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}
