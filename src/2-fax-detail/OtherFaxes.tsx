import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Fax } from '../api';
import { StatusChip } from '../components/FaxChips';
import { FaxThumbnail } from '../components/FaxThumbnail';
import { GroupRow } from '../components/GroupRow';
import { SectionTitle } from '../components/SectionTitle';
import { Text } from '../components/Text';
import { useSenderFaxes } from '../store';
import { formatDayAndTime } from '../utils/dates';
import { formatPageCount, joinDetails } from '../utils/text';
import { ListProgress } from './ListProgress';

/** The other faxes from the sender of `fax`, archived and hidden ones included. */
export function OtherFaxes({
  fax,
  onOpenFax,
}: {
  fax: Fax;
  onOpenFax(faxId: string): void;
}): ReactElement {
  const list = useSenderFaxes(fax.remoteNumber);
  const otherFaxes = list.items.filter(({ id }) => id !== fax.id);
  const isEmpty = otherFaxes.length === 0 && !list.isLoading && !list.error;
  return (
    <>
      <SectionTitle
        title="Other faxes"
        detail={list.isOfflineSearch ? 'Saved on this device' : undefined}
      />
      {isEmpty && (
        <Text variant="secondary" color="textMuted">
          No other faxes from this number.
        </Text>
      )}
      <View>
        {otherFaxes.map(other => (
          <GroupRow
            key={other.id}
            leading={<FaxThumbnail fax={other} width={36} />}
            label={formatDayAndTime(other.receivedAt)}
            caption={joinDetails(
              formatPageCount(other.pages),
              other.archived && 'Archived',
              other.hidden && 'Hidden',
            )}
            trailing={<StatusChip status={other.status} />}
            onPress={() => onOpenFax(other.id)}
          />
        ))}
      </View>
      <ListProgress list={list} />
    </>
  );
}
