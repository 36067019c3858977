import {
  formatAmount,
  formatExactAmount,
  formatPrice,
} from '../../src/utils/price';

test.each([
  [1500, '£15'],
  [1550, '£15.50'],
  [30, '£0.30'],
  [150600, '£1,506'],
  [0, 'Free'],
])('formatPrice formats %i pence as %s', (pence, expected) => {
  expect(formatPrice(pence)).toBe(expected);
});

test('formatAmount formats zero as an amount', () => {
  expect(formatAmount(0)).toBe('£0');
});

test('formatExactAmount keeps zero pence', () => {
  expect(formatExactAmount(1500)).toBe('£15.00');
});

test('formatPrice uses the symbol of the given currency', () => {
  expect(formatPrice(1500, 'EUR')).toBe('€15');
});
