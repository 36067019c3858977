import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

const subscribeToConnectivity = listener => onlineManager.subscribe(listener);
const isOffline = () => !onlineManager.isOnline();

/** Return true without a network, and also when the server is unreachable. */
export function useIsOffline() {
  return useSyncExternalStore(subscribeToConnectivity, isOffline);
}
