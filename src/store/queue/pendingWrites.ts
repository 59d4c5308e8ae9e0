// Predicts what the server does with each queued write, so that a row shows it before it is sent.
import { shallowEqual } from 'react-redux';
import type { Fax, FaxCategory, FaxUpdate, ReplyMethod } from '../../api';
import { getChangedFaxIds, type QueueEntry, type Write } from './writes';

const REPLY_CATEGORIES: Record<ReplyMethod, FaxCategory> = {
  fax: 'RepliedFax',
  phone: 'RepliedPhone',
  text: 'RepliedText',
};

function applyCategory(fax: Fax, { category, categoryManual }: FaxUpdate): Fax {
  if (category === undefined && categoryManual !== false) {
    return fax;
  }
  const { lastReply } = fax;
  const automaticCategory =
    lastReply && !lastReply.isFailed ? REPLY_CATEGORIES[lastReply.method] : 'NoAction';
  const nextCategory = category ?? automaticCategory;
  return {
    ...fax,
    category: nextCategory,
    categoryManual: category !== undefined,
    hidden: nextCategory === 'Spam' || (fax.hidden && fax.category !== 'Spam'),
  };
}

function applyUpdate(fax: Fax, update: FaxUpdate): Fax {
  const categorisedFax = applyCategory(fax, update);
  const isUnanswered = fax.status === 'New' || fax.status === 'Viewed';
  return {
    ...categorisedFax,
    status: isUnanswered ? (update.status ?? fax.status) : fax.status,
    archived: update.archived ?? fax.archived,
    hidden: update.hidden ?? categorisedFax.hidden,
  };
}

function applyReply(fax: Fax, method: ReplyMethod): Fax {
  const category = fax.categoryManual ? fax.category : REPLY_CATEGORIES[method];
  return { ...fax, status: 'Replied', category };
}

function applyWrite(fax: Fax, write: Write): Fax {
  switch (write.kind) {
    case 'send':
    case 'bulkReply':
      return applyReply(fax, 'fax');
    case 'replyLog':
      return applyReply(fax, write.method);
    case 'note':
      return fax;
    case 'update':
      return applyUpdate(fax, write.body);
    case 'assignment':
      return { ...fax, assigneeId: write.body.assigneeId };
    case 'rotation': {
      const { pageNumber, degrees } = write;
      const otherPages = fax.pageRotations.filter(page => page.pageNumber !== pageNumber);
      return { ...fax, pageRotations: [...otherPages, { pageNumber, degrees }] };
    }
  }
}

export function groupWritesByFaxId(entries: QueueEntry[]): Map<string, Write[]> {
  const writesByFaxId = new Map<string, Write[]>();
  for (const { write } of entries.filter(({ status }) => status === 'waiting')) {
    for (const faxId of getChangedFaxIds(write)) {
      writesByFaxId.set(faxId, [...(writesByFaxId.get(faxId) ?? []), write]);
    }
  }
  return writesByFaxId;
}

const resultsByFax = new WeakMap<Fax, { writes: Write[]; result: Fax }>();

/** Returns the same object for the same fax and writes, so that a memoised row does not render. */
export function applyWrites(fax: Fax, writes: Write[] | undefined): Fax {
  if (!writes) {
    return fax;
  }
  const memo = resultsByFax.get(fax);
  if (memo && shallowEqual(memo.writes, writes)) {
    return memo.result;
  }
  const result = writes.reduce(applyWrite, fax);
  resultsByFax.set(fax, { writes, result });
  return result;
}
