import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import type { ApiError } from '../../api';
import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { Skeleton } from '../Skeleton';
import { Stack } from '../Stack';

const CONTENT_STYLE = { flexGrow: 1 };
const SKELETON_LINE_WIDTHS = ['40%', '100%', '100%', '85%', '100%', '60%'] as const;

const Cover = styled.View`
  position: absolute;
  top: 0px;
  right: 0px;
  bottom: 0px;
  left: 0px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Lines = styled(Stack)`
  padding: 40px 24px;
`;

function describePageError(error: ApiError, onRetry: () => void): EmptyStateProps {
  if (error.code === 'unreadable_document') {
    return {
      icon: 'document-outline',
      title: "This page can't be read",
      message: 'It arrived damaged. Ask the sender to fax it again.',
    };
  }
  const action = { label: 'Retry', onPress: () => onRetry() };
  return error.isNetworkError
    ? {
        icon: 'cloud-offline-outline',
        title: 'Not on this device yet',
        message: "This page will load when you're connected.",
        action,
      }
    : {
        icon: 'alert-circle-outline',
        iconColor: 'danger',
        title: "Couldn't load this page",
        message: error.message,
        action,
      };
}

/** Covers its parent while a page loads, or with the reason why it cannot be shown. */
export function PagePlaceholder({
  error,
  onRetry,
}: {
  error?: ApiError;
  onRetry(): void;
}): ReactElement {
  return (
    <Cover>
      {error ? (
        <ScrollView nestedScrollEnabled contentContainerStyle={CONTENT_STYLE}>
          <EmptyState {...describePageError(error, onRetry)} />
        </ScrollView>
      ) : (
        <Lines $gap={16} accessible role="progressbar" aria-label="Loading the page">
          <Skeleton width="65%" height={24} />
          {SKELETON_LINE_WIDTHS.map((width, index) => (
            <Skeleton key={index} width={width} />
          ))}
        </Lines>
      )}
    </Cover>
  );
}
