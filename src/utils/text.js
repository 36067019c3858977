import moment from 'moment';

export const NO_BREAK_SPACE = '\u00a0';

export function formatNumber(value) {
  return value.toLocaleString('en-GB');
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatOrdinal(position) {
  return moment.localeData('en').ordinal(position);
}

/** The server's text limits count code points; String.length counts UTF-16 units. */
export function countCodePoints(text) {
  return Array.from(text).length;
}

export function formatBookingCode(code) {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
