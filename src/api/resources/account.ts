import { queryOptions, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi, callPublicApi } from '../client';
import * as sdk from '../generated';
import type { Account, AccountUpdate, Member, Profile } from '../generated';
import { useApiMutation, type Mutation } from '../hooks';
import { queryKeys } from '../queryKeys';

export const profileQuery = queryOptions({
  queryKey: queryKeys.profile,
  queryFn: () => callApi(() => sdk.getProfile()),
});

export function useProfile(): UseQueryResult<Profile> {
  return useQuery(profileQuery);
}

/** Returns the signed-in account's membership. Never starts a request, so any row may call it. */
export function useCurrentMember(): Member | undefined {
  return useQuery({ ...profileQuery, enabled: false, select: profile => profile.member }).data;
}

/** Returns undefined while signed out. Never starts a request. */
export function useCurrentAccount(): Account | undefined {
  return useQuery({ ...profileQuery, enabled: false, select: profile => profile.account }).data;
}

export function useIsOwner(): boolean {
  return useCurrentMember()?.role === 'owner';
}

/** Whether the fax routes answer: the account has a workspace, on trial or subscribed. */
export function hasFaxAccess(profile: Profile | undefined): boolean {
  const state = profile?.subscription.state;
  return profile?.member !== undefined && (state === 'trial' || state === 'active');
}

export function useRequestSignIn(): Mutation<string> {
  return useMutation({
    mutationFn: (email: string) => callPublicApi(() => sdk.requestSignIn({ body: { email } })),
  });
}

export function useUpdateAccount(): Mutation<AccountUpdate, Profile> {
  return useApiMutation(body => sdk.updateAccount({ body }), {
    resultKey: queryKeys.profile,
    staleKeys: [queryKeys.members],
  });
}
