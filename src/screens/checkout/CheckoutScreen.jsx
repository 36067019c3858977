import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {
  ListSkeleton,
  NoticeCard,
  QueryState,
  Screen,
  ScrollContent,
} from '../../components';
import {useAdapters} from '../../context/AdaptersContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useCheckout} from '../../hooks/useCheckout';
import {useOpenCheckoutRecord} from '../../hooks/useCheckoutResume';
import {getBookingRouteName} from '../../utils/bookingState';
import CheckoutFooter from './CheckoutFooter';
import CheckoutHeader from './CheckoutHeader';
import {getCheckoutNotice} from './checkoutNotices';
import OrderSummary from './OrderSummary';
import ReleaseSeatButton from './ReleaseSeatButton';

function Checkout({bookingId, navigation}) {
  const {paymentProvider} = useAdapters();
  const isFocused = useIsFocused();
  const checkout = useCheckout(bookingId);
  const {bookingQuery, paymentMutation, isHeld, isConfirming} = checkout;
  const booking = bookingQuery.data;
  const hasTicket =
    Boolean(booking) && getBookingRouteName(booking) === 'Ticket';
  const isUnpaid = Boolean(booking) && !hasTicket;
  // While the mutation is pending, the payment sheet is still open or closing.
  const shouldOpenTicket = hasTicket && isFocused && !paymentMutation.isPending;
  useOpenCheckoutRecord(bookingId);

  useEffect(() => {
    if (shouldOpenTicket) {
      navigation.replace('Ticket', {bookingId, isNew: true});
    }
  }, [bookingId, navigation, shouldOpenTicket]);

  const notice = isUnpaid && getCheckoutNotice(booking, checkout);
  useAnnouncement(notice && `${notice.title}. ${notice.message}`);

  return (
    <Screen
      header={
        <CheckoutHeader
          booking={booking}
          isHeld={isHeld}
          hasTicket={hasTicket}
        />
      }
      footer={
        isUnpaid && <CheckoutFooter booking={booking} checkout={checkout} />
      }>
      <QueryState query={bookingQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {() => (
          <ScrollContent>
            {notice && (
              <NoticeCard role="status" aria-live="polite" {...notice} />
            )}
            <OrderSummary booking={booking} />
            {isHeld && !isConfirming && <ReleaseSeatButton booking={booking} />}
          </ScrollContent>
        )}
      </QueryState>
      {/* A Checkout lower in the stack would present a second sheet. */}
      {isFocused && <paymentProvider.Sheet />}
    </Screen>
  );
}

export default function CheckoutScreen({route, navigation}) {
  const {bookingId} = route.params;
  // "Try again" makes a new hold, which starts with a clean payment state.
  return (
    <Checkout key={bookingId} bookingId={bookingId} navigation={navigation} />
  );
}
