import type { SubscriptionState } from '../api';
import { formatDate } from '../utils/dates';
import { getDaysLeft } from '../utils/subscription';
import { formatQuantity } from '../utils/text';

export interface SubscriptionSummary {
  title: string;
  message: string;
}

const DATA_KEPT_MESSAGE = 'Your faxes are kept, and new ones still arrive.';

function describeTrial(endsAt: string, isCancelled: boolean, now: Date): SubscriptionSummary {
  return {
    title: `${formatQuantity(getDaysLeft(endsAt, now), 'day')} left`,
    message: isCancelled
      ? `The trial is cancelled. Your team keeps access until ${formatDate(endsAt)}.`
      : `Your free trial runs until ${formatDate(endsAt)}.`,
  };
}

function describePaidPeriod(endsAt: string | null, isCancelled: boolean): SubscriptionSummary {
  const endDate = endsAt ? formatDate(endsAt) : 'the period ends';
  return isCancelled
    ? { title: 'Cancelled', message: `Your team keeps access until ${endDate}.` }
    : { title: "You're subscribed", message: `Your whole team is covered until ${endDate}.` };
}

export function describeSubscription(
  { state, trialEndsAt, periodEndsAt, isCancelled }: SubscriptionState,
  isOwner: boolean,
  now: Date = new Date(),
): SubscriptionSummary {
  switch (state) {
    case 'none':
      return {
        title: isOwner ? '30 days, on us' : 'Almost ready',
        message: 'One subscription covers your whole team.',
      };
    case 'trial':
      return describeTrial(trialEndsAt ?? now.toISOString(), isCancelled, now);
    case 'active':
      return describePaidPeriod(periodEndsAt, isCancelled);
    case 'expired':
      return {
        title: periodEndsAt ? 'Your subscription has ended' : 'Your trial has ended',
        message: DATA_KEPT_MESSAGE,
      };
  }
}
