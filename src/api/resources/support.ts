import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { ApiError, toApiError } from '../ApiError';
import { callApi } from '../client';
import * as sdk from '../generated';
import type { SupportMessage, SupportMessageCreation } from '../generated';
import type { Mutation } from '../hooks';
import { refreshQueries } from '../queryClient';
import { queryKeys } from '../queryKeys';

const RETRY_COUNT = 3;
const RETRY_DELAY_MS = 1_000;
const DELIVERY_POLL_INTERVAL_MS = 3_000;

export type SupportRequest = SupportMessageCreation & { idempotencyKey: string };

/** Refetches while a message is neither delivered nor failed. */
export function useSupportMessages(): UseQueryResult<SupportMessage[]> {
  return useQuery({
    queryKey: queryKeys.supportMessages,
    queryFn: async () => (await callApi(() => sdk.listSupportMessages())).messages,
    refetchInterval: ({ state }) =>
      state.data?.some(message => !message.delivered && !message.isFailed)
        ? DELIVERY_POLL_INTERVAL_MS
        : false,
  });
}

async function postMessage({ idempotencyKey, ...body }: SupportRequest): Promise<SupportMessage> {
  try {
    const headers = { 'Idempotency-Key': idempotencyKey };
    return await callApi(() => sdk.sendSupportMessage({ body, headers }));
  } catch (cause) {
    const error = toApiError(cause);
    throw error.isRefusal
      ? error
      : new ApiError({ ...error, message: 'Could not send, try later' });
  }
}

/** Retries 3 times with the same `idempotencyKey`, so that one e-mail is delivered. */
export function useSendSupportMessage(): Mutation<SupportRequest, SupportMessage> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: postMessage,
    retry: (failureCount, error) => failureCount < RETRY_COUNT && !error.isRefusal,
    retryDelay: RETRY_DELAY_MS,
    onSuccess: () => refreshQueries(queryClient, [queryKeys.supportMessages]),
  });
}
