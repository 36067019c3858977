import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useSyncExternalStore} from 'react';
import {
  closeSocket,
  isSocketConnected,
  openSocket,
  reconnectSocket,
  subscribeToEvent,
  suspendSocket,
} from '../services/realtimeClient';
import {CURRENT_USER_KEY} from './useCurrentUser';

/** Call `handler` for each server event named `eventName`, or for 'connect' or 'disconnect'. */
export function useRealtimeEvent(eventName, handler) {
  const handleEvent = useEffectEvent(handler);
  useEffect(
    () => subscribeToEvent(eventName, payload => handleEvent(payload)),
    [eventName],
  );
}

function subscribeToConnectionState(listener) {
  const unsubscribeFromConnect = subscribeToEvent('connect', listener);
  const unsubscribeFromDisconnect = subscribeToEvent('disconnect', listener);
  return () => {
    unsubscribeFromConnect();
    unsubscribeFromDisconnect();
  };
}

export function useIsRealtimeConnected() {
  return useSyncExternalStore(subscribeToConnectionState, isSocketConnected);
}

/** Keep the session's one socket open while the calling component is mounted. */
export function useRealtimeConnection() {
  const queryClient = useQueryClient();

  useEffect(() => {
    openSocket({
      // A revoked token is the usual cause. The request's 401 then ends the session.
      onRefused: () =>
        queryClient.invalidateQueries({queryKey: CURRENT_USER_KEY}),
    });
    const unsubscribeFromOnline = onlineManager.subscribe(isOnline =>
      isOnline ? reconnectSocket() : suspendSocket(),
    );
    const unsubscribeFromFocus = focusManager.subscribe(isFocused => {
      if (isFocused) {
        reconnectSocket();
      }
    });

    return () => {
      unsubscribeFromOnline();
      unsubscribeFromFocus();
      closeSocket();
    };
  }, [queryClient]);
}
