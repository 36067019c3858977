import AsyncStorage from '@react-native-async-storage/async-storage';
import {focusManager} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {openRoute} from '../../src/navigation/navigationRef';
import {
  buildErrorResponse,
  buildNewUser,
  buildStaffUser,
  buildUser,
  fakeApi,
  fakeSocket,
  getCurrentRoute,
  goOffline,
  goOnline,
  pressButton,
} from '../support';
import {findTab, renderApp, signInThroughScreens} from '../support/renderApp';
import {buildRotation} from '../support/rotationFixtures';

async function getSavedData() {
  const keys = await AsyncStorage.getAllKeys();
  return JSON.stringify(await AsyncStorage.getMany(keys));
}

function waitUntilSaved(text) {
  return waitFor(async () => expect(await getSavedData()).toContain(text));
}

async function revokeToken() {
  fakeApi.mockRoute('GET /me', buildErrorResponse(401, 'unauthenticated'));
  await fakeSocket.dropConnection('io server disconnect');
  await screen.findByLabelText('Your e-mail');
}

test('a returning user goes from sign-in to Events', async () => {
  await renderApp({user: null});

  await signInThroughScreens(buildUser());

  expect(await findTab('Events')).toBeSelected();
});

test('a new user goes from sign-in to profile setup', async () => {
  await renderApp({user: null});

  await signInThroughScreens(buildNewUser());

  expect(await screen.findByText('Save and see events')).toBeVisible();
  expect(screen.queryByText(/Skip/)).toBeNull();
});

test('staff can skip profile setup', async () => {
  await renderApp({user: null});
  await signInThroughScreens(buildNewUser({role: 'staff'}));

  await pressButton("Skip, I'm only hosting");

  expect(await findTab('Host')).toBeVisible();
});

test('an attendee has no Host tab', async () => {
  await renderApp();
  await findTab('Events');

  expect(screen.queryByRole('tab', {name: 'Host'})).toBeNull();
});

test('a cold start offline restores the saved user', async () => {
  const user = buildStaffUser();
  await renderApp({user});
  await waitUntilSaved(user.email);
  await screen.unmountAsync();
  goOffline();

  await renderApp({user});

  expect(await findTab('Host')).toBeVisible();
});

test('a cold start offline with no saved user recovers by itself', async () => {
  goOffline();
  await renderApp();
  await screen.findByText("You're offline");

  goOnline();

  expect(await findTab('Events')).toBeVisible();
});

test('a revoked token is removed and returns to Welcome', async () => {
  const {adapters} = await renderApp();
  await findTab('Events');

  await revokeToken();

  expect(getCurrentRoute().name).toBe('Welcome');
  expect(await adapters.tokenStore.getToken()).toBeNull();
});

test('the end of a session removes the saved queries', async () => {
  const user = buildUser();
  await renderApp({user});
  await waitUntilSaved(user.email);

  await revokeToken();

  expect(await getSavedData()).not.toContain(user.email);
});

test('returning to the foreground reconnects the socket', async () => {
  await renderApp();
  await findTab('Events');
  act(() => focusManager.setFocused(false));
  await fakeSocket.dropConnection();

  await act(async () => focusManager.setFocused(true));

  expect(fakeSocket.isConnected()).toBe(true);
});

describe('a demoted staff member', () => {
  const ROTATION_ROUTE = 'GET /staff/events/:eventId/rotation';

  beforeEach(async () => {
    fakeApi.mockRoute(ROTATION_ROUTE, buildRotation());
    await renderApp({user: buildStaffUser()});
    await findTab('Host');
    await act(async () =>
      openRoute({name: 'Rotation', params: {eventId: 'event-1'}}),
    );
    await waitUntilSaved('booking-tom');

    fakeApi.mockRoute('GET /me', buildUser());
    fakeApi.mockRoute(ROTATION_ROUTE, buildErrorResponse(403, 'forbidden'));
    await act(async () =>
      openRoute({name: 'Rotation', params: {eventId: 'event-2'}}),
    );
    await findTab('Events');
  });

  test('loses the Host tab at the first refused request', () => {
    expect(screen.queryByRole('tab', {name: 'Host'})).toBeNull();
  });

  test('loses the saved staff data', async () => {
    await waitFor(async () =>
      expect(await getSavedData()).not.toContain('booking-tom'),
    );
  });
});

if (Platform.OS === 'android') {
  test('the system Back button asks before it leaves profile setup', async () => {
    await renderApp({user: buildNewUser()});
    await screen.findByLabelText('First name');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  });
}
