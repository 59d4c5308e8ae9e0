// Each action returns at once. The write shows on screen immediately, and is sent when possible.
import { v4 as createUuid } from 'uuid';
import type { BulkReplyCreation, Fax, FaxUpdate } from '../../api';
import { findFax } from '../../api/sync/faxCache';
import { getFaxCache } from '../../api/sync/faxLoader';
import { selectDraft } from '../draftActions';
import { entryUpdated, writeEnqueued, writeRefused } from '../slices/queue';
import type { AppThunk } from '../store';
import { completeEntry, selectEntry } from './processEntry';
import { isFaxSendEntry, type FaxSendEntry, type Write } from './writes';

export function createIdempotencyKey(): string {
  return createUuid();
}

function enqueueWrite(write: Write, idempotencyKey?: string): AppThunk {
  return (dispatch, _getState, { flushState }) => {
    dispatch(writeEnqueued(write, idempotencyKey));
    flushState();
  };
}

export function updateFax(faxId: string, body: FaxUpdate): AppThunk {
  return enqueueWrite({ kind: 'update', faxId, body });
}

/** Does nothing unless `fax`, as displayed, is New. */
export function markViewed({ id, status }: Pick<Fax, 'id' | 'status'>): AppThunk {
  return dispatch => {
    if (status === 'New') {
      dispatch(updateFax(id, { status: 'Viewed' }));
    }
  };
}

/** `fax` is the row as displayed. If a teammate changed its assignee first, a notice says so. */
export function assignFax(
  fax: { id: string; assigneeId: string | null },
  assigneeId: string | null,
): AppThunk {
  const body = { assigneeId, expectedAssigneeId: fax.assigneeId };
  return enqueueWrite({ kind: 'assignment', faxId: fax.id, body });
}

/** `degrees` is the page's new clockwise rotation: 0, 90, 180 or 270. */
export function rotatePage(faxId: string, pageNumber: number, degrees: number): AppThunk {
  return enqueueWrite({ kind: 'rotation', faxId, pageNumber, degrees });
}

export function addNote(faxId: string, text: string): AppThunk {
  return enqueueWrite({ kind: 'note', faxId, text });
}

export function logReply(faxId: string, method: 'phone' | 'text'): AppThunk {
  return enqueueWrite({ kind: 'replyLog', faxId, method });
}

function getSeenVersion(faxIds: string[]): AppThunk<number | undefined> {
  return (_dispatch, _getState, { queryClient }) => {
    const versions = faxIds.flatMap(id => findFax(getFaxCache(queryClient), id)?.version ?? []);
    return versions.length > 0 ? Math.max(...versions) : undefined;
  };
}

/** Moves the draft to the queue, so a second call does nothing. `toNumber` is E.164. */
export function sendDraft(draftId: string, toNumber: string): AppThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    if (draft) {
      const answeredFaxIds = draft.replyToFaxId ? [draft.replyToFaxId] : [];
      const seenVersion = draft.seenVersion ?? dispatch(getSeenVersion(answeredFaxIds));
      const sentDraft = { ...draft, seenVersion, refusalMessage: undefined };
      dispatch(enqueueWrite({ kind: 'send', draft: sentDraft, toNumber }, draft.idempotencyKey));
    }
  };
}

/** Create `idempotencyKey` once for the screen, so that a double tap sends one batch. */
export function sendBulkReply(idempotencyKey: string, body: BulkReplyCreation): AppThunk {
  return dispatch => {
    const seenVersion = body.seenVersion ?? dispatch(getSeenVersion(body.faxIds));
    dispatch(enqueueWrite({ kind: 'bulkReply', body: { ...body, seenVersion } }, idempotencyKey));
  };
}

/**
 * `cancelled`: nothing was sent. `checking`: an attempt may have reached the server, and a notice
 * follows once that is known. `tooLate`: the fax can be cancelled only from its row in Sent.
 */
export type CancelResult = 'cancelled' | 'checking' | 'tooLate';

export function cancelWaitingSend(entryId: string): AppThunk<CancelResult> {
  return (dispatch, getState, { flushState }) => {
    const entry = selectEntry(getState(), entryId);
    if (entry?.unresolvedAttemptAt === null) {
      dispatch(completeEntry(entry));
      return 'cancelled';
    }
    // The faxes of a bulk reply do not carry its key, so they cannot be looked up.
    if (entry?.write.kind !== 'send') {
      return 'tooLate';
    }
    dispatch(entryUpdated({ id: entryId, status: 'cancelling' }));
    flushState();
    return 'checking';
  };
}

function resolveConflict(entryId: string, resolve: (entry: FaxSendEntry) => AppThunk): AppThunk {
  return (dispatch, getState) => {
    const entry = selectEntry(getState(), entryId);
    if (entry?.status === 'needsConfirmation' && isFaxSendEntry(entry)) {
      dispatch(resolve(entry));
    }
  };
}

/** Sends a reply although a teammate has replied. The server skips the check without a version. */
export function confirmSend(entryId: string): AppThunk {
  return resolveConflict(entryId, ({ id, write }) => dispatch => {
    const confirmedWrite =
      write.kind === 'send'
        ? { ...write, draft: { ...write.draft, seenVersion: undefined } }
        : { ...write, body: { ...write.body, seenVersion: undefined } };
    dispatch(entryUpdated({ id, write: confirmedWrite, status: 'waiting', message: undefined }));
  });
}

/** Withdraws a reply that needs confirmation. It is kept like a refused one. */
export function discardSend(entryId: string): AppThunk {
  return resolveConflict(entryId, entry => dispatch => {
    dispatch(writeRefused(entry, entry.message ?? ''));
  });
}
