// The server's state alone. Screens use the store's hooks, which add the pending writes.
import {
  skipToken,
  useMutation,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../services';
import { createApiError, toApiError, type ApiError } from '../ApiError';
import { callApi } from '../client';
import * as sdk from '../generated';
import type { AuditEvent, Fax, FaxCounts, FaxFilter } from '../generated';
import { usePagedList, useRefresh, type PagedList } from '../hooks';
import { queryKeys } from '../queryKeys';
import { EMPTY_FAX_CACHE, findFax, type FaxCache } from '../sync/faxCache';
import {
  ensureFirstPage,
  ensureSyncCursor,
  getFaxCache,
  loadNextPage,
  requestFax,
  requestFaxes,
} from '../sync/faxLoader';
import { evictFaxes, syncChanges, type ApiContext } from '../sync/syncChanges';

/** Renders again only when the identity of the selected value changes. */
export function useFaxCache<Value>(select: (cache: FaxCache) => Value): Value {
  const { data } = useQuery({ queryKey: queryKeys.faxCache, queryFn: skipToken, select });
  return data ?? select(EMPTY_FAX_CACHE);
}

/** Loads the pages of `filter` into the fax cache. */
export function useFaxListLoader(
  filter: FaxFilter,
  isEnabled: boolean,
): Omit<PagedList<Fax>, 'items'> {
  const queryClient = useQueryClient();
  const { files } = useServices();
  const range = useFaxCache(cache => cache.ranges[filter]);
  const firstPage = useQuery({
    queryKey: queryKeys.faxList(filter),
    queryFn: () => ensureFirstPage(queryClient, filter).then(() => null),
    enabled: isEnabled && !range,
    staleTime: 0,
  });
  const nextPage = useMutation({
    mutationFn: (pagedFilter: FaxFilter) => loadNextPage(queryClient, pagedFilter),
  });
  const isCurrentFilter = nextPage.variables === filter;
  const isLoadingMore = isCurrentFilter && nextPage.isPending;
  const hasMore = Boolean(range?.oldest);
  const refreshState = useRefresh(() =>
    Promise.allSettled([
      callApi(() => sdk.requestProviderPoll()),
      range ? syncChanges({ queryClient, files }) : firstPage.refetch(),
    ]),
  );

  return {
    ...refreshState,
    isLoading: !range && !firstPage.error,
    error: range ? null : firstPage.error,
    hasMore,
    isLoadingMore,
    loadMoreError: isCurrentFilter ? nextPage.error : null,
    loadMore() {
      if (hasMore && !isLoadingMore) {
        nextPage.mutate(filter);
      }
    },
  };
}

export type FaxSearch = Pick<
  NonNullable<sdk.ListFaxesData['query']>,
  'filter' | 'query' | 'numbers' | 'remoteNumber'
>;

export function useServerFaxSearch(search: FaxSearch, enabled: boolean): PagedList<Fax> {
  return usePagedList({
    queryKey: queryKeys.faxSearch(search),
    enabled,
    gcTime: 0,
    async fetchPage(cursor, queryClient) {
      await ensureSyncCursor(queryClient);
      const { faxes, nextCursor } = await requestFaxes(
        queryClient,
        () => sdk.listFaxes({ query: { ...search, cursor } }),
        page => page.faxes,
      );
      return { items: faxes, nextCursor };
    },
  });
}

export interface FaxState {
  fax: Fax | undefined;
  isLoading: boolean;
  isDeleted: boolean;
  /** Set only when there is no fax to show. */
  error: ApiError | null;
  refetch(): Promise<unknown>;
}

const DELETED_FAX_ERROR = createApiError('not_found', 404);

async function fetchFax(context: ApiContext, id: string): Promise<Fax> {
  await ensureSyncCursor(context.queryClient);
  try {
    return await requestFax(context.queryClient, () => sdk.getFax({ path: { id } }));
  } catch (cause) {
    if (toApiError(cause).code === 'not_found') {
      evictFaxes(context, [id]);
    }
    throw cause;
  }
}

/** Loads the faxes among `ids` that the cache lacked at mount. Returns whether any is loading. */
export function useLoadMissingFaxes(ids: string[]): boolean {
  const queryClient = useQueryClient();
  const { files } = useServices();
  const [missingIds] = useState(() => ids.filter(id => !findFax(getFaxCache(queryClient), id)));
  return useQueries({
    queries: missingIds.map(id => ({
      queryKey: queryKeys.fax(id),
      queryFn: () => fetchFax({ queryClient, files }, id),
    })),
  }).some(({ isLoading }) => isLoading);
}

export function useServerFax(id: string | undefined): FaxState {
  const queryClient = useQueryClient();
  const { files } = useServices();
  const cachedFax = useFaxCache(cache => (id ? findFax(cache, id) : undefined));
  const isDeleted = useFaxCache(cache => cache.deletedFaxIds.includes(id ?? ''));

  // The query also records the fax as recently opened, which keeps it in the persisted cache.
  const query = useQuery({
    queryKey: queryKeys.fax(id ?? ''),
    queryFn: id && !isDeleted ? () => fetchFax({ queryClient, files }, id) : skipToken,
  });
  const { refetch } = query;
  if (isDeleted) {
    return { fax: undefined, isLoading: false, isDeleted, error: DELETED_FAX_ERROR, refetch };
  }
  const fax = cachedFax ?? query.data;
  const error = fax ? null : query.error;
  return { fax, isLoading: !fax && query.isLoading, isDeleted, error, refetch };
}

export function useServerFaxCounts(): UseQueryResult<FaxCounts> {
  return useQuery({
    queryKey: queryKeys.faxCounts,
    queryFn: () => callApi(() => sdk.getFaxCounts()),
  });
}

export function useServerFaxTimeline(id: string): PagedList<AuditEvent> {
  return usePagedList({
    queryKey: queryKeys.timeline(id),
    async fetchPage(cursor) {
      const page = await callApi(() => sdk.getFaxTimeline({ path: { id }, query: { cursor } }));
      return { items: page.events, nextCursor: page.nextCursor };
    },
  });
}
