import type { ReactElement } from 'react';
import { useProfile, useProviderStaleSince, useReachability, type Profile } from '../api';
import { countFaxes, useWaitingSends } from '../store';
import { formatDayAndTime } from '../utils/dates';
import { getDaysLeft } from '../utils/subscription';
import { formatFaxCount, formatQuantity } from '../utils/text';
import { Banner } from './Banner';
import { OfflineBanner } from './OfflineBanner';

const TRIAL_WARNING_DAYS = 7;

interface ConnectionBannerProps {
  /** Opens the credentials screen. Only the owner is offered it. */
  onEditCredentials?(): void;
  /** Opens the Paywall. Only the owner is offered it. */
  onSubscribe?(): void;
}

function describeConsequence(isDeviceOffline: boolean, faxCount: number): string {
  const condition = isDeviceOffline ? "when you're back" : "when it's back";
  return faxCount > 0
    ? `${formatFaxCount(faxCount)} will send ${condition}.`
    : 'Showing saved faxes.';
}

function getRemainingTrialDays({ state, trialEndsAt }: Profile['subscription']): number {
  return state === 'trial' && trialEndsAt ? getDaysLeft(trialEndsAt) : Infinity;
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
    const faxCount = countFaxes(waitingSends);
    return (
      <OfflineBanner consequence={describeConsequence(reachability === 'offline', faxCount)} />
    );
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
