import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  formatTimeLeft,
  formatTimer,
} from '../../src/utils/duration';

test.each([
  [7 * DAY_MS - 1, '6 days'],
  [DAY_MS, '1 day'],
  [DAY_MS - 1, '23\u00a0h'],
  [HOUR_MS - 1, '59\u00a0min'],
  [1, '1\u00a0min'],
])('formatTimeLeft formats %i ms as %s', (remainingMs, expected) => {
  expect(formatTimeLeft(remainingMs)).toBe(expected);
});

test.each([
  [10 * MINUTE_MS, '10:00'],
  [HOUR_MS + 63_000, '1:01:03'],
  [1, '0:01'],
  [-5000, '0:00'],
])('formatTimer formats %i ms as %s', (remainingMs, expected) => {
  expect(formatTimer(remainingMs)).toBe(expected);
});
