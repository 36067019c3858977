import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {sendQueuedScans} from '../store/checkInThunks';
import {rosterExpired, selectUnsentScanCount} from '../store/scanQueueSlice';
import {MINUTE_MS} from '../utils/duration';
import {formatCount} from '../utils/text';
import {showErrorToast} from '../utils/toast';
import {getRosterQueryOptions} from './useCheckIn';
import {getRemainingMs} from './useCountdown';
import {useIsOffline} from './useIsOffline';

const RETRY_INTERVAL_MS = 5000;

/** Sends queued scans whenever the server is reachable, whichever screen is open. */
function useScanQueueSender() {
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const hasUnsentScans = useSelector(state => selectUnsentScanCount(state) > 0);
  const isSending = useRef(false);

  useEffect(() => {
    if (isOffline || !hasUnsentScans) {
      return undefined;
    }
    async function sendScans() {
      if (isSending.current) {
        return;
      }
      isSending.current = true;
      const refusedCount = await dispatch(sendQueuedScans());
      isSending.current = false;
      if (refusedCount > 0) {
        showErrorToast(
          `${formatCount(
            refusedCount,
            'offline check-in',
          )} flagged. See the guest list.`,
        );
      }
    }
    sendScans();
    const retryTimer = setInterval(sendScans, RETRY_INTERVAL_MS);
    return () => clearInterval(retryTimer);
  }, [dispatch, hasUnsentScans, isOffline]);
}

/**
 * Refreshes a saved roster from its event day on. That also empties it when another
 * phone closes the matching round. At the pick deadline it is removed, even offline.
 */
function useSavedRosterRefresh() {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();

  useEffect(() => {
    function refreshRosters() {
      const savedRosters = queryClient
        .getQueriesData({queryKey: ['roster']})
        .filter(([, roster]) => roster);
      for (const [queryKey, roster] of savedRosters) {
        if (getRemainingMs(roster.pickDeadline) === 0) {
          queryClient.removeQueries({queryKey});
          dispatch(rosterExpired(roster.eventId));
        } else if (
          !roster.isClosed &&
          getRemainingMs(roster.checkInOpensAt) === 0
        ) {
          queryClient.prefetchQuery(getRosterQueryOptions(roster.eventId));
        }
      }
    }
    refreshRosters();
    const refreshTimer = setInterval(refreshRosters, MINUTE_MS);
    return () => clearInterval(refreshTimer);
  }, [dispatch, queryClient]);
}

export function useCheckInSync() {
  useScanQueueSender();
  useSavedRosterRefresh();
}
