import {getBookingState} from '../../utils/bookingState';
import {formatExactAmount} from '../../utils/price';

const CANCELLATION_EXPLANATIONS = {
  attendee: 'You cancelled this ticket.',
  event_cancelled: 'The organisers cancelled this event.',
};

function explainCancellation(booking) {
  if (!booking.paidAt) {
    return 'Your payment arrived after the seat had gone.';
  }
  return (
    CANCELLATION_EXPLANATIONS[booking.cancellationReason] ??
    'This ticket is no longer valid.'
  );
}

/** Returns the icon, tone, title and message that replace the QR code of a past or void ticket. */
export function describeInactiveTicket(booking) {
  const amount = formatExactAmount(booking.amountPence, booking.currency);
  const explanation = explainCancellation(booking);
  const descriptionsByState = {
    paid: {
      icon: 'moon-outline',
      tone: 'neutral',
      title: 'This event has ended',
      message: "This ticket wasn't scanned at the door.",
    },
    checked_in: {
      icon: 'checkmark-done',
      tone: 'success',
      title: 'Thanks for coming',
      message: 'We hope you met someone lovely.',
    },
    refund_pending: {
      icon: 'time-outline',
      tone: 'accent',
      title: 'Refund on its way',
      message: `${explanation} We're sending ${amount} back to your card.`,
    },
    refund_failed: {
      icon: 'alert',
      tone: 'error',
      title: 'Refund delayed',
      message: `${explanation} We couldn't return ${amount} to your card, and the organisers have been told.`,
    },
    refunded: {
      icon: 'arrow-undo',
      tone: 'success',
      title: 'Refunded',
      message: `${explanation} We've sent ${amount} to your card. It can take 5 to 10 working days to show.`,
    },
    cancelled: {
      icon: 'close',
      tone: 'neutral',
      title: 'Cancelled',
      message: explanation,
    },
  };
  return descriptionsByState[getBookingState(booking)];
}
