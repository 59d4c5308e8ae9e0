// The server's list rules, repeated so that a changed fax moves between lists without a refetch.
import type { Fax, FaxCounts, FaxFilter } from '../generated';

/** The value at which the server stops counting. */
export const MAX_FAX_COUNT = 100;

export type FaxSortKey = Pick<Fax, 'id' | 'receivedAt'>;

function isInInbox(fax: Fax): boolean {
  return fax.direction === 'in' && !fax.archived && !fax.hidden;
}

const FILTER_PREDICATES: Record<FaxFilter, (fax: Fax, memberId?: string) => boolean> = {
  all: isInInbox,
  new: fax => isInInbox(fax) && fax.status === 'New',
  awaiting_reply: fax => isInInbox(fax) && (fax.status === 'New' || fax.status === 'Viewed'),
  mine: (fax, memberId) => isInInbox(fax) && fax.assigneeId === memberId,
  spam: fax => fax.direction === 'in' && fax.category === 'Spam',
  archived: fax => fax.direction === 'in' && fax.archived,
  hidden: fax => fax.direction === 'in' && fax.hidden,
  sent: fax => fax.direction === 'out',
  sent_in_progress: fax => fax.status === 'NewlySent' || fax.status === 'Transmitting',
  sent_completed: fax => fax.status === 'Completed',
  sent_failed: fax => fax.status === 'Failed' && !fax.archived,
};

export function matchesFilter(fax: Fax, filter: FaxFilter, memberId?: string): boolean {
  return FILTER_PREDICATES[filter](fax, memberId);
}

/** Returns the fraction of a millisecond that `Date.parse` drops from an RFC 3339 timestamp. */
function getSubMilliseconds(timestamp: string): number {
  return Number(`0.${/\.\d{3}(\d+)/.exec(timestamp)?.[1] ?? 0}`);
}

/** Orders by `receivedAt`, then `id`, both descending. */
export function compareFaxes(first: FaxSortKey, second: FaxSortKey): number {
  return (
    Date.parse(second.receivedAt) - Date.parse(first.receivedAt) ||
    getSubMilliseconds(second.receivedAt) - getSubMilliseconds(first.receivedAt) ||
    Number(second.id > first.id) - Number(second.id < first.id)
  );
}

const FILTERS_BY_COUNT: Record<keyof FaxCounts, FaxFilter> = {
  new: 'new',
  awaitingReply: 'awaiting_reply',
  mine: 'mine',
  spam: 'spam',
  archived: 'archived',
  hidden: 'hidden',
  sentInProgress: 'sent_in_progress',
  sentFailed: 'sent_failed',
};

export interface FaxChange {
  before: Fax;
  after: Fax;
}

/** A count at `MAX_FAX_COUNT` is only a lower bound, so it is not adjusted. */
export function adjustCounts(
  counts: FaxCounts,
  changes: FaxChange[],
  memberId?: string,
): FaxCounts {
  const adjustedCounts = { ...counts };
  for (const name of Object.keys(FILTERS_BY_COUNT) as (keyof FaxCounts)[]) {
    const countMatches = (side: keyof FaxChange): number =>
      changes.filter(change => matchesFilter(change[side], FILTERS_BY_COUNT[name], memberId))
        .length;
    if (counts[name] < MAX_FAX_COUNT) {
      adjustedCounts[name] = Math.max(
        0,
        counts[name] + countMatches('after') - countMatches('before'),
      );
    }
  }
  return adjustedCounts;
}
