import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  fetchWaitlistEntries,
  joinWaitlist,
  leaveWaitlist,
} from '../services/bookingsApi';
import {invalidateSeatQueries} from './useBookings';

export function useWaitlistEntries() {
  return useQuery({
    queryKey: ['waitlist'],
    queryFn: fetchWaitlistEntries,
    meta: {isPersisted: true},
  });
}

/** Stays pending until the event's new action has loaded. */
function useWaitlistMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => invalidateSeatQueries(queryClient),
  });
}

/** `mutate` takes the rotation side of a non-binary attendee, or nothing. */
export function useJoinWaitlist(eventId) {
  return useWaitlistMutation(rotationSide =>
    joinWaitlist(eventId, rotationSide),
  );
}

export function useLeaveWaitlist(eventId) {
  return useWaitlistMutation(() => leaveWaitlist(eventId));
}
