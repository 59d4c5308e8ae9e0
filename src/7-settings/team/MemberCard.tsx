import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Member } from '../../api';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Circle } from '../../components/Circle';
import { Fill } from '../../components/Fill';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TouchableCard } from '../../components/TouchableCard';

interface MemberCardProps {
  member: Member;
  isCurrent?: boolean;
  /** Without it, the card is not a control. */
  onManage?(member: Member): void;
}

const Name = styled(Text)`
  max-width: 100%;
`;

export function MemberCard({ member, isCurrent, onManage }: MemberCardProps): ReactElement {
  const { displayName, invitedEmail, joinedAt, role } = member;
  const isInvited = joinedAt === null;
  const content = (
    <Row $gap={12}>
      {isInvited ? (
        <Circle $size={44}>
          <Icon name="mail-outline" color="textSecondary" />
        </Circle>
      ) : (
        <Avatar name={displayName} />
      )}
      <Fill>
        <Row $wrap $gap={6}>
          <Name variant={isInvited ? 'body' : 'rowTitle'}>
            {isInvited ? invitedEmail : displayName}
          </Name>
          {role === 'owner' && <Chip label="Owner" tone="accent" />}
          {isCurrent && <Chip label="You" />}
        </Row>
        <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.75}>
          {isInvited ? "Hasn't joined yet" : invitedEmail}
        </Text>
      </Fill>
      {onManage && <Icon name="ellipsis-horizontal" />}
    </Row>
  );

  return onManage ? (
    <TouchableCard onPress={() => onManage(member)}>{content}</TouchableCard>
  ) : (
    <Card>{content}</Card>
  );
}
