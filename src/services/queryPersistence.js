import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {persistQueryClient} from '@tanstack/react-query-persist-client';
import {USER_KEY_PREFIX} from './userStorage';

// Change this when a persisted response changes shape: it discards the saved queries.
const CACHE_VERSION = '1';
const SAVE_INTERVAL_MS = 500;
// Android cannot read an AsyncStorage value of over 2 MB.
const MAX_CHARACTER_COUNT = 1_800_000;
// A launch refreshes every saved page of a list in turn before it shows any of them.
const MAX_PAGE_COUNT = 3;

/** A query whose last refresh failed keeps its data, and is saved too. */
function shouldPersistQuery(query) {
  return Boolean(query.meta?.isPersisted) && query.state.data !== undefined;
}

function limitPageCount(data) {
  if (!data?.pages) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

/** Return the most recently updated queries whose JSON fits in `maxCharacterCount`. */
export function selectNewestQueries(queries, maxCharacterCount) {
  const newestFirst = [...queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const selectedQueries = [];
  let remainingCount = maxCharacterCount;
  for (const query of newestFirst) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount <= remainingCount) {
      selectedQueries.push(query);
      remainingCount -= characterCount;
    }
  }
  return selectedQueries;
}

function serializeClient(client) {
  const {clientState} = client;
  const queries = selectNewestQueries(clientState.queries, MAX_CHARACTER_COUNT);
  return JSON.stringify({...client, clientState: {...clientState, queries}});
}

/**
 * Restore the queries marked `meta: {isPersisted: true}`, then save them as they change.
 *
 * @returns {[() => void, Promise<void>]} a function that stops saving, and the restoration
 */
export function persistQueries(queryClient) {
  return persistQueryClient({
    queryClient,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: `${USER_KEY_PREFIX}queries`,
      serialize: serializeClient,
      throttleTime: SAVE_INTERVAL_MS,
    }),
    dehydrateOptions: {
      serializeData: limitPageCount,
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: shouldPersistQuery,
    },
  });
}
