import {nanoid} from '@reduxjs/toolkit';
import {emitMessage} from '../services/chatApi';
import {
  cacheMessage,
  getMatchKey,
  invalidateChatSummaries,
  MATCHES_KEY,
} from '../services/chatCache';
import {getServerTime} from '../services/serverClock';
import {
  chatRemoved,
  messageFailed,
  messageQueued,
  pendingMessageRemoved,
  selectInterruptedMessages,
} from './unsentMessagesSlice';

/** Send or retry `pendingMessage`. It stays queued until the server has stored it. */
export function sendPendingMessage(pendingMessage) {
  return async (dispatch, getState, {queryClient}) => {
    dispatch(messageQueued(pendingMessage));
    try {
      cacheMessage(queryClient, await emitMessage(pendingMessage));
      dispatch(pendingMessageRemoved(pendingMessage));
    } catch (error) {
      dispatch(messageFailed({...pendingMessage, errorCode: error.code}));
      if (error.code === 'chat_blocked') {
        dispatch(removeBlockedChat(pendingMessage.matchId));
      } else if (error.code === 'chat_closed') {
        queryClient.invalidateQueries({queryKey: MATCHES_KEY});
      }
    }
  };
}

export function sendNewMessage({matchId, text}) {
  return sendPendingMessage({
    matchId,
    text,
    clientMessageId: nanoid(),
    createdAt: new Date(getServerTime()).toISOString(),
  });
}

/** The server handles one socket's events in order, so the messages keep their order. */
export function resendInterruptedMessages() {
  return (dispatch, getState) => {
    for (const pendingMessage of selectInterruptedMessages(getState())) {
      dispatch(sendPendingMessage(pendingMessage));
    }
  };
}

export function removeBlockedChat(matchId) {
  return (dispatch, getState, {queryClient}) => {
    dispatch(chatRemoved(matchId));
    queryClient.setQueryData(getMatchKey(matchId), null);
    invalidateChatSummaries(queryClient);
    queryClient.invalidateQueries({queryKey: ['notifications']});
  };
}
