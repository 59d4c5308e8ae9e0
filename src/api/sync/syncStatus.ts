import { onlineManager, skipToken, useQuery, type QueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { queryKeys } from '../queryKeys';

interface SyncStatus {
  isServerReachable: boolean;
  /** The provider's last successful poll, only when it is over 5 minutes old. */
  providerStaleSince: string | null;
}

/** `offline` is the device without a network; `unreachable` is a server that does not answer. */
export type Reachability = 'online' | 'offline' | 'unreachable';

const INITIAL_STATUS: SyncStatus = { isServerReachable: true, providerStaleSince: null };

export function getSyncStatus(queryClient: QueryClient): SyncStatus {
  return queryClient.getQueryData<SyncStatus>(queryKeys.syncStatus) ?? INITIAL_STATUS;
}

/** Writes only a difference, so that an idle poll notifies nothing. */
export function updateSyncStatus(queryClient: QueryClient, changes: Partial<SyncStatus>): void {
  const previous = getSyncStatus(queryClient);
  const status = { ...previous, ...changes };
  if (
    status.isServerReachable !== previous.isServerReachable ||
    status.providerStaleSince !== previous.providerStaleSince
  ) {
    queryClient.setQueryData(queryKeys.syncStatus, status);
  }
}

function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value {
  const { data } = useQuery({ queryKey: queryKeys.syncStatus, queryFn: skipToken, select });
  return data ?? select(INITIAL_STATUS);
}

export function useReachability(): Reachability {
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const isServerReachable = useSyncStatus(status => status.isServerReachable);
  if (!isOnline) {
    return 'offline';
  }
  return isServerReachable ? 'online' : 'unreachable';
}

export function useProviderStaleSince(): string | null {
  return useSyncStatus(status => status.providerStaleSince);
}
