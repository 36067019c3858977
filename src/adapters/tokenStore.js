import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

const KEYCHAIN_SERVICE = 'app.wellmet.session';
const KEYCHAIN_ACCOUNT = 'session';
const INSTALLATION_MARKER_KEY = 'wellmet.hasStoredToken';

async function getToken() {
  // iOS keeps keychain entries after an uninstall and deletes AsyncStorage, so
  // an entry without the marker belongs to an earlier installation.
  if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
    await clearToken();
    return null;
  }
  const credentials = await Keychain.getGenericPassword({
    service: KEYCHAIN_SERVICE,
  });
  return credentials ? credentials.password : null;
}

async function setToken(token) {
  await Keychain.setGenericPassword(KEYCHAIN_ACCOUNT, token, {
    service: KEYCHAIN_SERVICE,
    // Background fetch reads the token while the phone is locked.
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

async function clearToken() {
  // The marker goes first, so that the session stays ended if the keychain call fails.
  await AsyncStorage.removeItem(INSTALLATION_MARKER_KEY);
  await Keychain.resetGenericPassword({service: KEYCHAIN_SERVICE});
}

/** Stores the session token in the iOS keychain or the Android keystore. */
export const tokenStore = {getToken, setToken, clearToken};
