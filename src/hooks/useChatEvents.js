import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {
  cacheMessage,
  invalidateChatSummaries,
  MATCHES_KEY,
} from '../services/chatCache';
import {
  removeBlockedChat,
  resendInterruptedMessages,
} from '../store/chatThunks';
import {pendingMessageRemoved} from '../store/unsentMessagesSlice';
import {useIsRealtimeConnected, useRealtimeEvent} from './useRealtime';

/** Apply the socket's chat events to the cache, whichever screen is open. */
export function useChatEvents() {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const isConnected = useIsRealtimeConnected();

  function invalidateMatches() {
    queryClient.invalidateQueries({queryKey: MATCHES_KEY});
  }

  useRealtimeEvent('message', message => {
    cacheMessage(queryClient, message);
    // The echo of a sent message confirms it, even if its acknowledgement is lost.
    dispatch(pendingMessageRemoved(message));
    invalidateChatSummaries(queryClient);
  });
  useRealtimeEvent('blocked', ({matchId}) =>
    dispatch(removeBlockedChat(matchId)),
  );
  useRealtimeEvent('closed', invalidateMatches);
  // Events are lost while the socket is down.
  useRealtimeEvent('connect', invalidateMatches);

  useEffect(() => {
    if (isConnected) {
      dispatch(resendInterruptedMessages());
    }
  }, [dispatch, isConnected]);
}
