import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  fetchAuditEntries,
  fetchMember,
  fetchMembers,
  reinstateMember,
  suspendMember,
  updateMember,
} from '../services/membersApi';
import {CURRENT_USER_KEY} from './useCurrentUser';
import {useInfiniteList} from './useInfiniteList';

function getMemberKey(userId) {
  return ['members', 'detail', userId];
}

export function useMemberList(search) {
  return useInfiniteList({
    queryKey: ['members', 'list', search],
    fetchPage: cursor => fetchMembers({search, cursor}),
    placeholderData: keepPreviousData,
  });
}

export function useMember(userId) {
  return useQuery({
    queryKey: getMemberKey(userId),
    queryFn: () => fetchMember(userId),
  });
}

export function useAuditEntries(userId) {
  return useInfiniteList({
    queryKey: ['members', 'auditEntries', userId],
    fetchPage: cursor => fetchAuditEntries(userId, cursor),
  });
}

/** Return a function that refetches a member together with their audit log. */
export function useRefreshMembers() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({queryKey: ['members']});
}

function useMemberMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: member => {
      queryClient.setQueryData(getMemberKey(member.id), member);
      queryClient.invalidateQueries({queryKey: ['members']});
      queryClient.invalidateQueries({queryKey: ['reports']});
      // A suspension frees seats, and the changed member can be the signed-in user.
      queryClient.invalidateQueries({queryKey: ['staffEvents']});
      queryClient.invalidateQueries({queryKey: CURRENT_USER_KEY});
    },
  });
}

/** The mutation takes `{earlyAccess}` or `{role}`. */
export function useUpdateMember(userId) {
  return useMemberMutation(changes => updateMember(userId, changes));
}

export function useSuspendMember(userId) {
  return useMemberMutation(() => suspendMember(userId));
}

export function useReinstateMember(userId) {
  return useMemberMutation(() => reinstateMember(userId));
}
