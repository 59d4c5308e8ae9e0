import { queryOptions, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '../client';
import * as sdk from '../generated';
import type { Recipient, Sender, SenderUpdate } from '../generated';
import { useApiMutation, type Mutation } from '../hooks';
import { queryKeys } from '../queryKeys';

const SENDER_KEYS = [queryKeys.senders, queryKeys.recipient(), queryKeys.recentRecipients];

export const sendersQuery = queryOptions({
  queryKey: queryKeys.senders,
  queryFn: async () => (await callApi(() => sdk.listSenders())).senders,
});

export function useSenders(): UseQueryResult<Sender[]> {
  return useQuery(sendersQuery);
}

export function useSaveSender(): Mutation<SenderUpdate & { number: string }, Sender> {
  return useApiMutation(({ number, ...body }) => sdk.saveSender({ path: { number }, body }), {
    staleKeys: SENDER_KEYS,
  });
}

export function useDeleteSender(): Mutation<string> {
  return useApiMutation(number => sdk.deleteSender({ path: { number } }), {
    staleKeys: SENDER_KEYS,
  });
}

export function useRecentRecipients(): UseQueryResult<Recipient[]> {
  return useQuery({
    queryKey: queryKeys.recentRecipients,
    queryFn: async () => (await callApi(() => sdk.listRecentRecipients())).recipients,
  });
}

/** `number` is E.164. Without one, the query is disabled. */
export function useRecipient(number: string | null | undefined): UseQueryResult<Recipient> {
  return useQuery({
    queryKey: queryKeys.recipient(number ?? ''),
    queryFn: number ? () => callApi(() => sdk.getRecipient({ path: { number } })) : skipToken,
  });
}
