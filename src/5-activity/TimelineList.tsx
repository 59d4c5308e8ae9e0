import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useActivity, useCurrentMember, type ActivityFilter, type AuditEvent } from '../api';
import { describeActivityEvent } from '../components/auditEvents';
import { useParty } from '../components/contacts/useParty';
import { TimelineRow } from '../components/TimelineRow';
import { Touchable } from '../components/Touchable';
import { formatTime } from '../utils/dates';
import { joinDetails } from '../utils/text';
import { AuditList, type FilteredListProps } from './AuditList';

function EventRow({ event }: { event: AuditEvent }): ReactElement {
  const navigation = useNavigation();
  const memberId = useCurrentMember()?.id;
  const party = useParty(event.remoteNumber);
  const { detail, ...description } = describeActivityEvent(event, {
    party: party.source === 'unknown' ? 'an unknown sender' : party.displayName,
    memberId,
  });
  const row = <TimelineRow {...description} caption={joinDetails(formatTime(event.at), detail)} />;
  const { faxId, kind } = event;

  if (faxId === null || kind === 'deleted') {
    return row;
  }
  return (
    <Touchable
      accessibilityHint="Opens the fax"
      onPress={() => navigation.navigate('FaxDetail', { faxId })}
    >
      {row}
    </Touchable>
  );
}

function renderEvent(event: AuditEvent): ReactElement {
  return <EventRow event={event} />;
}

function getEventDate({ at }: AuditEvent): string {
  return at;
}

export function TimelineList({
  filter,
  onClearFilters,
}: FilteredListProps<ActivityFilter>): ReactElement {
  const list = useActivity(filter);

  return (
    <AuditList
      isGrouped
      list={list}
      getDate={getEventDate}
      renderItem={renderEvent}
      skeletonShape="avatar"
      onClearFilters={onClearFilters}
      emptyState={{
        icon: 'time-outline',
        title: 'No activity yet',
        message: 'When your team opens, answers or files a fax, it shows here.',
      }}
    />
  );
}
