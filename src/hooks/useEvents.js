import {useQuery, useQueryClient} from '@tanstack/react-query';
import {fetchEvent, fetchEvents} from '../services/eventsApi';
import {findCachedListItem} from '../utils/pagination';
import {useInfiniteList} from './useInfiniteList';

const EVENT_LISTS_KEY = ['events', 'list'];

export function useEventList(filters) {
  return useInfiniteList({
    queryKey: [...EVENT_LISTS_KEY, filters],
    fetchPage: cursor => fetchEvents({...filters, cursor}),
    meta: {isPersisted: true},
  });
}

export function getEventQueryOptions(eventId) {
  return {
    queryKey: ['events', 'detail', eventId],
    queryFn: () => fetchEvent(eventId),
    meta: {isPersisted: true},
  };
}

/** Starts from the row of a saved list, so a listed event opens at once and offline. */
export function useEvent(eventId) {
  const queryClient = useQueryClient();
  return useQuery({
    ...getEventQueryOptions(eventId),
    initialData: () =>
      findCachedListItem(
        queryClient,
        EVENT_LISTS_KEY,
        event => event.id === eventId,
      ),
  });
}
