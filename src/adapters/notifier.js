import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {colors} from '../theme';
import {NOTIFICATION_TOGGLES} from '../utils/notificationToggles';

/**
 * @typedef {object} LocalNotification
 * @property {string} id reusing an id replaces that notification
 * @property {string | null} toggle null for a kind that is always sent
 * @property {string} title
 * @property {string} body
 * @property {object} data passed to the tap handler
 */

const PERMISSION_REQUESTED_KEY = 'wellmet.hasRequestedNotifications';
const ALWAYS_SENT_CHANNEL_ID = 'tickets';
const QUIET_CHANNEL_IDS = ['feedback', 'releases'];
// Notifee throws on a timestamp that is not in the future.
const MIN_SCHEDULE_DELAY_MS = 2000;

const CHANNELS = [
  {name: ALWAYS_SENT_CHANNEL_ID, label: 'Tickets and account'},
  ...NOTIFICATION_TOGGLES,
].map(({name, label}) => ({
  id: name,
  name: label,
  sound: 'default',
  importance: QUIET_CHANNEL_IDS.includes(name)
    ? AndroidImportance.DEFAULT
    : AndroidImportance.HIGH,
}));

// Android keeps the tap in the activity's intent, where a later session would find it too.
let wasLaunchTapRead = false;

/** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
async function getPermission() {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android reports DENIED before the first request too.
  const wasRequested =
    Platform.OS === 'android'
      ? (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null
      : authorizationStatus !== AuthorizationStatus.NOT_DETERMINED;
  return wasRequested ? 'denied' : 'undetermined';
}

async function requestPermission() {
  await notifee.requestPermission();
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
}

/** On Android, Notifee parses titles and bodies as HTML. */
function escapeText(text) {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

function buildNotifeeNotification({id, toggle, title, body, data}) {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    // Notifee rejects null and boolean values in data.
    data: {json: JSON.stringify(data)},
    android: {
      channelId: toggle ?? ALWAYS_SENT_CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: colors.primary,
      pressAction: {id: 'default'},
      style: {type: AndroidStyle.BIGTEXT, text: escapeText(body)},
    },
    ios: {sound: 'default'},
  };
}

/** @param {LocalNotification} notification */
async function displayNotification(notification) {
  await notifee.createChannels(CHANNELS);
  await notifee.displayNotification(buildNotifeeNotification(notification));
}

/** @param {LocalNotification} notification */
async function scheduleNotification(notification, timestampMs) {
  await notifee.createChannels(CHANNELS);
  await notifee.createTriggerNotification(
    buildNotifeeNotification(notification),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(timestampMs, Date.now() + MIN_SCHEDULE_DELAY_MS),
      // This alarm type fires in Doze and needs no exact-alarm permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

function parseData(notification) {
  return JSON.parse(notification.data.json);
}

/** Calls `onTap(data)` for each tap. Call it once, outside React: Android reports taps headless. */
function registerTapHandler(onTap) {
  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      onTap(parseData(detail.notification));
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}

/** Returns the data of the tap that launched the app. iOS reports that tap as an event instead. */
async function getLaunchTap() {
  if (Platform.OS !== 'android' || wasLaunchTapRead) {
    return null;
  }
  wasLaunchTapRead = true;
  const launch = await notifee.getInitialNotification();
  return launch ? parseData(launch.notification) : null;
}

/** Displays and schedules notifications on the phone. */
export const notifier = {
  getPermission,
  requestPermission,
  displayNotification,
  scheduleNotification,
  getScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelNotification: id => notifee.cancelNotification(id),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),
  registerTapHandler,
  getLaunchTap,
};
