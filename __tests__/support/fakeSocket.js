import {EventEmitter} from 'node:events';
import {act} from '@testing-library/react-native';

let currentSocket = null;
let acks = {};
let sentEvents = [];
let isReachable = true;

/** The part of socket.io-client's Socket that realtimeClient uses. */
class FakeClientSocket extends EventEmitter {
  active = false;
  connected = false;

  connect() {
    this.active = true;
    if (isReachable && !this.connected) {
      this.connected = true;
      this.emit('connect');
    }
    return this;
  }

  disconnect(reason = 'io client disconnect') {
    this.active = reason === 'transport close';
    if (this.connected) {
      this.connected = false;
      this.emit('disconnect', reason);
    }
    return this;
  }

  onAny(listener) {
    this.on('serverEvent', listener);
  }

  timeout() {
    return this;
  }

  async emitWithAck(eventName, payload) {
    sentEvents.push({eventName, payload});
    const ack = acks[eventName] ?? {ok: true};
    return typeof ack === 'function' ? ack(payload) : ack;
  }
}

/** Replaces socket.io-client's `io`. */
export function createFakeClientSocket() {
  currentSocket = new FakeClientSocket();
  return currentSocket;
}

/** The server's side of the socket that the rendered app has opened. */
export const fakeSocket = {
  /** `ack` is an acknowledgement, or a function of the payload. Throwing is a timeout. */
  mockAck(eventName, ack) {
    acks[eventName] = ack;
  },

  getSentPayloads(eventName) {
    return sentEvents
      .filter(event => event.eventName === eventName)
      .map(event => event.payload);
  },

  emitServerEvent: (eventName, payload) =>
    act(async () => currentSocket.emit('serverEvent', eventName, payload)),

  dropConnection: (reason = 'transport close') =>
    act(async () => currentSocket.disconnect(reason)),

  restoreConnection: () => act(async () => currentSocket.connect()),

  isConnected: () => currentSocket?.connected ?? false,

  setReachable(value) {
    isReachable = value;
  },

  reset() {
    currentSocket = null;
    acks = {};
    sentEvents = [];
    isReachable = true;
  },
};
