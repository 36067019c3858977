import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {fetchRotation, planRotation} from '../services/rotationsApi';
import {getServerTime} from '../services/serverClock';
import {
  rotationRoundStarted,
  selectUnsentProgress,
} from '../store/rotationProgressSlice';
import {
  cacheRotation,
  getRotationKey,
  sendUnsentProgress,
} from '../store/rotationThunks';
import {MINUTE_MS, SECOND_MS} from '../utils/duration';
import {useHasPassed} from './useCountdown';
import {useIsOffline} from './useIsOffline';

const SYNC_INTERVAL_MS = 10 * SECOND_MS;

/** Polls, so that check-ins and rounds from other staff phones appear. */
export function useRotation(eventId) {
  return useQuery({
    queryKey: getRotationKey(eventId),
    queryFn: () => fetchRotation(eventId),
    meta: {isPersisted: true},
    refetchInterval: SYNC_INTERVAL_MS,
  });
}

export function usePlanRotation(eventId) {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async settings => {
      // Otherwise the server would replan a round that started offline.
      await dispatch(sendUnsentProgress());
      return planRotation(eventId, settings);
    },
    onSuccess: rotation => cacheRotation(queryClient, rotation),
  });
}

/** A round starts on the phone at once, so the host can run the rotation with no signal. */
export function useRotationProgress(eventId, plan) {
  const dispatch = useDispatch();
  const unsentProgress = useSelector(selectUnsentProgress)[eventId];
  const savedProgress = {
    roundNumber: plan?.currentRoundNumber ?? 0,
    endsAt: plan?.roundEndsAt,
  };
  const progress =
    unsentProgress?.roundNumber > savedProgress.roundNumber
      ? unsentProgress
      : savedProgress;
  const hasRoundEnded = useHasPassed(progress.endsAt);
  const isRunning = progress.roundNumber > 0 && !hasRoundEnded;

  function startNextRound() {
    const endTime = getServerTime() + plan.settings.roundMinutes * MINUTE_MS;
    const nextProgress = {
      roundNumber: progress.roundNumber + 1,
      endsAt: new Date(endTime).toISOString(),
    };
    dispatch(rotationRoundStarted({eventId, progress: nextProgress}));
  }

  return {...progress, isRunning, startNextRound};
}

/** Send started rounds whenever the server is reachable, also after the screen has closed. */
export function useRotationSync() {
  const dispatch = useDispatch();
  const unsentProgress = useSelector(selectUnsentProgress);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline || Object.keys(unsentProgress).length === 0) {
      return undefined;
    }
    // The interval retries a failure.
    const sendProgress = () => dispatch(sendUnsentProgress()).catch(() => {});
    sendProgress();
    const timer = setInterval(sendProgress, SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isOffline, unsentProgress]);
}
