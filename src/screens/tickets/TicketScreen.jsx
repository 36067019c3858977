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
import {useNotificationPermissionRequest} from '../../hooks/useNotificationPermission';
import {spacing} from '../../theme';
import {getBookingRouteName} from '../../utils/bookingState';
import ShareEventButton from '../events/ShareEventButton';
import TicketActions from './TicketActions';
import TicketCard from './TicketCard';
import TicketSkeleton from './TicketSkeleton';

export default function TicketScreen({route, navigation}) {
  const {bookingId, isNew = false} = route.params;
  const isFocused = useIsFocused();
  const bookingQuery = useBooking(bookingId);
  const booking = bookingQuery.data;
  const isUnpaid =
    Boolean(booking) && getBookingRouteName(booking) === 'Checkout';
  // A saved hold may have been paid since, so only a fresh response redirects.
  const shouldOpenCheckout =
    isUnpaid && isFocused && bookingQuery.isFetchedAfterMount;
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
