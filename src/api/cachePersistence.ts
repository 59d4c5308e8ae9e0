import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type { Unsubscribe } from '../services';
import type { Profile } from './generated';
import { isPagedData, keepFirstPage } from './queryClient';
import { trimFaxCache, type FaxCache } from './sync/faxCache';

export const CACHE_STORAGE_KEY = 'faxroom.cache';

/** Change this with the shape of any persisted query, so that older caches are discarded. */
const CACHE_VERSION = '1';

/** How many queries are persisted, by the first element of their key. The newest are kept. */
const MAX_QUERY_COUNTS: Record<string, number> = {
  profile: 1,
  settings: 1,
  members: 1,
  senders: 1,
  bulletins: 1,
  recentRecipients: 1,
  faxCache: 1,
  faxCounts: 1,
  fax: 30,
  timeline: 30,
  activity: 2,
  deletedFaxes: 2,
};

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

function serializeCache(persistedClient: PersistedClient): string {
  const newestFirst = [...persistedClient.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const selectQueries = (root: string): typeof newestFirst =>
    newestFirst.filter(({ queryKey }) => queryKey[0] === root).slice(0, MAX_QUERY_COUNTS[root]);
  const profile = selectQueries('profile')[0]?.state.data as Profile | undefined;
  const openedFaxIds = selectQueries('fax').map(({ queryKey }) => String(queryKey[1]));

  function trimData(root: unknown, data: unknown): unknown {
    if (root === 'faxCache') {
      return trimFaxCache(data as FaxCache, openedFaxIds, profile?.member?.id);
    }
    return isPagedData(data) ? keepFirstPage(data) : data;
  }

  const queries = Object.keys(MAX_QUERY_COUNTS)
    .flatMap(selectQueries)
    .map(({ queryKey, queryHash, state }) => ({
      queryKey,
      queryHash,
      // A failed refetch keeps its data. Restored data is shown at once, then refetched.
      state: {
        ...state,
        data: trimData(queryKey[0], state.data),
        status: 'success',
        fetchStatus: 'idle',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }));
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

/** Restores the cache, then saves it after each change until the returned function is called. */
export async function persistCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<Unsubscribe> {
  const persister = createAsyncStoragePersister({
    storage,
    key: CACHE_STORAGE_KEY,
    serialize: serializeCache,
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };
  // The library deletes an unreadable cache before it rejects, and the app starts without one.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => {});
  return persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && String(queryKey[0]) in MAX_QUERY_COUNTS,
    },
  });
}
