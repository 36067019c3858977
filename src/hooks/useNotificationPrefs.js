import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  fetchNotificationPrefs,
  saveNotificationPrefs,
} from '../services/notificationsApi';
import {NOTIFICATION_SUMMARY_KEY} from './useNotifications';

const PREFS_KEY = ['notificationPrefs'];

export function useNotificationPrefsQuery() {
  return useQuery({
    queryKey: PREFS_KEY,
    queryFn: fetchNotificationPrefs,
    meta: {isPersisted: true},
  });
}

/** The mutation takes the toggles that change, such as `{releases: false}`. */
export function useUpdateNotificationPrefs() {
  const queryClient = useQueryClient();
  return useMutation({
    // A request carries all four toggles, so each waits for the one before it.
    scope: {id: 'notificationPrefs'},
    mutationFn: async changes => {
      const prefs = {...queryClient.getQueryData(PREFS_KEY), ...changes};
      await saveNotificationPrefs(prefs);
      return prefs;
    },
    onSuccess: async prefs => {
      await queryClient.cancelQueries({queryKey: PREFS_KEY});
      queryClient.setQueryData(PREFS_KEY, prefs);
      queryClient.invalidateQueries({queryKey: NOTIFICATION_SUMMARY_KEY});
    },
  });
}
