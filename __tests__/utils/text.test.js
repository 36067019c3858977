import {
  countCodePoints,
  formatCount,
  formatOrdinal,
} from '../../src/utils/text';

test.each([
  [0, '0 seats'],
  [1, '1 seat'],
  [1200, '1,200 seats'],
])('formatCount formats %i as %s', (count, expected) => {
  expect(formatCount(count, 'seat')).toBe(expected);
});

test('formatCount takes an irregular plural', () => {
  expect(formatCount(2, 'person', 'people')).toBe('2 people');
});

test.each([
  [1, '1st'],
  [12, '12th'],
  [22, '22nd'],
])('formatOrdinal formats %i as %s', (position, expected) => {
  expect(formatOrdinal(position)).toBe(expected);
});

test('countCodePoints counts an emoji once', () => {
  expect(countCodePoints('hi 🎉')).toBe(4);
});
