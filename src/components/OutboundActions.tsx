import type { ReactElement } from 'react';
import type { Fax } from '../api';
import { ActionRow } from './ActionRow';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { useOutboundActions } from './useOutboundActions';

/**
 * For a fax in progress, its progress and Cancel. For a failed fax, the reason, Dismiss and Retry.
 * Renders nothing for any other fax. In a recycled row, key it by the fax's ID.
 */
export function OutboundActions({ fax }: { fax: Fax }): ReactElement | null {
  const { isPending, cancelFax, retryFax, dismissFax } = useOutboundActions(fax);

  if (fax.status === 'Failed') {
    const reason = (
      <Text variant="secondary" color={fax.archived ? 'textMuted' : 'danger'}>
        {fax.outbound?.error ?? "This fax didn't go through."}
      </Text>
    );
    return (
      <ActionRow isSpaced content={reason}>
        {!fax.archived && <Button variant="text" label="Dismiss" onPress={dismissFax} />}
        <Button
          variant="outlined"
          size="small"
          icon="refresh-outline"
          label="Retry"
          isLoading={isPending}
          onPress={retryFax}
        />
      </ActionRow>
    );
  }
  if (fax.status !== 'NewlySent' && fax.status !== 'Transmitting') {
    return null;
  }

  const isCancelling = isPending || fax.outbound?.isCancelRequested === true;
  const progress =
    fax.status === 'Transmitting' ? (
      <ProgressBar label="Transmitting" />
    ) : (
      <Text variant="caption">Waiting for the line</Text>
    );
  return (
    <ActionRow content={progress}>
      <Button
        variant="text"
        label={isCancelling ? 'Cancelling…' : 'Cancel'}
        isDisabled={isCancelling}
        onPress={cancelFax}
      />
    </ActionRow>
  );
}
