import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useDeletedFaxes, type DeletedFaxFilter, type DeletedFaxLog } from '../api';
import { Card } from '../components/Card';
import { useParty } from '../components/contacts/useParty';
import { Divider } from '../components/Divider';
import { CategoryChip } from '../components/FaxChips';
import { Fill } from '../components/Fill';
import { Icon } from '../components/Icon';
import { Row } from '../components/Row';
import { RowTitle } from '../components/RowTitle';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { formatDate, formatTime } from '../utils/dates';
import { formatPageCount, joinDetails } from '../utils/text';
import { AuditList, type FilteredListProps } from './AuditList';

const TitleRow = styled(Row)`
  justify-content: space-between;
`;

const Title = styled(RowTitle)`
  max-width: 100%;
`;

const Rule = styled(Divider)`
  margin: 8px 0px 4px;
`;

function DeletedFaxCard({ entry }: { entry: DeletedFaxLog }): ReactElement {
  const { displayName, formattedNumber } = useParty(entry.remoteNumber);
  const arrival = `${entry.direction === 'in' ? 'Received' : 'Sent'} ${formatDate(entry.receivedAt)}, ${formatTime(entry.receivedAt)}`;

  return (
    <Card accessible testID="deleted-fax">
      <Stack $gap={2}>
        <TitleRow $wrap $gap={4}>
          <Title>{displayName}</Title>
          <CategoryChip category={entry.category} />
        </TitleRow>
        <Text variant="secondary">
          {joinDetails(
            displayName !== formattedNumber && formattedNumber,
            formatPageCount(entry.pages),
          )}
        </Text>
        <Text variant="caption">{arrival}</Text>
        {entry.providerFaxId ? (
          <Text selectable variant="caption">
            Provider ID {entry.providerFaxId}
          </Text>
        ) : null}
        <Rule />
        <Row>
          <Icon name="trash-outline" size={16} color="danger" />
          <Fill>
            <Text variant="secondary">Deleted by {entry.deletedByName}</Text>
          </Fill>
          <Text variant="caption">{formatTime(entry.deletedAt)}</Text>
        </Row>
      </Stack>
    </Card>
  );
}

function renderEntry(entry: DeletedFaxLog): ReactElement {
  return <DeletedFaxCard entry={entry} />;
}

function getDeletionDate({ deletedAt }: DeletedFaxLog): string {
  return deletedAt;
}

export function DeletedLogList({
  filter,
  onClearFilters,
}: FilteredListProps<DeletedFaxFilter>): ReactElement {
  const list = useDeletedFaxes(filter);

  return (
    <AuditList
      list={list}
      getDate={getDeletionDate}
      renderItem={renderEntry}
      onClearFilters={onClearFilters}
      emptyState={{
        icon: 'trash-outline',
        title: 'Nothing deleted',
        message: 'When a fax is deleted, its details and who deleted it are kept here.',
      }}
    />
  );
}
