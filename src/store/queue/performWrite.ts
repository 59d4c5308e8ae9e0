import type { Fax } from '../../api';
import { callApi } from '../../api/client';
import * as sdk from '../../api/generated';
import { createUploadOptions } from '../../api/outboundForm';
import { fetchFaxPage, getFaxCache, requestFax } from '../../api/sync/faxLoader';
import type { ApiContext } from '../../api/sync/syncChanges';
import { toOutboundForm } from '../composeDraft';
import type { QueueEntry } from './writes';

const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;

function findByKey(faxes: Fax[], idempotencyKey: string): Fax | undefined {
  return faxes.find(({ outbound }) => outbound?.idempotencyKey === idempotencyKey);
}

/** Asks the server for the fax that an earlier attempt of `entry` created, if there is one. */
export async function findSentFax({ id, createdAt }: QueueEntry): Promise<Fax | undefined> {
  const earliestTime = Date.parse(createdAt) - MAX_CLOCK_SKEW_MS;
  let cursor: string | undefined;
  do {
    const { faxes, nextCursor } = await fetchFaxPage('sent', cursor);
    const sentFax = findByKey(faxes, id);
    if (sentFax || faxes.some(({ receivedAt }) => Date.parse(receivedAt) < earliestTime)) {
      return sentFax;
    }
    cursor = nextCursor ?? undefined;
  } while (cursor);
  return undefined;
}

/** Sends one attempt. Resolves with the batch ID of a bulk reply, and rejects with an `ApiError`. */
export async function performWrite(
  { queryClient, files }: ApiContext,
  { id, write, createdAt }: QueueEntry,
): Promise<string | undefined> {
  const headers = { 'Idempotency-Key': id };
  if (write.kind === 'bulkReply') {
    return (await callApi(() => sdk.createBulkReply({ body: write.body, headers }))).id;
  }
  if (write.kind === 'send') {
    // The sync may have delivered the fax whose response was lost, which saves the upload.
    if (!findByKey(getFaxCache(queryClient).faxes, id)) {
      const options = await createUploadOptions(files, toOutboundForm(write.draft, write.toNumber));
      await requestFax(queryClient, () => sdk.sendFax({ ...options, headers }));
    }
    return undefined;
  }

  const path = { id: write.faxId };
  switch (write.kind) {
    case 'replyLog':
      await callApi(() =>
        sdk.logReply({ path, headers, body: { method: write.method, at: createdAt } }),
      );
      break;
    case 'note':
      await callApi(() => sdk.createNote({ path, headers, body: { text: write.text } }));
      break;
    case 'update':
      await requestFax(queryClient, () => sdk.updateFax({ path, body: write.body }));
      break;
    case 'assignment':
      await requestFax(queryClient, () => sdk.assignFax({ path, body: write.body }));
      break;
    case 'rotation':
      await requestFax(queryClient, () =>
        sdk.rotateFaxPage({
          path: { ...path, pageNumber: write.pageNumber },
          body: { degrees: write.degrees },
        }),
      );
      break;
  }
  return undefined;
}
