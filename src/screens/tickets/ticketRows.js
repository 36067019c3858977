import {getBookingState, isUpcomingBooking} from '../../utils/bookingState';

function compareStartTimes(first, second) {
  return (
    Date.parse(first.event.startsAt) - Date.parse(second.event.startsAt) ||
    first.id.localeCompare(second.id)
  );
}

/** Returns holds and offers first, since they expire, then tickets and waitlist entries by date. */
export function getUpcomingRows(bookings, waitlistEntries, nowMs) {
  const upcomingBookings = bookings.filter(booking =>
    isUpcomingBooking(booking, nowMs),
  );
  const bookedEventIds = new Set(upcomingBookings.map(({event}) => event.id));
  const holds = upcomingBookings.filter(({status}) => status === 'held');
  const tickets = upcomingBookings.filter(({status}) => status !== 'held');
  const waitingEntries = waitlistEntries.filter(
    ({event}) => !bookedEventIds.has(event.id),
  );
  return [
    ...holds.sort(compareStartTimes),
    ...[...tickets, ...waitingEntries].sort(compareStartTimes),
  ];
}

/** Returns used, cancelled and refunded tickets, latest event first. */
export function getPastRows(bookings, nowMs) {
  return bookings
    .filter(
      booking =>
        !isUpcomingBooking(booking, nowMs) &&
        getBookingState(booking) !== 'released',
    )
    .sort(compareStartTimes)
    .reverse();
}
