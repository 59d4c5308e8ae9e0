import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ComposeDraft, DraftFields } from '../composeDraft';
import { writeEnqueued, writeRefused } from './queue';
import { localDataCleared } from './session';

/** Oldest first. A draft moves to and from the queue in one action, so it is always in one. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: [] as ComposeDraft[],
  reducers: {
    draftCreated: (drafts, { payload }: PayloadAction<ComposeDraft>) => [...drafts, payload],
    /** Ignores a draft that was sent or discarded, so that a late autosave cannot restore it. */
    updateDraft(drafts, { payload }: PayloadAction<{ id: string; changes: Partial<DraftFields> }>) {
      const draft = drafts.find(({ id }) => id === payload.id);
      if (draft) {
        Object.assign(draft, payload.changes);
        delete draft.isPristine;
      }
    },
    draftRemoved: (drafts, { payload }: PayloadAction<string>) =>
      drafts.filter(({ id }) => id !== payload),
  },
  extraReducers: builder =>
    builder
      .addCase(writeEnqueued, (drafts, { payload: { write } }) =>
        write.kind === 'send' ? drafts.filter(({ id }) => id !== write.draft.id) : drafts,
      )
      .addCase(writeRefused, (drafts, { payload: { entry, message, nextKey } }) => {
        if (entry.write.kind === 'send') {
          drafts.push({ ...entry.write.draft, refusalMessage: message, idempotencyKey: nextKey });
        }
      })
      .addCase(localDataCleared, () => []),
});

export const { draftCreated, updateDraft, draftRemoved } = draftsSlice.actions;
