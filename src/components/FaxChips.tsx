import type { ReactElement } from 'react';
import type { FaxCategory, FaxStatus } from '../api';
import { Chip, type ChipProps } from './Chip';

export const STATUS_CHIPS: Record<FaxStatus, ChipProps> = {
  New: { label: 'New', tone: 'filled' },
  Viewed: { label: 'Viewed', tone: 'muted' },
  Replied: { label: 'Replied', tone: 'success', icon: 'checkmark' },
  NewlySent: { label: 'Newly sent', tone: 'muted' },
  Transmitting: { label: 'Transmitting', tone: 'accent' },
  Completed: { label: 'Completed', tone: 'success', icon: 'checkmark' },
  Failed: { label: 'Failed', tone: 'danger', icon: 'alert' },
};

export const CATEGORY_LABELS: Record<FaxCategory, string> = {
  NoAction: 'No action',
  RepliedFax: 'Replied by fax',
  RepliedPhone: 'Replied by phone',
  RepliedText: 'Replied by text',
  NewlySent: 'Newly sent',
  Transmitting: 'Transmitting',
  Completed: 'Completed',
  Spam: 'Spam',
};

export function StatusChip({ status }: { status: FaxStatus }): ReactElement {
  return <Chip {...STATUS_CHIPS[status]} />;
}

export function CategoryChip({ category }: { category: FaxCategory }): ReactElement {
  return (
    <Chip label={CATEGORY_LABELS[category]} tone={category === 'Spam' ? 'warning' : 'neutral'} />
  );
}
