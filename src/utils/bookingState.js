const SEATED_STATUSES = ['held', 'paid', 'checked_in'];

/**
 * Combines a booking's fields into the one state that screens display. 'released' is a
 * hold or an offer that ended without a ticket or a charge.
 *
 * @returns {'held' | 'offered' | 'paid' | 'checked_in' | 'refund_pending' | 'refund_failed'
 *   | 'refunded' | 'cancelled' | 'released'}
 */
export function getBookingState(booking) {
  if (booking.status === 'held') {
    return booking.isOffer ? 'offered' : 'held';
  }
  if (SEATED_STATUSES.includes(booking.status)) {
    return booking.status;
  }
  if (booking.refundStatus === 'pending') {
    return 'refund_pending';
  }
  if (booking.refundStatus === 'failed') {
    return 'refund_failed';
  }
  if (booking.status === 'refunded') {
    return 'refunded';
  }
  return booking.paidAt ? 'cancelled' : 'released';
}

export function getBookingRouteName(booking) {
  const isUnpaid = ['held', 'offered', 'released'].includes(
    getBookingState(booking),
  );
  return isUnpaid ? 'Checkout' : 'Ticket';
}

/** Returns whether `booking` has a seat at an event that has not ended by `nowMs`. */
export function isUpcomingBooking(booking, nowMs) {
  return (
    SEATED_STATUSES.includes(booking.status) &&
    Date.parse(booking.event.endsAt) > nowMs
  );
}
