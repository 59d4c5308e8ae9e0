import type { ReactElement } from 'react';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/screen/Screen';
import { Skeleton } from '../components/Skeleton';
import { Stack } from '../components/Stack';
import { useFax } from '../store';
import { LoadedFax, type LoadedFaxProps } from './LoadedFax';

interface FaxDetailProps extends Omit<LoadedFaxProps, 'fax'> {
  faxId: string;
}

/** A fax in any state of loading: a screen of its own, or the pane beside a tablet's Inbox. */
export function FaxDetail({ faxId, ...props }: FaxDetailProps): ReactElement {
  const { fax, isDeleted, error, refetch } = useFax(faxId);
  if (fax) {
    return <LoadedFax key={`${faxId}:${props.pageNumber}`} fax={fax} {...props} />;
  }

  function renderPlaceholder(): ReactElement {
    if (isDeleted) {
      return (
        <EmptyState
          icon="trash-outline"
          title="This fax was deleted"
          message="The Deleted log in Activity shows who deleted it, and when."
        />
      );
    }
    if (error) {
      return (
        <ErrorState title="Couldn't open this fax" message={error.message} onRetry={refetch} />
      );
    }
    return (
      <Stack accessible role="progressbar" aria-label="Loading">
        <Skeleton height={68} />
        <Skeleton height={460} />
      </Stack>
    );
  }

  return (
    <Screen dismissLabel="Close" onDismiss={props.onClose}>
      {renderPlaceholder()}
    </Screen>
  );
}
