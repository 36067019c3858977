import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  EmptyState,
  PagedList,
  PatternHeader,
  Screen,
  SegmentedPills,
} from '../../components';
import {useBookings} from '../../hooks/useBookings';
import {useWaitlistEntries} from '../../hooks/useWaitlist';
import {getServerTime} from '../../services/serverClock';
import {spacing} from '../../theme';
import {toOptions} from '../../utils/labels';
import {getListItems} from '../../utils/pagination';
import NotificationBell from '../notifications/NotificationBell';
import OpenPicksCards from './OpenPicksCards';
import TicketIllustration from './TicketIllustration';
import TicketRow from './TicketRow';
import {getPastRows, getUpcomingRows} from './ticketRows';

const PERIOD_OPTIONS = toOptions({upcoming: 'Upcoming', past: 'Past'});

const EMPTY_STATES = {
  upcoming: {
    illustration: <TicketIllustration />,
    title: 'Nothing booked',
    message: 'Your next ticket will be waiting here.',
  },
  past: {
    icon: 'ticket-outline',
    badgeIcon: 'time',
    title: 'No past tickets',
    message: "Events you've been to will appear here, with any refunds.",
  },
};

export default function MyTicketsScreen({navigation}) {
  const [period, setPeriod] = useState('upcoming');
  const [nowMs, setNowMs] = useState(getServerTime);
  const bookingsQuery = useBookings();
  const {data: waitlist, refetch: refetchWaitlist} = useWaitlistEntries();
  const {refetch: refetchBookings} = bookingsQuery;

  const refreshRows = useCallback(async () => {
    await Promise.all([
      refetchBookings({cancelRefetch: false}),
      refetchWaitlist({cancelRefetch: false}),
    ]);
    setNowMs(getServerTime());
  }, [refetchBookings, refetchWaitlist]);

  // A waitlist position changes without a notification.
  useFocusEffect(
    useCallback(() => {
      refreshRows();
    }, [refreshRows]),
  );

  const bookings = getListItems(bookingsQuery.data);
  const rows =
    period === 'upcoming'
      ? getUpcomingRows(bookings, getListItems(waitlist), nowMs)
      : getPastRows(bookings, nowMs);

  return (
    <Screen
      header={
        <PatternHeader
          isLarge
          title="My tickets"
          right={<NotificationBell />}
        />
      }>
      <PagedList
        query={bookingsQuery}
        items={rows}
        renderItem={({item}) => <TicketRow row={item} />}
        onRefresh={refreshRows}
        offlineMessage="Offline – showing saved tickets"
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <OpenPicksCards />
            <SegmentedPills
              label="Tickets"
              options={PERIOD_OPTIONS}
              value={period}
              onChange={setPeriod}
            />
          </View>
        }
        emptyState={
          <EmptyState
            actionLabel="Find an event"
            onAction={() => navigation.navigate('Events')}
            {...EMPTY_STATES[period]}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: {gap: spacing.md},
});
