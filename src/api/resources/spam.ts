import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '../client';
import * as sdk from '../generated';
import type {
  ExclusionCreation,
  ExclusionEntry,
  SpamNumber,
  SpamNumberCreation,
} from '../generated';
import { useApiMutation, type Mutation } from '../hooks';
import { queryKeys } from '../queryKeys';

const SPAM_EFFECTS = { staleKeys: [queryKeys.spamNumbers, queryKeys.exclusions] };

export function useSpamNumbers(): UseQueryResult<SpamNumber[]> {
  return useQuery({
    queryKey: queryKeys.spamNumbers,
    queryFn: async () => (await callApi(() => sdk.listSpamNumbers())).spamNumbers,
    staleTime: 0,
  });
}

export function useAddSpamNumber(): Mutation<SpamNumberCreation, SpamNumber> {
  return useApiMutation(body => sdk.addSpamNumber({ body }), SPAM_EFFECTS);
}

export function useRemoveSpamNumber(): Mutation<string> {
  return useApiMutation(id => sdk.removeSpamNumber({ path: { id } }), SPAM_EFFECTS);
}

export function useExclusions(): UseQueryResult<ExclusionEntry[]> {
  return useQuery({
    queryKey: queryKeys.exclusions,
    queryFn: async () => (await callApi(() => sdk.listExclusions())).entries,
    staleTime: 0,
  });
}

export function useAddExclusion(): Mutation<ExclusionCreation, ExclusionEntry> {
  return useApiMutation(body => sdk.addExclusion({ body }), SPAM_EFFECTS);
}

export function useRemoveExclusion(): Mutation<string> {
  return useApiMutation(id => sdk.removeExclusion({ path: { id } }), SPAM_EFFECTS);
}

export function useRestoreSpamFaxes(): Mutation<string[]> {
  return useApiMutation(numbers => sdk.restoreSpamFaxes({ body: { numbers } }), SPAM_EFFECTS);
}
