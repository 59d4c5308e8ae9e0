import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Profile, Workspace } from '../../api';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import { joinDetails } from '../../utils/text';
import { getSubscriptionChip } from './subscriptionChip';

const Container = styled(Card)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

const Details = styled(Row)`
  flex: 1 1 0%;
  justify-content: space-between;
`;

const Identity = styled.View`
  max-width: 100%;
`;

export function AccountCard({
  profile: { account, member, subscription },
  workspace,
}: {
  profile: Profile;
  workspace: Workspace;
}): ReactElement {
  const role = member?.role === 'owner' ? 'Owner' : 'Member';

  return (
    <Container>
      <Avatar name={account.displayName} />
      <Details $wrap $gap={6}>
        <Identity>
          <Text variant="rowTitle">{account.displayName}</Text>
          <Text variant="caption">{joinDetails(role, formatPhoneNumber(workspace.faxNumber))}</Text>
        </Identity>
        <Chip {...getSubscriptionChip(subscription)} />
      </Details>
    </Container>
  );
}
