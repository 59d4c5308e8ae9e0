import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BulkReplyCreation } from '../../api';
import { writeCompleted, writeEnqueued, writeRefused } from './queue';
import { localDataCleared } from './session';

const MAX_ACCEPTED_COUNT = 20;

export interface RefusedBulkReply {
  idempotencyKey: string;
  body: BulkReplyCreation;
  message: string;
}

interface BulkReplyResults {
  accepted: { idempotencyKey: string; batchId: string }[];
  refused: RefusedBulkReply[];
}

const initialState: BulkReplyResults = { accepted: [], refused: [] };

export const bulkRepliesSlice = createSlice({
  name: 'bulkReplies',
  initialState,
  reducers: {
    discardRefusedBulkReply(state, { payload }: PayloadAction<string>) {
      state.refused = state.refused.filter(({ idempotencyKey }) => idempotencyKey !== payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(writeEnqueued, (state, { payload: { write } }) => {
        if (write.kind === 'bulkReply') {
          // A new reply to the same faxes replaces the refused one.
          state.refused = state.refused.filter(
            ({ body }) => !write.body.faxIds.every(id => body.faxIds.includes(id)),
          );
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
          state.refused.push({ idempotencyKey: entry.id, body: entry.write.body, message });
        }
      })
      .addCase(localDataCleared, () => initialState),
});

export const { discardRefusedBulkReply } = bulkRepliesSlice.actions;
