import type { ReactElement } from 'react';
import { useReachability, type BulkReplyCreation } from '../../api';
import { Banner } from '../../components/Banner';
import { useContacts } from '../../components/contacts/ContactsProvider';
import { SendCard } from '../../components/SendCard';
import { useCancelWaitingSend } from '../../components/useCancelWaitingSend';
import { useCachedFaxes } from '../../store';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import { joinDetails } from '../../utils/text';
import { describeAnsweredCount, describeSelection, groupRecipients } from './bulkRecipients';
import { ProgressLayout } from './ProgressLayout';

interface QueuedBulkReplyProps {
  entryId: string;
  body: BulkReplyCreation;
}

/** A bulk reply that the server has not accepted yet. */
export function QueuedBulkReply({ entryId, body }: QueuedBulkReplyProps): ReactElement {
  const { getParty } = useContacts();
  const isOnline = useReachability() === 'online';
  const cancelSend = useCancelWaitingSend();
  const faxes = useCachedFaxes(body.faxIds);
  const groups = groupRecipients(faxes, fax => getParty(fax.remoteNumber, fax), body.recipients);

  return (
    <ProgressLayout
      headline={isOnline ? `0 of ${groups.length} delivered` : 'Waiting to send'}
      caption={`${describeSelection(faxes.length, groups.length)} You can leave this screen.`}
      progress={0}
      coverText={body.coverText}
      notice={
        !isOnline && (
          <Banner
            icon="cloud-offline-outline"
            message="These will send when you're back online."
            action={{ label: 'Cancel', onPress: () => cancelSend(entryId) }}
          />
        )
      }
    >
      {groups.map(({ faxIds, party, toNumber }) => (
        <SendCard
          key={faxIds[0]}
          title={party.displayName}
          caption={joinDetails(formatPhoneNumber(toNumber), describeAnsweredCount(faxIds.length))}
          chip={{ label: 'Waiting', tone: 'muted' }}
        />
      ))}
    </ProgressLayout>
  );
}
