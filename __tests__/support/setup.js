import '@testing-library/react-native/dont-cleanup-after-each';
import {format} from 'node:util';
import {cleanupAsync, configure, screen} from '@testing-library/react-native';
import {setApiUrl} from '../../src/config/apiUrl';
import {findUnlabelledControls} from './accessibility';

setApiUrl('https://api.wellmet.example');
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

  expect({consoleMessages, unlabelledControls}).toEqual({
    consoleMessages: [],
    unlabelledControls: [],
  });
});
