import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';
import { PERSIST, persistReducer, persistStore, REHYDRATE, FLUSH } from 'redux-persist';
import type { KeyValueStorage } from '../api/cachePersistence';
import type { Services } from '../services';
import { bulkRepliesSlice } from './slices/bulkReplies';
import { draftsSlice } from './slices/drafts';
import { noticesSlice, postNotice } from './slices/notices';
import { preferencesSlice } from './slices/preferences';
import { queueSlice } from './slices/queue';
import { replyPromptSlice } from './slices/replyPrompt';
import { selectionSlice } from './slices/selection';
import { dataOwnerSlice, sessionSlice } from './slices/session';
import { supportDraftSlice } from './slices/supportDraft';

const PERSISTED_SLICES = [
  bulkRepliesSlice,
  dataOwnerSlice,
  draftsSlice,
  preferencesSlice,
  queueSlice,
  replyPromptSlice,
  supportDraftSlice,
] as const;

const STORAGE_FAILURE_MESSAGE =
  "Couldn't save to this device. Free up some space, and keep Faxroom open until then.";

const rootReducer = combineSlices(...PERSISTED_SLICES, noticesSlice, selectionSlice, sessionSlice);

export interface ThunkContext {
  services: Services;
  queryClient: QueryClient;
  /** Resolves once the current state is on disk. */
  flushState(): Promise<void>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Resolves once the persisted slices are restored. They share one key, so a write is atomic. */
export async function restoreStore(
  services: Services,
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<AppStore> {
  const context: ThunkContext = { services, queryClient, flushState: () => persistor.flush() };
  const reducer = persistReducer(
    {
      key: 'faxroom',
      version: 1,
      storage,
      whitelist: PERSISTED_SLICES.map(({ name }) => name),
      // After its default timeout, the library starts empty and overwrites the stored queue.
      timeout: 0,
      writeFailHandler() {
        store.dispatch(postNotice({ message: STORAGE_FAILURE_MESSAGE, isError: true }));
      },
    },
    rootReducer,
  );
  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] },
      }),
  });
  let resolveRestored: () => void;
  const restored = new Promise<void>(resolve => (resolveRestored = resolve));
  const persistor = persistStore(store, null, () => resolveRestored());
  await restored;
  return store;
}
