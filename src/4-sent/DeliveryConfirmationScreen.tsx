import type { ReactElement } from 'react';
import { useDeliveryConfirmation, useDownloadDeliveryConfirmation, useSettings } from '../api';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/screen/Screen';
import { Skeleton } from '../components/Skeleton';
import { Stack } from '../components/Stack';
import { showErrorToast } from '../components/toast/toastQueue';
import { useFax } from '../store';
import type { ScreenProps } from '../utils/routes';
import { ConfirmationContent } from './ConfirmationContent';

export function DeliveryConfirmationScreen({
  navigation,
  route,
}: ScreenProps<'DeliveryConfirmation'>): ReactElement {
  const { faxId } = route.params;
  const { fax, isDeleted, ...faxState } = useFax(faxId);
  const { data: confirmation, ...confirmationState } = useDeliveryConfirmation(faxId);
  const download = useDownloadDeliveryConfirmation();
  const canExport = useSettings().data?.downloadsEnabled === true;

  function reload(): void {
    faxState.refetch();
    confirmationState.refetch();
  }

  function renderBody(): ReactElement {
    if (fax && confirmation) {
      return <ConfirmationContent fax={fax} confirmation={confirmation} />;
    }
    if (isDeleted) {
      return (
        <EmptyState
          icon="trash-outline"
          title="This fax was deleted"
          message="Its confirmation was deleted with it."
        />
      );
    }
    const error = confirmationState.error ?? faxState.error;
    return error ? (
      <ErrorState message={error.message} onRetry={reload} />
    ) : (
      <Stack $gap={16} accessible role="progressbar" aria-label="Loading">
        <Skeleton height={88} />
        <Skeleton height={340} />
        <Skeleton height={128} />
      </Stack>
    );
  }

  return (
    <Screen
      title="Delivery confirmation"
      onDismiss={navigation.goBack}
      footer={
        canExport &&
        fax &&
        confirmation && (
          <Button
            label="Export as PDF"
            icon="share-outline"
            isLoading={download.isPending}
            onPress={() =>
              download.mutate(fax, { onError: ({ message }) => showErrorToast(message) })
            }
          />
        )
      }
    >
      {renderBody()}
    </Screen>
  );
}
