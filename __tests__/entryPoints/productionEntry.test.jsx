import {renderAsync, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {tokenStore} from '../../src/adapters/tokenStore';
import {getApiUrl} from '../../src/config/apiUrl';
import {buildUser, fakeApi} from '../support';

// Only the libraries that need native code are replaced. The adapters are real.
jest.mock('react-native-keychain', () => require('../support/fakeKeychain'));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@notifee/react-native', () =>
  require('../support/fakeNativeNotifications').loadNotifee(),
);
jest.mock(
  'react-native-background-fetch',
  () => require('../support/fakeNativeNotifications').fakeBackgroundFetch,
);

const RELEASE_API_URL = 'https://release.wellmet.example';
const componentProviders = new Map();

beforeAll(() => {
  jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((name, provider) =>
      componentProviders.set(name, provider),
    );
  process.env.WELLMET_API_URL = RELEASE_API_URL;
  require('../../index');
});

function renderRootComponent() {
  const RootComponent = componentProviders.get(appName)();
  return renderAsync(<RootComponent />);
}

test('uses the configured API address', () => {
  expect(getApiUrl()).toBe(RELEASE_API_URL);
});

test('opens sign-in on a new installation', async () => {
  await renderRootComponent();

  expect(await screen.findByLabelText('Your e-mail')).toBeOnTheScreen();
});

test('resumes the session that the keychain holds', async () => {
  await tokenStore.setToken('keychain-token');
  fakeApi.mockRoute('GET /me', buildUser());

  await renderRootComponent();

  expect(await screen.findByRole('tab', {name: 'Events'})).toBeOnTheScreen();
  expect(fakeApi.getRequests('GET /me')[0].headers.Authorization).toBe(
    'Bearer keychain-token',
  );
});
