import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { useCurrentMember, type Fax } from '../api';
import { describeTimelineEvent } from '../components/auditEvents';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { useParty } from '../components/contacts/useParty';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { TimelineRow } from '../components/TimelineRow';
import { useFaxTimeline } from '../store';
import { formatDayAndTime } from '../utils/dates';
import { joinDetails } from '../utils/text';
import { ListProgress } from './ListProgress';

const TitleRow = styled(Row)`
  justify-content: space-between;
`;

const NoteCard = styled(Card)`
  margin-top: 6px;
  padding: 8px 12px;
`;

/** A fax's events and the team's notes, newest first. */
export function Timeline({ fax, onAddNote }: { fax: Fax; onAddNote(): void }): ReactElement {
  const timeline = useFaxTimeline(fax.id);
  const party = useParty(fax.remoteNumber, fax).displayName;
  const memberId = useCurrentMember()?.id;
  return (
    <View testID="timeline">
      <TitleRow $wrap>
        <Text variant="sectionTitle" role="heading" aria-level={2}>
          Timeline
        </Text>
        <Button variant="text" icon="add" label="Add a note" onPress={() => onAddNote()} />
      </TitleRow>
      {timeline.items.map(event => {
        const { detail, ...row } = describeTimelineEvent(event, { party, memberId });
        const time = event.isPending ? 'Waiting to sync' : formatDayAndTime(event.at);
        return (
          <TimelineRow key={event.id} {...row} caption={joinDetails(time, detail)}>
            {event.noteText ? (
              <NoteCard>
                <Text selectable variant="secondary">
                  {event.noteText}
                </Text>
              </NoteCard>
            ) : null}
          </TimelineRow>
        );
      })}
      <ListProgress list={timeline} />
    </View>
  );
}
