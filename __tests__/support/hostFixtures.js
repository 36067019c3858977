import {buildEvent} from './fixtures';

export function buildPayments(overrides) {
  return {
    chargedPence: 50600,
    refundedPence: 0,
    refundPendingPence: 0,
    refundFailedPence: 0,
    disputedPence: 0,
    revenuePence: 50600,
    forfeitedPence: 0,
    ...overrides,
  };
}

/** Build an event with the fields of both a staff list item and a dashboard. */
export function buildStaffEvent(overrides) {
  return buildEvent({
    phase: 'upcoming',
    coverPhotoId: null,
    seatQuotas: {woman: 12, man: 12},
    hasBookings: true,
    soldCount: 23,
    heldCount: 1,
    waitingCount: 5,
    checkedInCount: 17,
    genderBalance: [
      {
        gender: 'woman',
        quota: 12,
        soldCount: 12,
        heldCount: 0,
        waitingCount: 5,
      },
      {gender: 'man', quota: 12, soldCount: 11, heldCount: 1, waitingCount: 0},
    ],
    payments: buildPayments(),
    ...overrides,
  });
}

export function buildDraftEvent(overrides) {
  return buildStaffEvent({
    status: 'draft',
    phase: 'draft',
    hasBookings: false,
    soldCount: 0,
    payments: buildPayments({chargedPence: 0, revenuePence: 0}),
    ...overrides,
  });
}
