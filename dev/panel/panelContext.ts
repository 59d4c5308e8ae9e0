import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Profile } from '../../src/api/generated';
import type { SecureStorageService } from '../../src/services';
import { createHttpClient, type DevApi } from '../devApi';
import type { DeviceState, FakeControls } from '../fakes';

export const POLL_INTERVAL_MS = 2000;

/** The running app, as the panel reaches it from outside. */
export interface PanelTarget {
  apiUrl: string;
  secureStorage: SecureStorageService;
  controls: Omit<FakeControls, 'openLink'>;
  /** False on a phone, where only billing and push are fakes. */
  hasFakeDevice: boolean;
  openLink(url: string): void;
  restartApp(): void;
}

type PanelContextValue = PanelTarget & { devApi: DevApi };

export const PanelContext = createContext<PanelContextValue | null>(null);

export function usePanel(): PanelContextValue {
  const panel = useContext(PanelContext);
  if (panel === null) {
    throw new Error('usePanel requires a DevPanel ancestor');
  }
  return panel;
}

export function useDeviceState(): DeviceState {
  const { controls } = usePanel();
  return useSyncExternalStore(controls.subscribe, controls.getState);
}

/** Returns the profile of whoever is signed in to the app, or null. */
export function useAppProfile(): Profile | null {
  const { apiUrl, secureStorage } = usePanel();
  const { data, isError } = useQuery({
    queryKey: ['profile'],
    refetchInterval: POLL_INTERVAL_MS,
    async queryFn() {
      const token = await secureStorage.getItem('sessionToken');
      return token ? (await createHttpClient(apiUrl, token).get<Profile>('/me')).data : null;
    },
  });
  return isError ? null : (data ?? null);
}

/** Runs any action. The panel shows the failure of the latest one. */
export function usePanelAction(): UseMutationResult<unknown, Error, () => Promise<unknown>> {
  return useMutation({ mutationFn: action => action() });
}
