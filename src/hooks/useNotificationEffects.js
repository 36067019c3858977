import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useAdapters} from '../context/AdaptersContext';
import {isShownByCurrentScreen} from '../navigation/notificationTargets';
import {registerInstallation} from '../services/installation';
import {updateLocalNotifications} from '../services/localNotifications';
import {refreshLocalNotifications} from '../services/notificationHandlers';
import {
  reportNotificationTap,
  subscribeToNotificationTaps,
} from '../services/notificationTaps';
import {getServerTime} from '../services/serverClock';
import {MINUTE_MS} from '../utils/duration';
import {useNotificationPermission} from './useNotificationPermission';
import {
  NOTIFICATION_SUMMARY_KEY,
  NOTIFICATIONS_KEY,
  useNotificationSummaryQuery,
  useOpenNotification,
} from './useNotifications';
import {useRealtimeEvent} from './useRealtime';

const BOOKING_ROOTS = ['bookings', 'waitlist', 'events'];
const QUERY_ROOTS_BY_KIND = {
  ticket_confirmed: BOOKING_ROOTS,
  ticket_refunded: BOOKING_ROOTS,
  charge_refunded: BOOKING_ROOTS,
  waitlist_offer: BOOKING_ROOTS,
  event_changed: BOOKING_ROOTS,
  event_cancelled: BOOKING_ROOTS,
  new_event: ['events'],
  picks_open: ['bookings', 'picks'],
  round_result: ['bookings', 'picks', 'matches'],
  photo_removed: ['currentUser'],
  new_report: ['reports'],
};

/** Opening the app must not replay, as banners, what arrived while it was closed. */
function shouldDisplay(notification) {
  // iOS also mounts the screens when it launches the app for a background fetch.
  if (AppState.currentState === 'background') {
    return true;
  }
  const ageMs = getServerTime() - Date.parse(notification.createdAt);
  return ageMs < MINUTE_MS && !isShownByCurrentScreen(notification);
}

function useLiveInvalidation() {
  const queryClient = useQueryClient();

  useRealtimeEvent('notification', ({kind}) => {
    queryClient.invalidateQueries({queryKey: NOTIFICATIONS_KEY});
    for (const root of QUERY_ROOTS_BY_KIND[kind] ?? []) {
      queryClient.invalidateQueries({queryKey: [root]});
    }
  });
  useRealtimeEvent('connect', () =>
    queryClient.invalidateQueries({queryKey: NOTIFICATIONS_KEY}),
  );
}

/** A check-in or a cancellation changes the schedule before any notification says so. */
function useScheduleInvalidation() {
  const queryClient = useQueryClient();

  useEffect(() => {
    // React Query keeps the same object while a refetch returns equal data.
    const dataByQuery = new WeakMap();
    return queryClient.getQueryCache().subscribe(({query}) => {
      const {data} = query.state;
      if (query.queryKey[0] === 'bookings' && dataByQuery.get(query) !== data) {
        dataByQuery.set(query, data);
        queryClient.invalidateQueries({queryKey: NOTIFICATION_SUMMARY_KEY});
      }
    });
  }, [queryClient]);
}

function useLocalNotifications() {
  const {notifier} = useAdapters();
  const permission = useNotificationPermission();
  const {data: summary} = useNotificationSummaryQuery();
  const {mutate: register} = useMutation({mutationFn: registerInstallation});

  useEffect(() => {
    if (!summary || !permission) {
      return;
    }
    updateLocalNotifications({notifier, summary, shouldDisplay});
    if (permission === 'granted') {
      register();
    }
  }, [notifier, permission, register, summary]);
}

/**
 * Android keeps the socket open in the background but pauses timers, and React Query
 * needs a timer to deliver a new summary to useLocalNotifications.
 */
function useBackgroundDisplay() {
  const {notifier} = useAdapters();

  useRealtimeEvent('notification', () => {
    if (AppState.currentState === 'background') {
      // After a failure, the next event or background fetch displays it.
      refreshLocalNotifications(notifier).catch(() => {});
    }
  });
}

function useNotificationTaps() {
  const {notifier} = useAdapters();
  const openNotification = useOpenNotification();

  useEffect(
    () => subscribeToNotificationTaps(openNotification),
    [openNotification],
  );
  useEffect(() => {
    notifier.getLaunchTap().then(notification => {
      if (notification) {
        reportNotificationTap(notification);
      }
    });
  }, [notifier]);
}

/** Keeps screens, the bell and the phone's notifications in step with the server. */
export function useNotificationEffects() {
  useLiveInvalidation();
  useScheduleInvalidation();
  useLocalNotifications();
  useBackgroundDisplay();
  useNotificationTaps();
}
