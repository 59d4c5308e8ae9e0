import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '../client';
import * as sdk from '../generated';
import type { Bulletin } from '../generated';
import { useApiMutation, type Mutation } from '../hooks';
import { queryKeys } from '../queryKeys';

export function useBulletins(): UseQueryResult<Bulletin[]> {
  return useQuery({
    queryKey: queryKeys.bulletins,
    queryFn: async () => (await callApi(() => sdk.listBulletins())).bulletins,
  });
}

export function useMarkBulletinRead(): Mutation<string> {
  return useApiMutation(id => sdk.markBulletinRead({ path: { id } }), {
    staleKeys: [queryKeys.bulletins],
  });
}
