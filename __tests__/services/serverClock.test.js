import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  getServerTime,
  restoreServerClock,
  setServerTime,
} from '../../src/services/serverClock';
import {HOUR_MS, MINUTE_MS} from '../../src/utils/duration';

const OFFSET_KEY = 'wellmet.clockOffsetMs';

test.each([
  ['slow', HOUR_MS],
  ['fast', -HOUR_MS],
])('corrects a phone clock that is an hour %s', (description, offsetMs) => {
  setServerTime(Date.now() + offsetMs);

  jest.advanceTimersByTime(MINUTE_MS);

  expect(getServerTime()).toBe(Date.now() + offsetMs);
});

test('keeps its time when a response waited while the phone slept', () => {
  const requestTimeMs = Date.now();
  jest.advanceTimersByTime(5 * MINUTE_MS);

  setServerTime(requestTimeMs + 50, requestTimeMs);

  expect(getServerTime()).toBe(Date.now());
});

test('saves the offset', async () => {
  setServerTime(Date.now() + HOUR_MS);

  expect(await AsyncStorage.getItem(OFFSET_KEY)).toBe(String(HOUR_MS));
});

test('restores the saved offset', async () => {
  await AsyncStorage.setItem(OFFSET_KEY, String(HOUR_MS));

  await restoreServerClock();

  expect(getServerTime()).toBe(Date.now() + HOUR_MS);
});
