import {NativeModules} from 'react-native';

/** Loads the real Notifee, with its validation, on a recording native module. */
export function loadNotifee() {
  const methodNames = `
    addListener cancelAllNotifications createChannels createTriggerNotification
    displayNotification getInitialNotification removeListeners`;
  NativeModules.NotifeeApiModule = {
    ...Object.fromEntries(
      methodNames
        .trim()
        .split(/\s+/)
        .map(name => [name, jest.fn(async () => null)]),
    ),
    ANDROID_API_LEVEL: 35,
    getNotificationSettings: jest.fn(async () => ({authorizationStatus: 1})),
    requestPermission: jest.fn(async () => ({authorizationStatus: 1})),
  };
  return jest.requireActual('@notifee/react-native');
}

export const fakeBackgroundFetch = {
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(async () => {}),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
};
