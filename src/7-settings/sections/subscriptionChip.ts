import type { Profile } from '../../api';
import type { ChipProps } from '../../components/Chip';
import { getDaysLeft } from '../../utils/subscription';
import { formatQuantity } from '../../utils/text';

export function getSubscriptionChip({
  state,
  trialEndsAt,
  isCancelled,
}: Profile['subscription']): ChipProps {
  switch (state) {
    case 'none':
      return { label: 'Not started', tone: 'muted' };
    case 'trial':
      return {
        label: trialEndsAt
          ? `Trial: ${formatQuantity(getDaysLeft(trialEndsAt), 'day')} left`
          : 'Trial',
        tone: 'accent',
      };
    case 'active':
      return isCancelled
        ? { label: 'Cancelled', tone: 'warning' }
        : { label: 'Subscribed', tone: 'success', icon: 'checkmark' };
    case 'expired':
      return { label: 'Expired', tone: 'danger' };
  }
}
