import {AppState} from 'react-native';
import {getSessionToken, setSessionToken} from './httpClient';
import {updateLocalNotifications} from './localNotifications';
import {fetchNotificationSummary} from './notificationsApi';
import {reportNotificationTap} from './notificationTaps';

/** Fetches and displays notifications without React, for an app in the background. */
export async function refreshLocalNotifications(notifier) {
  const token = getSessionToken();
  const summary = await fetchNotificationSummary();
  if (getSessionToken() === token) {
    await updateLocalNotifications({notifier, summary});
  }
}

async function pollNotifications({notifier, tokenStore}) {
  const token = await tokenStore.getToken();
  // Android runs the task in the foreground too, where the socket does this work.
  if (!token || AppState.currentState === 'active') {
    return;
  }
  setSessionToken(token);

  try {
    await refreshLocalNotifications(notifier);
  } catch (error) {
    if (error.code !== 'unauthenticated') {
      throw error;
    }
    await notifier.cancelAllNotifications();
  }
}

/** Registers the handlers that the operating system can call while no screen is mounted. */
export function registerNotificationHandlers(adapters) {
  adapters.notifier.registerTapHandler(reportNotificationTap);
  adapters.backgroundFetch.registerTask(() => pollNotifications(adapters));
}
