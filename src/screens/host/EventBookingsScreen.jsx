import {useCallback, useState} from 'react';
import {
  EmptyState,
  ListSkeleton,
  PagedList,
  PatternHeader,
  Screen,
  SearchPill,
} from '../../components';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useEventBookings} from '../../hooks/useHosting';
import RefundBookingDialog from './RefundBookingDialog';
import StaffBookingRow from './StaffBookingRow';

const NO_BOOKINGS_STATE = {
  icon: 'ticket-outline',
  title: 'No bookings yet',
  message: 'Share the event to sell your first ticket.',
};
const NO_RESULTS_STATE = {
  icon: 'ticket-outline',
  badgeIcon: 'search',
  title: 'No booking matches that',
  message: 'Try part of their first name, or their ticket code.',
};

export default function EventBookingsScreen({route}) {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const bookingsQuery = useEventBookings(route.params.eventId, search);
  const [selectedBooking, setSelectedBooking] = useState(null);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const openRefundDialog = useCallback(booking => {
    setSelectedBooking(booking);
    setIsDialogVisible(true);
  }, []);

  return (
    <Screen
      header={
        <PatternHeader title="Bookings">
          <SearchPill
            label="Search bookings"
            placeholder="Search by name or code"
            value={searchText}
            onChangeText={setSearchText}
          />
        </PatternHeader>
      }>
      <PagedList
        query={bookingsQuery}
        renderItem={({item}) => (
          <StaffBookingRow booking={item} onRefund={openRefundDialog} />
        )}
        skeleton={<ListSkeleton rowCount={6} hasAvatar />}
        emptyState={
          <EmptyState {...(search ? NO_RESULTS_STATE : NO_BOOKINGS_STATE)} />
        }
      />
      {selectedBooking && (
        <RefundBookingDialog
          isVisible={isDialogVisible}
          booking={selectedBooking}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </Screen>
  );
}
