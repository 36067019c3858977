import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import NotificationSettingsSection from '../../../src/screens/notifications/NotificationSettingsSection';
import {
  buildErrorResponse,
  fakeApi,
  goOffline,
  renderScreen,
} from '../../support';
import {createFakeNotifier} from '../../support/fakeNotifier';

const READ_ROUTE = 'GET /me/notification-prefs';
const SAVE_ROUTE = 'PUT /me/notification-prefs';
const PREFS = {reminders: true, matches: true, feedback: false, releases: true};

function getSwitch(name) {
  return screen.getByRole('switch', {name});
}

async function renderSection({permission} = {}) {
  fakeApi.mockRoute(READ_ROUTE, PREFS);
  await renderScreen(<NotificationSettingsSection />, {
    adapters: {notifier: createFakeNotifier({permission})},
  });
  await screen.findAllByRole('switch');
}

test('shows a skeleton on the first load', async () => {
  await renderScreen(<NotificationSettingsSection />);

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('shows the four saved toggles', async () => {
  await renderSection();

  expect(screen.getAllByRole('switch', {checked: true})).toHaveLength(3);
  expect(getSwitch('Feedback requests')).not.toBeChecked();
});

test('a toggle moves before the server answers', async () => {
  await renderSection();

  await userEvent.press(getSwitch('New events'));

  await waitFor(() => expect(getSwitch('New events')).not.toBeChecked());
});

test('a second change made during a save keeps the first', async () => {
  let finishFirstSave;
  fakeApi.mockRoute(
    SAVE_ROUTE,
    () => new Promise(resolve => (finishFirstSave = resolve)),
  );
  await renderSection();
  await userEvent.press(getSwitch('New events'));
  await userEvent.press(getSwitch('Event reminders'));

  await act(async () => finishFirstSave());

  await waitFor(() =>
    expect(fakeApi.getRequests(SAVE_ROUTE)[1].body).toEqual({
      ...PREFS,
      releases: false,
      reminders: false,
    }),
  );
});

test('a change made offline is undone with a message', async () => {
  await renderSection();
  goOffline();

  await userEvent.press(getSwitch('New events'));

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  await waitFor(() => expect(getSwitch('New events')).toBeChecked());
});

test('Try again recovers from a failure', async () => {
  fakeApi.mockRoute(READ_ROUTE, buildErrorResponse(500, 'internal_error'));
  await renderScreen(<NotificationSettingsSection />);
  const retryButton = await screen.findByRole('button', {name: 'Try again'});
  fakeApi.mockRoute(READ_ROUTE, PREFS);

  await userEvent.press(retryButton);

  expect(await screen.findAllByRole('switch')).toHaveLength(4);
});

test('the permission card disappears once notifications are turned on', async () => {
  await renderSection({permission: 'undetermined'});

  await userEvent.press(
    await screen.findByRole('button', {name: 'Turn on notifications'}),
  );

  await waitFor(() =>
    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen(),
  );
});

test('the permission card offers Settings after a denial', async () => {
  await renderSection({permission: 'denied'});

  expect(
    await screen.findByRole('button', {name: 'Open Settings'}),
  ).toBeOnTheScreen();
});
