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

/** Composer drafts and messages that the server has not acknowledged, each keyed by match id. */
const unsentMessagesSlice = createSlice({
  name: 'unsentMessages',
  initialState: {drafts: {}, queues: {}},
  reducers: {
    draftSaved(state, {payload: {matchId, text}}) {
      state.drafts[matchId] = text;
    },
    pendingMessageUpdated(state, {payload: message}) {
      state.queues[message.matchId] ??= [];
      const queue = state.queues[message.matchId];
      const index = queue.findIndex(
        ({clientMessageId}) => clientMessageId === message.clientMessageId,
      );
      queue[index === -1 ? queue.length : index] = message;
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
  pendingMessageRemoved,
  pendingMessageUpdated,
} = unsentMessagesSlice.actions;
export default unsentMessagesSlice.reducer;
