import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBulkBatch, type BulkBatch, type Fax } from '../../api';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { useParty } from '../../components/contacts/useParty';
import { ErrorState } from '../../components/ErrorState';
import { STATUS_CHIPS } from '../../components/FaxChips';
import { ListSkeleton } from '../../components/list/ListSkeleton';
import { OutboundActions } from '../../components/OutboundActions';
import { Screen } from '../../components/screen/Screen';
import { SendCard } from '../../components/SendCard';
import type { ScreenProps } from '../../utils/routes';
import { joinDetails } from '../../utils/text';
import { describeAnsweredCount, describeSelection } from './bulkRecipients';
import { ProgressLayout } from './ProgressLayout';

const STATE_CAPTIONS: Record<BulkBatch['state'], string> = {
  queued: 'You can leave this screen.',
  sending: 'You can leave this screen.',
  done: 'Everyone has your reply.',
  partial: 'Retry the ones that failed.',
};

function OutboundCard({ fax }: { fax: Fax }): ReactElement {
  const navigation = useNavigation();
  const party = useParty(fax.remoteNumber, fax);
  return (
    <SendCard
      title={party.displayName}
      caption={joinDetails(
        party.source === 'number' ? 'Not in your contacts' : party.formattedNumber,
        describeAnsweredCount(fax.outbound?.replyToFaxIds.length ?? 1),
      )}
      chip={STATUS_CHIPS[fax.status]}
      onPress={() => navigation.navigate('FaxDetail', { faxId: fax.id })}
    >
      {fax.status === 'Failed' && <OutboundActions fax={fax} />}
    </SendCard>
  );
}

export function BulkProgress({ batchId }: { batchId: string }): ReactElement {
  const navigation = useNavigation();
  const { data: batch, error, refetch } = useBulkBatch(batchId);
  if (!batch) {
    return (
      <Screen title="Bulk reply" dismissLabel="Close" onDismiss={navigation.goBack}>
        {error ? (
          <ErrorState message={error.message} onRetry={refetch} />
        ) : (
          <ListSkeleton rowCount={4} />
        )}
      </Screen>
    );
  }

  const { outboundFaxes, faxIds, state, coverText } = batch;
  const deliveredCount = outboundFaxes.filter(({ status }) => status === 'Completed').length;
  return (
    <ProgressLayout
      headline={`${deliveredCount} of ${outboundFaxes.length} delivered`}
      caption={`${describeSelection(faxIds.length, outboundFaxes.length)} ${STATE_CAPTIONS[state]}`}
      progress={deliveredCount / Math.max(1, outboundFaxes.length)}
      coverText={coverText}
      notice={<ConnectionBanner />}
    >
      {outboundFaxes.map(fax => (
        <OutboundCard key={fax.id} fax={fax} />
      ))}
    </ProgressLayout>
  );
}

export function BulkProgressScreen({ route }: ScreenProps<'BulkProgress'>): ReactElement {
  return <BulkProgress batchId={route.params.batchId} />;
}
