import type { ReactElement } from 'react';
import { useReachability } from '../api';
import { Banner } from './Banner';

/** Shows nothing while online. `consequence` says what a lost connection means on this screen. */
export function OfflineBanner({
  consequence = 'Changes need a connection.',
}: {
  consequence?: string;
}): ReactElement | null {
  const reachability = useReachability();
  if (reachability === 'online') {
    return null;
  }
  const cause = reachability === 'offline' ? "You're offline." : "Can't reach Faxroom.";
  return <Banner icon="cloud-offline-outline" message={`${cause} ${consequence}`} />;
}
