import {useIsOffline} from '../../hooks/useIsOffline';
import {isOfflineError} from '../../services/ApiError';
import {getErrorMessage} from '../../utils/errorMessages';
import {commonMessages} from '../../utils/errorMessages/commonMessages';

/** Return the text for `error`, or null. The offline message follows the connection instead. */
export function useSignInMessage(error) {
  const isOffline = useIsOffline();
  if (isOffline) {
    return commonMessages.offline;
  }
  return error && !isOfflineError(error) ? getErrorMessage(error) : null;
}
