import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {CoverFan, EmptyState, PagedList, Screen} from '../../components';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useEventList} from '../../hooks/useEvents';
import {
  clearEventFilters,
  selectEventFilters,
} from '../../store/eventFiltersSlice';
import {spacing} from '../../theme';
import EventCard from './EventCard';
import EventFilterBar from './EventFilterBar';
import EventListSkeleton from './EventListSkeleton';
import EventsHeader from './EventsHeader';

/** Typing a city is debounced; clearing it applies at once. An unset filter is null. */
function useAppliedFilters() {
  const {city, ageGroup, type} = useSelector(selectEventFilters);
  const trimmedCity = city.trim() || null;
  const debouncedCity = useDebouncedValue(trimmedCity);
  return {city: trimmedCity && debouncedCity, ageGroup, type};
}

function EmptyEventList({hasFilters}) {
  const dispatch = useDispatch();
  if (!hasFilters) {
    return (
      <EmptyState
        illustration={<CoverFan />}
        title="Nothing announced yet"
        message="Speed dating, parties and run clubs will appear here. Check back soon."
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-outline"
      badgeIcon="search"
      title="No events match these filters"
      message="Try a nearby city or another type of event."
      actionLabel="Clear"
      onAction={() => dispatch(clearEventFilters())}
    />
  );
}

export default function EventsScreen({navigation}) {
  const filters = useAppliedFilters();
  const eventsQuery = useEventList(filters);
  const hasFilters = Object.values(filters).some(Boolean);
  const openEvent = useCallback(
    eventId => navigation.navigate('EventDetail', {eventId}),
    [navigation],
  );

  return (
    <Screen header={<EventsHeader />}>
      <EventFilterBar />
      <PagedList
        // A new key resets the scroll position for new results.
        key={JSON.stringify(filters)}
        query={eventsQuery}
        renderItem={({item}) => <EventCard event={item} onOpen={openEvent} />}
        initialNumToRender={4}
        windowSize={9}
        skeleton={<EventListSkeleton />}
        emptyState={<EmptyEventList hasFilters={hasFilters} />}
        offlineMessage="Offline – showing saved events"
        offlineDetail={
          hasFilters
            ? 'Nothing is saved for these filters. Try others, or reconnect.'
            : "Events will load as soon as you're back online."
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingTop: spacing.sm},
});
