import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  cancelBooking,
  createSeatHold,
  fetchBooking,
  fetchBookings,
  releaseSeatHold,
} from '../services/bookingsApi';

const BOOKING_LIST_KEY = ['bookings', 'list'];

function getBookingKey(bookingId) {
  return ['bookings', 'detail', bookingId];
}

/** Refetches everything that shows a seat: tickets, waitlist positions and events. */
export function invalidateSeatQueries(queryClient) {
  return Promise.all(
    [BOOKING_LIST_KEY, ['waitlist'], ['events']].map(queryKey =>
      queryClient.invalidateQueries({queryKey}),
    ),
  );
}

function findSavedBooking(queryClient, bookingId) {
  return queryClient
    .getQueryData(BOOKING_LIST_KEY)
    ?.items.find(({id}) => id === bookingId);
}

/** Writes `booking` to the persisted list, so it is available offline even if no refetch succeeds. */
function saveBooking(queryClient, booking) {
  const previousStatus = findSavedBooking(queryClient, booking.id)?.status;
  queryClient.setQueryData(
    BOOKING_LIST_KEY,
    list =>
      list && {
        items: [booking, ...list.items.filter(({id}) => id !== booking.id)],
      },
  );
  if (previousStatus && previousStatus !== booking.status) {
    invalidateSeatQueries(queryClient);
  }
}

export function useBookings() {
  return useQuery({
    queryKey: BOOKING_LIST_KEY,
    queryFn: fetchBookings,
    meta: {isPersisted: true},
  });
}

/** `getPollInterval(booking)` returns the refetch interval in milliseconds, or false. */
export function useBooking(bookingId, getPollInterval = () => false) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getBookingKey(bookingId),
    queryFn: async ({signal}) => {
      const booking = await fetchBooking(bookingId);
      if (!signal.aborted) {
        saveBooking(queryClient, booking);
      }
      return booking;
    },
    // The list is the one saved copy; each visit starts from it.
    initialData: () => findSavedBooking(queryClient, bookingId),
    gcTime: 0,
    refetchInterval: ({state}) =>
      state.data ? getPollInterval(state.data) : false,
  });
}

function useBookingMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async booking => {
      const queryKey = getBookingKey(booking.id);
      // A poll that started before the mutation would restore the old status.
      await queryClient.cancelQueries({queryKey});
      queryClient.setQueriesData({queryKey}, booking);
      saveBooking(queryClient, booking);
    },
    // A refusal also means that the cached seats or action are out of date.
    onSettled: () => {
      invalidateSeatQueries(queryClient);
    },
  });
}

/** `mutate` takes the rotation side of a non-binary attendee, or nothing. */
export function useCreateSeatHold(eventId) {
  return useBookingMutation(rotationSide =>
    createSeatHold(eventId, rotationSide),
  );
}

export function useReleaseSeatHold(bookingId) {
  return useBookingMutation(() => releaseSeatHold(bookingId));
}

export function useCancelBooking(bookingId) {
  return useBookingMutation(() => cancelBooking(bookingId));
}
