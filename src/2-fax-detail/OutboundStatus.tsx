import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Fax } from '../api';
import { Card } from '../components/Card';
import { GroupRow } from '../components/GroupRow';
import { OutboundActions } from '../components/OutboundActions';
import { RowGroup } from '../components/RowGroup';

const ActionsCard = styled(Card)<{ $isFailed: boolean }>`
  padding: 4px 12px ${({ $isFailed }) => ($isFailed ? 12 : 4)}px;
`;

/** The confirmation of a delivered fax, or the progress or failure of any other. */
export function OutboundStatus({ fax }: { fax: Fax }): ReactElement {
  const navigation = useNavigation();
  if (fax.status !== 'Completed') {
    return (
      <ActionsCard $isFailed={fax.status === 'Failed'}>
        <OutboundActions fax={fax} />
      </ActionsCard>
    );
  }
  return (
    <RowGroup>
      <GroupRow
        icon="receipt-outline"
        label="Delivery confirmation"
        onPress={() => navigation.navigate('DeliveryConfirmation', { faxId: fax.id })}
      />
    </RowGroup>
  );
}
