import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { localDataCleared } from './session';

export interface Selection {
  isSelecting: boolean;
  faxIds: string[];
}

const initialState: Selection = { isSelecting: false, faxIds: [] };

export const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    /** Enters selection mode with exactly these faxes, which may be none. */
    setSelection: (_state, { payload }: PayloadAction<string[]>) => ({
      isSelecting: true,
      faxIds: payload,
    }),
    toggleSelection: ({ faxIds }, { payload }: PayloadAction<string>) => ({
      isSelecting: true,
      faxIds: faxIds.includes(payload) ? faxIds.filter(id => id !== payload) : [...faxIds, payload],
    }),
    clearSelection: () => initialState,
  },
  extraReducers: builder => builder.addCase(localDataCleared, () => initialState),
});

export const { setSelection, toggleSelection, clearSelection } = selectionSlice.actions;
