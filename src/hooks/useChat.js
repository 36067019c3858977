import {useIsFocused} from '@react-navigation/native';
import {
  focusManager,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';
import {AccessibilityInfo} from 'react-native';
import {
  fetchMessagePage,
  fetchMessagesAfter,
  joinChat,
  updateReadPosition,
} from '../services/chatApi';
import {
  fetchMissedMessages,
  getHistoryKey,
  invalidateChatSummaries,
} from '../services/chatCache';
import {getContiguousSequence, mergeMessages} from '../utils/messageHistory';
import {useIsRealtimeConnected, useRealtimeEvent} from './useRealtime';

/** The data is a MessageHistory. Messages never change, so a refetch requests only newer ones. */
export function useHistoryQuery(matchId) {
  return useQuery({
    queryKey: getHistoryKey(matchId),
    queryFn: async ({client, queryKey}) => {
      const history = client.getQueryData(queryKey);
      if (!history) {
        const page = await fetchMessagePage(matchId, null);
        return {messages: page.items, olderCursor: page.nextCursor};
      }
      const messages = await fetchMessagesAfter(
        matchId,
        getContiguousSequence(history),
      );
      // Live messages may have been cached during the request.
      return mergeMessages(client.getQueryData(queryKey) ?? history, messages);
    },
    // Sharing compares by index, so a new first message would copy and re-render all the others.
    structuralSharing: false,
  });
}

/** A mutation that takes a history's `olderCursor` and adds that page to it. */
export function useLoadOlderMessages(matchId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: cursor => fetchMessagePage(matchId, cursor),
    onSuccess: page =>
      queryClient.setQueryData(
        getHistoryKey(matchId),
        history =>
          history && {
            ...mergeMessages(history, page.items),
            olderCursor: page.nextCursor,
          },
      ),
  });
}

/** Join the chat on each connection, and fetch the messages that were missed without one. */
export function useJoinChat(matchId) {
  const queryClient = useQueryClient();
  const isConnected = useIsRealtimeConnected();

  useEffect(() => {
    if (isConnected) {
      joinChat(matchId).then(
        ({lastSequence}) =>
          fetchMissedMessages(queryClient, {matchId, sequence: lastSequence}),
        () => queryClient.invalidateQueries({queryKey: getHistoryKey(matchId)}),
      );
    }
  }, [isConnected, matchId, queryClient]);
}

/** Have a screen reader speak each message that arrives while the chat is on screen. */
export function useAnnounceMessages({id: matchId, otherUser}) {
  const isScreenFocused = useIsFocused();

  useRealtimeEvent('message', message => {
    const isReceived =
      message.matchId === matchId && message.senderId === otherUser.id;
    if (isScreenFocused && isReceived) {
      AccessibilityInfo.announceForAccessibility(
        `${otherUser.firstName} wrote: ${message.text}`,
      );
    }
  });
}

function useIsAppInForeground() {
  return useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
}

/** Save `sequence` as the read position whenever the chat is on screen. */
export function useMarkChatRead(matchId, sequence) {
  const queryClient = useQueryClient();
  const isScreenFocused = useIsFocused();
  const isInForeground = useIsAppInForeground();
  const isConnected = useIsRealtimeConnected();
  const canSave = isScreenFocused && isInForeground && isConnected;

  useEffect(() => {
    if (canSave) {
      updateReadPosition(matchId, sequence).then(
        () => {
          invalidateChatSummaries(queryClient);
          queryClient.invalidateQueries({queryKey: ['notifications']});
        },
        // The chat stays unread until the next message, connection or visit.
        () => {},
      );
    }
  }, [canSave, matchId, queryClient, sequence]);
}
