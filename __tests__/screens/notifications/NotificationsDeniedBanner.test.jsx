import {focusManager} from '@tanstack/react-query';
import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import NotificationsDeniedBanner from '../../../src/screens/notifications/NotificationsDeniedBanner';
import {renderScreen} from '../../support';
import {createFakeNotifier} from '../../support/fakeNotifier';

async function renderDeniedBanner() {
  const {adapters} = await renderScreen(<NotificationsDeniedBanner />, {
    adapters: {notifier: createFakeNotifier({permission: 'denied'})},
  });
  await screen.findByText('Notifications are off');
  return adapters;
}

test('explains that matches must be checked by hand', async () => {
  await renderDeniedBanner();

  expect(
    screen.getByText(/check here yourself for new matches/),
  ).toBeOnTheScreen();
});

test("opens the phone's settings", async () => {
  const {systemSettings} = await renderDeniedBanner();

  await userEvent.press(screen.getByRole('button', {name: 'Open Settings'}));

  expect(systemSettings.openAppSettings).toHaveBeenCalled();
});

test('disappears on returning from Settings with the permission', async () => {
  const {notifier} = await renderDeniedBanner();
  act(() => focusManager.setFocused(false));
  notifier.getPermission.mockResolvedValue('granted');

  act(() => focusManager.setFocused(true));

  await waitFor(() =>
    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen(),
  );
});
