import {useNavigation} from '@react-navigation/native';
import {Button, ErrorText} from '../../components';
import {useCreateSeatHold} from '../../hooks/useBookings';
import {useMutationErrorMessage} from '../../hooks/useMutationErrorMessage';
import {formatExactAmount} from '../../utils/price';

const CONFLICT_STATUS = 409;

export default function CheckoutFooter({booking, checkout}) {
  const navigation = useNavigation();
  const {paymentMutation, isHeld, isConfirming} = checkout;
  const {eventId, isOffer, amountPence} = booking;
  const holdMutation = useCreateSeatHold(eventId);
  const errorMessage = useMutationErrorMessage(
    holdMutation.error ?? (isHeld ? paymentMutation.error : null),
  );

  // The same request makes a new hold and accepts a free offer.
  const holdButtonProps = {
    isLoading: holdMutation.isPending,
    onPress: () =>
      holdMutation.mutate(booking.rotationSide, {
        onSuccess: ({id}) => navigation.setParams({bookingId: id}),
      }),
  };

  function getButtonProps() {
    if (!isHeld) {
      const canRetry =
        !isOffer &&
        booking.event.status === 'published' &&
        holdMutation.error?.status !== CONFLICT_STATUS;
      return canRetry
        ? {label: 'Try again', icon: 'refresh', ...holdButtonProps}
        : {
            label: 'Back to the event',
            onPress: () => navigation.popTo('EventDetail', {eventId}),
          };
    }
    if (isConfirming) {
      return {label: 'Waiting for your bank', isLoading: true};
    }
    if (amountPence === 0) {
      return {label: 'Accept free seat', icon: 'checkmark', ...holdButtonProps};
    }
    const amount = formatExactAmount(amountPence, booking.currency);
    return {
      label: isOffer ? `Accept and pay ${amount}` : `Pay ${amount}`,
      icon: 'lock-closed',
      isLoading: paymentMutation.isPending,
      onPress: () => paymentMutation.mutate(),
    };
  }

  return (
    <>
      <ErrorText message={errorMessage} />
      <Button {...getButtonProps()} />
    </>
  );
}
