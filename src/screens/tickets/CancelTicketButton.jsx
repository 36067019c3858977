import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  AppText,
  MessageDialog,
  MutationDialog,
  PressableScale,
} from '../../components';
import {useCancelBooking} from '../../hooks/useBookings';
import {useHasPassed} from '../../hooks/useCountdown';
import {sizes} from '../../theme';
import {formatDateTime} from '../../utils/dateTime';
import {formatExactAmount} from '../../utils/price';

function describeConsequence({amountPence, currency}) {
  if (amountPence === 0) {
    return 'Your seat will go to someone else.';
  }
  return `We'll refund ${formatExactAmount(
    amountPence,
    currency,
  )} to your card, and your seat will go to someone else.`;
}

/** After `cancellableUntil` the button stays enabled and explains the 48-hour rule. */
export default function CancelTicketButton({booking}) {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const cancelMutation = useCancelBooking(booking.id);
  const isClosed =
    useHasPassed(booking.cancellableUntil) ||
    cancelMutation.error?.code === 'cancellation_closed';
  const deadline = formatDateTime(
    booking.cancellableUntil,
    booking.event.timeZone,
  );
  const openCaption =
    booking.amountPence === 0
      ? `Until ${deadline}`
      : `Full refund until ${deadline}`;
  const caption = isClosed ? `Cancellations closed ${deadline}` : openCaption;

  function closeDialog() {
    setIsDialogVisible(false);
  }

  return (
    <>
      <PressableScale
        label="Cancel ticket"
        accessibilityHint={caption}
        onPress={() => setIsDialogVisible(true)}
        style={styles.button}>
        <AppText variant="bodyStrong" color="onPrimary" align="center">
          Cancel ticket
        </AppText>
        <AppText variant="caption" color="onPrimaryMuted" align="center">
          {caption}
        </AppText>
      </PressableScale>
      <MutationDialog
        mutation={cancelMutation}
        isVisible={isDialogVisible && !isClosed}
        isDestructive
        icon="ticket"
        title="Cancel your ticket?"
        message={describeConsequence(booking)}
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep my ticket"
        onClose={closeDialog}
      />
      <MessageDialog
        isVisible={isDialogVisible && isClosed}
        icon="time"
        tone="accent"
        title="It's too late to cancel"
        message={`Tickets can be cancelled until 48 hours before the event starts. For this one, that was ${deadline}. Your ticket is still valid.`}
        closeLabel="Got it"
        onClose={closeDialog}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: sizes.button, justifyContent: 'center'},
});
