import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Fill } from '../../components/Fill';
import { Icon } from '../../components/Icon';
import { Note } from '../../components/Note';
import { RowTitle } from '../../components/RowTitle';
import { Text } from '../../components/Text';
import { TouchableCard } from '../../components/TouchableCard';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import { joinDetails } from '../../utils/text';
import { describeAnsweredCount, type RecipientGroup } from './bulkRecipients';

const Container = styled(TouchableCard)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

interface RecipientCardProps {
  group: RecipientGroup;
  onEdit(): void;
}

export function RecipientCard({
  group: { party, toNumber, faxIds },
  onEdit,
}: RecipientCardProps): ReactElement {
  const formattedNumber = formatPhoneNumber(toNumber);
  const destination =
    formattedNumber === party.displayName ? 'Not in your contacts' : formattedNumber;
  return (
    <Container accessibilityHint="Changes the fax number" onPress={onEdit}>
      <Fill>
        <RowTitle>{party.displayName}</RowTitle>
        {toNumber ? (
          <Text variant="caption">
            {joinDetails(destination, describeAnsweredCount(faxIds.length))}
          </Text>
        ) : (
          <Note icon="alert-circle" color="warning" text="Add a fax number" />
        )}
      </Fill>
      <Icon name="create-outline" />
    </Container>
  );
}
