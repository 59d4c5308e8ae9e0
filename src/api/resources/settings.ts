import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callApi } from '../client';
import * as sdk from '../generated';
import type { Settings, SettingsUpdate } from '../generated';
import type { Mutation } from '../hooks';
import { queryKeys } from '../queryKeys';

export const settingsQuery = queryOptions({
  queryKey: queryKeys.settings,
  queryFn: () => callApi(() => sdk.getSettings()),
});

export function useSettings(): UseQueryResult<Settings> {
  return useQuery(settingsQuery);
}

/** Shows the change at once, and reverts it if the request fails. Requests run in order. */
export function useUpdateSettings(): Mutation<SettingsUpdate, Settings> {
  const queryClient = useQueryClient();
  const { queryKey } = settingsQuery;
  return useMutation({
    mutationKey: queryKey,
    scope: { id: 'settings' },
    mutationFn: (body: SettingsUpdate) => callApi(() => sdk.updateSettings({ body })),
    async onMutate(changes) {
      await queryClient.cancelQueries({ queryKey });
      const previousSettings = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(queryKey, previousSettings && { ...previousSettings, ...changes });
      return previousSettings;
    },
    onSuccess(settings) {
      // An earlier response would undo the changes that are still waiting.
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1) {
        queryClient.setQueryData(queryKey, settings);
      }
    },
    onError(_error, _changes, previousSettings) {
      queryClient.setQueryData(queryKey, settings => settings && previousSettings);
      queryClient.invalidateQueries({ queryKey });
    },
  });
}
