import {useQuery} from '@tanstack/react-query';
import {UNREAD_MATCH_COUNT_KEY} from '../services/chatCache';
import {fetchUnreadMatchCount} from '../services/matchesApi';

/** Return the number shown on the Matches tab: open chats that are new or unread. */
export function useMatchesBadgeCount() {
  const {data: count = 0} = useQuery({
    queryKey: UNREAD_MATCH_COUNT_KEY,
    queryFn: fetchUnreadMatchCount,
  });
  return count;
}
