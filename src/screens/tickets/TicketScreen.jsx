import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {
  OfflineBanner,
  PatternHeader,
  QueryState,
  Screen,
  ScrollContent,
} from '../../components';
import {useBooking} from '../../hooks/useBookings';
import {getRemainingMs} from '../../hooks/useCountdown';
import {useNotificationPermissionRequest} from '../../hooks/useNotificationPermission';
import {spacing} from '../../theme';
import {getBookingRouteName, getBookingState} from '../../utils/bookingState';
import {HOUR_MS, SECOND_MS} from '../../utils/duration';
import ShareEventButton from '../events/ShareEventButton';
import TicketActions from './TicketActions';
import TicketCard from './TicketCard';
import TicketSkeleton from './TicketSkeleton';

const POLL_INTERVAL_MS = 4 * SECOND_MS;
const CHECK_IN_POLL_WINDOW_MS = 2 * HOUR_MS;

/** Polls only while a refund or a check-in may arrive with the ticket on screen. */
function getPollInterval(booking) {
  const state = getBookingState(booking);
  const {startsAt, endsAt} = booking.event;
  const isCheckInDue =
    state === 'paid' &&
    getRemainingMs(startsAt) < CHECK_IN_POLL_WINDOW_MS &&
    getRemainingMs(endsAt) > 0;
  return (isCheckInDue || state === 'refund_pending') && POLL_INTERVAL_MS;
}

export default function TicketScreen({route, navigation}) {
  const {bookingId, isNew = false} = route.params;
  const isFocused = useIsFocused();
  const bookingQuery = useBooking(
    bookingId,
    booking => isFocused && getPollInterval(booking),
  );
  const booking = bookingQuery.data;
  const isUnpaid =
    Boolean(booking) && getBookingRouteName(booking) === 'Checkout';
  // A saved hold may have been paid since, so only a fresh response redirects.
  const shouldOpenCheckout = isUnpaid && bookingQuery.isFetchedAfterMount;
  useNotificationPermissionRequest(booking?.status === 'paid');

  useEffect(() => {
    if (shouldOpenCheckout) {
      navigation.replace('Checkout', {bookingId});
    }
  }, [bookingId, navigation, shouldOpenCheckout]);

  if (!booking || isUnpaid) {
    return (
      <Screen header={<PatternHeader title="Your ticket" />}>
        <QueryState query={bookingQuery} skeleton={<TicketSkeleton />}>
          {() => <TicketSkeleton />}
        </QueryState>
      </Screen>
    );
  }

  const title =
    isNew && booking.status === 'paid' ? "You're going!" : 'Your ticket';
  return (
    <Screen
      variant="navy"
      header={
        <PatternHeader
          isTransparent
          title={title}
          right={<ShareEventButton event={booking.event} />}
        />
      }>
      <ScrollContent
        onRefresh={bookingQuery.refetch}
        contentStyle={styles.content}>
        <OfflineBanner
          message="Offline – showing your saved ticket"
          style={styles.offlineBanner}
        />
        <TicketCard booking={booking} isNew={isNew} />
        <TicketActions booking={booking} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: 0, paddingHorizontal: spacing.xl},
  offlineBanner: {marginTop: 0, marginHorizontal: 0},
});
