import {buildEvent, getInstantInHours} from './fixtures';

/** Build a paid ticket for the default event. */
export function buildBooking(overrides) {
  return {
    id: 'booking-1',
    eventId: 'event-1',
    code: 'K7M2QX9D',
    status: 'paid',
    amountPence: 2200,
    currency: 'GBP',
    holdExpiresAt: '2026-12-04T10:10:00Z',
    isOffer: false,
    paymentRef: 'payment-1',
    createdAt: '2026-12-04T10:00:00Z',
    paidAt: '2026-12-04T10:02:00Z',
    checkedInAt: null,
    cancellableUntil: '2038-02-09T19:30:00Z',
    pickDeadline: '2038-02-12T22:00:00Z',
    badgeNumber: null,
    rotationSide: null,
    paymentStatus: 'succeeded',
    refundStatus: null,
    cancellationReason: null,
    event: buildEvent(),
    ...overrides,
  };
}

export function buildHeldBooking(overrides) {
  return buildBooking({
    status: 'held',
    holdExpiresAt: getInstantInHours(10 / 60),
    paymentRef: null,
    paidAt: null,
    paymentStatus: null,
    ...overrides,
  });
}

/** Build a checked-in ticket whose event ended `hoursSinceEnd` hours ago. */
export function buildAttendedBooking(hoursSinceEnd, eventOverrides) {
  return buildBooking({
    status: 'checked_in',
    pickDeadline: getInstantInHours(24 - hoursSinceEnd),
    event: buildEvent({
      startsAt: getInstantInHours(-hoursSinceEnd - 3),
      endsAt: getInstantInHours(-hoursSinceEnd),
      ...eventOverrides,
    }),
  });
}

export function buildWaitlistEntry(overrides) {
  return {
    id: 'entry-1',
    position: 2,
    createdAt: '2026-12-04T10:00:00Z',
    event: buildEvent(),
    ...overrides,
  };
}
