import {screen, userEvent} from '@testing-library/react-native';
import VerifyCodeScreen from '../../../src/screens/auth/VerifyCodeScreen';
import {setServerTime} from '../../../src/services/serverClock';
import {
  buildErrorResponse,
  buildUser,
  fakeApi,
  goOffline,
  goOnline,
  renderScreen,
} from '../../support';

const EMAIL = 'maya@example.com';

function renderCodeScreen() {
  return renderScreen(<VerifyCodeScreen />, {
    user: null,
    params: {email: EMAIL},
  });
}

function getCodeInput() {
  return screen.getByLabelText('Six-digit code');
}

function getSubmittedCodes() {
  return fakeApi.getRequests('POST /auth/verify').map(({body}) => body.code);
}

beforeEach(() => {
  fakeApi.mockRoute('POST /auth/verify', {
    token: 'new-token',
    user: buildUser(),
  });
});

test('signs in on the sixth digit and stores the token', async () => {
  const {adapters} = await renderCodeScreen();

  await userEvent.type(getCodeInput(), '482913');

  expect(adapters.tokenStore.setToken).toHaveBeenCalledWith('new-token');
});

test('keeps only the digits of a pasted code', async () => {
  await renderCodeScreen();

  await userEvent.paste(getCodeInput(), ' 482 913 ');

  expect(getSubmittedCodes()).toEqual(['482913']);
});

test.each([
  ['invalid_code', /That code isn't right/],
  ['code_expired', /That code has expired/],
  ['account_suspended', /has been suspended/],
  ['verification_locked', /Too many wrong codes. Try again in 15 minutes/],
])('explains the refusal %s', async (code, expectedMessage) => {
  fakeApi.mockRoute(
    'POST /auth/verify',
    buildErrorResponse(400, code, {headers: {'retry-after': '900'}}),
  );
  await renderCodeScreen();

  await userEvent.paste(getCodeInput(), '482913');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('typing after a wrong code starts a new code', async () => {
  fakeApi.mockRoute(
    'POST /auth/verify',
    buildErrorResponse(400, 'invalid_code'),
  );
  await renderCodeScreen();
  await userEvent.paste(getCodeInput(), '482913');
  await screen.findByText(/That code isn't right/);

  await userEvent.type(getCodeInput(), '7');

  expect(getCodeInput()).toHaveDisplayValue('7');
});

test('a code entered offline can be sent when the connection returns', async () => {
  await renderCodeScreen();
  goOffline();
  await userEvent.paste(getCodeInput(), '482913');
  await screen.findByText("You're offline");
  goOnline();

  await userEvent.press(
    await screen.findByRole('button', {name: 'Sign in', busy: false}),
  );

  expect(getSubmittedCodes()).toEqual(['482913']);
});

test('shows a countdown in place of the resend button', async () => {
  await renderCodeScreen();

  expect(screen.getByText(/Resend code in 0:\d\d/)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Resend code'})).toBeNull();
});

test('resends the code after 30 seconds', async () => {
  fakeApi.mockRoute('POST /auth/request');
  await renderCodeScreen();
  setServerTime(Date.now() + 30_000);

  await userEvent.press(
    await screen.findByRole('button', {name: 'Resend code'}),
  );

  expect(fakeApi.getRequests('POST /auth/request')[0].body).toEqual({
    email: EMAIL,
  });
});
