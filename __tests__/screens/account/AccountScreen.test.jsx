import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import AccountScreen from '../../../src/screens/account/AccountScreen';
import {
  buildNewUser,
  buildUser,
  fakeApi,
  getCurrentRoute,
  goOffline,
  pressButton,
  renderScreen,
} from '../../support';

const EXPORT_URL = 'https://api.wellmet.example/exports/1?signature=abc';

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue();
  fakeApi.mockRoute('GET /operator', {
    name: 'Wellmet Events Ltd',
    supportEmail: 'help@example.com',
  });
});

test("shows the user's name, age and city", async () => {
  await renderScreen(<AccountScreen />);

  expect(await screen.findByRole('heading', {name: 'Maya, 29'})).toBeVisible();
  expect(screen.getByText('Leeds')).toBeVisible();
});

test.each([
  [true, 'You have early access'],
  [false, 'No early access yet'],
])('with earlyAccess=%s shows "%s"', async (earlyAccess, expectedText) => {
  await renderScreen(<AccountScreen />, {user: buildUser({earlyAccess})});

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('offers profile setup to staff who skipped it', async () => {
  await renderScreen(<AccountScreen />, {user: buildNewUser({role: 'staff'})});

  await pressButton('Set up your profile');

  expect(getCurrentRoute().name).toBe('EditProfile');
});

test.each([
  ['Edit profile', {name: 'EditProfile'}],
  ['Staying safe', {name: 'SafetyAdvice'}],
  ['Terms and privacy', {name: 'Legal', params: {documentId: 'terms'}}],
  ['Delete account', {name: 'DeleteAccount'}],
])('"%s" opens its screen', async (label, expectedRoute) => {
  await renderScreen(<AccountScreen />);

  await pressButton(label);

  expect(getCurrentRoute()).toEqual(expectedRoute);
});

test('names the operator', async () => {
  await renderScreen(<AccountScreen />);

  expect(
    await screen.findByText('Wellmet is run by Wellmet Events Ltd'),
  ).toBeVisible();
});

test('opens an e-mail to the support address', async () => {
  await renderScreen(<AccountScreen />);

  await pressButton('Contact support, help@example.com');

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:help@example.com');
});

test('gives the support address when the phone has no mail app', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  await renderScreen(<AccountScreen />);

  await pressButton('Contact support, help@example.com');

  expect(
    await screen.findByText('Write to us at help@example.com'),
  ).toBeOnTheScreen();
});

test('opens the signed export URL after confirmation', async () => {
  fakeApi.mockRoute('POST /me/export', {url: EXPORT_URL});
  await renderScreen(<AccountScreen />);

  await pressButton('Download my data');
  await pressButton('Download');

  await screen.findByText('Your download has started');
  expect(Linking.openURL).toHaveBeenCalledWith(EXPORT_URL);
});

test('keeps the profile under the offline banner', async () => {
  goOffline();

  await renderScreen(<AccountScreen />);

  expect((await screen.findAllByText("You're offline"))[0]).toBeVisible();
  expect(screen.getByRole('heading', {name: 'Maya, 29'})).toBeVisible();
});

test('signs out only after confirmation', async () => {
  fakeApi.mockRoute('POST /auth/sign-out');
  const {adapters} = await renderScreen(<AccountScreen />);

  await pressButton('Sign out');
  expect(adapters.tokenStore.clearToken).not.toHaveBeenCalled();
  await pressButton('Yes, sign out');

  await waitFor(() =>
    expect(adapters.tokenStore.clearToken).toHaveBeenCalled(),
  );
});

test('warns that signing out loses unsent check-ins', async () => {
  const scanQueue = {
    scans: [{eventId: 'event-1'}, {eventId: 'event-2'}],
    conflicts: [],
  };
  await renderScreen(<AccountScreen />, {state: {scanQueue}});

  await pressButton('Sign out');

  expect(await screen.findByText(/You'll lose 2 check-ins/)).toBeOnTheScreen();
});

test('warns that signing out loses unsent messages', async () => {
  const unsentMessages = {
    drafts: {},
    queues: {'match-1': [{text: 'Saturday?', errorCode: 'offline'}]},
  };
  await renderScreen(<AccountScreen />, {state: {unsentMessages}});

  await pressButton('Sign out');

  expect(await screen.findByText(/You'll lose 1 message/)).toBeOnTheScreen();
});
