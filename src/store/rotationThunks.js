import {saveRotationProgress} from '../services/rotationsApi';
import {
  rotationProgressSent,
  selectUnsentProgress,
} from './rotationProgressSlice';

// The user is no longer staff, the event has closed, or the round is no longer planned.
const FINAL_STATUSES = [403, 404, 409];

export function getRotationKey(eventId) {
  return ['rotation', eventId];
}

export async function cacheRotation(queryClient, rotation) {
  const queryKey = getRotationKey(rotation.event.id);
  // A poll that started earlier would restore the previous round or plan.
  await queryClient.cancelQueries({queryKey});
  queryClient.setQueryData(queryKey, rotation);
}

/** Report the rounds that were started on this phone. Rejects if one is still unsent. */
export function sendUnsentProgress() {
  return async (dispatch, getState, {queryClient}) => {
    const unsentProgress = selectUnsentProgress(getState());
    for (const [eventId, progress] of Object.entries(unsentProgress)) {
      try {
        const rotation = await saveRotationProgress(eventId, progress);
        await cacheRotation(queryClient, rotation);
      } catch (error) {
        if (!FINAL_STATUSES.includes(error.status)) {
          throw error;
        }
      }
      dispatch(rotationProgressSent({eventId, progress}));
    }
  };
}
