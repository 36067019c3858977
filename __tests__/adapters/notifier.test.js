import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {notifier} from '../../src/adapters/notifier';
import {fakeNotifeeModule as nativeModule} from '../support/fakeNativeNotifications';

jest.mock('@notifee/react-native', () =>
  require('../support/fakeNativeNotifications').loadNotifee(),
);

const NOTIFICATION = {
  id: 'event_cancelled:1',
  toggle: null,
  title: 'Event cancelled',
  body: '<b>Tom & Jerry</b>',
  data: {payload: {bookingId: null}},
};
const testOnAndroid = Platform.OS === 'android' ? test : () => {};

function setAuthorizationStatus(authorizationStatus) {
  nativeModule.getNotificationSettings.mockResolvedValue({authorizationStatus});
}

async function displayNatively(overrides) {
  await notifier.displayNotification({...NOTIFICATION, ...overrides});
  return nativeModule.displayNotification.mock.lastCall[0];
}

async function scheduleNatively(timestampMs) {
  await notifier.scheduleNotification(NOTIFICATION, timestampMs);
  return nativeModule.createTriggerNotification.mock.lastCall[1];
}

/** Registers `onTap`, and returns the observer that Notifee's `methodName` received. */
function registerObserver(methodName, onTap) {
  const method = jest.spyOn(notifee, methodName);
  notifier.registerTapHandler(onTap);
  return method.mock.lastCall[0];
}

test('permission is undetermined before the first request', async () => {
  setAuthorizationStatus(
    Platform.select({
      android: AuthorizationStatus.DENIED,
      ios: AuthorizationStatus.NOT_DETERMINED,
    }),
  );

  expect(await notifier.getPermission()).toBe('undetermined');
});

test('permission is denied after a refused request', async () => {
  setAuthorizationStatus(AuthorizationStatus.DENIED);

  await notifier.requestPermission();

  expect(await notifier.getPermission()).toBe('denied');
});

test.each(['AUTHORIZED', 'PROVISIONAL'])('%s counts as granted', async name => {
  setAuthorizationStatus(AuthorizationStatus[name]);

  expect(await notifier.getPermission()).toBe('granted');
});

test('markup in the body stays text', async () => {
  const {body} = await displayNatively();

  expect(body).toBe(
    Platform.select({
      android: '&lt;b>Tom &amp; Jerry&lt;/b>',
      ios: '<b>Tom & Jerry</b>',
    }),
  );
});

testOnAndroid('creates a channel per toggle and one for the rest', async () => {
  await displayNatively();

  const [channels] = nativeModule.createChannels.mock.lastCall;
  expect(channels.map(channel => channel.id)).toEqual([
    'tickets',
    'reminders',
    'matches',
    'feedback',
    'releases',
  ]);
});

testOnAndroid('displays on the channel of the toggle', async () => {
  const {android} = await displayNatively({toggle: 'matches'});

  expect(android.channelId).toBe('matches');
});

testOnAndroid('a tap launches the app', async () => {
  const {android} = await displayNatively();

  expect(android.pressAction.launchActivity).toBe('default');
});

test('schedules an alarm that needs no exact-alarm permission', async () => {
  const timestamp = Date.now() + 60_000;

  expect(await scheduleNatively(timestamp)).toMatchObject({
    timestamp,
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

test('moves a time that has just passed into the future', async () => {
  const startTime = Date.now();

  const trigger = await scheduleNatively(startTime - 1);

  expect(trigger.timestamp).toBeGreaterThan(startTime);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports the data of a press from %s',
  async methodName => {
    const onTap = jest.fn();
    const observer = registerObserver(methodName, onTap);
    const notification = await displayNatively();

    await observer({type: EventType.PRESS, detail: {notification}});

    expect(onTap.mock.calls).toEqual([[NOTIFICATION.data]]);
  },
);

test('does not report a dismissal as a tap', async () => {
  const onTap = jest.fn();
  const observer = registerObserver('onForegroundEvent', onTap);
  const notification = await displayNatively();

  await observer({type: EventType.DISMISSED, detail: {notification}});

  expect(onTap).not.toHaveBeenCalled();
});

test('reports the launch tap once, on Android only', async () => {
  const notification = await displayNatively();
  nativeModule.getInitialNotification.mockResolvedValue({notification});

  expect(await notifier.getLaunchTap()).toEqual(
    Platform.select({android: NOTIFICATION.data, ios: null}),
  );
  expect(await notifier.getLaunchTap()).toBeNull();
});
