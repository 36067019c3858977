import {act, screen, waitFor} from '@testing-library/react-native';
import {navigationRef, openRoute} from '../../src/navigation/navigationRef';
import {reportNotificationTap} from '../../src/services/notificationTaps';
import {
  buildErrorResponse,
  fakeApi,
  fakeSocket,
  getCurrentRoute,
} from '../support';
import {createFakeNotifier} from '../support/fakeNotifier';
import {buildReminder, buildSummary} from '../support/notificationFixtures';
import {renderApp} from '../support/renderApp';

const reminder = buildReminder();

function waitForTicket() {
  return waitFor(() =>
    expect(getCurrentRoute()).toEqual({
      name: 'Ticket',
      params: {bookingId: 'booking-1'},
    }),
  );
}

async function launchApp() {
  const {adapters} = await renderApp();
  await screen.findByRole('tab', {name: 'Events'});
  return adapters;
}

// The tab navigator sets state from a timer after each tab change.

test('opens the screen of the tap that launched the app', async () => {
  const notifier = createFakeNotifier({launchTap: reminder});

  await renderApp({adapters: {notifier}});

  await waitFor(() => expect(getCurrentRoute().name).toBe('Ticket'));
});

test('Back from a tap that preceded the launch goes to the related tab', async () => {
  reportNotificationTap(reminder);
  await renderApp();
  await waitForTicket();

  await act(async () => navigationRef.goBack());

  expect(getCurrentRoute().name).toBe('MyTickets');
});

test('a launch tap that Android also reports headless opens one screen', async () => {
  reportNotificationTap(reminder);

  await renderApp({
    adapters: {notifier: createFakeNotifier({launchTap: reminder})},
  });
  await waitForTicket();

  const {routes} = navigationRef.getRootState();
  expect(routes.map(route => route.name)).toEqual(['Home', 'Ticket']);
});

test('Back from a tap returns to the screen that was open', async () => {
  await launchApp();
  await act(async () => openRoute({name: 'Inbox'}));
  await act(async () => reportNotificationTap(reminder));
  await waitForTicket();

  await act(async () => navigationRef.goBack());

  expect(getCurrentRoute().name).toBe('Inbox');
});

test('a tap marks its notification as read', async () => {
  await launchApp();

  await act(async () => reportNotificationTap(reminder));

  await waitFor(() =>
    expect(fakeApi.getRequests('POST /notifications/read')[0].body).toEqual({
      key: reminder.key,
    }),
  );
});

test('the end of the session cancels scheduled notifications', async () => {
  const route = 'GET /notifications/summary';
  fakeApi.mockRoute(route, buildSummary({scheduled: [reminder]}));
  const {notifier} = await launchApp();
  await waitFor(() => expect(notifier.scheduledById.size).toBe(1));

  fakeApi.mockRoute(route, buildErrorResponse(401, 'unauthenticated'));
  await fakeSocket.emitServerEvent('notification', reminder);

  await screen.findByLabelText('Your e-mail');
  expect(notifier.scheduledById.size).toBe(0);
});
