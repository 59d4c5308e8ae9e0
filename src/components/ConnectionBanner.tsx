import type { ReactElement } from 'react';
import { useProfile, useProviderStaleSince, useReachability, type Profile } from '../api';
import { countFaxes, useWaitingSends } from '../store';
import { formatDayAndTime } from '../utils/dates';
import { formatFaxCount, formatQuantity } from '../utils/text';
import { Banner } from './Banner';

const TRIAL_WARNING_DAYS = 7;
const DAY_MS = 24 * 60 * 60 * 1000;

interface ConnectionBannerProps {
  /** Opens the credentials screen. Only the owner is offered it. */
  onEditCredentials?(): void;
  /** Opens the Paywall. Only the owner is offered it. */
  onSubscribe?(): void;
}

function getOfflineMessage(isDeviceOffline: boolean, faxCount: number): string {
  const cause = isDeviceOffline ? "You're offline." : "Can't reach Faxroom.";
  const condition = isDeviceOffline ? "when you're back" : "when it's back";
  return faxCount > 0
    ? `${cause} ${formatFaxCount(faxCount)} will send ${condition}.`
    : `${cause} Showing saved faxes.`;
}

function getRemainingTrialDays({ state, trialEndsAt }: Profile['subscription']): number {
  return state === 'trial' && trialEndsAt
    ? Math.max(1, Math.ceil((Date.parse(trialEndsAt) - Date.now()) / DAY_MS))
    : Infinity;
}

/** Shows the most urgent problem with the connection or the account, or nothing. */
export function ConnectionBanner({
  onEditCredentials,
  onSubscribe,
}: ConnectionBannerProps): ReactElement | null {
  const reachability = useReachability();
  const providerStaleSince = useProviderStaleSince();
  const waitingSends = useWaitingSends().filter(({ status }) => status === 'waiting');
  const profile = useProfile().data;
  const isOwner = profile?.member?.role === 'owner';

  if (reachability !== 'online') {
    const faxCount = waitingSends.reduce((total, entry) => total + countFaxes(entry), 0);
    const message = getOfflineMessage(reachability === 'offline', faxCount);
    return <Banner icon="cloud-offline-outline" message={message} />;
  }
  if (profile?.workspace?.isCredentialRefused) {
    return isOwner ? (
      <Banner
        icon="key-outline"
        tone="danger"
        message="Your fax provider refused the saved details, so faxes are paused."
        action={onEditCredentials && { label: 'Re-enter credentials', onPress: onEditCredentials }}
      />
    ) : (
      <Banner
        icon="key-outline"
        tone="danger"
        message="Re-enter credentials: faxes are paused until your team's owner does this."
      />
    );
  }
  if (providerStaleSince) {
    const lastChecked = formatDayAndTime(providerStaleSince);
    const message = `Your fax provider isn't answering. Last checked: ${lastChecked}.`;
    return <Banner icon="time-outline" message={message} />;
  }
  const trialDays = profile ? getRemainingTrialDays(profile.subscription) : Infinity;
  if (isOwner && trialDays <= TRIAL_WARNING_DAYS) {
    return (
      <Banner
        icon="hourglass-outline"
        message={`Your free trial ends in ${formatQuantity(trialDays, 'day')}.`}
        action={onSubscribe && { label: 'Subscribe', onPress: onSubscribe }}
      />
    );
  }
  return null;
}
