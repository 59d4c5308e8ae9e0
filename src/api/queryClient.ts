import {
  focusManager,
  onlineManager,
  QueryClient,
  type InfiniteData,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { ConnectivityService, Unsubscribe } from '../services';
import { queryKeys } from './queryKeys';

const STALE_TIME_MS = 30_000;
const MAX_REFETCHED_PAGE_COUNT = 3;

export function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

export function keepFirstPage<Page>(data: InfiniteData<Page>): InfiniteData<Page> {
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** A paged query refetches its pages one by one, so a long one refetches only on request. */
function isCheapToRefetch({ state: { data } }: Pick<Query, 'state'>): boolean {
  return !isPagedData(data) || data.pages.length <= MAX_REFETCHED_PAGE_COUNT;
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // An offline request fails at once with its message, instead of loading indefinitely.
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < 1 && !error.isRefusal && onlineManager.isOnline(),
        refetchOnMount: isCheapToRefetch,
        refetchOnReconnect: isCheapToRefetch,
        refetchOnWindowFocus: isCheapToRefetch,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  // Structural sharing compares arrays by index, so it would copy every row after an insertion.
  queryClient.setQueryDefaults(queryKeys.faxCache, { structuralSharing: false });
  return queryClient;
}

/** Marks the queries under each of `keys` as stale, and refetches those in use. */
export async function refreshQueries(queryClient: QueryClient, keys: QueryKey[]): Promise<void> {
  await Promise.all(
    keys.map(async queryKey => {
      queryClient.removeQueries({
        queryKey,
        predicate: query => query.getObserversCount() === 0 && !isCheapToRefetch(query),
      });
      // Invalidation would reuse a first fetch in flight, whose response may predate the change.
      await queryClient.cancelQueries({ queryKey, predicate: isCheapToRefetch });
      await queryClient.invalidateQueries({ queryKey, predicate: isCheapToRefetch });
    }),
  );
}

/** Unlike `QueryClient.clear`, this also empties the queries that mounted hooks observe. */
export function clearQueries(queryClient: QueryClient): void {
  const queryCache = queryClient.getQueryCache();
  for (const query of queryCache.getAll()) {
    if (query.getObserversCount() > 0) {
      query.reset();
    } else {
      queryCache.remove(query);
    }
  }
}

export function connectDeviceState(connectivity: ConnectivityService): Unsubscribe {
  focusManager.setFocused(AppState.currentState !== 'background');
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state !== 'background'),
  );
  const unsubscribe = connectivity.onChange(isOnline => onlineManager.setOnline(isOnline));
  return () => {
    appStateSubscription.remove();
    unsubscribe();
  };
}
