import {CURRENT_USER_KEY} from '../hooks/useCurrentUser';
import {revokeSession, verifySignInCode} from '../services/authApi';
import {setSessionToken} from '../services/httpClient';
import {clearUserStorage} from '../services/userStorage';
import {sessionEnded, sessionRestored, sessionStarted} from './sessionSlice';

/** Resume the stored session without a request, so that a cold start works offline. */
export function restoreSession() {
  return async (dispatch, getState, {adapters}) => {
    // An entry that cannot be decrypted, as after a keystore reset, needs a new sign-in.
    const token = await adapters.tokenStore.getToken().catch(() => null);
    if (token) {
      setSessionToken(token);
      dispatch(sessionRestored());
    } else {
      await dispatch(endSession());
    }
  };
}

export function signIn(credentials) {
  return async (dispatch, getState, {adapters, queryClient}) => {
    const {token, user} = await verifySignInCode(credentials);
    await adapters.tokenStore.setToken(token);
    setSessionToken(token);
    // A response for the previous user may have arrived after their sign-out.
    queryClient.removeQueries();
    queryClient.setQueryData(CURRENT_USER_KEY, user);
    dispatch(sessionStarted());
  };
}

/** Remove everything that the phone holds for the user, and return to Welcome. */
export function endSession() {
  return async (dispatch, getState, {adapters, queryClient}) => {
    setSessionToken(null);
    dispatch(sessionEnded());
    queryClient.clear();
    await Promise.all([
      adapters.tokenStore.clearToken(),
      adapters.notifier.cancelAllNotifications(),
      adapters.photoPicker.deletePhotoCopies(),
      clearUserStorage(),
    ]);
  };
}

export function signOut() {
  return async dispatch => {
    // The phone is cleared even when the server is unreachable, which destroys the token's only copy.
    await revokeSession().catch(() => {});
    await dispatch(endSession());
  };
}
