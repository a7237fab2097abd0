import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { getStorageKey } from '../storageKeys';

// Raise it when a cached response changes shape. The old cache is then dropped and refetched.
const FORMAT_VERSION = '1';
// Android cannot read back a value of more than about 2 MB.
const MAX_CHARACTER_COUNT = 1_200_000;
const MAX_PAGE_COUNT = 3;

/** Keeps the first pages of a list, and the data of a query whose last refetch failed. */
function toStoredQuery(query) {
  const { data } = query.state;
  const storedData = data?.pages
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;
  const state = { ...query.state, data: storedData, status: 'success', error: null };
  // A restored query refetches when first used, however briefly the app was closed.
  return { ...query, state: { ...state, fetchFailureReason: null, isInvalidated: true } };
}

/** Serializes the most recently updated queries that fit in `MAX_CHARACTER_COUNT`. */
function serializeCache(cache) {
  const candidates = cache.clientState.queries
    .map(toStoredQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const queries = [];
  let characterCount = 0;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (characterCount + length > MAX_CHARACTER_COUNT) continue;
    characterCount += length;
    queries.push(query);
  }
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

/** Stores one account's query cache. A query opts out with `meta: { isPersisted: false }`. */
export function createQueryPersistence({ userId, queryClient }) {
  let isStarted = false;
  const persister = createAsyncStoragePersister({
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // A throttled write can run after the stop, when a deleted account is already erased.
      setItem: (key, text) => isStarted && AsyncStorage.setItem(key, text),
    },
    key: getStorageKey(userId, 'queries'),
    serialize: serializeCache,
  });
  const options = {
    queryClient,
    persister,
    buster: FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  };

  function start() {
    isStarted = true;
    const unsubscribe = persistQueryClientSubscribe(options);
    return function stop() {
      isStarted = false;
      unsubscribe();
    };
  }

  return { restore: () => persistQueryClientRestore(options), start };
}
