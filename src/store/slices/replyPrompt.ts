import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { localDataCleared } from './session';

/** A call or text that the user started, and has not yet confirmed with "Mark as replied?". */
export interface ReplyPrompt {
  faxId: string;
  method: 'phone' | 'text';
}

export const replyPromptSlice = createSlice({
  name: 'replyPrompt',
  initialState: null as ReplyPrompt | null,
  reducers: {
    setReplyPrompt: (_state, { payload }: PayloadAction<ReplyPrompt>) => payload,
    clearReplyPrompt: () => null,
  },
  extraReducers: builder => builder.addCase(localDataCleared, () => null),
});

export const { setReplyPrompt, clearReplyPrompt } = replyPromptSlice.actions;
