import {useState} from 'react';
import {Button, MutationDialog} from '../../components';
import {useCancelBooking, useReleaseSeatHold} from '../../hooks/useBookings';

const OFFER_TEXT = {
  label: 'Turn down this seat',
  message:
    "It will pass to the next person in line, and you'll leave the waitlist.",
  confirmLabel: 'Turn it down',
};
const HOLD_TEXT = {
  label: 'Give up this seat',
  message: 'Someone else will be able to book it straight away.',
  confirmLabel: 'Give it up',
};

export default function ReleaseSeatButton({booking}) {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const cancelMutation = useCancelBooking(booking.id);
  const releaseMutation = useReleaseSeatHold(booking.id);
  const mutation = booking.isOffer ? cancelMutation : releaseMutation;
  const {label, message, confirmLabel} = booking.isOffer
    ? OFFER_TEXT
    : HOLD_TEXT;

  return (
    <>
      <Button
        variant="text"
        size="small"
        label={label}
        onPress={() => setIsDialogVisible(true)}
      />
      <MutationDialog
        mutation={mutation}
        isVisible={isDialogVisible}
        isDestructive
        icon="hand-left"
        title={`${label}?`}
        message={message}
        confirmLabel={confirmLabel}
        cancelLabel="Keep my seat"
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
