import {act, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {useNotificationEffects} from '../../src/hooks/useNotificationEffects';
import {openRoute} from '../../src/navigation/navigationRef';
import {fakeApi, fakeSocket, getInstantInHours, renderScreen} from '../support';
import {
  buildMessageNotification,
  buildNotification,
  buildReminder,
  buildSummary,
} from '../support/notificationFixtures';

const SUMMARY_ROUTE = 'GET /notifications/summary';

function NotificationEffects() {
  useNotificationEffects();
  return null;
}

/** Renders the effects, and waits until the first summary's reminder is scheduled. */
async function renderEffects() {
  fakeApi.mockRoute(
    SUMMARY_ROUTE,
    buildSummary({scheduled: [buildReminder()]}),
  );
  const {adapters, queryClient} = await renderScreen(<NotificationEffects />);
  await waitFor(() => expect(adapters.notifier.scheduledById.size).toBe(1));
  return {notifier: adapters.notifier, queryClient};
}

/** Emits `notification`, waits until its summary is applied, and returns the displayed titles. */
async function receiveNotification(notifier, notification) {
  fakeApi.mockRoute(SUMMARY_ROUTE, buildSummary({displayable: [notification]}));
  await fakeSocket.emitServerEvent('notification', notification);
  await waitFor(() => expect(notifier.scheduledById.size).toBe(0));
  return notifier.displayNotification.mock.calls.map(([{title}]) => title);
}

function openScreen(name, params) {
  return act(async () => openRoute({name, params}));
}

beforeEach(() => {
  AppState.currentState = 'active';
});

test('displays a message for a chat other than the open one', async () => {
  const {notifier} = await renderEffects();
  await openScreen('Chat', {matchId: 'match-2'});

  const titles = await receiveNotification(
    notifier,
    buildMessageNotification(),
  );

  expect(titles).toEqual(['New message from Tom']);
});

test('displays nothing for the open chat', async () => {
  const {notifier} = await renderEffects();
  await openScreen('Chat', {matchId: 'match-1'});

  const titles = await receiveNotification(
    notifier,
    buildMessageNotification(),
  );

  expect(titles).toEqual([]);
});

test('displays a message for a chat left open in the background', async () => {
  const {notifier} = await renderEffects();
  await openScreen('Chat', {matchId: 'match-1'});
  AppState.currentState = 'background';

  const titles = await receiveNotification(
    notifier,
    buildMessageNotification(),
  );

  expect(titles).toEqual(['New message from Tom']);
});

test('displays a message while Android has paused timers', async () => {
  const {notifier} = await renderEffects();
  const notification = buildMessageNotification();
  fakeApi.mockRoute(SUMMARY_ROUTE, buildSummary({displayable: [notification]}));
  const displayedNotification = new Promise(resolve =>
    notifier.displayNotification.mockImplementation(resolve),
  );
  AppState.currentState = 'background';

  await fakeSocket.emitServerEvent('notification', notification);

  expect((await displayedNotification).title).toBe('New message from Tom');
});

test('displays no confirmation over the ticket that it confirms', async () => {
  const {notifier} = await renderEffects();
  await openScreen('Ticket', {bookingId: 'booking-1'});

  expect(await receiveNotification(notifier, buildNotification())).toEqual([]);
});

test('does not replay an old notification in the foreground', async () => {
  const {notifier} = await renderEffects();
  const notification = buildNotification({createdAt: getInstantInHours(-1)});

  expect(await receiveNotification(notifier, notification)).toEqual([]);
});

test.each([
  ['waitlist_offer', 'waitlist'],
  ['event_cancelled', 'bookings'],
  ['new_event', 'events'],
  ['round_result', 'matches'],
  ['new_report', 'reports'],
])('%s invalidates the %s queries', async (kind, root) => {
  const {queryClient} = await renderEffects();
  queryClient.setQueryData([root, 'list'], []);

  await fakeSocket.emitServerEvent('notification', buildNotification({kind}));

  expect(queryClient.getQueryState([root, 'list']).isInvalidated).toBe(true);
});

test('cancels the reminders of a ticket when its booking changes', async () => {
  const {notifier, queryClient} = await renderEffects();
  fakeApi.mockRoute(SUMMARY_ROUTE, buildSummary());

  queryClient.setQueryData(['bookings', 'booking-1'], {status: 'cancelled'});

  await waitFor(() => expect(notifier.scheduledById.size).toBe(0));
});

test('fetches what it missed when the socket reconnects', async () => {
  const {notifier} = await renderEffects();
  await fakeSocket.dropConnection();
  fakeApi.mockRoute(
    SUMMARY_ROUTE,
    buildSummary({displayable: [buildNotification()]}),
  );

  await fakeSocket.restoreConnection();

  await waitFor(() => expect(notifier.displayNotification).toHaveBeenCalled());
});

test('registers an installation id once notifications are allowed', async () => {
  await renderEffects();

  await waitFor(() =>
    expect(fakeApi.getRequests('PUT /me/push-token')[0].body).toEqual({
      pushToken: expect.any(String),
    }),
  );
});
