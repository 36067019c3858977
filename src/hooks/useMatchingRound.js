import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {closeMatchingRound, fetchMatchingRound} from '../services/picksApi';

const POLL_INTERVAL_MS = 15_000;

function getMatchingRoundKey(eventId) {
  return ['picks', eventId, 'matchingRound'];
}

/** The staff's totals, which are polled until matching has run. */
export function useMatchingRoundQuery(eventId) {
  return useQuery({
    queryKey: getMatchingRoundKey(eventId),
    queryFn: () => fetchMatchingRound(eventId),
    refetchInterval: query =>
      query.state.data?.event.status === 'published' && POLL_INTERVAL_MS,
  });
}

export function useCloseMatchingRound(eventId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => closeMatchingRound(eventId),
    onSuccess: matchingRound => {
      queryClient.setQueryData(getMatchingRoundKey(eventId), matchingRound);
      queryClient.removeQueries({queryKey: ['roster', eventId]});
      queryClient.invalidateQueries({queryKey: ['staffEvents']});
    },
  });
}
