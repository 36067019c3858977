import {normalizeBookingCode, searchRoster} from '../../src/utils/roster';
import {buildRosterEntry} from '../support/checkInFixtures';

const ENTRIES = [
  buildRosterEntry({firstName: 'Zoë', code: 'AAAA2222', badgeNumber: 1}),
  buildRosterEntry({firstName: 'Mary-Jane', code: 'BBBB3333', badgeNumber: 12}),
];

test.each(['k7m2qx9d', ' K7M2 QX9D\n', 'k7m2-qx9d', 'K7M2–QX9D'])(
  'normalises the booking code %j',
  text => {
    expect(normalizeBookingCode(text)).toBe('K7M2QX9D');
  },
);

test.each([
  [' ZOE ', ['Zoë']],
  ['mary jane', ['Mary-Jane']],
  ['jan', ['Mary-Jane']],
  ['bbbb 3333', ['Mary-Jane']],
  ['1', ['Zoë']],
  ['Tom', []],
])('searching for %j finds %j', (searchText, expectedNames) => {
  const foundEntries = searchRoster(ENTRIES, searchText);

  expect(foundEntries.map(entry => entry.firstName)).toEqual(expectedNames);
});
