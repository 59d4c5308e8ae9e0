import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { useCurrentMember, useMemberName, type Fax } from '../api';
import { Avatar } from '../components/Avatar';
import { Card } from '../components/Card';
import { Chip, type ChipProps } from '../components/Chip';
import { useParty } from '../components/contacts/useParty';
import { CATEGORY_LABELS, StatusChip } from '../components/FaxChips';
import { Fill } from '../components/Fill';
import { Icon } from '../components/Icon';
import { Row } from '../components/Row';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { TouchableCard } from '../components/TouchableCard';
import { useReplyingLabel } from '../components/useReplyingLabel';
import { useIsCompact } from '../theme/useIsCompact';
import { getFirstName, joinDetails } from '../utils/text';

interface SenderCardProps {
  fax: Fax;
  /** The card is in a side column, with no room for the avatar. */
  isNarrow: boolean;
  onPress(): void;
}

/** With larger text, a chip beside the name leaves no room for a whole number. */
const MAX_INLINE_STATUS_FONT_SCALE = 1.2;

const Name = styled(Text)`
  flex: 1 1 0%;
`;

const Details = styled(Text)`
  flex-shrink: 1;
`;

/** Returns a chip for each fact that sets the fax apart from one that has just arrived. */
function useStateChips(fax: Fax): ChipProps[] {
  const isMine = useCurrentMember()?.id === fax.assigneeId;
  const assigneeName = useMemberName(fax.assigneeId);
  const replyingLabel = useReplyingLabel(fax);
  if (fax.direction === 'out') {
    return [];
  }
  const isSpam = fax.category === 'Spam';
  const chips: (ChipProps | false)[] = [
    replyingLabel !== undefined && { label: replyingLabel, tone: 'warning' },
    fax.category !== 'NoAction' && {
      label: CATEGORY_LABELS[fax.category],
      tone: isSpam ? 'warning' : 'neutral',
    },
    assigneeName !== undefined && {
      label: `Assigned to ${isMine ? 'you' : getFirstName(assigneeName)}`,
      icon: 'person',
    },
    fax.archived && { label: 'Archived', tone: 'muted' },
    fax.hidden && { label: 'Hidden', tone: 'muted' },
  ];
  return chips.filter(chip => chip !== false);
}

/** The other party and the fax's state. A known sender's card opens their details. */
export function SenderCard({ fax, isNarrow, onPress }: SenderCardProps): ReactElement {
  const party = useParty(fax.remoteNumber, fax);
  const chips = useStateChips(fax);
  const isCompact = useIsCompact() || isNarrow;
  const hasDetails = fax.direction === 'in' && party.source !== 'unknown';
  const { fontScale } = useWindowDimensions();
  const isStatusBelow = isNarrow || fontScale > MAX_INLINE_STATUS_FONT_SCALE;
  const isUnnamed = party.source === 'number';

  function getDetails(): string {
    if (party.source === 'unknown') {
      return 'No caller ID';
    }
    if (isUnnamed) {
      return hasDetails ? 'Name this sender' : 'Fax number';
    }
    const organisation = party.name && party.organisation;
    return isNarrow && organisation
      ? `${organisation}\n${party.formattedNumber}`
      : joinDetails(organisation, party.formattedNumber);
  }

  const content = (
    <Stack>
      <Row $gap={12}>
        {!isCompact && <Avatar name={party.name || party.organisation} />}
        <Fill>
          <Row>
            <Name variant="rowTitle" numberOfLines={isUnnamed ? 1 : 2} adjustsFontSizeToFit>
              {fax.direction === 'out' ? `To ${party.displayName}` : party.displayName}
            </Name>
            {!isStatusBelow && <StatusChip status={fax.status} />}
          </Row>
          <Row $gap={2}>
            <Details variant="caption" color={isUnnamed && hasDetails ? 'accent' : undefined}>
              {getDetails()}
            </Details>
            {hasDetails && (
              <Icon name="chevron-forward" size={13} color={isUnnamed ? 'accent' : 'textMuted'} />
            )}
          </Row>
        </Fill>
      </Row>
      {(isStatusBelow || chips.length > 0) && (
        <Row $gap={6} $wrap>
          {isStatusBelow && <StatusChip status={fax.status} />}
          {chips.map(chip => (
            <Chip key={chip.label} {...chip} />
          ))}
        </Row>
      )}
    </Stack>
  );

  if (!hasDetails) {
    return <Card testID="sender-card">{content}</Card>;
  }
  return (
    <TouchableCard
      testID="sender-card"
      accessibilityHint="Shows this sender's details and other faxes"
      onPress={() => onPress()}
    >
      {content}
    </TouchableCard>
  );
}
