import {formatPriceInput, parsePrice} from '../../src/utils/priceInput';

test.each([
  ['15', 1500],
  ['15.5', 1550],
  ['£15.50', 1550],
  [' £ 15. ', 1500],
  ['19.99', 1999],
  ['15,50', 1550],
  ['.5', 50],
  ['50p', 50],
  ['0', 0],
  ['Free', 0],
])('parses "%s" as %i pence', (text, expectedPence) => {
  expect(parsePrice(text)).toEqual({pence: expectedPence});
});

test.each([
  ['', 'Enter a price, or 0 for a free event'],
  ['1,500', 'Write the price without that comma'],
  ['15.505', 'Use at most two digits for the pence'],
  ['€15', 'Prices are in pounds'],
  ['-5', "A price can't be negative"],
  ['£', 'Enter a price such as 15 or 15.50'],
  ['.', 'Enter a price such as 15 or 15.50'],
  ['15 50', 'Enter a price such as 15 or 15.50'],
  ['1e3', 'Enter a price such as 15 or 15.50'],
])('refuses "%s" with its cause', (text, expectedError) => {
  expect(parsePrice(text)).toEqual({error: expectedError});
});

test.each([0, 30, 1999, 100_000])('round-trips %i pence', pence => {
  expect(parsePrice(formatPriceInput(pence))).toEqual({pence});
});
