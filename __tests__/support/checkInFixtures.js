import {getInstantInHours} from './fixtures';

export const ROSTER_ROUTE = 'POST /staff/events/:eventId/roster';
export const CHECK_IN_ROUTE = 'POST /staff/events/:eventId/check-ins';
export const UNDO_ROUTE = 'DELETE /staff/events/:eventId/check-ins/:bookingId';
/** 7:32 pm in the roster's time zone. */
export const CHECKED_IN_AT = '2027-02-11T19:32:00Z';

export function buildRosterEntry(overrides) {
  return {
    bookingId: 'booking-1',
    code: 'K7M2QX9D',
    firstName: 'Maya',
    age: 29,
    thumbnailUrl: 'https://api.wellmet.example/photos/photo-1/thumbnail',
    badgeNumber: null,
    checkedInAt: null,
    ...overrides,
  };
}

export function buildRoster(items = [buildRosterEntry()], overrides = {}) {
  return {
    eventId: 'event-1',
    eventTitle: 'Twelve Dates, One Night',
    timeZone: 'Europe/London',
    checkInOpensAt: getInstantInHours(-12),
    pickDeadline: getInstantInHours(27),
    isClosed: false,
    items,
    ...overrides,
  };
}

export function buildQueuedScan(overrides) {
  return {
    idempotencyKey: 'scan-1',
    eventId: 'event-1',
    code: 'K7M2QX9D',
    firstName: 'Maya',
    scannedAt: CHECKED_IN_AT,
    ...overrides,
  };
}

export function buildScanQueueState({scans = [], conflicts = []}) {
  return {scanQueue: {scans, conflicts}};
}
