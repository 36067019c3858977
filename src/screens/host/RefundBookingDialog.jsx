import {MutationDialog} from '../../components';
import {useRefundBooking} from '../../hooks/useHosting';
import {formatExactAmount} from '../../utils/price';
import {getAttendeeName} from './hostLabels';

function getDialogText(booking) {
  const name = getAttendeeName(booking);
  const consequence =
    "Their ticket stops working and their seat is freed. This can't be undone.";
  if (booking.amountPence === 0) {
    return {
      title: `Cancel the ticket for ${name}?`,
      message: consequence,
      confirmLabel: 'Cancel ticket',
      successMessage: 'Ticket cancelled',
    };
  }
  const amount = formatExactAmount(booking.amountPence, booking.currency);
  return {
    title: `Refund ${name}?`,
    message: `${amount} goes back to their card. ${consequence}`,
    confirmLabel: `Refund ${amount}`,
    successMessage: 'Refund started',
  };
}

export default function RefundBookingDialog({booking, ...dialogProps}) {
  const refundBooking = useRefundBooking();
  return (
    <MutationDialog
      mutation={refundBooking}
      variables={booking.id}
      icon="arrow-undo"
      isDestructive
      cancelLabel="Keep ticket"
      {...getDialogText(booking)}
      {...dialogProps}
    />
  );
}
