import {buildEvent} from './fixtures';

const event = buildEvent({pairingFormat: 'women_meet_men'});

function buildRound(number, partnerId, byeId) {
  const pairings = [{tableNumber: 1, bookingIds: [partnerId, 'booking-maya']}];
  return {number, pairings, byeBookingIds: [byeId]};
}

/** Build two rounds in which Maya meets Tom and then Dev. */
export function buildPlan(overrides) {
  return {
    settings: {roundCount: 2, roundMinutes: 5, excludedBookingIds: []},
    currentRoundNumber: 0,
    roundEndsAt: null,
    isOutdated: false,
    rounds: [
      buildRound(1, 'booking-tom', 'booking-dev'),
      buildRound(2, 'booking-dev', 'booking-tom'),
    ],
    ...overrides,
  };
}

export function buildRotation(overrides) {
  return {
    event,
    attendees: [
      {bookingId: 'booking-tom', firstName: 'Tom', badgeNumber: 1, side: 'men'},
      {bookingId: 'booking-dev', firstName: 'Dev', badgeNumber: 2, side: 'men'},
      {
        bookingId: 'booking-maya',
        firstName: 'Maya',
        badgeNumber: 3,
        side: 'women',
      },
    ],
    plan: buildPlan(),
    ...overrides,
  };
}

/** Build a schedule with Tom in round 1 and a bye in round 2. */
export function buildSchedule(overrides) {
  return {
    event,
    badgeNumber: 3,
    currentRoundNumber: 0,
    roundEndsAt: null,
    rounds: [
      {
        number: 1,
        tableNumber: 4,
        partner: {id: 'user-tom', firstName: 'Tom', badgeNumber: 1},
      },
      {number: 2, tableNumber: null, partner: null},
    ],
    ...overrides,
  };
}
