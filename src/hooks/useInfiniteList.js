import {useInfiniteQuery} from '@tanstack/react-query';

/**
 * Query a list that the server pages as `{items, nextCursor}`. `fetchPage` receives
 * the cursor, which is null for the first page. Other options go to useInfiniteQuery.
 */
export function useInfiniteList({fetchPage, ...options}) {
  return useInfiniteQuery({
    queryFn: ({pageParam}) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: lastPage => lastPage.nextCursor,
    ...options,
  });
}
