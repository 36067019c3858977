import AsyncStorage from '@react-native-async-storage/async-storage';
import {setSessionToken} from '../../src/services/httpClient';
import {updateLocalNotifications} from '../../src/services/localNotifications';
import {setServerTime} from '../../src/services/serverClock';
import {HOUR_MS} from '../../src/utils/duration';
import {createFakeNotifier} from '../support/fakeNotifier';
import {
  buildMessageNotification,
  buildReminder,
  buildSummary,
} from '../support/notificationFixtures';

const message = buildMessageNotification();
const reminder = buildReminder();
let notifier;

function applySummary(lists) {
  return updateLocalNotifications({notifier, summary: buildSummary(lists)});
}

function getDisplayedTitles() {
  return notifier.displayNotification.mock.calls.map(([{title}]) => title);
}

beforeEach(async () => {
  notifier = createFakeNotifier();
  setSessionToken('session-token');
  await applySummary();
});

test('displays a notification once when two routes deliver it together', async () => {
  await Promise.all([
    applySummary({displayable: [message]}),
    applySummary({displayable: [message]}),
  ]);

  expect(getDisplayedTitles()).toEqual(['New message from Tom']);
});

test('displays a later message in the same chat', async () => {
  await applySummary({displayable: [message]});

  await applySummary({displayable: [{...message, id: 'later-id'}]});

  expect(getDisplayedTitles()).toHaveLength(2);
});

test('displays nothing that was already unread at sign-in', async () => {
  await AsyncStorage.clear();

  await applySummary({displayable: [message]});

  expect(getDisplayedTitles()).toEqual([]);
});

test('removes a displayed notification once it has been read', async () => {
  await applySummary({displayable: [message]});

  await applySummary();

  expect(notifier.cancelNotification).toHaveBeenCalledWith(message.key);
});

test('does not display the inbox entry of a reminder that has fired', async () => {
  await applySummary({scheduled: [reminder]});
  notifier.scheduledById.clear();

  await applySummary();
  await applySummary({displayable: [reminder]});

  expect(getDisplayedTitles()).toEqual([]);
});

test('replaces a delayed alarm with the inbox entry', async () => {
  await applySummary({scheduled: [reminder]});

  await applySummary({displayable: [reminder]});

  expect(getDisplayedTitles()).toEqual(['See you at 7:30\u00a0pm']);
  expect(await notifier.getScheduledIds()).toEqual([]);
});

test('replaces the reminder of a moved event', async () => {
  await applySummary({scheduled: [reminder]});

  await applySummary({scheduled: [buildReminder({key: 'reminder_2h:2'})]});

  expect(await notifier.getScheduledIds()).toEqual(['reminder_2h:2']);
});

test("corrects the scheduled time for a phone's slow clock", async () => {
  setServerTime(Date.now() + HOUR_MS);

  await applySummary({scheduled: [reminder]});

  const {timestampMs} = notifier.scheduledById.get(reminder.key);
  expect(timestampMs).toBeCloseTo(Date.parse(reminder.dueAt) - HOUR_MS, -3);
});

test('neither displays nor schedules without the permission', async () => {
  notifier = createFakeNotifier({permission: 'denied'});

  await applySummary({displayable: [message], scheduled: [reminder]});

  expect(getDisplayedTitles()).toEqual([]);
  expect(await notifier.getScheduledIds()).toEqual([]);
});

test('leaves nothing behind when the user signs out during an update', async () => {
  const update = applySummary({scheduled: [reminder]});
  setSessionToken(null);
  await AsyncStorage.clear();

  await update;

  expect(await notifier.getScheduledIds()).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
