import {io} from 'socket.io-client';
import {getApiUrl} from '../config/apiUrl';
import {ApiError, createOfflineError} from './ApiError';
import {getSessionToken} from './httpClient';

const ACK_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 15_000;

// Subscriptions are kept outside the socket, so that they can be made before it exists.
const subscriptions = new Set();
let socket = null;
let reconnectTimer = null;

function notifySubscribers(eventName, payload) {
  for (const subscription of [...subscriptions]) {
    if (subscription.eventName === eventName) {
      subscription.listener(payload);
    }
  }
}

/**
 * Listen for a server event, or for 'connect' or 'disconnect'.
 *
 * @returns {() => void} a function that unsubscribes
 */
export function subscribeToEvent(eventName, listener) {
  const subscription = {eventName, listener};
  subscriptions.add(subscription);
  return () => {
    subscriptions.delete(subscription);
  };
}

export function isSocketConnected() {
  return socket?.connected ?? false;
}

/** Open the session's socket. `onRefused` runs when the server refuses or ends the connection. */
export function openSocket({onRefused}) {
  let refusalCount = 0;

  // socket.io retries network failures by itself, but not the server's refusals.
  function handleRefusal() {
    const delayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** refusalCount,
      MAX_RECONNECT_DELAY_MS,
    );
    refusalCount += 1;
    reconnectTimer = setTimeout(reconnectSocket, delayMs);
    onRefused();
  }

  socket = io(getApiUrl(), {
    auth: {token: getSessionToken()},
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    transports: ['websocket'],
  });
  socket.onAny(notifySubscribers);
  socket.on('connect', () => {
    refusalCount = 0;
    notifySubscribers('connect');
  });
  socket.on('disconnect', reason => {
    notifySubscribers('disconnect');
    if (reason === 'io server disconnect') {
      handleRefusal();
    }
  });
  socket.on('connect_error', () => {
    if (socket?.active === false) {
      handleRefusal();
    }
  });
  socket.connect();
}

/** Connect now if the socket is down, without waiting for the backoff delay. */
export function reconnectSocket() {
  clearTimeout(reconnectTimer);
  if (socket && !socket.connected) {
    // connect() alone does nothing while socket.io waits between its own attempts.
    socket.disconnect().connect();
  }
}

/** Drop a connection that is known to be dead, which the heartbeat takes up to 45 s to detect. */
export function suspendSocket() {
  clearTimeout(reconnectTimer);
  socket?.disconnect();
}

export function closeSocket() {
  suspendSocket();
  socket = null;
}

/**
 * Send an event and return its `{ok: true}` acknowledgement.
 *
 * @throws {ApiError} with the server's code, or 'offline' without a connection or an acknowledgement
 */
export async function emitWithAck(eventName, payload) {
  if (!isSocketConnected()) {
    throw createOfflineError(`Socket is disconnected for event=${eventName}`);
  }
  let ack;
  try {
    ack = await socket.timeout(ACK_TIMEOUT_MS).emitWithAck(eventName, payload);
  } catch {
    // A connection that died during sleep counts as connected until its heartbeat fails.
    if (isSocketConnected()) {
      socket.disconnect().connect();
    }
    throw createOfflineError(`No acknowledgement for event=${eventName}`);
  }
  if (!ack.ok) {
    throw new ApiError(ack);
  }
  return ack;
}
