import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '../client';
import * as sdk from '../generated';
import type { Member, Profile } from '../generated';
import { useApiMutation, type Mutation } from '../hooks';
import { queryKeys } from '../queryKeys';

const membersQuery = queryOptions({
  queryKey: queryKeys.members,
  queryFn: async () => (await callApi(() => sdk.listMembers())).members,
});

/** Includes pending invitations, whose `joinedAt` is null. */
export function useMembers(): UseQueryResult<Member[]> {
  return useQuery(membersQuery);
}

/** Renders again only when that member's name changes, so any row may call it. */
export function useMemberName(memberId: string | null | undefined): string | undefined {
  return useQuery({
    ...membersQuery,
    enabled: Boolean(memberId),
    select: members => members.find(({ id }) => id === memberId)?.displayName,
  }).data;
}

export function useInviteMember(): Mutation<string, Member> {
  return useApiMutation(email => sdk.inviteMember({ body: { email } }), {
    staleKeys: [queryKeys.members],
  });
}

/** Removes a member or revokes an invitation. With the caller's own ID, leaves the team. */
export function useRemoveMember(): Mutation<string> {
  return useApiMutation(id => sdk.removeMember({ path: { id } }), {
    staleKeys: [queryKeys.profile, queryKeys.members],
  });
}

export function useResendInvitation(): Mutation<string> {
  return useApiMutation(id => sdk.resendInvitation({ path: { id } }));
}

export function useAcceptInvitation(): Mutation<string, Profile> {
  return useApiMutation(id => sdk.acceptInvitation({ path: { id } }), {
    resultKey: queryKeys.profile,
  });
}

export function useDeclineInvitation(): Mutation<string, Profile> {
  return useApiMutation(id => sdk.declineInvitation({ path: { id } }), {
    resultKey: queryKeys.profile,
  });
}
