import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {openNotificationRoute} from '../navigation/notificationTargets';
import {
  fetchNotifications,
  fetchNotificationSummary,
  markAllNotificationsRead,
  markNotificationRead,
} from '../services/notificationsApi';
import {useInfiniteList} from './useInfiniteList';

export const NOTIFICATIONS_KEY = ['notifications'];
export const NOTIFICATION_SUMMARY_KEY = [...NOTIFICATIONS_KEY, 'summary'];
const INBOX_KEY = [...NOTIFICATIONS_KEY, 'inbox'];

export function useNotificationSummaryQuery() {
  return useQuery({
    queryKey: NOTIFICATION_SUMMARY_KEY,
    queryFn: fetchNotificationSummary,
    // Each header has a bell. The socket, foreground and reconnection refresh the summary.
    refetchOnMount: false,
  });
}

export function useUnreadNotificationCount() {
  return useNotificationSummaryQuery().data?.unreadCount ?? 0;
}

export function useInboxQuery() {
  return useInfiniteList({queryKey: INBOX_KEY, fetchPage: fetchNotifications});
}

function useReadMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      queryClient.invalidateQueries({queryKey: NOTIFICATIONS_KEY}),
  });
}

export function useMarkAllNotificationsRead() {
  return useReadMutation(markAllNotificationsRead);
}

/** Returns a function that opens a notification's screen. Offline, the entry stays unread. */
export function useOpenNotification() {
  const {mutate: markRead} = useReadMutation(markNotificationRead);
  return useCallback(
    notification => {
      openNotificationRoute(notification);
      if (!notification.readAt) {
        markRead(notification.key);
      }
    },
    [markRead],
  );
}
