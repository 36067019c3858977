import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {CoverFan, EmptyState, PagedList, Section} from '../../components';
import {useRefreshHosting, useStaffEvents} from '../../hooks/useHosting';
import {spacing} from '../../theme';
import {isEveningEvent} from '../../utils/eventDates';
import {getListItems} from '../../utils/pagination';
import ChipButton from './ChipButton';
import EventDayCard from './EventDayCard';
import FailedRefundsNotice from './FailedRefundsNotice';
import HostSkeleton from './HostSkeleton';
import StaffEventRow from './StaffEventRow';

function filterByPhase(events, ...phases) {
  return events.filter(event => phases.includes(event.phase));
}

function ListHeader({events}) {
  const navigation = useNavigation();
  const todayEvents = filterByPhase(events, 'event_day');
  const endedEvents = filterByPhase(events, 'picks_open');
  const openGroup = group => navigation.navigate('StaffEventGroup', {group});

  return (
    <View style={styles.header}>
      <FailedRefundsNotice />
      {todayEvents.length > 0 && (
        <Section
          title={todayEvents.every(isEveningEvent) ? 'Tonight' : 'Today'}>
          {todayEvents.map(event => (
            <EventDayCard key={event.id} event={event} />
          ))}
        </Section>
      )}
      {endedEvents.length > 0 && (
        <Section title="Just finished">
          {endedEvents.map(event => (
            <StaffEventRow key={event.id} event={event} />
          ))}
        </Section>
      )}
      <Section
        title="Coming up"
        action={
          <>
            <ChipButton
              label="Drafts"
              icon="create-outline"
              onPress={() => openGroup('drafts')}
            />
            <ChipButton
              label="Past"
              icon="time-outline"
              onPress={() => openGroup('past')}
            />
          </>
        }
        style={styles.listTitle}
      />
    </View>
  );
}

export default function CurrentEventList() {
  const navigation = useNavigation();
  const eventsQuery = useStaffEvents('current');
  const refreshHosting = useRefreshHosting();
  const events = getListItems(eventsQuery.data);

  // The tab stays mounted, and sales change its figures while another screen is open.
  useEffect(
    () => navigation.addListener('focus', refreshHosting),
    [navigation, refreshHosting],
  );

  return (
    <PagedList
      query={eventsQuery}
      items={filterByPhase(events, 'upcoming', 'draft')}
      renderItem={({item}) => <StaffEventRow event={item} />}
      onRefresh={refreshHosting}
      ListHeaderComponent={<ListHeader events={events} />}
      skeleton={<HostSkeleton />}
      emptyState={
        <EmptyState
          illustration={<CoverFan />}
          title="Nothing coming up"
          message="Plan your next event, and publish it when you're ready."
          actionLabel="Create an event"
          onAction={() => navigation.navigate('EventEditor')}
        />
      }
      offlineMessage="Offline – showing saved events"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm, paddingTop: spacing.sm},
  header: {gap: spacing.md},
  listTitle: {marginTop: -spacing.xs, marginBottom: -spacing.xs},
});
