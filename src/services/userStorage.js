import AsyncStorage from '@react-native-async-storage/async-storage';

/** Sign-out removes every AsyncStorage key that starts with this prefix. */
export const USER_KEY_PREFIX = 'wellmet.user.';

export async function clearUserStorage() {
  const keys = await AsyncStorage.getAllKeys();
  const userKeys = keys.filter(key => key.startsWith(USER_KEY_PREFIX));
  await Promise.all(userKeys.map(key => AsyncStorage.removeItem(key)));
}
