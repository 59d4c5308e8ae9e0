import { hasFaxAccess, type Profile } from '../api';

/** Decides which screens exist. */
export type Stage = 'signedOut' | 'noWorkspace' | 'noSubscription' | 'subscribed';

export function getStage(profile: Profile | undefined): Stage {
  if (profile === undefined) {
    return 'signedOut';
  }
  if (profile.workspace === undefined) {
    return 'noWorkspace';
  }
  return hasFaxAccess(profile) ? 'subscribed' : 'noSubscription';
}
