import AsyncStorage from '@react-native-async-storage/async-storage';
import {describeNotification} from '../utils/notificationContent';
import {getSessionToken} from './httpClient';
import {getServerTime} from './serverClock';
import {USER_KEY_PREFIX} from './userStorage';

const HISTORY_KEY = `${USER_KEY_PREFIX}notificationHistory`;
const MAX_HISTORY_LENGTH = 200;
const EMPTY_HISTORY = {seenIds: [], scheduledKeys: [], displayableKeys: []};

let latestUpdate = Promise.resolve();

function buildLocalNotification(notification) {
  const {key, kind, payload, toggle} = notification;
  const {title, body} = describeNotification(notification);
  return {id: key, toggle, title, body, data: {key, kind, payload}};
}

function mergeHistory(newValues, oldValues) {
  return [...new Set([...newValues, ...oldValues])].slice(
    0,
    MAX_HISTORY_LENGTH,
  );
}

async function cancelMissingKeys(notifier, keys, notifications) {
  for (const key of keys) {
    if (!notifications.some(notification => notification.key === key)) {
      await notifier.cancelNotification(key);
    }
  }
}

async function applySummary({notifier, summary, shouldDisplay}) {
  const savedHistory = JSON.parse(await AsyncStorage.getItem(HISTORY_KEY));
  const history = savedHistory ?? EMPTY_HISTORY;
  const isAllowed = (await notifier.getPermission()) === 'granted';
  const pendingKeys = await notifier.getScheduledIds();
  const firedKeys = history.scheduledKeys.filter(
    key => !pendingKeys.includes(key),
  );
  const {displayable} = summary;
  const scheduled = isAllowed ? summary.scheduled : [];

  await cancelMissingKeys(notifier, pendingKeys, scheduled);
  await cancelMissingKeys(notifier, history.displayableKeys, displayable);

  const clockOffsetMs = getServerTime() - Date.now();
  for (const notification of scheduled) {
    await notifier.scheduleNotification(
      buildLocalNotification(notification),
      Date.parse(notification.dueAt) - clockOffsetMs,
    );
  }

  // What is already unread at sign-in stays in the inbox only.
  if (isAllowed && savedHistory) {
    const newNotifications = displayable.filter(
      ({id, key}) => !history.seenIds.includes(id) && !firedKeys.includes(key),
    );
    for (const notification of newNotifications
      .filter(shouldDisplay)
      .reverse()) {
      await notifier.displayNotification(buildLocalNotification(notification));
    }
  }

  return {
    seenIds: mergeHistory(
      displayable.map(({id}) => id),
      history.seenIds,
    ),
    scheduledKeys: mergeHistory(
      scheduled.map(({key}) => key),
      firedKeys,
    ),
    displayableKeys: displayable.map(({key}) => key),
  };
}

/**
 * Makes the phone's scheduled and displayed notifications match `summary`. The socket
 * and background fetch both end here, and a saved history has each notification
 * displayed once. Calls run one at a time, because each rewrites that history.
 */
export function updateLocalNotifications({
  notifier,
  summary,
  shouldDisplay = () => true,
}) {
  const sessionToken = getSessionToken();

  async function runUpdate() {
    const history = await applySummary({notifier, summary, shouldDisplay});
    if (getSessionToken() === sessionToken) {
      await AsyncStorage.setItem(HISTORY_KEY, JSON.stringify(history));
    } else {
      // The user signed out during the update.
      await notifier.cancelAllNotifications();
    }
  }

  latestUpdate = latestUpdate.then(runUpdate, runUpdate);
  return latestUpdate;
}
