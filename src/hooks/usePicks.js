import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  fetchCandidates,
  fetchPicks,
  submitPicks,
  updateOptOut,
} from '../services/picksApi';
import {selectPickDraft, submissionLoaded} from '../store/pickDraftsSlice';
import {SECOND_MS} from '../utils/duration';
import {getRemainingMs} from './useCountdown';

const STALE_GRID_ERROR_CODES = ['invalid_pick', 'picks_closed'];

function getPicksKey(eventId) {
  return ['picks', eventId];
}

async function addCandidates(picks) {
  const hasGrid = picks.state === 'open' && !picks.isOptedOut;
  return {
    ...picks,
    candidates: hasGrid ? await fetchCandidates(picks.event.id) : [],
  };
}

/** Return the delay until just after the round next changes state, or false if it never will. */
function getStateChangeDelayMs(picks) {
  if (!picks || picks.state === 'closed') {
    return false;
  }
  const changesAt = picks.state === 'open' ? picks.closesAt : picks.opensAt;
  return getRemainingMs(changesAt) + SECOND_MS;
}

/** The data is the user's submission, with every candidate in `candidates`. */
export function usePicksQuery(eventId) {
  return useQuery({
    queryKey: getPicksKey(eventId),
    queryFn: async () => addCandidates(await fetchPicks(eventId)),
    refetchInterval: query => getStateChangeDelayMs(query.state.data),
  });
}

export function useSubmitPicks(eventId) {
  const queryClient = useQueryClient();
  const queryKey = getPicksKey(eventId);
  return useMutation({
    mutationFn: userIds => submitPicks(eventId, userIds),
    onSuccess: async submission => {
      // A refetch that started earlier would restore the previous submission.
      await queryClient.cancelQueries({queryKey});
      queryClient.setQueryData(
        queryKey,
        picks => picks && {...picks, ...submission},
      );
    },
    onError: async error => {
      if (STALE_GRID_ERROR_CODES.includes(error.code)) {
        await queryClient.invalidateQueries({queryKey});
      }
    },
  });
}

export function useUpdateOptOut(eventId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({isOptedOut}) =>
      addCandidates(await updateOptOut(eventId, isOptedOut)),
    onSuccess: picks => queryClient.setQueryData(getPicksKey(eventId), picks),
  });
}

/** Apply the draft to the submitted picks. Users who have left the grid are dropped. */
export function useDraftPicks({event, candidates, userIds}) {
  const dispatch = useDispatch();
  const draft = useSelector(state => selectPickDraft(state, event.id));

  useEffect(() => {
    dispatch(submissionLoaded({eventId: event.id, userIds}));
  }, [dispatch, event.id, userIds]);

  const submittedIds = new Set(userIds);
  const pickedIds = candidates
    .map(candidate => candidate.id)
    .filter(id => draft[id] ?? submittedIds.has(id));
  const hasChanges =
    pickedIds.length !== submittedIds.size ||
    pickedIds.some(id => !submittedIds.has(id));
  return {pickedIds, hasChanges};
}
