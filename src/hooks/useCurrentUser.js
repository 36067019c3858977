import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {fetchCurrentUser, saveProfile} from '../services/usersApi';
import {selectIsSignedIn} from '../store/sessionSlice';

export const CURRENT_USER_KEY = ['currentUser'];

/** Many components read the user, so by default only foreground and reconnection refresh it. */
export function useCurrentUserQuery({refetchOnMount = false} = {}) {
  const isSignedIn = useSelector(selectIsSignedIn);
  return useQuery({
    queryKey: CURRENT_USER_KEY,
    queryFn: fetchCurrentUser,
    enabled: isSignedIn,
    meta: {isPersisted: true},
    refetchOnMount,
  });
}

/** Return the signed-in user. RootStack shows no signed-in screen before it is loaded. */
export function useCurrentUser() {
  return useCurrentUserQuery().data;
}

export function useSaveProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveProfile,
    onSuccess: async user => {
      // A refresh that started before the save would restore the old profile.
      await queryClient.cancelQueries({queryKey: CURRENT_USER_KEY});
      queryClient.setQueryData(CURRENT_USER_KEY, user);
      // An event's action and seats left depend on the viewer's age and gender.
      queryClient.invalidateQueries({queryKey: ['events']});
    },
  });
}
