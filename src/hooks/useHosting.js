import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {isOfflineError} from '../services/ApiError';
import * as hostingApi from '../services/hostingApi';
import {useInfiniteList} from './useInfiniteList';

const DASHBOARD_POLL_INTERVAL_MS = 15_000;

// Staff can also be attendees, so their own events and tickets are included.
const AFFECTED_QUERY_ROOTS = ['staffEvents', 'refunds', 'events', 'bookings'];

/** Returns a function that refetches everything that a staff action can change. */
export function useRefreshHosting() {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({
      predicate: ({queryKey}) => AFFECTED_QUERY_ROOTS.includes(queryKey[0]),
    });
}

function useHostingMutation(mutationFn) {
  const refreshHosting = useRefreshHosting();
  return useMutation({
    mutationFn,
    onSuccess: refreshHosting,
    // A refusal usually means that the screen was out of date. Without a connection,
    // the refresh would only delay the error by a second timeout.
    onError: error => (isOfflineError(error) ? undefined : refreshHosting()),
  });
}

/** @param {'current' | 'drafts' | 'past'} group */
export function useStaffEvents(group) {
  return useInfiniteList({
    queryKey: ['staffEvents', 'list', group],
    fetchPage: cursor => hostingApi.fetchStaffEvents({group, cursor}),
    // The current list leads to check-in, which must be reachable after an offline restart.
    meta: {isPersisted: group === 'current'},
  });
}

function hasLiveFigures(dashboard) {
  return (
    dashboard?.phase === 'event_day' ||
    dashboard?.payments.refundPendingPence > 0
  );
}

export function useEventDashboard(eventId) {
  return useQuery({
    queryKey: ['staffEvents', 'dashboard', eventId],
    queryFn: () => hostingApi.fetchEventDashboard(eventId),
    refetchInterval: query =>
      hasLiveFigures(query.state.data) && DASHBOARD_POLL_INTERVAL_MS,
    meta: {isPersisted: true},
  });
}

export function useCancellationPreview(eventId, {isEnabled}) {
  return useQuery({
    queryKey: ['staffEvents', 'cancellationPreview', eventId],
    queryFn: () => hostingApi.fetchCancellationPreview(eventId),
    enabled: isEnabled,
  });
}

export function useEventBookings(eventId, search) {
  return useInfiniteList({
    queryKey: ['staffEvents', 'bookings', eventId, search],
    fetchPage: cursor =>
      hostingApi.fetchEventBookings({eventId, search, cursor}),
    placeholderData: keepPreviousData,
  });
}

export function useFailedRefunds() {
  return useInfiniteList({
    queryKey: ['refunds', 'failed'],
    fetchPage: hostingApi.fetchFailedRefunds,
  });
}

export function useCreateEvent() {
  return useHostingMutation(hostingApi.createEvent);
}

export function useUpdateEvent() {
  return useHostingMutation(hostingApi.updateEvent);
}

export function useDuplicateEvent() {
  return useHostingMutation(hostingApi.duplicateEvent);
}

export function usePublishEvent() {
  return useHostingMutation(hostingApi.publishEvent);
}

export function useUnpublishEvent() {
  return useHostingMutation(hostingApi.unpublishEvent);
}

export function useCancelEvent() {
  return useHostingMutation(hostingApi.cancelEvent);
}

export function useRefundBooking() {
  return useHostingMutation(hostingApi.refundBooking);
}

export function useRetryRefund() {
  return useHostingMutation(hostingApi.retryRefund);
}
