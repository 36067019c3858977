import {
  fireEventAsync,
  renderAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';
import App from '../../App';
import {createFakeAdapters, createFakeTokenStore} from './fakeAdapters';
import {fakeApi} from './fakeApi';
import {buildUser} from './fixtures';
import {pressButton} from './interactions';

/** Launch the whole app with a stored token for `user`, or with none if `user` is null. */
export async function renderApp({
  user = buildUser(),
  adapters: adapterOverrides,
} = {}) {
  const tokenStore = createFakeTokenStore({token: user && 'session-token'});
  const adapters = createFakeAdapters({tokenStore, ...adapterOverrides});
  if (user) {
    fakeApi.mockRoute('GET /me', user);
  }
  await renderAsync(<App adapters={adapters} />);
  return {adapters};
}

export function findTab(name) {
  return screen.findByRole('tab', {name});
}

/** Go through Welcome and the code screen, and have the server answer with `user`. */
export async function signInThroughScreens(user) {
  fakeApi.mockRoute('POST /auth/request');
  fakeApi.mockRoute('POST /auth/verify', {token: 'session-token', user});
  fakeApi.mockRoute('GET /me', user);
  await userEvent.paste(
    await screen.findByLabelText('Your e-mail'),
    user.email,
  );
  await pressButton('Send me a code');
  await fireEventAsync.changeText(
    await screen.findByLabelText('Six-digit code'),
    '482913',
  );
}
