import {
  closeSocket,
  emitWithAck,
  isSocketConnected,
  openSocket,
  subscribeToEvent,
} from '../../src/services/realtimeClient';
import {fakeSocket} from '../support/fakeSocket';

beforeEach(() => {
  openSocket({onRefused: () => {}});
});

afterEach(() => {
  closeSocket();
});

test('delivers server events until the listener unsubscribes', async () => {
  const listener = jest.fn();
  const unsubscribe = subscribeToEvent('closed', listener);

  await fakeSocket.emitServerEvent('closed', {matchId: 'match-1'});
  unsubscribe();
  await fakeSocket.emitServerEvent('closed', {matchId: 'match-2'});

  expect(listener.mock.calls).toEqual([[{matchId: 'match-1'}]]);
});

test('an error acknowledgement rejects with its code', async () => {
  fakeSocket.mockAck('message', {ok: false, code: 'chat_closed', message: ''});

  await expect(emitWithAck('message', {})).rejects.toMatchObject({
    code: 'chat_closed',
  });
});

test('an event is rejected, not buffered, while disconnected', async () => {
  await fakeSocket.dropConnection();

  await expect(emitWithAck('message', {})).rejects.toMatchObject({
    code: 'offline',
  });
  expect(fakeSocket.getSentPayloads('message')).toEqual([]);
});

test('reconnects after an acknowledgement times out', async () => {
  const handleConnect = jest.fn();
  subscribeToEvent('connect', handleConnect);
  fakeSocket.mockAck('message', () => {
    throw new Error('operation has timed out');
  });

  await emitWithAck('message', {}).catch(() => {});

  expect(handleConnect).toHaveBeenCalled();
});

test('reconnects after the server ends the connection', async () => {
  await fakeSocket.dropConnection('io server disconnect');

  jest.advanceTimersByTime(1000);

  expect(isSocketConnected()).toBe(true);
});

test('a closed socket does not reconnect', async () => {
  await fakeSocket.dropConnection('io server disconnect');
  closeSocket();

  jest.advanceTimersByTime(60_000);

  expect(fakeSocket.isConnected()).toBe(false);
});
