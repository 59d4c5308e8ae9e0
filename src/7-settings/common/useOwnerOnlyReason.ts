import { useIsOwner, useMembers } from '../../api';

/** Tells a member why `subject` is read-only. Returns undefined for the owner. */
export function useOwnerOnlyReason(subject = 'this'): string | undefined {
  const isOwner = useIsOwner();
  const ownerName = useMembers().data?.find(({ role }) => role === 'owner')?.displayName;
  if (isOwner) {
    return undefined;
  }
  return `Only ${ownerName ? `${ownerName}, the owner,` : 'the owner'} can change ${subject}.`;
}
