import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  useServices,
  type BillingService,
  type SubscriptionApi,
  type SubscriptionState,
} from '../../services';
import { toApiError } from '../ApiError';
import { callApi, type ApiRequest } from '../client';
import * as sdk from '../generated';
import { useApiMutation, type Mutation } from '../hooks';
import { refreshQueries } from '../queryClient';
import { queryKeys } from '../queryKeys';

const SUBSCRIPTION_KEYS = [queryKeys.profile, queryKeys.subscription];

async function requestState(
  request: ApiRequest<sdk.SubscriptionState>,
): Promise<SubscriptionState> {
  const { trialEndsAt, periodEndsAt, ...state } = await callApi(request);
  return {
    ...state,
    trialEndsAt: trialEndsAt ?? undefined,
    periodEndsAt: periodEndsAt ?? undefined,
  };
}

/** What an entry point hands to the billing service. */
export const subscriptionApi: SubscriptionApi = {
  getSubscription: () => requestState(() => sdk.getSubscription()),
  startTrial: () => requestState(() => sdk.startTrial()),
};

function rethrowAsApiError(error: unknown): never {
  throw toApiError(error);
}

export function useSubscription(): UseQueryResult<SubscriptionState> {
  const { billing } = useServices();
  return useQuery({
    queryKey: queryKeys.subscription,
    queryFn: () => billing.getState().catch(rethrowAsApiError),
    staleTime: 0,
  });
}

function useBillingMutation<Result>(
  operation: (billing: BillingService) => Promise<Result>,
): Mutation<void, Result> {
  const queryClient = useQueryClient();
  const { billing } = useServices();
  return useMutation({
    mutationFn: () => operation(billing).catch(rethrowAsApiError),
    onSuccess: () => refreshQueries(queryClient, SUBSCRIPTION_KEYS),
  });
}

export function useStartTrial(): Mutation<void, SubscriptionState> {
  return useBillingMutation(billing => billing.startTrial());
}

export function useSubscribe(): Mutation<void, SubscriptionState> {
  return useBillingMutation(billing => billing.subscribe());
}

export function useRestoreSubscription(): Mutation<void, SubscriptionState> {
  return useBillingMutation(billing => billing.restore());
}

export function useManageSubscription(): Mutation {
  return useBillingMutation(billing => billing.manage());
}

export function useCancelSubscription(): Mutation {
  return useApiMutation(() => sdk.cancelSubscription(), { staleKeys: SUBSCRIPTION_KEYS });
}
