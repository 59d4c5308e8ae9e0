import type { ReactElement } from 'react';
import { useReachability } from '../api';
import { ActionRow } from '../components/ActionRow';
import { Button } from '../components/Button';
import { useContacts } from '../components/contacts/ContactsProvider';
import { SendCard } from '../components/SendCard';
import { Text } from '../components/Text';
import { useCancelWaitingSend } from '../components/useCancelWaitingSend';
import { countFaxes, type FaxSendEntry } from '../store';
import { formatFaxCount, formatQuantity } from '../utils/text';
import { describeDraft } from './describeDraft';

function describeStatus({ status }: FaxSendEntry, isOnline: boolean): string {
  switch (status) {
    case 'cancelling':
      return "Checking that it didn't go out";
    case 'needsConfirmation':
      return 'A teammate replied first';
    case 'waiting':
      return isOnline ? 'Uploading. Keep Faxroom open.' : "Sends when you're back online";
  }
}

/** A send that is still in this device's queue. */
export function WaitingRow({ entry }: { entry: FaxSendEntry }): ReactElement {
  const { getParty } = useContacts();
  const isOnline = useReachability() === 'online';
  const cancelSend = useCancelWaitingSend();
  const { write } = entry;
  const summary =
    write.kind === 'send'
      ? {
          title: getParty(write.toNumber, { outbound: write.draft }).displayName,
          caption: describeDraft(write.draft),
        }
      : {
          title: 'Bulk reply',
          caption: `${formatQuantity(countFaxes([entry]), 'recipient')} · answers ${formatFaxCount(write.body.faxIds.length)}`,
        };
  const isCancelling = entry.status === 'cancelling';

  return (
    <SendCard
      {...summary}
      chip={{ label: 'Waiting', tone: isOnline ? 'muted' : 'warning', icon: 'time-outline' }}
    >
      <ActionRow content={<Text variant="caption">{describeStatus(entry, isOnline)}</Text>}>
        <Button
          variant="text"
          label={isCancelling ? 'Cancelling…' : 'Cancel'}
          isDisabled={isCancelling}
          onPress={() => cancelSend(entry.id)}
        />
      </ActionRow>
    </SendCard>
  );
}
