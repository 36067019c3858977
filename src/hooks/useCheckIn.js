import {useIsFocused} from '@react-navigation/native';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {Image} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {fetchRoster} from '../services/checkInsApi';
import {checkInTicket, getRosterKey, undoCheckIn} from '../store/checkInThunks';
import {selectUnsentScans} from '../store/scanQueueSlice';
import {applyUnsentScans} from '../utils/roster';

// Polling shows check-ins from other phones. A larger roster is polled less often.
const MIN_POLL_INTERVAL_MS = 5000;
const POLL_INTERVAL_PER_ENTRY_MS = 20;
// Bounds the download for a very large event. Other attendees show an initial offline.
const MAX_PREFETCHED_THUMBNAILS = 300;

function getPollInterval(query) {
  const entryCount = query.state.data?.items.length ?? 0;
  return Math.max(
    MIN_POLL_INTERVAL_MS,
    entryCount * POLL_INTERVAL_PER_ENTRY_MS,
  );
}

export function getRosterQueryOptions(eventId) {
  return {
    queryKey: getRosterKey(eventId),
    queryFn: () => fetchRoster(eventId),
    meta: {isPersisted: true},
  };
}

/** `entries` are the roster's items with this phone's unsent scans applied. */
export function useRoster(eventId) {
  const isFocused = useIsFocused();
  const rosterQuery = useQuery({
    ...getRosterQueryOptions(eventId),
    refetchInterval: isFocused && getPollInterval,
  });
  const savedEntries = rosterQuery.data?.items;
  const unsentScans = useSelector(state => selectUnsentScans(state, eventId));
  const entries = useMemo(
    () => applyUnsentScans(savedEntries ?? [], unsentScans),
    [savedEntries, unsentScans],
  );
  return {rosterQuery, entries};
}

/** Loads the thumbnails of `entries` into the image cache, for results shown offline. */
export function useThumbnailPrefetch(entries) {
  const [requestedUrls] = useState(() => new Set());

  useEffect(() => {
    async function prefetchThumbnail({thumbnailUrl}) {
      if (!thumbnailUrl || requestedUrls.has(thumbnailUrl)) {
        return;
      }
      requestedUrls.add(thumbnailUrl);
      try {
        await Image.prefetch(thumbnailUrl);
      } catch {
        // The next change to the roster retries it.
        requestedUrls.delete(thumbnailUrl);
      }
    }
    entries.slice(0, MAX_PREFETCHED_THUMBNAILS).forEach(prefetchThumbnail);
  }, [entries, requestedUrls]);
}

/** The mutation takes a normalised booking code. A refusal is data, not an error. */
export function useCheckIn(eventId, {onResult}) {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: code => dispatch(checkInTicket({eventId, code})),
    onSuccess: result => onResult(result),
  });
}

/** The mutation takes a roster entry. */
export function useUndoCheckIn(eventId) {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: entry => dispatch(undoCheckIn({eventId, entry})),
  });
}
