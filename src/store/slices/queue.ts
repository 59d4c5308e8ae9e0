import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import type { QueueEntry, Write } from '../queue/writes';
import { localDataCleared } from './session';

type Refusal = { entry: QueueEntry; message: string; nextKey: string };

/** Oldest first. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: [] as QueueEntry[],
  reducers: {
    writeEnqueued: {
      prepare(write: Write, id: string = createUuid()) {
        const entry: QueueEntry = {
          id,
          write,
          createdAt: new Date().toISOString(),
          status: 'waiting',
          unresolvedAttemptAt: null,
        };
        return { payload: entry };
      },
      reducer: (entries, { payload }: PayloadAction<QueueEntry>) =>
        entries.some(({ id }) => id === payload.id) ? entries : [...entries, payload],
    },
    entryUpdated(
      entries,
      { payload }: PayloadAction<Pick<QueueEntry, 'id'> & Partial<QueueEntry>>,
    ) {
      const entry = entries.find(({ id }) => id === payload.id);
      if (entry) {
        Object.assign(entry, payload);
      }
    },
    /** The write was accepted or cancelled. */
    writeCompleted: (entries, { payload }: PayloadAction<{ id: string; batchId?: string }>) =>
      entries.filter(({ id }) => id !== payload.id),
    writeRefused: {
      prepare: (entry: QueueEntry, message: string) => ({
        payload: { entry, message, nextKey: createUuid() },
      }),
      reducer: (entries, { payload }: PayloadAction<Refusal>) =>
        entries.filter(({ id }) => id !== payload.entry.id),
    },
  },
  extraReducers: builder => builder.addCase(localDataCleared, () => []),
});

export const { writeEnqueued, entryUpdated, writeCompleted, writeRefused } = queueSlice.actions;
