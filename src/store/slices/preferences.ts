import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Appearance = 'dark' | 'light' | 'system';

/** Preferences belong to the device, so they survive sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'dark' as Appearance },
  reducers: {
    setAppearance(state, { payload }: PayloadAction<Appearance>) {
      state.appearance = payload;
    },
  },
});

export const { setAppearance } = preferencesSlice.actions;
