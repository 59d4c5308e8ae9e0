import type { FaxCounts, FaxFilter } from '../api';
import type { EmptyStateProps } from '../components/EmptyState';
import type { FilterOption } from '../components/FilterBar';

export type InboxFilter = Exclude<FaxFilter, `sent${string}`>;

interface FilterDefinition {
  label: string;
  countName?: keyof FaxCounts;
  emptyState: EmptyStateProps;
}

const INBOX_FILTERS: Record<InboxFilter, FilterDefinition> = {
  all: {
    label: 'All',
    emptyState: { icon: 'file-tray-outline', title: 'No faxes yet' },
  },
  new: {
    label: 'New',
    countName: 'new',
    emptyState: {
      icon: 'checkmark-done-outline',
      title: 'Nothing new',
      message: 'Your team has opened every fax.',
    },
  },
  awaiting_reply: {
    label: 'Awaiting reply',
    countName: 'awaitingReply',
    emptyState: {
      icon: 'checkmark-done-outline',
      title: 'All answered',
      message: 'No fax is waiting for a reply.',
    },
  },
  mine: {
    label: 'Mine',
    countName: 'mine',
    emptyState: {
      icon: 'person-outline',
      title: 'Nothing assigned to you',
      message: 'Open a fax and choose Assign to make it yours.',
    },
  },
  spam: {
    label: 'Spam',
    countName: 'spam',
    emptyState: {
      icon: 'ban-outline',
      title: 'No spam',
      message: 'Faxes marked as spam wait here, out of the way.',
    },
  },
  archived: {
    label: 'Archived',
    countName: 'archived',
    emptyState: {
      icon: 'archive-outline',
      title: 'Nothing archived',
      message: "Archive a fax when you're done with it. Search still finds it.",
    },
  },
  hidden: {
    label: 'Hidden',
    countName: 'hidden',
    emptyState: {
      icon: 'eye-off-outline',
      title: 'Nothing hidden',
      message: 'Faxes that your team hides stay here until shown again.',
    },
  },
};

export function createFilterOptions(counts: FaxCounts | undefined): FilterOption<InboxFilter>[] {
  return (Object.keys(INBOX_FILTERS) as InboxFilter[]).map(value => {
    const { label, countName } = INBOX_FILTERS[value];
    return { value, label, count: countName && counts?.[countName] };
  });
}

interface EmptyStateContext {
  counts: FaxCounts | undefined;
  formattedFaxNumber: string;
  onFilterChange(filter: InboxFilter): void;
  /** Undefined for a member, who cannot invite. */
  onInvite?(): void;
}

export function getEmptyState(
  filter: InboxFilter,
  { counts, formattedFaxNumber, onFilterChange, onInvite }: EmptyStateContext,
): EmptyStateProps {
  const { emptyState } = INBOX_FILTERS[filter];
  if (filter !== 'all') {
    return {
      ...emptyState,
      action: { label: 'Show all faxes', onPress: () => onFilterChange('all') },
    };
  }
  const message = `Faxes sent to ${formattedFaxNumber} appear here for your whole team.`;
  return counts?.archived
    ? {
        icon: 'checkmark-done-outline',
        title: 'All caught up',
        message,
        action: { label: 'Show archived', onPress: () => onFilterChange('archived') },
      }
    : {
        ...emptyState,
        message,
        action: onInvite && { label: 'Invite a teammate', onPress: onInvite },
      };
}
