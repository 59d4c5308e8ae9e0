import {
  focusManager,
  onlineManager,
  QueryObserver,
  type QueryClient,
} from '@tanstack/react-query';
import { hasFaxAccess, profileQuery, type ApiError } from '../api';
import { persistCache, type KeyValueStorage } from '../api/cachePersistence';
import { configureClient, requestFailures } from '../api/client';
import { trimDownloads } from '../api/files';
import { connectDeviceState, createQueryClient } from '../api/queryClient';
import { getCachedProfile } from '../api/sync/faxLoader';
import { startSyncLoop } from '../api/sync/syncLoop';
import type { Services, Unsubscribe } from '../services';
import { createQueueRunner } from './queue/queueRunner';
import { claimLocalData, expireSession, restoreSession } from './sessionActions';
import { restoreStore, type AppStore } from './store';

/** Without fax access there is no sync, so this is how an invitation or a renewal is noticed. */
const PROFILE_POLL_INTERVAL_MS = 10_000;

export interface DataLayer {
  store: AppStore;
  queryClient: QueryClient;
  stop(): void;
}

/** Keeps a task running exactly while the last value passed to the returned function is true. */
function createTaskSwitch(startTask: () => Unsubscribe): (shouldRun: boolean) => void {
  let isRunning = false;
  let stopTask: Unsubscribe | undefined;
  return shouldRun => {
    if (shouldRun === isRunning) {
      return;
    }
    isRunning = shouldRun;
    if (shouldRun) {
      stopTask = startTask();
    } else {
      stopTask?.();
    }
  };
}

/** Runs the profile poll, the sync loop and the queue, each while its conditions hold. */
function startBackgroundTasks(
  store: AppStore,
  queryClient: QueryClient,
  { files }: Services,
): Unsubscribe {
  const queueRunner = createQueueRunner(store);
  const switchQueue = createTaskSwitch(queueRunner.start);
  const switchSync = createTaskSwitch(() =>
    startSyncLoop({ queryClient, files }, () => {
      queueRunner.retryNow();
      queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => !!state.error });
    }),
  );
  const switchProfilePoll = createTaskSwitch(() =>
    new QueryObserver(queryClient, {
      ...profileQuery,
      refetchInterval: ({ state }) => !hasFaxAccess(state.data) && PROFILE_POLL_INTERVAL_MS,
    }).subscribe(() => {}),
  );

  function updateTasks(): void {
    const { session, dataOwner } = store.getState();
    const profile = getCachedProfile(queryClient);
    const canCallServer =
      session.isSignedIn &&
      onlineManager.isOnline() &&
      hasFaxAccess(profile) &&
      profile?.member?.id === dataOwner.memberId;
    switchProfilePoll(session.isSignedIn);
    switchSync(canCallServer && focusManager.isFocused());
    switchQueue(canCallServer);
  }

  function handleProfileChange(): void {
    const profile = getCachedProfile(queryClient);
    if (profile) {
      store.dispatch(claimLocalData(profile));
    }
    updateTasks();
  }

  function handleRequestFailure({ code, status }: ApiError): void {
    if (status === 402 || code === 'no_workspace') {
      queryClient.invalidateQueries({ queryKey: profileQuery.queryKey }, { cancelRefetch: false });
    } else if (code === 'unauthenticated') {
      store.dispatch(expireSession());
    }
  }

  const subscriptions = [
    store.subscribe(updateTasks),
    onlineManager.subscribe(updateTasks),
    focusManager.subscribe(updateTasks),
    requestFailures.subscribe(handleRequestFailure),
    queryClient.getQueryCache().subscribe(event => {
      const isProfileEvent = event.query.queryKey[0] === profileQuery.queryKey[0];
      if (isProfileEvent && event.type === 'updated' && event.action.type === 'success') {
        handleProfileChange();
      }
    }),
  ];
  handleProfileChange();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    [switchProfilePoll, switchSync, switchQueue].forEach(switchTask => switchTask(false));
  };
}

/** Applies writes in the order of their calls, so that an older state never replaces a newer. */
function serializeWrites(storage: KeyValueStorage): KeyValueStorage {
  let lastWrite = Promise.resolve();
  return {
    getItem: key => storage.getItem(key),
    removeItem: key => storage.removeItem(key),
    setItem(key, value) {
      const write = (): Promise<void> => storage.setItem(key, value);
      lastWrite = lastWrite.then(write, write);
      return lastWrite;
    },
  };
}

/** Restores the state, the cache and the session from the device, and only then starts requests. */
export async function startDataLayer(
  services: Services,
  storage: KeyValueStorage,
): Promise<DataLayer> {
  configureClient(services.apiUrl);
  const queryClient = createQueryClient();
  const [store, stopPersisting] = await Promise.all([
    restoreStore(services, queryClient, serializeWrites(storage)),
    persistCache(queryClient, storage),
  ]);
  await store.dispatch(restoreSession());
  trimDownloads(services.files);

  const disconnectDeviceState = connectDeviceState(services.connectivity);
  const stopBackgroundTasks = startBackgroundTasks(store, queryClient, services);
  return {
    store,
    queryClient,
    stop() {
      stopBackgroundTasks();
      disconnectDeviceState();
      stopPersisting();
    },
  };
}
