import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useCurrentUser} from './useCurrentUser';

const STAFF_QUERY_ROOTS = [
  'members',
  'refunds',
  'reports',
  'roster',
  'rotation',
  'staffEvents',
];

/** Remove other people's data from the phone when the user loses the staff role. */
export function useStaffDataCleanup() {
  const queryClient = useQueryClient();
  const isStaff = useCurrentUser().role === 'staff';

  useEffect(() => {
    if (!isStaff) {
      queryClient.removeQueries({
        predicate: ({queryKey}) => STAFF_QUERY_ROOTS.includes(queryKey[0]),
      });
    }
  }, [isStaff, queryClient]);
}
