import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { ListSkeleton } from '../../components/list/ListSkeleton';
import { SettingsPage } from './SettingsPage';

/** Stands in for a page while its `query` has no data: a skeleton, or the error with Retry. */
export function PendingPage({
  title,
  query: { error, isFetching, refetch },
}: {
  title: string;
  query: UseQueryResult;
}): ReactElement {
  return (
    <SettingsPage title={title}>
      {error && !isFetching ? (
        <ErrorState message={error.message} onRetry={refetch} />
      ) : (
        <ListSkeleton shape="avatar" rowCount={3} />
      )}
    </SettingsPage>
  );
}
