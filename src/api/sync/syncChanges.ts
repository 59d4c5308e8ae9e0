import type { QueryClient } from '@tanstack/react-query';
import type { FileService } from '../../services';
import { createEmitter } from '../../services/emitter';
import { callApi } from '../client';
import { deleteFaxImages } from '../files';
import { listFaxes, type Fax, type FaxList } from '../generated';
import { refreshQueries } from '../queryClient';
import { queryKeys } from '../queryKeys';
import { findFax, removeFaxes } from './faxCache';
import { compareFaxes, matchesFilter } from './faxFilters';
import {
  ensureSyncCursor,
  getCachedProfile,
  getFaxCache,
  reloadFaxes,
  storeFaxes,
  updateFaxCache,
} from './faxLoader';
import { updateSyncStatus } from './syncStatus';

export interface ApiContext {
  queryClient: QueryClient;
  files: FileService;
}

/** Emits each inbound fax that a sync delivers for the first time, except spam and history. */
export const faxArrivals = createEmitter<Fax>();

const WORKSPACE_KEYS = [
  queryKeys.profile,
  queryKeys.members,
  queryKeys.settings,
  queryKeys.subscription,
  queryKeys.senders,
  queryKeys.spamNumbers,
  queryKeys.exclusions,
  queryKeys.activity(),
];

const FAX_SUMMARY_KEYS = [queryKeys.faxCounts, queryKeys.activity(), queryKeys.bulkBatch()];

function selectArrivals(queryClient: QueryClient, faxes: Fax[]): Fax[] {
  const cache = getFaxCache(queryClient);
  const oldest = cache.ranges.all?.oldest;
  const setupTime = Date.parse(getCachedProfile(queryClient)?.workspace?.createdAt ?? '');
  // Beyond the loaded range, an uncached fax is an old one that changed.
  return faxes.filter(
    fax =>
      matchesFilter(fax, 'new') &&
      fax.category !== 'Spam' &&
      !findFax(cache, fax.id) &&
      (!oldest || compareFaxes(fax, oldest) < 0) &&
      Date.parse(fax.receivedAt) >= setupTime,
  );
}

/** Removes everything that the device holds about these faxes. */
export function evictFaxes({ queryClient, files }: ApiContext, faxIds: string[]): void {
  updateFaxCache(queryClient, cache => removeFaxes(cache, faxIds));
  for (const id of faxIds) {
    queryClient.removeQueries({ queryKey: queryKeys.fax(id) });
    queryClient.removeQueries({ queryKey: queryKeys.timeline(id) });
  }
  deleteFaxImages(files, faxIds);
  refreshQueries(queryClient, [...FAX_SUMMARY_KEYS, queryKeys.deletedFaxes()]);
}

function applyChanges(context: ApiContext, changes: FaxList): void {
  const { queryClient } = context;
  const { faxes, deletedFaxIds, syncCursor } = changes;
  const arrivals = selectArrivals(queryClient, faxes);
  if (deletedFaxIds.length > 0) {
    evictFaxes(context, deletedFaxIds);
  }
  if (faxes.length > 0) {
    storeFaxes(queryClient, faxes);
    refreshQueries(queryClient, [
      ...FAX_SUMMARY_KEYS,
      ...faxes.map(({ id }) => queryKeys.timeline(id)),
      ...(faxes.some(fax => fax.outbound)
        ? [queryKeys.recentRecipients, queryKeys.recipient()]
        : []),
    ]);
  }
  if (changes.isWorkspaceChanged) {
    refreshQueries(queryClient, WORKSPACE_KEYS);
  }
  updateFaxCache(queryClient, cache =>
    cache.syncCursor === syncCursor ? cache : { ...cache, syncCursor },
  );
  arrivals.forEach(faxArrivals.emit);
}

async function applyReset({ queryClient, files }: ApiContext, syncCursor: string): Promise<void> {
  const previousFaxIds = getFaxCache(queryClient).faxes.map(({ id }) => id);
  await reloadFaxes(queryClient, syncCursor);
  // A reset lists no deletions, so any fax that did not return may have been deleted.
  const cache = getFaxCache(queryClient);
  deleteFaxImages(
    files,
    previousFaxIds.filter(id => !findFax(cache, id)),
  );
  queryClient.removeQueries({
    queryKey: queryKeys.fax(),
    predicate: query => query.getObserversCount() === 0,
  });
  refreshQueries(queryClient, [
    ...WORKSPACE_KEYS,
    ...FAX_SUMMARY_KEYS,
    queryKeys.fax(),
    queryKeys.timeline(),
    queryKeys.deletedFaxes(),
  ]);
}

/** Polls once, and resolves whether anything changed. Concurrent calls are safe. */
export async function syncChanges(
  context: ApiContext,
  { timeoutSeconds = 0, signal }: { timeoutSeconds?: number; signal?: AbortSignal } = {},
): Promise<boolean> {
  const { queryClient } = context;
  await ensureSyncCursor(queryClient);
  const { syncCursor, epoch } = getFaxCache(queryClient);
  if (syncCursor === null) {
    return false;
  }
  const changes = await callApi(() =>
    listFaxes({ query: { since: syncCursor, timeoutSeconds }, signal }),
  );
  const { providerStaleSince } = changes;
  updateSyncStatus(queryClient, { isServerReachable: true, providerStaleSince });
  if (epoch !== getFaxCache(queryClient).epoch) {
    return true;
  }
  if (changes.isReset) {
    await applyReset(context, changes.syncCursor);
  } else {
    applyChanges(context, changes);
  }
  return changes.syncCursor !== syncCursor;
}
