import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { useSettings, type Fax, type SwipeAction } from '../api';
import type { EmptyStateProps } from '../components/EmptyState';
import { useFaxAction } from '../components/faxActions/useFaxAction';
import { ItemList } from '../components/list/ItemList';
import { useLatestCallback } from '../components/useLatestCallback';
import type { FaxListState } from '../store';
import { InboxRow } from './InboxRow';
import type { OpenRowRef } from './SwipeableRow';

interface InboxListProps {
  list: FaxListState;
  /** The list returns to its top when this changes. */
  listKey: string;
  emptyState: EmptyStateProps;
  header?: ReactNode;
  isSelecting: boolean;
  hasFloatingButton: boolean;
  openFaxId?: string;
  onOpenFax(fax: Fax): void;
}

const NO_SWIPE_ACTIONS: SwipeAction[] = [];

const getKey = (fax: Fax): string => fax.id;
const getDate = (fax: Fax): string => fax.receivedAt;

/** Every prop of a row keeps its identity, so that a change to one fax renders one row. */
export function InboxList({
  list,
  listKey,
  isSelecting,
  openFaxId,
  onOpenFax,
  ...props
}: InboxListProps): ReactElement {
  const swipeActions = useSettings().data?.swipeActions ?? NO_SWIPE_ACTIONS;
  const runAction = useFaxAction();
  const openFax = useLatestCallback(onOpenFax);
  const openRowRef: OpenRowRef = useRef(null);

  const renderItem = useCallback(
    (fax: Fax) => (
      <InboxRow
        fax={fax}
        swipeActions={swipeActions}
        isSelecting={isSelecting}
        isOpen={fax.id === openFaxId}
        onOpen={openFax}
        onAction={runAction}
        openRowRef={openRowRef}
      />
    ),
    [swipeActions, isSelecting, openFaxId, openFax, runAction],
  );

  return (
    <ItemList
      key={listKey}
      items={list.items}
      getKey={getKey}
      getDate={getDate}
      renderItem={renderItem}
      skeletonShape="thumbnail"
      isLoading={list.isLoading}
      errorMessage={(list.error ?? list.loadMoreError)?.message}
      onRefresh={list.refresh}
      onRetry={list.loadMoreError ? list.loadMore : list.refresh}
      onEndReached={list.loadMoreError ? undefined : list.loadMore}
      isLoadingMore={list.isLoadingMore}
      {...props}
    />
  );
}
