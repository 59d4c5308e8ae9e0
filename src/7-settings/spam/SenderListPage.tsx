import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import type { EmptyStateProps } from '../../components/EmptyState';
import { ItemList } from '../../components/list/ItemList';
import { Note } from '../../components/Note';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { PendingPage } from '../common/PendingPage';
import { SettingsPage } from '../common/SettingsPage';
import { useOwnerOnlyReason } from '../common/useOwnerOnlyReason';

interface SenderListPageProps<Entry> {
  title: string;
  introduction: string;
  query: UseQueryResult<Entry[]>;
  emptyState: EmptyStateProps;
  renderEntry(entry: Entry): ReactNode;
  /** Shown only to the owner. */
  footer: ReactNode;
}

const Header = styled(Stack)`
  padding-bottom: 16px;
`;

function getEntryKey({ id }: { id: string }): string {
  return id;
}

/** The page of the spam numbers and of the protected senders. */
export function SenderListPage<Entry extends { id: string }>({
  title,
  introduction,
  query,
  emptyState,
  renderEntry,
  footer,
}: SenderListPageProps<Entry>): ReactElement {
  const ownerOnlyReason = useOwnerOnlyReason('this list');

  if (query.data === undefined) {
    return <PendingPage title={title} query={query} />;
  }
  return (
    <SettingsPage title={title} isScrollable={false} footer={!ownerOnlyReason && footer}>
      <ItemList
        items={query.data}
        getKey={getEntryKey}
        renderItem={renderEntry}
        emptyState={emptyState}
        onRefresh={query.refetch}
        header={
          <Header>
            <OfflineBanner />
            {query.data.length > 0 && <Text variant="secondary">{introduction}</Text>}
            {ownerOnlyReason && <Note icon="lock-closed-outline" text={ownerOnlyReason} />}
          </Header>
        }
      />
    </SettingsPage>
  );
}
