import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useCurrentMember, type Fax } from '../api';
import { Button } from '../components/Button';
import { useParty } from '../components/contacts/useParty';
import { STATUS_CHIPS } from '../components/FaxChips';
import { OutboundActions } from '../components/OutboundActions';
import { SearchExcerpt } from '../components/search/SearchExcerpt';
import { SendCard } from '../components/SendCard';
import { formatTime } from '../utils/dates';
import { formatPageCount, getFirstName, joinDetails } from '../utils/text';

// Its touch target overlaps the card's padding, so that the label sits close to the caption.
const BatchLink = styled(Button)`
  align-self: flex-start;
  margin-bottom: -12px;
`;

export function SentRow({ fax }: { fax: Fax }): ReactElement {
  const navigation = useNavigation();
  const party = useParty(fax.remoteNumber, fax);
  const { sentBy, sentByName = '', bulkBatchId } = fax.outbound ?? {};
  const author = sentBy === useCurrentMember()?.id ? 'you' : getFirstName(sentByName);
  const pageNumber = fax.match?.pageNumber ?? undefined;

  return (
    <SendCard
      title={party.displayName}
      caption={joinDetails(
        party.name && party.organisation,
        formatPageCount(fax.pages),
        `by ${author}, ${formatTime(fax.receivedAt)}`,
      )}
      chip={STATUS_CHIPS[fax.status]}
      detail={fax.match && <SearchExcerpt match={fax.match} />}
      onPress={() => navigation.navigate('FaxDetail', { faxId: fax.id, pageNumber })}
    >
      {fax.status !== 'Completed' && <OutboundActions key={fax.id} fax={fax} />}
      {bulkBatchId ? (
        <BatchLink
          variant="text"
          icon="albums-outline"
          label="View bulk reply"
          onPress={() => navigation.navigate('BulkProgress', { batchId: bulkBatchId })}
        />
      ) : null}
    </SendCard>
  );
}
