import {createSlice} from '@reduxjs/toolkit';

const NO_MESSAGES = [];

/**
 * @typedef {object} PendingMessage
 * @property {string} matchId
 * @property {string} clientMessageId
 * @property {string} text
 * @property {string} createdAt
 * @property {?string} errorCode null while the message is being sent
 */

function findPendingMessage(state, {matchId, clientMessageId}) {
  return state.queues[matchId]?.find(
    message => message.clientMessageId === clientMessageId,
  );
}

/** Composer drafts and messages that the server has not acknowledged, each keyed by match id. */
const unsentMessagesSlice = createSlice({
  name: 'unsentMessages',
  initialState: {drafts: {}, queues: {}},
  reducers: {
    draftSaved(state, {payload: {matchId, text}}) {
      state.drafts[matchId] = text;
    },
    messageQueued(state, {payload}) {
      const retriedMessage = findPendingMessage(state, payload);
      if (retriedMessage) {
        retriedMessage.errorCode = null;
      } else {
        state.queues[payload.matchId] ??= [];
        state.queues[payload.matchId].push({...payload, errorCode: null});
      }
    },
    messageFailed(state, {payload}) {
      // A sign-out or a block during the send has already removed the message.
      const message = findPendingMessage(state, payload);
      if (message) {
        message.errorCode = payload.errorCode;
      }
    },
    pendingMessageRemoved(state, {payload: {matchId, clientMessageId}}) {
      state.queues[matchId] = (state.queues[matchId] ?? []).filter(
        message => message.clientMessageId !== clientMessageId,
      );
    },
    chatRemoved(state, {payload: matchId}) {
      delete state.drafts[matchId];
      delete state.queues[matchId];
    },
  },
});

export function selectDraftText(state, matchId) {
  return state.unsentMessages.drafts[matchId] ?? '';
}

/** @returns {PendingMessage[]} oldest first */
export function selectPendingMessages(state, matchId) {
  return state.unsentMessages.queues[matchId] ?? NO_MESSAGES;
}

/** Return the messages of every chat that the server has neither acknowledged nor refused. */
export function selectInterruptedMessages(state) {
  return Object.values(state.unsentMessages.queues)
    .flat()
    .filter(({errorCode}) => errorCode === null || errorCode === 'offline');
}

export const {
  chatRemoved,
  draftSaved,
  messageFailed,
  messageQueued,
  pendingMessageRemoved,
} = unsentMessagesSlice.actions;
export default unsentMessagesSlice.reducer;
