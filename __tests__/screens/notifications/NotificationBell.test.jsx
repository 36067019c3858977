import {screen, userEvent} from '@testing-library/react-native';
import NotificationBell from '../../../src/screens/notifications/NotificationBell';
import {fakeApi, getCurrentRoute, renderScreen} from '../../support';
import {buildSummary} from '../../support/notificationFixtures';

test('names the unread count', async () => {
  fakeApi.mockRoute('GET /notifications/summary', {
    ...buildSummary(),
    unreadCount: 3,
  });

  await renderScreen(<NotificationBell />);

  expect(
    await screen.findByRole('button', {name: 'Notifications, 3 unread'}),
  ).toBeOnTheScreen();
});

test('opens the inbox', async () => {
  await renderScreen(<NotificationBell />);

  await userEvent.press(screen.getByRole('button', {name: 'Notifications'}));

  expect(getCurrentRoute().name).toBe('Inbox');
});
