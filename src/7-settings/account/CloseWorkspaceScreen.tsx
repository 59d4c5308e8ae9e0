import type { ReactElement } from 'react';
import { useCloseWorkspace, useProfile } from '../../api';
import { Button } from '../../components/Button';
import { GroupRow } from '../../components/GroupRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useConfirmDeparture } from '../../components/useConfirmDeparture';
import { reportOutcome } from '../common/reportOutcome';
import { SettingsPage } from '../common/SettingsPage';

export function CloseWorkspaceScreen(): ReactElement {
  const workspaceName = useProfile().data?.workspace?.name ?? 'this workspace';
  const closeWorkspace = useCloseWorkspace();
  const confirmDeparture = useConfirmDeparture();

  async function confirmClosure(): Promise<void> {
    const isConfirmed = await confirmDeparture({
      title: `Close ${workspaceName}?`,
      message: "Its faxes will be erased from Faxroom. This can't be undone.",
      confirmLabel: 'Close and erase',
    });
    if (isConfirmed) {
      await reportOutcome(closeWorkspace.mutateAsync());
    }
  }

  return (
    <SettingsPage
      title="Close workspace"
      footer={
        <Button
          isDestructive
          variant="outlined"
          label="Close workspace"
          isLoading={closeWorkspace.isPending}
          onPress={confirmClosure}
        />
      }
    >
      <Text variant="secondary">
        This ends {workspaceName} on Faxroom for everyone. To step back instead, make a teammate the
        owner.
      </Text>
      <SectionTitle title="What happens" />
      <RowGroup>
        <GroupRow
          icon="trash-outline"
          label="Faxes and notes are erased"
          caption="Download what you need, and export your activity, first."
        />
        <GroupRow
          icon="people-outline"
          label="Teammates lose access"
          caption="Their devices clear the team's faxes."
        />
        <GroupRow
          icon="key-outline"
          label="Your fax account stays open"
          caption="Faxroom forgets its details. Your provider keeps your number."
        />
        <GroupRow
          icon="card-outline"
          label="A subscription isn't cancelled"
          caption="Cancel it under Subscription first."
        />
      </RowGroup>
    </SettingsPage>
  );
}
