import {useQueries} from '@tanstack/react-query';
import {getServerTime} from '../services/serverClock';
import {isUpcomingBooking} from '../utils/bookingState';
import {getListItems} from '../utils/pagination';
import {useBookings} from './useBookings';
import {getEventQueryOptions} from './useEvents';
import {useWaitlistEntries} from './useWaitlist';

/** Keeps every ticket, and the details of upcoming booked events, saved without being opened. */
export function useOfflineTickets() {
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
