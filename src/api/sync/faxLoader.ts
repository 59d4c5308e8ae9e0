// Every response that contains a fax enters the cache through this module.
import type { QueryClient } from '@tanstack/react-query';
import { callApi, type ApiRequest } from '../client';
import {
  listFaxes,
  type Fax,
  type FaxCounts,
  type FaxFilter,
  type FaxList,
  type Profile,
} from '../generated';
import { queryKeys } from '../queryKeys';
import {
  EMPTY_FAX_CACHE,
  findFax,
  mergeFaxes,
  mergePage,
  selectNewerFaxes,
  type FaxCache,
} from './faxCache';
import { adjustCounts } from './faxFilters';

export function getFaxCache(queryClient: QueryClient): FaxCache {
  return queryClient.getQueryData<FaxCache>(queryKeys.faxCache) ?? EMPTY_FAX_CACHE;
}

export function getCachedProfile(queryClient: QueryClient): Profile | undefined {
  return queryClient.getQueryData<Profile>(queryKeys.profile);
}

export function updateFaxCache(
  queryClient: QueryClient,
  update: (cache: FaxCache) => FaxCache,
): void {
  const cache = getFaxCache(queryClient);
  const updatedCache = update(cache);
  if (updatedCache !== cache) {
    queryClient.setQueryData(queryKeys.faxCache, updatedCache);
  }
}

/** Merges `faxes`, and adjusts the counts so that they agree with the rows until their refetch. */
export function storeFaxes(queryClient: QueryClient, faxes: Fax[]): void {
  const cache = getFaxCache(queryClient);
  const changes = selectNewerFaxes(cache, faxes).flatMap(after => {
    const before = findFax(cache, after.id);
    return before ? [{ before, after }] : [];
  });
  updateFaxCache(queryClient, () => mergeFaxes(cache, faxes));
  if (changes.length > 0) {
    const memberId = getCachedProfile(queryClient)?.member?.id;
    queryClient.setQueryData<FaxCounts>(
      queryKeys.faxCounts,
      counts => counts && adjustCounts(counts, changes, memberId),
    );
  }
}

export function fetchFaxPage(filter: FaxFilter, cursor?: string): Promise<FaxList> {
  return callApi(() => listFaxes({ query: { filter, cursor } }));
}

/** Obtains the first sync cursor. It precedes all other reads, so that no row is older than it. */
export async function ensureSyncCursor(queryClient: QueryClient): Promise<void> {
  if (getFaxCache(queryClient).syncCursor !== null) {
    return;
  }
  await queryClient.fetchQuery({
    queryKey: queryKeys.syncStart,
    staleTime: 0,
    retry: false,
    async queryFn() {
      const page = await fetchFaxPage('all');
      updateFaxCache(queryClient, cache =>
        cache.syncCursor === null
          ? { ...mergePage(cache, 'all', page), syncCursor: page.syncCursor }
          : cache,
      );
      return null;
    },
  });
}

/** Calls `request` once, and caches the faxes of its response. */
export async function requestFaxes<Data>(
  queryClient: QueryClient,
  request: ApiRequest<Data>,
  selectFaxes: (data: Data) => Fax[],
): Promise<Data> {
  const { epoch, syncCursor } = getFaxCache(queryClient);
  const data = await callApi(request);
  if (syncCursor !== null && epoch === getFaxCache(queryClient).epoch) {
    storeFaxes(queryClient, selectFaxes(data));
  }
  return data;
}

export function requestFax(queryClient: QueryClient, request: ApiRequest<Fax>): Promise<Fax> {
  return requestFaxes(queryClient, request, fax => [fax]);
}

/** Resolves with null when a reload made the page obsolete. */
async function loadPage(
  queryClient: QueryClient,
  filter: FaxFilter,
  cursor?: string,
): Promise<FaxList | null> {
  const { epoch } = getFaxCache(queryClient);
  const page = await fetchFaxPage(filter, cursor);
  if (epoch !== getFaxCache(queryClient).epoch) {
    return null;
  }
  updateFaxCache(queryClient, cache => mergePage(cache, filter, page));
  return page;
}

/** Loads the first page, unless it is cached: the sync keeps a loaded list current. */
export async function ensureFirstPage(queryClient: QueryClient, filter: FaxFilter): Promise<void> {
  await ensureSyncCursor(queryClient);
  while (!getFaxCache(queryClient).ranges[filter]) {
    await loadPage(queryClient, filter);
  }
}

export async function loadNextPage(queryClient: QueryClient, filter: FaxFilter): Promise<void> {
  const range = getFaxCache(queryClient).ranges[filter];
  if (!range?.oldest) {
    return;
  }
  // A trimmed range has no cursor, so paging restarts from the top until the range grows.
  let cursor = range.nextCursor ?? undefined;
  do {
    cursor = (await loadPage(queryClient, filter, cursor))?.nextCursor ?? undefined;
  } while (cursor && getFaxCache(queryClient).ranges[filter] === range);
}

/** Replaces all rows with the first page of each loaded list. The old rows show until then. */
export async function reloadFaxes(queryClient: QueryClient, syncCursor: string): Promise<void> {
  const filters = Object.keys(getFaxCache(queryClient).ranges) as FaxFilter[];
  const pages = await Promise.all(
    filters.map(async filter => ({ filter, page: await fetchFaxPage(filter) })),
  );
  updateFaxCache(queryClient, ({ deletedFaxIds, epoch }) =>
    pages.reduce<FaxCache>((cache, { filter, page }) => mergePage(cache, filter, page), {
      ...EMPTY_FAX_CACHE,
      deletedFaxIds,
      syncCursor,
      epoch: epoch + 1,
    }),
  );
}
