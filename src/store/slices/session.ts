import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Resets every slice that holds a member's data. */
export const localDataCleared = createAction('localDataCleared');

/** The token itself is never in the store, so it cannot reach the persisted state. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isSignedIn: false },
  reducers: {
    sessionStarted: () => ({ isSignedIn: true }),
    sessionEnded: () => ({ isSignedIn: false }),
  },
});

/** The member whose queue and drafts the device holds. It outlives an expired session. */
export const dataOwnerSlice = createSlice({
  name: 'dataOwner',
  initialState: { memberId: null as string | null },
  reducers: {
    dataOwnerSet: (_state, { payload }: PayloadAction<string>) => ({ memberId: payload }),
  },
  extraReducers: builder => builder.addCase(localDataCleared, () => ({ memberId: null })),
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { dataOwnerSet } = dataOwnerSlice.actions;
