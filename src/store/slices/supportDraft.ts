import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import type { SupportMessageCreation, SupportRequest } from '../../api';
import { localDataCleared } from './session';

export const supportDraftSlice = createSlice({
  name: 'supportDraft',
  initialState: null as SupportRequest | null,
  reducers: {
    /** An unchanged message keeps its key. An edit is another message, and gets a new one. */
    saveSupportDraft: {
      prepare: ({ topic, region, body }: SupportMessageCreation) => ({
        payload: { topic, region, body, idempotencyKey: createUuid() },
      }),
      reducer: (draft, { payload }: PayloadAction<SupportRequest>) =>
        shallowEqual(draft, { ...payload, idempotencyKey: draft?.idempotencyKey })
          ? draft
          : payload,
    },
    clearSupportDraft: () => null,
  },
  extraReducers: builder => builder.addCase(localDataCleared, () => null),
});

export const { saveSupportDraft, clearSupportDraft } = supportDraftSlice.actions;
