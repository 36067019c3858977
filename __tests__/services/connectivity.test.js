import NetInfo from '@react-native-community/netinfo';
import {onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {monitorConnectivity} from '../../src/services/connectivity';
import {httpClient} from '../../src/services/httpClient';
import {fakeApi, NETWORK_FAILURE} from '../support/fakeApi';

let stopMonitoring;

beforeEach(() => {
  fakeApi.mockRoute('GET /health');
  stopMonitoring = monitorConnectivity();
});

afterEach(() => {
  stopMonitoring();
});

test('losing the network means offline', () => {
  const [notifyNetworkChange] = NetInfo.addEventListener.mock.lastCall;

  notifyNetworkChange({isConnected: false});

  expect(onlineManager.isOnline()).toBe(false);
});

test('a late response does not hide the loss of the network', async () => {
  const [notifyNetworkChange] = NetInfo.addEventListener.mock.lastCall;
  fakeApi.mockRoute('GET /health', NETWORK_FAILURE);
  fakeApi.mockRoute('GET /me', () => notifyNetworkChange({isConnected: false}));

  await httpClient.get('/me');

  await jest.advanceTimersByTimeAsync(0);
  expect(onlineManager.isOnline()).toBe(false);
});

test('returns online when the server answers a probe', async () => {
  onlineManager.setOnline(false);

  await jest.advanceTimersByTimeAsync(3000);

  expect(onlineManager.isOnline()).toBe(true);
});

test('sends no probe while online', async () => {
  await jest.advanceTimersByTimeAsync(10_000);

  expect(fakeApi.getRequests('GET /health')).toEqual([]);
});

test('sends no probe in the background', async () => {
  const [, notifyAppStateChange] = AppState.addEventListener.mock.lastCall;
  onlineManager.setOnline(false);
  notifyAppStateChange('background');

  await jest.advanceTimersByTimeAsync(10_000);

  expect(fakeApi.getRequests('GET /health')).toEqual([]);
});

test('probes at once on returning to the foreground', async () => {
  const [, notifyAppStateChange] = AppState.addEventListener.mock.lastCall;
  onlineManager.setOnline(false);

  notifyAppStateChange('active');

  await jest.advanceTimersByTimeAsync(0);
  expect(onlineManager.isOnline()).toBe(true);
});

test('probes three times a minute during a long outage', async () => {
  fakeApi.mockRoute('GET /health', NETWORK_FAILURE);
  onlineManager.setOnline(false);
  await jest.advanceTimersByTimeAsync(300_000);
  const initialProbeCount = fakeApi.getRequests('GET /health').length;

  await jest.advanceTimersByTimeAsync(60_000);

  expect(fakeApi.getRequests('GET /health')).toHaveLength(
    initialProbeCount + 3,
  );
});
