import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useAdapters} from '../context/AdaptersContext';

const PERMISSION_KEY = ['notificationPermission'];
// The new ticket appears before the system dialog covers it.
const REQUEST_DELAY_MS = 1200;

/**
 * Rereads the permission on each return to the foreground, as from Settings.
 *
 * @returns {'granted' | 'denied' | 'undetermined' | undefined} undefined until it is read
 */
export function useNotificationPermission() {
  const {notifier} = useAdapters();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifier.getPermission(),
  }).data;
}

export function useNotificationPermissionMutation() {
  const {notifier} = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => notifier.requestPermission(),
    onSuccess: () => queryClient.invalidateQueries({queryKey: PERMISSION_KEY}),
  });
}

/** Shows the system dialog once `hasTicket` is true, unless the user has answered it before. */
export function useNotificationPermissionRequest(hasTicket) {
  const permission = useNotificationPermission();
  const {mutate: requestPermission} = useNotificationPermissionMutation();

  useEffect(() => {
    if (!hasTicket || permission !== 'undetermined') {
      return undefined;
    }
    const timer = setTimeout(requestPermission, REQUEST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasTicket, permission, requestPermission]);
}
