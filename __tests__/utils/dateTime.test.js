import {
  formatDateTime,
  formatFullDate,
  formatTimeOfDay,
  formatTimeRange,
  toInstant,
  toWallClock,
} from '../../src/utils/dateTime';

test.each([
  ['2027-02-11T19:30:00Z', 'Europe/London', 'Thu 11 Feb, 7:30\u00a0pm'],
  ['2027-07-01T23:30:00Z', 'Europe/London', 'Fri 2 Jul, 12:30\u00a0am'],
  ['2027-02-11T19:30:00Z', 'America/New_York', 'Thu 11 Feb, 2:30\u00a0pm'],
])('formatDateTime shows %s in %s as %s', (instant, timeZone, expected) => {
  expect(formatDateTime(instant, timeZone)).toBe(expected);
});

test('formatTimeRange spans midnight', () => {
  expect(
    formatTimeRange(
      '2027-02-13T21:00:00Z',
      '2027-02-14T01:00:00Z',
      'Europe/London',
    ),
  ).toBe('9:00\u00a0pm – 1:00\u00a0am');
});

test('formatFullDate keeps the day of a date without a zone', () => {
  expect(formatFullDate('2009-03-04')).toBe('4 March 2009');
});

test('formatTimeOfDay converts a 24-hour time', () => {
  expect(formatTimeOfDay('00:05')).toBe('12:05\u00a0am');
});

test.each([
  ['2027-03-20T19:30', '2027-03-20T19:30:00.000Z'],
  ['2027-04-03T19:30', '2027-04-03T18:30:00.000Z'],
])(
  'toInstant applies the London offset in force on %s',
  (wallClock, expected) => {
    expect(toInstant(wallClock, 'Europe/London')).toBe(expected);
  },
);

test('toWallClock returns summer time', () => {
  expect(toWallClock('2027-04-03T18:30:00Z', 'Europe/London')).toBe(
    '2027-04-03T19:30',
  );
});
