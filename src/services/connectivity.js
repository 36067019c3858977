import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {httpClient} from './httpClient';

const PROBE_INTERVAL_MS = 3000;

function probeServerIfOffline() {
  if (!onlineManager.isOnline() && focusManager.isFocused()) {
    // httpClient reports the outcome to onlineManager.
    httpClient.get('/health').catch(() => {});
  }
}

function handleNetworkChange({isConnected}) {
  if (isConnected === false) {
    onlineManager.setOnline(false);
  } else {
    probeServerIfOffline();
  }
}

/**
 * Keep React Query's onlineManager and focusManager current. "Online" means that
 * our server responds, so a working network with an unreachable server is offline.
 *
 * @returns {() => void} a function that stops monitoring
 */
export function monitorConnectivity() {
  // NetInfo's own probe would contact a third party.
  NetInfo.configure({reachabilityShouldRun: () => false});
  const unsubscribeFromNetwork = NetInfo.addEventListener(handleNetworkChange);
  const appStateSubscription = AppState.addEventListener('change', appState =>
    focusManager.setFocused(appState !== 'background'),
  );
  const probeTimer = setInterval(probeServerIfOffline, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
