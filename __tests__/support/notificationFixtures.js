import {getInstantInHours} from './fixtures';

const EVENT_PAYLOAD = {
  eventId: 'event-1',
  eventTitle: 'Twelve Dates',
  startsAt: '2027-07-01T18:30:00Z',
  timeZone: 'Europe/London',
  venueName: 'The Glasshouse',
  city: 'Leeds',
};

/** An unread notification that has just arrived. `payload` extends EVENT_PAYLOAD. */
export function buildNotification({
  kind = 'ticket_confirmed',
  payload,
  ...overrides
} = {}) {
  return {
    id: `${kind}-id`,
    key: `${kind}:1`,
    kind,
    toggle: null,
    payload: {...EVENT_PAYLOAD, bookingId: 'booking-1', ...payload},
    createdAt: getInstantInHours(0),
    readAt: null,
    ...overrides,
  };
}

export function buildMessageNotification(overrides) {
  return buildNotification({
    kind: 'new_message',
    toggle: 'matches',
    payload: {matchId: 'match-1', senderFirstName: 'Tom'},
    ...overrides,
  });
}

/** Valid both as a scheduled notification and as its later inbox entry. */
export function buildReminder(overrides) {
  return buildNotification({
    kind: 'reminder_2h',
    toggle: 'reminders',
    dueAt: getInstantInHours(5),
    ...overrides,
  });
}

export function buildSummary({displayable = [], scheduled = []} = {}) {
  return {unreadCount: displayable.length, displayable, scheduled};
}
