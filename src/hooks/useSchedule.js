import {useQueries, useQuery, useQueryClient} from '@tanstack/react-query';
import {fetchSchedule} from '../services/rotationsApi';
import {getServerTime} from '../services/serverClock';
import {isUpcomingBooking} from '../utils/bookingState';
import {getListItems} from '../utils/pagination';
import {useBookings} from './useBookings';
import {useRealtimeEvent} from './useRealtime';

function getScheduleQueryOptions(eventId) {
  return {
    queryKey: ['schedule', eventId],
    queryFn: () => fetchSchedule(eventId),
    meta: {isPersisted: true},
  };
}

export function useSchedule(eventId) {
  return useQuery(getScheduleQueryOptions(eventId));
}

/** Keep a checked-in attendee's schedule saved and current, without it being opened. */
export function useScheduleSync() {
  const queryClient = useQueryClient();
  const attendedBookings = getListItems(useBookings().data).filter(
    booking =>
      booking.status === 'checked_in' &&
      isUpcomingBooking(booking, getServerTime()),
  );
  useQueries({
    queries: attendedBookings.map(({eventId}) => ({
      ...getScheduleQueryOptions(eventId),
      notifyOnChangeProps: [],
    })),
  });

  const refreshSchedules = () =>
    queryClient.invalidateQueries({queryKey: ['schedule']});

  useRealtimeEvent('connect', refreshSchedules);
  useRealtimeEvent('schedule', () => {
    refreshSchedules();
    // Only checked-in attendees get this event, so the saved ticket is out of date.
    if (attendedBookings.length === 0) {
      queryClient.invalidateQueries({queryKey: ['bookings']});
    }
  });
}
