const PENCE_PER_POUND = 100;

// A comma is accepted as the decimal mark because some regions' number pads have no full stop.
const POUNDS_PATTERN = /^£?\s*(?=[.,]?\d)(\d*)(?:[.,](\d{0,2}))?$/;
const PENCE_PATTERN = /^(\d+)\s*p$/;

/** The first matching pattern explains why a price was refused. */
const REFUSALS = [
  [/^$/, 'Enter a price, or 0 for a free event'],
  [/[$€¥]/, 'Prices are in pounds'],
  [/^£?\s*[-−]/, "A price can't be negative"],
  [/,\d{3}/, 'Write the price without that comma'],
  [/\.\d{3}/, 'Use at most two digits for the pence'],
];

/**
 * Reads a typed price with integer arithmetic, so that no penny is lost to rounding.
 *
 * @param {string} text
 * @returns {{pence: number} | {error: string}}
 */
export function parsePrice(text) {
  const price = text.trim().toLowerCase();
  if (price === 'free') {
    return {pence: 0};
  }
  const penceMatch = PENCE_PATTERN.exec(price);
  if (penceMatch) {
    return {pence: Number(penceMatch[1])};
  }
  const poundsMatch = POUNDS_PATTERN.exec(price);
  if (poundsMatch) {
    const [, pounds, fraction = ''] = poundsMatch;
    return {
      pence: Number(pounds) * PENCE_PER_POUND + Number(fraction.padEnd(2, '0')),
    };
  }
  const refusal = REFUSALS.find(([pattern]) => pattern.test(price));
  return {error: refusal?.[1] ?? 'Enter a price such as 15 or 15.50'};
}

/** Inverse of parsePrice. It has no thousands separator, which parsePrice refuses. */
export function formatPriceInput(pence) {
  return `£${(pence / PENCE_PER_POUND).toFixed(2)}`;
}
