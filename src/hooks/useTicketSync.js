import {useQueries, useQueryClient} from '@tanstack/react-query';
import {getServerTime} from '../services/serverClock';
import {isUpcomingBooking} from '../utils/bookingState';
import {getListItems} from '../utils/pagination';
import {useBookings} from './useBookings';
import {getEventQueryOptions} from './useEvents';
import {useRealtimeEvent} from './useRealtime';
import {useWaitlistEntries} from './useWaitlist';

/** Keeps every ticket, and the details of upcoming booked events, saved without being opened. */
function useSavedTickets() {
  const bookings = getListItems(useBookings().data).filter(booking =>
    isUpcomingBooking(booking, getServerTime()),
  );
  const waitlistEntries = getListItems(useWaitlistEntries().data);
  const eventIds = new Set(
    [...bookings, ...waitlistEntries].map(({event}) => event.id),
  );
  useQueries({
    queries: [...eventIds].map(eventId => ({
      ...getEventQueryOptions(eventId),
      notifyOnChangeProps: [],
    })),
  });
}

/** Other changes to a ticket come with a notification, which refreshes it. */
function useLiveCheckIns() {
  const queryClient = useQueryClient();

  useRealtimeEvent('check_in', () =>
    queryClient.invalidateQueries({queryKey: ['bookings']}),
  );
  // Events are lost while the socket is down. A launch or a reconnection is already fetching.
  useRealtimeEvent('connect', () =>
    queryClient.invalidateQueries(
      {queryKey: ['bookings']},
      {cancelRefetch: false},
    ),
  );
}

export function useTicketSync() {
  useSavedTickets();
  useLiveCheckIns();
}
