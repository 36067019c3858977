import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

import {tokenStore} from '../../src/adapters/tokenStore';

jest.mock('react-native-keychain', () => require('../support/fakeKeychain'));

test('returns the stored token', async () => {
  await tokenStore.setToken('token-1');

  expect(await tokenStore.getToken()).toBe('token-1');
});

test('returns null after the token is cleared', async () => {
  await tokenStore.setToken('token-1');

  await tokenStore.clearToken();

  expect(await tokenStore.getToken()).toBeNull();
});

test('deletes a token that an earlier installation left in the keychain', async () => {
  await tokenStore.setToken('token-1');
  await AsyncStorage.clear();

  expect(await tokenStore.getToken()).toBeNull();
  expect(await Keychain.getAllGenericPasswordServices()).toEqual([]);
});

test('stores the token where a background task can read it', async () => {
  await tokenStore.setToken('token-1');

  expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'after-first-unlock',
    storage: 'no-authentication',
  });
});

test('returns null after the keychain has failed to delete the token', async () => {
  await tokenStore.setToken('token-1');
  Keychain.resetGenericPassword.mockRejectedValueOnce(
    new Error('Keystore is unavailable'),
  );

  await expect(tokenStore.clearToken()).rejects.toThrow();

  expect(await tokenStore.getToken()).toBeNull();
});
