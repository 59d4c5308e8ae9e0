// Each fax is cached once, and a list is a range of those rows. A merge keeps the higher version,
// so list pages, syncs and mutation responses give the same result in any order.
import type { Fax, FaxFilter, FaxList } from '../generated';
import { compareFaxes, matchesFilter, type FaxSortKey } from './faxFilters';

export const PERSISTED_ROWS_PER_LIST = 50;

/** The cache holds every fax of a filter from the newest down to `oldest`. */
export interface ListRange {
  /** Null when the range is the whole list. */
  oldest: FaxSortKey | null;
  /** Null for a whole list, and for one that `trimFaxCache` cut between two page cursors. */
  nextCursor: string | null;
}

export interface FaxCache {
  /** In `compareFaxes` order. */
  faxes: Fax[];
  ranges: Partial<Record<FaxFilter, ListRange>>;
  /** Tombstones, which keep a late response from restoring a deleted fax. */
  deletedFaxIds: string[];
  /** No row is older than this cursor, so the changes since it bring every row up to date. */
  syncCursor: string | null;
  /** Incremented when the rows are reloaded. A response from an earlier epoch is discarded. */
  epoch: number;
}

export const EMPTY_FAX_CACHE: FaxCache = {
  faxes: [],
  ranges: {},
  deletedFaxIds: [],
  syncCursor: null,
  epoch: 0,
};

const indexesByRows = new WeakMap<Fax[], Map<string, Fax>>();

export function findFax({ faxes }: FaxCache, id: string): Fax | undefined {
  const index = indexesByRows.get(faxes) ?? new Map(faxes.map(fax => [fax.id, fax]));
  indexesByRows.set(faxes, index);
  return index.get(id);
}

/** Returns the index of the first fax that sorts after `key`, by binary search. */
function findUpperBound(faxes: Fax[], key: FaxSortKey): number {
  let low = 0;
  let high = faxes.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareFaxes(faxes[middle] as Fax, key) <= 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export function selectNewerFaxes(cache: FaxCache, faxes: Fax[]): Fax[] {
  return faxes.filter(
    ({ id, version }) =>
      version > (findFax(cache, id)?.version ?? -1) && !cache.deletedFaxIds.includes(id),
  );
}

/** Returns `cache` itself when nothing is newer. Unchanged rows keep their identity. */
export function mergeFaxes(cache: FaxCache, incomingFaxes: Fax[]): FaxCache {
  const newerFaxes = new Map(selectNewerFaxes(cache, incomingFaxes).map(fax => [fax.id, fax]));
  if (newerFaxes.size === 0) {
    return cache;
  }
  const faxes = cache.faxes.filter(({ id }) => !newerFaxes.has(id));
  for (const fax of newerFaxes.values()) {
    // `match` belongs to one search, not to the fax.
    faxes.splice(findUpperBound(faxes, fax), 0, fax.match ? { ...fax, match: undefined } : fax);
  }
  return { ...cache, faxes };
}

export function removeFaxes(cache: FaxCache, faxIds: string[]): FaxCache {
  const newFaxIds = faxIds.filter(id => !cache.deletedFaxIds.includes(id));
  if (newFaxIds.length === 0) {
    return cache;
  }
  return {
    ...cache,
    faxes: cache.faxes.filter(({ id }) => !newFaxIds.includes(id)),
    deletedFaxIds: [...cache.deletedFaxIds, ...newFaxIds],
  };
}

function createRange(oldestFax: Fax | undefined, nextCursor: string | null): ListRange {
  return {
    oldest: oldestFax ? { id: oldestFax.id, receivedAt: oldestFax.receivedAt } : null,
    nextCursor,
  };
}

function isLongerRange({ oldest }: ListRange, other: ListRange): boolean {
  return other.oldest !== null && (oldest === null || compareFaxes(oldest, other.oldest) > 0);
}

/** `page` must be the first page of `filter`, or follow a page that was merged in this epoch. */
export function mergePage(cache: FaxCache, filter: FaxFilter, page: FaxList): FaxCache {
  const mergedCache = mergeFaxes(cache, page.faxes);
  const oldestFax = page.nextCursor === null ? undefined : page.faxes[page.faxes.length - 1];
  const range = createRange(oldestFax, page.nextCursor);
  const currentRange = cache.ranges[filter];
  return currentRange && !isLongerRange(range, currentRange)
    ? mergedCache
    : { ...mergedCache, ranges: { ...cache.ranges, [filter]: range } };
}

/** Returns the rows, of any filter, in the range of `filter`: all of them if it has no range. */
export function selectRange({ faxes, ranges }: FaxCache, filter: FaxFilter): Fax[] {
  const oldest = ranges[filter]?.oldest;
  return oldest ? faxes.slice(0, findUpperBound(faxes, oldest)) : faxes;
}

/** Keeps the first rows of each loaded list, and the faxes in `keptFaxIds`. */
export function trimFaxCache(cache: FaxCache, keptFaxIds: string[], memberId?: string): FaxCache {
  const keptIds = new Set(keptFaxIds);
  const ranges = { ...cache.ranges };
  for (const filter of Object.keys(ranges) as FaxFilter[]) {
    const rows = selectRange(cache, filter).filter(fax => matchesFilter(fax, filter, memberId));
    rows.slice(0, PERSISTED_ROWS_PER_LIST).forEach(({ id }) => keptIds.add(id));
    if (rows.length > PERSISTED_ROWS_PER_LIST) {
      ranges[filter] = createRange(rows[PERSISTED_ROWS_PER_LIST - 1], null);
    }
  }
  const faxes = cache.faxes.filter(({ id }) => keptIds.has(id));
  return { ...cache, faxes, ranges, deletedFaxIds: [] };
}
