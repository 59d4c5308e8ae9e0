import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BulkReplyCreation } from '../../api';
import { writeCompleted, writeEnqueued, writeRefused } from './queue';
import { localDataCleared } from './session';

const MAX_ACCEPTED_COUNT = 20;

export interface BulkReplyDraft {
  idempotencyKey: string;
  body: BulkReplyCreation;
  /** Why the server refused this reply the last time that it was sent. */
  refusalMessage?: string;
}

interface BulkReplies {
  accepted: { idempotencyKey: string; batchId: string }[];
  drafts: BulkReplyDraft[];
}

const initialState: BulkReplies = { accepted: [], drafts: [] };

function removeDraft(state: BulkReplies, removedKey: string): void {
  state.drafts = state.drafts.filter(({ idempotencyKey }) => idempotencyKey !== removedKey);
}

export const bulkRepliesSlice = createSlice({
  name: 'bulkReplies',
  initialState,
  reducers: {
    saveBulkReplyDraft(state, { payload }: PayloadAction<BulkReplyDraft>) {
      removeDraft(state, payload.idempotencyKey);
      state.drafts.push(payload);
    },
    discardBulkReplyDraft: (state, { payload }: PayloadAction<string>) =>
      removeDraft(state, payload),
  },
  extraReducers: builder =>
    builder
      .addCase(writeEnqueued, (state, { payload: { id, write } }) => {
        if (write.kind === 'bulkReply') {
          removeDraft(state, id);
        }
      })
      .addCase(writeCompleted, (state, { payload: { id, batchId } }) => {
        if (batchId !== undefined) {
          const result = { idempotencyKey: id, batchId };
          state.accepted = [...state.accepted, result].slice(-MAX_ACCEPTED_COUNT);
        }
      })
      .addCase(writeRefused, (state, { payload: { entry, message } }) => {
        if (entry.write.kind === 'bulkReply') {
          const { body } = entry.write;
          state.drafts.push({ idempotencyKey: entry.id, body, refusalMessage: message });
        }
      })
      .addCase(localDataCleared, () => initialState),
});

export const { saveBulkReplyDraft, discardBulkReplyDraft } = bulkRepliesSlice.actions;
