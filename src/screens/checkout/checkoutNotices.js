const NOTICES = {
  confirming: {
    icon: 'hourglass',
    title: 'Confirming your payment',
    message:
      "This can take a minute. You don't need to pay again: your ticket will appear by itself.",
  },
  interrupted: {
    icon: 'hourglass',
    title: 'Already paid?',
    message:
      "Then your ticket will appear in a moment. If not, carry on below. You won't be charged twice.",
  },
  offered: {
    icon: 'sparkles',
    tone: 'success',
    title: 'A seat has come free',
    message: 'Accept in time, or it passes to the next person in line.',
  },
  offerPaymentDeclined: {
    icon: 'card',
    tone: 'error',
    title: 'Your card was declined',
    message: "You haven't been charged, and the seat is still yours to accept.",
  },
  offerPaymentCancelled: {
    icon: 'card',
    title: 'Payment cancelled',
    message: "You haven't been charged, and the seat is still yours to accept.",
  },
  offerExpired: {
    icon: 'time',
    title: 'This offer has ended',
    message:
      "The time ran out, so the seat has passed on. You haven't been charged.",
  },
  offerDeclined: {
    icon: 'hand-left',
    title: 'You turned this seat down',
    message: "It has passed on, and you're off the waitlist.",
  },
  paymentDeclined: {
    icon: 'card',
    tone: 'error',
    title: 'Your card was declined',
    message: "You haven't been charged. Try again with another card.",
  },
  paymentCancelled: {
    icon: 'card',
    title: 'Payment cancelled',
    message: "You haven't been charged. You can try again while seats last.",
  },
  seatReleased: {
    icon: 'hand-left',
    title: 'You gave up this seat',
    message: "You haven't been charged. You can try again while seats last.",
  },
  holdExpired: {
    icon: 'time',
    title: 'Time ran out',
    message:
      "We hold a seat for 10 minutes. You haven't been charged, and you can try again while seats last.",
  },
  paymentUnconfirmed: {
    icon: 'time',
    title: 'Time ran out',
    message:
      "If your payment still goes through, you'll get your ticket, or a full refund if the seat has gone.",
  },
  eventChanged: {
    icon: 'people',
    title: 'This event has changed',
    message: "It's now for another age group. You haven't been charged.",
  },
  eventCancelled: {
    icon: 'close',
    tone: 'error',
    title: 'This event has been cancelled',
    message: "We're sorry. You haven't been charged.",
  },
};

const NOTICES_BY_CANCELLATION_REASON = {
  payment_declined: NOTICES.paymentDeclined,
  offer_declined: NOTICES.offerDeclined,
  event_changed: NOTICES.eventChanged,
  event_cancelled: NOTICES.eventCancelled,
};

function getHeldNotice(booking, {isConfirming, sheetState, paymentMutation}) {
  if (isConfirming) {
    return NOTICES.confirming;
  }
  // An attempt that this screen did not start was interrupted by a restart or by leaving.
  if (booking.paymentStatus === 'pending' && paymentMutation.isIdle) {
    return NOTICES.interrupted;
  }
  if (!booking.isOffer) {
    return null;
  }
  if (booking.paymentStatus === 'declined') {
    return NOTICES.offerPaymentDeclined;
  }
  return sheetState === 'cancelled' && paymentMutation.isSuccess
    ? NOTICES.offerPaymentCancelled
    : NOTICES.offered;
}

function getReleasedNotice(booking, {sheetState}) {
  const {cancellationReason, isOffer} = booking;
  if (cancellationReason in NOTICES_BY_CANCELLATION_REASON) {
    return NOTICES_BY_CANCELLATION_REASON[cancellationReason];
  }
  if (cancellationReason === 'hold_released') {
    return sheetState === 'cancelled'
      ? NOTICES.paymentCancelled
      : NOTICES.seatReleased;
  }
  // The server expires an attempt with its hold, before the processor has ruled out a charge.
  const mayHavePaid =
    ['pending', 'expired'].includes(booking.paymentStatus) &&
    sheetState !== 'cancelled';
  if (mayHavePaid) {
    return NOTICES.paymentUnconfirmed;
  }
  return isOffer ? NOTICES.offerExpired : NOTICES.holdExpired;
}

/** Returns the NoticeCard props for an unpaid `booking`, or null. `checkout` is from useCheckout. */
export function getCheckoutNotice(booking, checkout) {
  return checkout.isHeld
    ? getHeldNotice(booking, checkout)
    : getReleasedNotice(booking, checkout);
}
