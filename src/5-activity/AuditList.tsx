import type { ComponentProps, ReactElement } from 'react';
import type { PagedList } from '../api';
import { ItemList } from '../components/list/ItemList';

export interface FilteredListProps<Filter> {
  filter: Filter;
  /** Absent while no filter is set. */
  onClearFilters?(): void;
}

type AuditListProps<Item> = Pick<
  ComponentProps<typeof ItemList<Item>>,
  'getDate' | 'renderItem' | 'emptyState' | 'isGrouped' | 'skeletonShape'
> & { list: PagedList<Item>; onClearFilters?(): void };

function getItemKey({ id }: { id: string }): string {
  return id;
}

/** The endless list behind the timeline and the Deleted log. */
export function AuditList<Item extends { id: string }>({
  list,
  emptyState,
  onClearFilters,
  ...props
}: AuditListProps<Item>): ReactElement {
  return (
    <ItemList
      {...props}
      items={list.items}
      getKey={getItemKey}
      isLoading={list.isLoading}
      isLoadingMore={list.isLoadingMore}
      errorMessage={(list.error ?? list.loadMoreError)?.message}
      onRefresh={list.refresh}
      onRetry={list.loadMoreError ? list.loadMore : list.refresh}
      onEndReached={list.loadMoreError ? undefined : list.loadMore}
      emptyState={
        onClearFilters
          ? {
              icon: 'funnel-outline',
              title: 'Nothing matches',
              message: 'Try other dates, or another teammate.',
              action: { label: 'Clear filters', onPress: onClearFilters },
            }
          : emptyState
      }
    />
  );
}
