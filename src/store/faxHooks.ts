// The server's faxes with the queued writes applied on top.
import { createSelector } from '@reduxjs/toolkit';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import {
  sendersQuery,
  useCurrentMember,
  useReachability,
  type Fax,
  type FaxCounts,
  type FaxFilter,
  type FaxState,
  type PagedList,
} from '../api';
import {
  useFaxCache,
  useFaxListLoader,
  useServerFax,
  useServerFaxCounts,
  useServerFaxSearch,
  type FaxSearch,
} from '../api/resources/serverFaxes';
import { EMPTY_FAX_CACHE, findFax, selectRange, type FaxCache } from '../api/sync/faxCache';
import { adjustCounts, matchesFilter } from '../api/sync/faxFilters';
import { searchCachedFaxes } from './offlineSearch';
import { applyWrites, groupWritesByFaxId } from './queue/pendingWrites';
import { useAppSelector, type RootState } from './store';

const MAX_QUERY_LENGTH = 200;
const MAX_SEARCH_NUMBER_COUNT = 100;

const selectWritesByFaxId = createSelector([(state: RootState) => state.queue], groupWritesByFaxId);

function selectCache(cache: FaxCache): FaxCache {
  return cache;
}

export interface FaxListState extends PagedList<Fax> {
  /** The results come from the numbers and names of cached faxes only. */
  isOfflineSearch: boolean;
}

/** Returns a search result's newest version, which keeps the result's `match`. */
function getCurrentResult(cache: FaxCache, result: Fax): Fax {
  const cachedFax = findFax(cache, result.id);
  return cachedFax && cachedFax.version > result.version
    ? { ...cachedFax, match: result.match }
    : result;
}

function useSearchResults(search: FaxSearch, isEnabled: boolean): FaxListState {
  const isOnline = useReachability() === 'online';
  const serverResults = useServerFaxSearch(search, isEnabled && isOnline);
  const cache = useFaxCache(selectCache);
  const writesByFaxId = useAppSelector(selectWritesByFaxId);
  const senders = useQuery({ ...sendersQuery, enabled: false }).data;
  const memberId = useCurrentMember()?.id;
  const isOfflineSearch =
    isEnabled &&
    serverResults.items.length === 0 &&
    (!isOnline || serverResults.error?.isNetworkError === true);

  const items = useMemo(() => {
    const results = isOfflineSearch
      ? searchCachedFaxes(cache.faxes, search, { senders, memberId })
      : serverResults.items
          .filter(({ id }) => !cache.deletedFaxIds.includes(id))
          .map(result => getCurrentResult(cache, result));
    return results.map(fax => applyWrites(fax, writesByFaxId.get(fax.id)));
  }, [isOfflineSearch, cache, search, senders, memberId, serverResults.items, writesByFaxId]);

  return {
    ...serverResults,
    items,
    isOfflineSearch,
    error: isOfflineSearch ? null : serverResults.error,
  };
}

function useFilteredFaxes(filter: FaxFilter, isEnabled: boolean): FaxListState {
  const loader = useFaxListLoader(filter, isEnabled);
  const cache = useFaxCache(selectCache);
  const writesByFaxId = useAppSelector(selectWritesByFaxId);
  const memberId = useCurrentMember()?.id;
  const { isLoading } = loader;

  // When the first page fails, the matching rows that other lists cached are shown.
  const items = useMemo(
    () =>
      (isLoading ? [] : selectRange(cache, filter))
        .map(fax => applyWrites(fax, writesByFaxId.get(fax.id)))
        .filter(fax => matchesFilter(fax, filter, memberId)),
    [isLoading, cache, filter, writesByFaxId, memberId],
  );
  return {
    ...loader,
    items,
    isOfflineSearch: false,
    error: items.length > 0 ? null : loader.error,
  };
}

/**
 * Lists `filter`, or searches within it while `query` is not blank. A search of `all` covers every
 * inbound fax. `numbers` are those of the contacts that match `query`, and must be memoised.
 */
export function useFaxList(
  filter: FaxFilter,
  { query = '', numbers }: { query?: string; numbers?: string[] } = {},
): FaxListState {
  const search = useMemo(
    () => ({
      filter,
      query: query.trim().slice(0, MAX_QUERY_LENGTH),
      numbers: numbers?.slice(0, MAX_SEARCH_NUMBER_COUNT),
    }),
    [filter, query, numbers],
  );
  const isSearching = search.query !== '';
  const searchResults = useSearchResults(search, isSearching);
  const filteredFaxes = useFilteredFaxes(filter, !isSearching);
  return isSearching ? searchResults : filteredFaxes;
}

/** Lists a sender's inbound faxes. An unknown sender, whose number is empty, has none. */
export function useSenderFaxes(remoteNumber: string): FaxListState {
  const search = useMemo(() => ({ remoteNumber }), [remoteNumber]);
  return useSearchResults(search, remoteNumber !== '');
}

export function useFax(id: string | undefined): FaxState {
  const state = useServerFax(id);
  const writes = useAppSelector(root => selectWritesByFaxId(root).get(id ?? ''), shallowEqual);
  return { ...state, fax: state.fax && applyWrites(state.fax, writes) };
}

/** Returns the cached faxes among `ids`, in that order, without a request. */
export function useCachedFaxes(ids: string[]): Fax[] {
  const cache = useFaxCache(selectCache);
  const writesByFaxId = useAppSelector(selectWritesByFaxId);
  return useMemo(
    () =>
      ids
        .flatMap(id => findFax(cache, id) ?? [])
        .map(fax => applyWrites(fax, writesByFaxId.get(fax.id))),
    [ids, cache, writesByFaxId],
  );
}

/** Returns undefined until the counts have loaded. Each count stops at `MAX_FAX_COUNT`. */
export function useFaxCounts(): FaxCounts | undefined {
  const counts = useServerFaxCounts().data;
  const writesByFaxId = useAppSelector(selectWritesByFaxId);
  // Without a pending write the rows do not matter, so a new page does not render the tab bar.
  const cache = useFaxCache(rows => (writesByFaxId.size > 0 ? rows : EMPTY_FAX_CACHE));
  const memberId = useCurrentMember()?.id;
  return useMemo(() => {
    const changes = [...writesByFaxId].flatMap(([id, writes]) => {
      const before = findFax(cache, id);
      return before ? [{ before, after: applyWrites(before, writes) }] : [];
    });
    return counts && changes.length > 0 ? adjustCounts(counts, changes, memberId) : counts;
  }, [counts, cache, writesByFaxId, memberId]);
}
