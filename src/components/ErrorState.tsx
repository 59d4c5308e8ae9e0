import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { title?: string; message: string; onRetry: () => void };

export function ErrorState({
  title = "Couldn't load this",
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconColor="danger"
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: () => onRetry() }}
    />
  );
}
