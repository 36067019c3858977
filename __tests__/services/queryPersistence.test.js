import {createQueryClient} from '../../src/services/queryClient';
import {
  persistQueries,
  selectNewestQueries,
} from '../../src/services/queryPersistence';

const PERSISTED_QUERY = {
  queryKey: ['bookings'],
  queryFn: () => 'ticket',
  meta: {isPersisted: true},
};

/** Call `runQueries` on one client, and return a second client restored from what it saved. */
async function restartAfter(runQueries, elapsedMs = 1000) {
  const firstClient = createQueryClient();
  const [stopSaving, firstRestoration] = persistQueries(firstClient);
  await firstRestoration;
  await runQueries(firstClient);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  stopSaving();

  const secondClient = createQueryClient();
  const [, secondRestoration] = persistQueries(secondClient);
  await secondRestoration;
  return secondClient;
}

test('a persisted query is restored after 20 days', async () => {
  const queryClient = await restartAfter(
    client => client.fetchQuery(PERSISTED_QUERY),
    20 * 24 * 3_600_000,
  );

  expect(queryClient.getQueryData(['bookings'])).toBe('ticket');
});

test('a query without the mark is not saved', async () => {
  const queryClient = await restartAfter(client =>
    client.fetchQuery({queryKey: ['messages'], queryFn: () => 'hello'}),
  );

  expect(queryClient.getQueryData(['messages'])).toBeUndefined();
});

test('a failed refresh does not remove the saved data', async () => {
  const queryClient = await restartAfter(async client => {
    await client.fetchQuery(PERSISTED_QUERY);
    await client.prefetchQuery({
      ...PERSISTED_QUERY,
      queryFn: () => Promise.reject(new Error('No response')),
    });
  });

  expect(queryClient.getQueryData(['bookings'])).toBe('ticket');
});

test('only the first three pages of a list are saved', async () => {
  const queryClient = await restartAfter(client =>
    client.fetchInfiniteQuery({
      ...PERSISTED_QUERY,
      queryFn: ({pageParam}) => `page ${pageParam}`,
      initialPageParam: 1,
      getNextPageParam: (lastPage, pages) => pages.length + 1,
      pages: 5,
    }),
  );

  expect(queryClient.getQueryData(['bookings'])).toEqual({
    pages: ['page 1', 'page 2', 'page 3'],
    pageParams: [1, 2, 3],
  });
});

test('the oldest query is dropped when the size limit is reached', () => {
  const [oldQuery, newQuery] = [1, 2].map(dataUpdatedAt => ({
    state: {dataUpdatedAt, data: 'x'.repeat(100)},
  }));

  expect(selectNewestQueries([oldQuery, newQuery], 200)).toEqual([newQuery]);
});
