import {getContiguousSequence, mergeMessages} from '../utils/messageHistory';

export const MATCHES_KEY = ['matches'];
export const MATCH_LIST_KEY = ['matches', 'list'];
export const UNREAD_MATCH_COUNT_KEY = ['matches', 'unreadCount'];

export function getMatchKey(matchId) {
  return ['matches', 'detail', matchId];
}

export function getHistoryKey(matchId) {
  return ['messages', matchId];
}

/** Refetch the previews and unread counts, which a new or a read message changes. */
export function invalidateChatSummaries(queryClient) {
  queryClient.invalidateQueries({queryKey: MATCH_LIST_KEY});
  queryClient.invalidateQueries({queryKey: UNREAD_MATCH_COUNT_KEY});
}

/** Refetch the cached history if it lacks a message up to `sequence`. */
export function fetchMissedMessages(queryClient, {matchId, sequence}) {
  const queryKey = getHistoryKey(matchId);
  const history = queryClient.getQueryData(queryKey);
  if (!history) {
    // A first load in progress may predate `sequence`, and invalidation would not restart it.
    queryClient.resetQueries({queryKey});
  } else if (getContiguousSequence(history) < sequence) {
    queryClient.invalidateQueries({queryKey});
  }
}

export function cacheMessage(queryClient, message) {
  queryClient.setQueryData(
    getHistoryKey(message.matchId),
    history => history && mergeMessages(history, [message]),
  );
  fetchMissedMessages(queryClient, message);
}
