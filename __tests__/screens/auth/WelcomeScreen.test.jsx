import {screen, userEvent} from '@testing-library/react-native';
import WelcomeScreen from '../../../src/screens/auth/WelcomeScreen';
import {
  buildErrorResponse,
  fakeApi,
  getCurrentRoute,
  goOffline,
  goOnline,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
  renderScreen,
} from '../../support';

function pressSend() {
  return userEvent.press(screen.getByRole('button', {name: 'Send me a code'}));
}

async function requestCode(email = 'maya@example.com') {
  await renderScreen(<WelcomeScreen />, {user: null});
  await userEvent.paste(screen.getByLabelText('Your e-mail'), email);
  await pressSend();
}

test('opens the code screen for the trimmed address', async () => {
  fakeApi.mockRoute('POST /auth/request');

  await requestCode(' maya@example.com ');

  expect(getCurrentRoute()).toEqual({
    name: 'VerifyCode',
    params: {email: 'maya@example.com'},
  });
});

test('rejects a malformed address without a request', async () => {
  await requestCode('maya@example');

  expect(await screen.findByText(/Enter an e-mail address like/)).toBeVisible();
  expect(fakeApi.getRequests('POST /auth/request')).toEqual([]);
});

test('shows a field error when the server rejects the address', async () => {
  fakeApi.mockRoute(
    'POST /auth/request',
    buildErrorResponse(422, 'validation_failed', {fields: {email: 'invalid'}}),
  );

  await requestCode();

  expect(await screen.findByText(/Enter an e-mail address like/)).toBeVisible();
});

test('says when to retry after a rate limit', async () => {
  fakeApi.mockRoute(
    'POST /auth/request',
    buildErrorResponse(429, 'rate_limited', {headers: {'retry-after': '1500'}}),
  );

  await requestCode();

  expect(await screen.findByText(/Try again in 25 minutes/)).toBeVisible();
});

test('keeps the address when the server is unreachable', async () => {
  fakeApi.mockRoute('POST /auth/request', NETWORK_FAILURE);

  await requestCode();

  expect(await screen.findByText("You're offline")).toBeVisible();
  expect(screen.getByLabelText('Your e-mail')).toHaveDisplayValue(
    'maya@example.com',
  );
});

test('removes the offline message when the connection returns', async () => {
  goOffline();
  await requestCode();

  goOnline();

  expect(screen.queryByText("You're offline")).toBeNull();
});

test('sends one request for a double press', async () => {
  fakeApi.mockRoute('POST /auth/request', PENDING_RESPONSE);
  await requestCode();

  await pressSend();

  expect(fakeApi.getRequests('POST /auth/request')).toHaveLength(1);
});

test('opens the privacy notice', async () => {
  await renderScreen(<WelcomeScreen />, {user: null});

  await userEvent.press(screen.getByRole('link', {name: 'Privacy notice'}));

  expect(getCurrentRoute()).toEqual({
    name: 'Legal',
    params: {documentId: 'privacy'},
  });
});
