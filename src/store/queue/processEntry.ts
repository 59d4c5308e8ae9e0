// What each outcome of an attempt does to its queue entry.
import { toApiError, type ApiError } from '../../api';
import { UPLOAD_TIMEOUT_MS } from '../../api/client';
import * as sdk from '../../api/generated';
import { refreshQueries } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { requestFax } from '../../api/sync/faxLoader';
import { syncChanges } from '../../api/sync/syncChanges';
import { getAttachmentDirectory } from '../composeDraft';
import { postNotice } from '../slices/notices';
import { entryUpdated, writeCompleted, writeRefused } from '../slices/queue';
import type { AppThunk, RootState } from '../store';
import { findSentFax, performWrite } from './performWrite';
import type { QueueEntry } from './writes';

/** How long after its start an unanswered upload can still be accepted by the server. */
export const UPLOAD_SETTLE_MS = UPLOAD_TIMEOUT_MS + 60_000;

const CANCEL_NOTICES = {
  cancelled: { message: 'Fax cancelled. Nothing was sent.', isError: false },
  requested: {
    message: "That fax was already on its way. We're trying to stop it, so check Sent.",
    isError: true,
  },
  tooLate: { message: 'It was too late to cancel that fax. Check Sent.', isError: true },
};

export function selectEntry(state: RootState, entryId: string): QueueEntry | undefined {
  return state.queue.find(({ id }) => id === entryId);
}

/** The session or subscription, not the write, is at fault: the write waits until that is fixed. */
function isAccessError({ status, code }: ApiError): boolean {
  return status === 401 || status === 402 || code === 'no_workspace';
}

function isFinalRefusal(error: ApiError): boolean {
  return error.isRefusal && !isAccessError(error);
}

export function completeEntry(
  { id, write }: QueueEntry,
  batchId?: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, flushState }) => {
    dispatch(writeCompleted({ id, batchId }));
    // Deleting first would leave a stored entry without its files after a crash.
    await flushState();
    if (write.kind === 'send') {
      await services.files.deletePath(getAttachmentDirectory(write.draft.id));
    }
  };
}

function refuseEntry(entry: QueueEntry, { code, message }: ApiError): AppThunk {
  return dispatch => {
    const { id, write } = entry;
    if (code === 'already_replied' && (write.kind === 'send' || write.kind === 'bulkReply')) {
      dispatch(entryUpdated({ id, status: 'needsConfirmation', message }));
      return;
    }
    dispatch(writeRefused(entry, message));
    dispatch(
      postNotice({
        message,
        isError: true,
        draftId: write.kind === 'send' ? write.draft.id : undefined,
        bulkFaxIds: write.kind === 'bulkReply' ? write.body.faxIds : undefined,
      }),
    );
  };
}

/** Loads what a keyed write changed, so that the row does not revert when its entry is removed. */
function loadEffects({ write }: QueueEntry): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services: { files }, queryClient }) => {
    if (write.kind === 'update' || write.kind === 'assignment' || write.kind === 'rotation') {
      return;
    }
    // The sync loop delivers the same changes later, so a failure only delays them.
    await syncChanges({ queryClient, files }).catch(() => {});
    if (write.kind === 'note' || write.kind === 'replyLog') {
      await refreshQueries(queryClient, [queryKeys.timeline(write.faxId)]);
    }
  };
}

function attemptEntry(entry: QueueEntry): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { files }, queryClient, flushState }) => {
    const { id, write, unresolvedAttemptAt } = entry;
    // The entry may be cancelled or cleared during any await.
    const isStillWaiting = (): boolean => selectEntry(getState(), id)?.status === 'waiting';
    const markNotAccepted = (): unknown => dispatch(entryUpdated({ id, unresolvedAttemptAt }));

    // The attempt is on disk before the request, so a crash cannot hide that it may have arrived.
    dispatch(entryUpdated({ id, unresolvedAttemptAt: Date.now() }));
    await flushState();
    if (!isStillWaiting()) {
      markNotAccepted();
      return;
    }

    let batchId: string | undefined;
    try {
      batchId = await performWrite({ queryClient, files }, entry);
    } catch (cause) {
      const error = toApiError(cause);
      if (!isFinalRefusal(error)) {
        throw error;
      }
      // A refused fax gets a new key, so an earlier attempt must be ruled out first.
      const mayBeAccepted = write.kind === 'send' && unresolvedAttemptAt !== null;
      if (!(mayBeAccepted && (await findSentFax(entry)))) {
        dispatch(entryUpdated({ id, unresolvedAttemptAt: null }));
        if (isStillWaiting()) {
          dispatch(refuseEntry(entry, error));
        }
        return;
      }
    }
    await dispatch(loadEffects(entry));
    if (isStillWaiting()) {
      await dispatch(completeEntry(entry, batchId));
    }
  };
}

/** Leaves the entry in the queue until the server's records show what became of the send. */
function cancelEntry(entry: QueueEntry): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { queryClient }) => {
    const { unresolvedAttemptAt } = entry;
    const isSettled =
      unresolvedAttemptAt === null || Date.now() - unresolvedAttemptAt > UPLOAD_SETTLE_MS;
    const sentFax = unresolvedAttemptAt === null ? undefined : await findSentFax(entry);
    if (!sentFax && !isSettled) {
      return;
    }

    let notice = CANCEL_NOTICES.cancelled;
    if (sentFax) {
      try {
        await requestFax(queryClient, () => sdk.cancelOutboundFax({ path: { id: sentFax.id } }));
        notice = CANCEL_NOTICES.requested;
      } catch (error) {
        if (!isFinalRefusal(toApiError(error))) {
          throw error;
        }
        notice = CANCEL_NOTICES.tooLate;
      }
    }
    dispatch(postNotice(notice));
    await dispatch(completeEntry(entry));
  };
}

/** Takes one step. An entry that is still queued afterwards, or on rejection, needs another. */
export function processEntry(entry: QueueEntry): AppThunk<Promise<void>> {
  return entry.status === 'cancelling' ? cancelEntry(entry) : attemptEntry(entry);
}
