import type { ReactElement } from 'react';
import type { PagedList } from '../api';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Row } from '../components/Row';
import { Skeleton } from '../components/Skeleton';

/** Ends a short list inside a scrolling view: its skeleton, its error, or "Show earlier". */
export function ListProgress({ list }: { list: PagedList<unknown> }): ReactElement | null {
  const error = list.error ?? list.loadMoreError;
  if (error) {
    return (
      <Banner
        message={error.message}
        action={{ label: 'Retry', onPress: () => (list.error ? list.refresh() : list.loadMore()) }}
      />
    );
  }
  if (list.isLoading) {
    return (
      <Row $gap={12} accessible role="progressbar" aria-label="Loading">
        <Skeleton width={32} height={32} radius={16} />
        <Skeleton width="50%" height={20} />
      </Row>
    );
  }
  return list.hasMore ? (
    <Button
      variant="text"
      label="Show earlier"
      isLoading={list.isLoadingMore}
      onPress={() => list.loadMore()}
    />
  ) : null;
}
