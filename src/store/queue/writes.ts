import type { AssigneeUpdate, BulkReplyCreation, FaxUpdate } from '../../api';
import type { ComposeDraft } from '../composeDraft';

export type SendWrite = { kind: 'send'; draft: ComposeDraft; toNumber: string };
export type BulkReplyWrite = { kind: 'bulkReply'; body: BulkReplyCreation };

export type Write =
  | SendWrite
  | BulkReplyWrite
  | { kind: 'replyLog'; faxId: string; method: 'phone' | 'text' }
  | { kind: 'note'; faxId: string; text: string }
  | { kind: 'update'; faxId: string; body: FaxUpdate }
  | { kind: 'assignment'; faxId: string; body: AssigneeUpdate }
  | { kind: 'rotation'; faxId: string; pageNumber: number; degrees: number };

export interface QueueEntry<EntryWrite extends Write = Write> {
  /** Also the request's Idempotency-Key. */
  id: string;
  write: EntryWrite;
  createdAt: string;
  /**
   * `needsConfirmation`: a teammate replied first, and `message` says so.
   * `cancelling`: the user cancelled a send that the server may already have.
   */
  status: 'waiting' | 'needsConfirmation' | 'cancelling';
  message?: string;
  /** When the last attempt with an unknown outcome started. Null proves that none was accepted. */
  unresolvedAttemptAt: number | null;
}

export type FaxSendEntry = QueueEntry<SendWrite | BulkReplyWrite>;

/** Whether the entry transmits a fax. */
export function isFaxSendEntry(entry: QueueEntry): entry is FaxSendEntry {
  return entry.write.kind === 'send' || entry.write.kind === 'bulkReply';
}

/** Returns the IDs of the faxes that `write` changes. */
export function getChangedFaxIds(write: Write): string[] {
  switch (write.kind) {
    case 'send':
      return write.draft.replyToFaxId ? [write.draft.replyToFaxId] : [];
    case 'bulkReply':
      return write.body.faxIds;
    default:
      return [write.faxId];
  }
}

/** Writes that share a key reach the server in the order in which they were enqueued. */
function getOrderingKeys(write: Write): string[] {
  return write.kind === 'send'
    ? [...getChangedFaxIds(write), write.toNumber]
    : getChangedFaxIds(write);
}

/** Returns the entries that wait neither for an earlier entry nor for the user. */
export function selectUnblockedEntries(entries: QueueEntry[]): QueueEntry[] {
  const blockedKeys = new Set<string>();
  return entries.filter(({ write, status }) => {
    const keys = getOrderingKeys(write);
    const isBlocked = keys.some(key => blockedKeys.has(key));
    keys.forEach(key => blockedKeys.add(key));
    return !isBlocked && status !== 'needsConfirmation';
  });
}
