import {isOfflineError} from '../services/ApiError';
import {getErrorMessage} from '../utils/errorMessages';
import {useIsOffline} from './useIsOffline';

/** Returns the text for `error`, or null. An offline error clears when the connection returns. */
export function useMutationErrorMessage(error) {
  const isOffline = useIsOffline();
  if (!error || (isOfflineError(error) && !isOffline)) {
    return null;
  }
  return getErrorMessage(error);
}
