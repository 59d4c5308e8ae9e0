import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import type { Fax } from '../api';
import { ConnectionBanner } from '../components/ConnectionBanner';
import type { EmptyStateProps } from '../components/EmptyState';
import { FilterBar } from '../components/FilterBar';
import { FloatingButton } from '../components/FloatingButton';
import { IconButton } from '../components/IconButton';
import { ItemList } from '../components/list/ItemList';
import { Gutter } from '../components/screen/Gutter';
import { TabScreen } from '../components/screen/TabScreen';
import { NO_RESULTS_STATE, SearchHeader } from '../components/search/SearchHeader';
import { useFaxSearch } from '../components/search/useFaxSearch';
import { useBackButton } from '../components/useBackButton';
import {
  countFaxes,
  useBulkReplyDrafts,
  useDrafts,
  useFaxCounts,
  useWaitingSends,
  type FaxSendEntry,
} from '../store';
import { DraftList } from './DraftList';
import { SentRow } from './SentRow';
import { WaitingRow } from './WaitingRow';

type SentFilter = 'sent' | 'sent_in_progress' | 'sent_completed' | 'sent_failed';
type SentItem = Fax | FaxSendEntry;

const EMPTY_STATES: Record<SentFilter, EmptyStateProps> = {
  sent: {
    icon: 'paper-plane-outline',
    title: 'Nothing sent yet',
    message: 'Faxes that your team sends appear here, with their progress.',
  },
  sent_in_progress: {
    icon: 'time-outline',
    title: 'Nothing in progress',
    message: 'Faxes appear here while they are on their way.',
  },
  sent_completed: {
    icon: 'checkmark-done-outline',
    title: 'Nothing delivered yet',
    message: 'Faxes appear here once they have arrived.',
  },
  sent_failed: {
    icon: 'checkmark-circle-outline',
    title: 'No failed faxes',
    message: "If a fax doesn't go through, you can retry it here.",
  },
};

function getItemKey({ id }: SentItem): string {
  return id;
}

function getItemDate(item: SentItem): string {
  return 'write' in item ? item.createdAt : item.receivedAt;
}

function renderItem(item: SentItem): ReactElement {
  return 'write' in item ? <WaitingRow entry={item} /> : <SentRow fax={item} />;
}

export function SentScreen(): ReactElement {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<SentFilter>('sent');
  const search = useFaxSearch(filter, 'sent');
  const { list, query } = search;
  const counts = useFaxCounts();
  const waitingSends = useWaitingSends();
  const drafts = useDrafts();
  const bulkReplyDrafts = useBulkReplyDrafts();
  const waitingCount = countFaxes(waitingSends);
  const showsWaitingSends = !query && (filter === 'sent' || filter === 'sent_in_progress');
  const showsDrafts = !query && filter === 'sent' && drafts.length + bulkReplyDrafts.length > 0;

  const items = useMemo(
    () =>
      showsWaitingSends && waitingSends.length > 0
        ? [...waitingSends, ...list.items].sort(
            (first, second) => Date.parse(getItemDate(second)) - Date.parse(getItemDate(first)),
          )
        : list.items,
    [list.items, showsWaitingSends, waitingSends],
  );

  // A fax that was just sent must be in view, whatever filter, search or scroll offset was left.
  const newestEntryId = waitingSends[0]?.id;
  const [revealedEntryId, setRevealedEntryId] = useState(newestEntryId);
  const revealEntry = useEffectEvent((entryId: string) => {
    setRevealedEntryId(entryId);
    setFilter('sent');
    search.close();
  });
  useEffect(() => {
    if (newestEntryId !== undefined) {
      revealEntry(newestEntryId);
    }
  }, [newestEntryId]);

  useBackButton(search.isOpen, search.close);

  const emptyState = query ? NO_RESULTS_STATE : EMPTY_STATES[filter];
  return (
    <TabScreen
      title="Sent"
      header={search.isOpen && <SearchHeader search={search} />}
      actions={<IconButton icon="search-outline" label="Search" onPress={search.open} />}
    >
      <Gutter>
        <ConnectionBanner
          onEditCredentials={() => navigation.navigate('Credentials')}
          onSubscribe={() => navigation.navigate('Paywall')}
        />
      </Gutter>
      {!search.isOpen && (
        <FilterBar<SentFilter>
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'sent', label: 'All' },
            {
              value: 'sent_in_progress',
              label: 'In progress',
              count: (counts?.sentInProgress ?? 0) + waitingCount,
            },
            { value: 'sent_completed', label: 'Completed' },
            { value: 'sent_failed', label: 'Failed', count: counts?.sentFailed },
          ]}
        />
      )}
      <ItemList<SentItem>
        key={`${filter}:${query}:${revealedEntryId}`}
        items={items}
        getKey={getItemKey}
        getDate={getItemDate}
        renderItem={renderItem}
        header={showsDrafts && <DraftList drafts={drafts} bulkReplyDrafts={bulkReplyDrafts} />}
        emptyState={showsDrafts ? undefined : emptyState}
        isLoading={list.isLoading}
        errorMessage={(list.error ?? list.loadMoreError)?.message}
        onRefresh={list.refresh}
        onRetry={list.loadMoreError ? list.loadMore : undefined}
        onEndReached={list.loadMore}
        isLoadingMore={list.isLoadingMore}
        hasFloatingButton={!search.isOpen}
      />
      {!search.isOpen && (
        <FloatingButton
          label="New fax"
          icon="create-outline"
          onPress={() => navigation.navigate('Compose')}
        />
      )}
    </TabScreen>
  );
}
