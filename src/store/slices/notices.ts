import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { localDataCleared } from './session';

/** An outcome of background work, which the UI shows as a toast. */
export interface Notice {
  message: string;
  isError: boolean;
  /** The draft that a refused fax returned to. */
  draftId?: string;
  /** The faxes of a refused bulk reply. */
  bulkFaxIds?: string[];
}

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [] as Notice[],
  reducers: {
    postNotice: (notices, { payload }: PayloadAction<Notice>) => [...notices, payload],
    dismissFirstNotice: notices => notices.slice(1),
  },
  extraReducers: builder => builder.addCase(localDataCleared, () => []),
});

export const { postNotice, dismissFirstNotice } = noticesSlice.actions;
