import AsyncStorage from '@react-native-async-storage/async-storage';
import {nanoid} from '@reduxjs/toolkit';
import {savePushToken} from './notificationsApi';
import {USER_KEY_PREFIX} from './userStorage';

// Sign-out removes the id, so it cannot link two accounts that used one phone.
const INSTALLATION_ID_KEY = `${USER_KEY_PREFIX}installationId`;

/** Registers a random installation id as the user's `pushToken`, once per session. */
export async function registerInstallation() {
  if ((await AsyncStorage.getItem(INSTALLATION_ID_KEY)) === null) {
    const installationId = nanoid();
    await savePushToken(installationId);
    await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
  }
}
