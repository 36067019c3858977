import '@testing-library/react-native/dont-cleanup-after-each';
import {format} from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  focusManager,
  notifyManager,
  onlineManager,
} from '@tanstack/react-query';
import {
  act,
  cleanupAsync,
  configure,
  screen,
} from '@testing-library/react-native';
import {setApiUrl} from '../../src/config/apiUrl';
import {httpClient, setSessionToken} from '../../src/services/httpClient';
import {setServerTime} from '../../src/services/serverClock';
import {findUnlabelledControls} from './accessibility';
import {fakeApi} from './fakeApi';
import {fakeSocket} from './fakeSocket';
import {clearQueryTimers} from './queryTimers';

jest.mock('socket.io-client', () => ({
  io: require('./fakeSocket').createFakeClientSocket,
}));

setApiUrl('https://api.wellmet.example');
httpClient.defaults.adapter = fakeApi.handleRequest;
configure({asyncUtilTimeout: 10_000});
// React Query notifies components from a timer, outside the test's own act() calls.
notifyManager.setNotifyFunction(notify => act(notify));

// These components update on their own timers, which a test cannot wrap in act().
const TIMER_UPDATE_WARNING =
  /^An update to (VirtualizedList|Animated\(\w+\)|Countdown) inside a test/;

// `screen` is this placeholder object until a test renders.
const emptyScreen = screen;
let consoleMessages = [];

function recordConsoleMessage(...parts) {
  const message = format(...parts);
  if (!TIMER_UPDATE_WARNING.test(message)) {
    consoleMessages.push(message);
  }
}

function isTreeMounted() {
  return screen !== emptyScreen && screen.toJSON() !== null;
}

beforeEach(async () => {
  fakeApi.reset();
  fakeSocket.reset();
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
  setServerTime(Date.now());
  setSessionToken(null);
  await AsyncStorage.clear();
});

// A test that expects a message replaces the spy: jest.spyOn(console, 'error').mockImplementation().
beforeEach(() => {
  consoleMessages = [];
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
});

afterEach(async () => {
  const unlabelledControls = isTreeMounted()
    ? findUnlabelledControls(screen.UNSAFE_root)
    : [];
  await cleanupAsync();
  clearQueryTimers();

  expect({consoleMessages, unlabelledControls}).toEqual({
    consoleMessages: [],
    unlabelledControls: [],
  });
});
