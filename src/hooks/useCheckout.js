import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useAdapters} from '../context/AdaptersContext';
import {SECOND_MS} from '../utils/duration';
import {useBooking, useReleaseSeatHold} from './useBookings';
import {getRemainingMs, useHasPassed} from './useCountdown';

const CONFIRMATION_POLL_INTERVAL_MS = 2 * SECOND_MS;
const PAYMENT_POLL_INTERVAL_MS = 5 * SECOND_MS;

function hasAttemptFailed(booking) {
  return ['declined', 'expired'].includes(booking?.paymentStatus);
}

/** The socket reports a ticket at once. Polling finds a decline, an expiry or a lost event. */
function getPollInterval(booking, sheetState) {
  // A pending payment can still issue the ticket after the hold has ended.
  const isPaymentPending = booking.paymentStatus === 'pending';
  if (booking.status !== 'held') {
    return isPaymentPending && PAYMENT_POLL_INTERVAL_MS;
  }
  if (sheetState === 'submitted' && !hasAttemptFailed(booking)) {
    return CONFIRMATION_POLL_INTERVAL_MS;
  }
  const isChangeDue =
    sheetState === 'open' ||
    isPaymentPending ||
    getRemainingMs(booking.holdExpiresAt) === 0;
  return isChangeDue && PAYMENT_POLL_INTERVAL_MS;
}

/**
 * Runs the payment of a held booking. The sheet's result is never proof of payment, so the
 * booking is polled until the server reports the outcome.
 */
export function useCheckout(bookingId) {
  const navigation = useNavigation();
  const {paymentProvider} = useAdapters();
  // 'closed', 'open', or the result of paymentProvider.confirm().
  const [sheetState, setSheetState] = useState('closed');
  const bookingQuery = useBooking(bookingId, latestBooking =>
    getPollInterval(latestBooking, sheetState),
  );
  const releaseMutation = useReleaseSeatHold(bookingId);
  const booking = bookingQuery.data;
  const hasHoldExpired = useHasPassed(booking?.holdExpiresAt);
  const isHeld = booking?.status === 'held' && !hasHoldExpired;
  const isAttemptLive = isHeld && !hasAttemptFailed(booking);

  async function runPaymentAttempt() {
    setSheetState('closed');
    await paymentProvider.createIntent(bookingId);
    if (hasAttemptFailed(booking)) {
      // The previous attempt's status would close the new sheet at once.
      await bookingQuery.refetch({throwOnError: true});
    }
    // The user left during the request. The sheet would open over their next checkout.
    if (!navigation.isFocused()) {
      return;
    }
    const confirmation = paymentProvider.confirm();
    setSheetState('open');
    const result = await confirmation;
    setSheetState(result);
    if (result === 'cancelled') {
      await releaseMutation.mutateAsync();
    }
  }

  const paymentMutation = useMutation({
    mutationFn: runPaymentAttempt,
    onSettled: () => {
      bookingQuery.refetch();
    },
  });

  useEffect(() => {
    if (sheetState === 'open' && !isAttemptLive) {
      paymentProvider.dismiss();
    }
  }, [isAttemptLive, paymentProvider, sheetState]);

  return {
    bookingQuery,
    paymentMutation,
    sheetState,
    isHeld,
    isConfirming: sheetState === 'submitted' && isAttemptLive,
  };
}
