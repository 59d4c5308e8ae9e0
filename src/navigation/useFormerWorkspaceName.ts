import { useState } from 'react';
import type { Profile } from '../api';

/** Returns the name of the workspace that the signed-in account has just lost, if it has. */
export function useFormerWorkspaceName(profile: Profile | undefined): string | undefined {
  const [lastWithWorkspace, setLastWithWorkspace] = useState<Profile>();
  if (profile?.workspace && profile !== lastWithWorkspace) {
    setLastWithWorkspace(profile);
  }
  const hasLostWorkspace =
    profile?.workspace === undefined && profile?.account.id === lastWithWorkspace?.account.id;
  return hasLostWorkspace ? lastWithWorkspace?.workspace?.name : undefined;
}
