import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {httpClient} from './httpClient';

const MIN_PROBE_DELAY_MS = 3000;
const MAX_PROBE_DELAY_MS = 20_000;
const PROBE_BACKOFF_FACTOR = 1.25;

let hasNetwork = true;

function probeServer() {
  // httpClient reports the outcome to onlineManager.
  httpClient.get('/health').catch(() => {});
}

function probeServerIfOffline() {
  if (!onlineManager.isOnline() && focusManager.isFocused()) {
    probeServer();
  }
}

function handleNetworkChange({isConnected}) {
  // isConnected is null while the state is unknown.
  hasNetwork = isConnected !== false;
  if (hasNetwork) {
    probeServerIfOffline();
  } else {
    onlineManager.setOnline(false);
  }
}

function handleAppStateChange(appState) {
  focusManager.setFocused(appState !== 'background');
  probeServerIfOffline();
}

/**
 * Probe with backoff while offline, because an outage sets every phone probing at once.
 *
 * @returns {() => void} a function that stops probing
 */
function startProbing() {
  let probeTimer = null;

  function scheduleProbe(delayMs) {
    probeTimer = setTimeout(() => {
      scheduleProbe(
        Math.min(delayMs * PROBE_BACKOFF_FACTOR, MAX_PROBE_DELAY_MS),
      );
      probeServerIfOffline();
    }, delayMs);
  }

  function handleOnlineChange(isOnline) {
    clearTimeout(probeTimer);
    if (!isOnline) {
      scheduleProbe(MIN_PROBE_DELAY_MS);
    } else if (!hasNetwork) {
      // The response that reported "online" may predate the loss of the network.
      probeServer();
    }
  }

  // A background fetch may have failed before the app was mounted.
  handleOnlineChange(onlineManager.isOnline());
  const unsubscribeFromOnline = onlineManager.subscribe(handleOnlineChange);
  return () => {
    unsubscribeFromOnline();
    clearTimeout(probeTimer);
  };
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
  // iOS mounts the app in the background for a background fetch.
  handleAppStateChange(AppState.currentState);
  const appStateSubscription = AppState.addEventListener(
    'change',
    handleAppStateChange,
  );
  const stopProbing = startProbing();

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    stopProbing();
    hasNetwork = true;
  };
}
