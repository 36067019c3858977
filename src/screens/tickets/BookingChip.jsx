import {Chip, Countdown} from '../../components';
import {useHasPassed} from '../../hooks/useCountdown';
import {getBookingState} from '../../utils/bookingState';
import {formatTimer} from '../../utils/duration';

const CHIPS_BY_STATE = {
  paid: {label: 'Paid', icon: 'checkmark-circle', tone: 'success'},
  checked_in: {label: 'Checked in', icon: 'checkmark-done', tone: 'success'},
  refund_pending: {
    label: 'Refund on its way',
    icon: 'time-outline',
    tone: 'accent',
  },
  refund_failed: {
    label: 'Refund delayed',
    icon: 'alert-circle-outline',
    tone: 'error',
  },
  refunded: {label: 'Refunded', icon: 'arrow-undo-outline'},
  cancelled: {label: 'Cancelled', icon: 'close-circle-outline'},
};

const CHIPS_AFTER_EVENT = {
  ...CHIPS_BY_STATE,
  paid: {label: 'Not checked in', icon: 'remove-circle-outline'},
  checked_in: {label: 'Attended', icon: 'checkmark-done', tone: 'success'},
};

function formatHoldLabel(booking, remainingMs) {
  const label = booking.isOffer ? 'Seat offered' : 'Seat held';
  return remainingMs > 0
    ? `${label} · ${formatTimer(remainingMs)}`
    : 'Time ran out';
}

export default function BookingChip({booking, note, style}) {
  const hasEventEnded = useHasPassed(booking.event.endsAt);
  const state = getBookingState(booking);

  if (booking.status === 'held') {
    return (
      <Countdown
        until={booking.holdExpiresAt}
        format={remainingMs => formatHoldLabel(booking, remainingMs)}>
        {text => (
          <Chip label={text} icon="time-outline" tone="accent" style={style} />
        )}
      </Countdown>
    );
  }

  const chip = (hasEventEnded ? CHIPS_AFTER_EVENT : CHIPS_BY_STATE)[state];
  const isFreeTicket =
    chip === CHIPS_BY_STATE.paid && booking.amountPence === 0;
  const label = isFreeTicket ? 'Booked' : chip.label;
  return (
    <Chip {...chip} label={note ? `${label} · ${note}` : label} style={style} />
  );
}
