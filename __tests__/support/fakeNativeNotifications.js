import {NativeModules} from 'react-native';

export const fakeNotifeeModule = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  cancelAllNotifications: jest.fn(async () => null),
  createChannels: jest.fn(async () => null),
  createTriggerNotification: jest.fn(async () => null),
  displayNotification: jest.fn(async () => null),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(async () => ({authorizationStatus: 1})),
  removeListeners: jest.fn(),
  requestPermission: jest.fn(async () => ({authorizationStatus: 1})),
};

/** Loads the real Notifee, with its validation, on a recording native module. */
export function loadNotifee() {
  NativeModules.NotifeeApiModule = fakeNotifeeModule;
  return jest.requireActual('@notifee/react-native');
}

export const fakeBackgroundFetch = {
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(async () => {}),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
};
