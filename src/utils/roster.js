export const BOOKING_CODE_LENGTH = 8;

/** Ignores letter case, spaces and any kind of hyphen. */
export function normalizeBookingCode(text) {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

/** Returns `entries` as they will be once the server has received `unsentScans`. */
export function applyUnsentScans(entries, unsentScans) {
  const scansByCode = new Map(unsentScans.map(scan => [scan.code, scan]));
  return entries.map(entry => {
    const scan = scansByCode.get(entry.code);
    return scan
      ? {
          ...entry,
          checkedInAt: scan.scannedAt,
          unsentScanKey: scan.idempotencyKey,
        }
      : entry;
  });
}

export function countCheckedIn(entries) {
  return entries.filter(entry => entry.checkedInAt).length;
}

function normalizeName(name) {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s'’-]/g, '')
    .toLowerCase();
}

/** Matches part of a first name, whatever its case and accents, or a whole code or badge number. */
export function searchRoster(entries, searchText) {
  const name = normalizeName(searchText);
  const code = normalizeBookingCode(searchText);
  return entries.filter(
    entry =>
      normalizeName(entry.firstName).includes(name) ||
      entry.code === code ||
      entry.badgeNumber?.toString() === code,
  );
}
