import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';

function shouldRetryQuery(failureCount, error) {
  return error.status >= 500 && failureCount < 1;
}

/**
 * Requests are attempted while offline too, and fail with the code 'offline'.
 * React Query's default would pause them, and send a purchase much later.
 */
export function createQueryClient(queryOptions) {
  // A refusal can mean that the user's role has changed.
  function refreshUserIfForbidden(error) {
    if (error.code === 'forbidden') {
      queryClient.invalidateQueries({queryKey: ['currentUser']});
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({onError: refreshUserIfForbidden}),
    mutationCache: new MutationCache({onError: refreshUserIfForbidden}),
    defaultOptions: {
      queries: {
        // A garbage-collected query would also leave the offline storage.
        gcTime: Infinity,
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: shouldRetryQuery,
        ...queryOptions,
      },
      mutations: {networkMode: 'always'},
    },
  });
  return queryClient;
}
