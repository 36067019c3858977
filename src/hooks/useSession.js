import {useMutation} from '@tanstack/react-query';
import {useDispatch} from 'react-redux';
import {requestSignInCode} from '../services/authApi';
import {endSession, signIn, signOut} from '../store/sessionThunks';

export function useRequestSignInCode() {
  return useMutation({mutationFn: requestSignInCode});
}

/** The mutation takes `{email, code}`. */
export function useSignIn() {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: credentials => dispatch(signIn(credentials)),
  });
}

export function useSignOut() {
  const dispatch = useDispatch();
  return useMutation({mutationFn: () => dispatch(signOut())});
}

/** Return a function that clears the phone after the server has revoked the session. */
export function useEndSession() {
  const dispatch = useDispatch();
  return () => dispatch(endSession());
}
