import {useQuery, useQueryClient} from '@tanstack/react-query';
import {getMatchKey, MATCH_LIST_KEY} from '../services/chatCache';
import {fetchMatch, fetchMatches} from '../services/matchesApi';
import {findCachedListItem} from '../utils/pagination';
import {useHasPassed} from './useCountdown';
import {useInfiniteList} from './useInfiniteList';

export function useMatchList() {
  return useInfiniteList({queryKey: MATCH_LIST_KEY, fetchPage: fetchMatches});
}

/** Starts from the list's row, so a chat opens at once. The data is null once the match is gone. */
export function useMatchQuery(matchId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getMatchKey(matchId),
    queryFn: () => fetchMatch(matchId),
    initialData: () =>
      findCachedListItem(
        queryClient,
        MATCH_LIST_KEY,
        match => match.id === matchId,
      ),
  });
}

/** Re-renders at `match.chatExpiresAt`, without waiting for the server's `closed` event. */
export function useIsChatClosed(match) {
  return useHasPassed(match.chatExpiresAt) || match.state !== 'open';
}
