import { useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useFaxCache } from '../../api/resources/serverFaxes';
import type { FaxCache } from '../../api/sync/faxCache';
import { selectEditedDrafts } from '../draftActions';
import { useAppSelector } from '../store';
import { selectEntry } from './processEntry';
import { isFaxSendEntry, type FaxSendEntry } from './writes';

/** Returns the queued sends and bulk replies that have no server row yet, newest first. */
export function useWaitingSends(): FaxSendEntry[] {
  const entries = useAppSelector(({ queue }) => queue.filter(isFaxSendEntry), shallowEqual);
  // A string compares by value, so that only a change to these keys renders again.
  const selectAcceptedKeys = useCallback(
    ({ faxes }: FaxCache) =>
      entries
        .map(({ id }) => id)
        .filter(id => faxes.some(({ outbound }) => outbound?.idempotencyKey === id))
        .join(),
    [entries],
  );
  const acceptedKeys = useFaxCache(selectAcceptedKeys);
  return useMemo(
    () => entries.filter(({ id }) => !acceptedKeys.includes(id)).reverse(),
    [entries, acceptedKeys],
  );
}

function countDestinations({ write }: FaxSendEntry): number {
  if (write.kind === 'send') {
    return 1;
  }
  const { faxIds, recipients = [] } = write.body;
  const getDestination = (id: string): string =>
    recipients.find(({ faxId }) => faxId === id)?.toNumber ?? id;
  return new Set(faxIds.map(getDestination)).size;
}

/** Returns how many faxes `entries` transmit, at most: the server may merge more duplicates. */
export function countFaxes(entries: FaxSendEntry[]): number {
  return entries.reduce((total, entry) => total + countDestinations(entry), 0);
}

export type BulkReplyResult =
  | { status: 'unsent' | FaxSendEntry['status'] }
  | { status: 'accepted'; batchId: string }
  | { status: 'refused'; message: string };

export function useBulkReplyResult(idempotencyKey: string | undefined): BulkReplyResult {
  return useAppSelector((state): BulkReplyResult => {
    const hasKey = (result: { idempotencyKey: string }): boolean =>
      result.idempotencyKey === idempotencyKey;
    const accepted = state.bulkReplies.accepted.find(hasKey);
    const message = state.bulkReplies.drafts.find(hasKey)?.refusalMessage;
    const entry = selectEntry(state, idempotencyKey ?? '');
    if (accepted) {
      return { status: 'accepted', batchId: accepted.batchId };
    }
    return message !== undefined && !entry
      ? { status: 'refused', message }
      : { status: entry?.status ?? 'unsent' };
  }, shallowEqual);
}

/** Counts what a sign-out would discard: queued writes and drafts. */
export function useUnsentCount(): number {
  return useAppSelector(
    state =>
      state.queue.length + selectEditedDrafts(state).length + state.bulkReplies.drafts.length,
  );
}
