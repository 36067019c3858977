import {renderAsync} from '@testing-library/react-native';
import App from '../../App';
import {createFakeAdapters, createFakeTokenStore} from './fakeAdapters';
import {fakeApi} from './fakeApi';
import {buildUser} from './fixtures';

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
