import '@testing-library/react-native/dont-cleanup-after-each';
import {format} from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {cleanupAsync, configure, screen} from '@testing-library/react-native';
import {setApiUrl} from '../../src/config/apiUrl';
import {httpClient, setSessionToken} from '../../src/services/httpClient';
import {setServerTime} from '../../src/services/serverClock';
import {findUnlabelledControls} from './accessibility';
import {fakeApi} from './fakeApi';
import {fakeSocket} from './fakeSocket';
import {setFontScale} from './fontScale';

jest.mock('socket.io-client', () => ({
  io: require('./fakeSocket').createFakeClientSocket,
}));

setApiUrl('https://api.wellmet.example');
httpClient.defaults.adapter = fakeApi.handleRequest;
// In fake time, and long enough for a screen's next poll.
configure({asyncUtilTimeout: 10_000});

// `screen` is this placeholder object until a test renders.
const emptyScreen = screen;
let consoleMessages = [];

function recordConsoleMessage(...parts) {
  consoleMessages.push(format(...parts));
}

function isTreeMounted() {
  return screen !== emptyScreen && screen.toJSON() !== null;
}

beforeEach(async () => {
  fakeApi.reset();
  fakeSocket.reset();
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
  setFontScale(1);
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
  jest.clearAllTimers();

  expect({consoleMessages, unlabelledControls}).toEqual({
    consoleMessages: [],
    unlabelledControls: [],
  });
});
