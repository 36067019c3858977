import {getNextWeeklyDate} from '../../src/utils/eventDates';

const event = {startsAt: '2027-03-18T19:30:00Z', timeZone: 'Europe/London'};

test.each([
  ['2027-02-01T12:00:00Z', '2027-03-25'],
  ['2027-03-20T12:00:00Z', '2027-03-25'],
  ['2027-04-09T12:00:00Z', '2027-04-15'],
])('at %s, the next weekly date is %s', (now, expectedDate) => {
  expect(getNextWeeklyDate(event, Date.parse(now))).toBe(expectedDate);
});
