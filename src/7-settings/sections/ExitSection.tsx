import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useCurrentAccount, useIsOwner } from '../../api';
import { GroupRow } from '../../components/GroupRow';
import { RowGroup } from '../../components/RowGroup';
import { useConfirm } from '../../components/sheet/useConfirm';
import { Stack } from '../../components/Stack';
import { useConfirmDeleteAccount } from '../../components/useConfirmDeleteAccount';
import { useConfirmSignOut } from '../../components/useConfirmSignOut';

const Container = styled(Stack)`
  padding-top: 16px;
`;

export function ExitSection(): ReactElement {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const email = useCurrentAccount()?.email;
  const confirm = useConfirm();
  const confirmSignOut = useConfirmSignOut();
  const confirmDeletion = useConfirmDeleteAccount();

  async function explainOwnerDeletion(): Promise<void> {
    const shouldOpenTeam = await confirm({
      title: 'Your team needs an owner',
      message:
        'Make a teammate the owner, or close the workspace. You can then delete your account.',
      confirmLabel: 'Choose a new owner',
    });
    if (shouldOpenTeam) {
      navigation.navigate('Team');
    }
  }

  return (
    <Container $gap={16}>
      <RowGroup>
        <GroupRow
          icon="log-out-outline"
          label="Sign out"
          caption={email}
          hasChevron={false}
          onPress={confirmSignOut}
        />
      </RowGroup>
      <RowGroup>
        {isOwner && (
          <GroupRow
            isDestructive
            icon="close-circle-outline"
            label="Close workspace"
            onPress={() => navigation.navigate('CloseWorkspace')}
          />
        )}
        <GroupRow
          isDestructive
          icon="trash-outline"
          label="Delete account"
          hasChevron={false}
          onPress={isOwner ? explainOwnerDeletion : confirmDeletion}
        />
      </RowGroup>
    </Container>
  );
}
