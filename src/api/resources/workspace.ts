import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../services';
import { callApi } from '../client';
import * as sdk from '../generated';
import type { Credentials, Workspace, WorkspaceCreation, WorkspaceUpdate } from '../generated';
import { useApiMutation, type Mutation } from '../hooks';
import { refreshQueries } from '../queryClient';
import { queryKeys } from '../queryKeys';

/** Keeps the credentials in secure storage once the server has accepted them. */
function useCredentialsMutation<Body extends Credentials>(
  request: (body: Body) => Promise<{ data: Workspace }>,
): Mutation<Body, Workspace> {
  const queryClient = useQueryClient();
  const { secureStorage } = useServices();
  return useMutation({
    mutationFn: (body: Body) => callApi(() => request(body)),
    async onSuccess(_workspace, { appId, apiKey, userId, faxNumber }) {
      // The server holds the copy in use, so a keychain failure must not fail the mutation.
      await Promise.allSettled([
        secureStorage.setItem('credentials', JSON.stringify({ appId, apiKey, userId, faxNumber })),
        refreshQueries(queryClient, [queryKeys.profile]),
      ]);
    },
  });
}

export function useCreateWorkspace(): Mutation<WorkspaceCreation, Workspace> {
  return useCredentialsMutation(body => sdk.createWorkspace({ body }));
}

export function useUpdateCredentials(): Mutation<Credentials, Workspace> {
  return useCredentialsMutation(body => sdk.updateCredentials({ body }));
}

export function useUpdateWorkspace(): Mutation<WorkspaceUpdate, Workspace> {
  return useApiMutation(body => sdk.updateWorkspace({ body }), { staleKeys: [queryKeys.profile] });
}

export function useCloseWorkspace(): Mutation {
  return useApiMutation(() => sdk.closeWorkspace(), { staleKeys: [queryKeys.profile] });
}

/** Also removes the credentials from this device's keychain, because only the owner holds them. */
export function useTransferOwnership(): Mutation<string> {
  const { secureStorage } = useServices();

  return useApiMutation(
    async memberId => {
      const response = await sdk.transferOwnership({ body: { memberId } });
      await Promise.allSettled([secureStorage.removeItem('credentials')]);
      return response;
    },
    { staleKeys: [queryKeys.profile, queryKeys.members, queryKeys.subscription] },
  );
}
