import { useEffect, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useProfile, type Workspace } from '../../api';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Circle } from '../../components/Circle';
import { Fill } from '../../components/Fill';
import { GroupRow } from '../../components/GroupRow';
import { Icon } from '../../components/Icon';
import { Note } from '../../components/Note';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { formatDayAndTime } from '../../utils/dates';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import type { ScreenProps } from '../../utils/routes';
import { SettingsPage } from '../common/SettingsPage';
import { useOwnerOnlyReason } from '../common/useOwnerOnlyReason';
import { useProviderStatus } from './useProviderStatus';

const StatusCard = styled(Card)`
  flex-direction: row;
  align-items: center;
  gap: 16px;
  padding: 16px;
`;

function StatusSummary({ workspace }: { workspace: Workspace }): ReactElement {
  const { label, message, icon, tone } = useProviderStatus(workspace);

  return (
    <StatusCard>
      <Circle $size={52}>
        <Icon name={icon} size={26} color={tone} />
      </Circle>
      <Fill>
        <Text variant="headline">{label}</Text>
        <Text variant="caption">{message}</Text>
      </Fill>
    </StatusCard>
  );
}

export function FaxAccountScreen({ navigation }: ScreenProps<'FaxAccount'>): ReactElement | null {
  const { data: profile, refetch } = useProfile();
  const ownerOnlyReason = useOwnerOnlyReason('these details');
  const workspace = profile?.workspace;

  // A successful poll changes `lastCheckedAt` without a sync event.
  useEffect(() => {
    refetch();
  }, [refetch]);

  if (workspace === undefined) {
    return null;
  }
  const { faxNumber, appId, userId, lastCheckedAt, webhookUrl, isCredentialRefused } = workspace;

  return (
    <SettingsPage
      title="Fax account"
      footer={
        !ownerOnlyReason && (
          <Button
            variant={isCredentialRefused ? 'filled' : 'outlined'}
            icon="key-outline"
            label="Re-enter credentials"
            onPress={() => navigation.navigate('Credentials')}
          />
        )
      }
    >
      <StatusSummary workspace={workspace} />
      <SectionTitle title="Details" />
      <RowGroup>
        <GroupRow label="Fax number" value={formatPhoneNumber(faxNumber)} />
        <GroupRow
          label="Last checked"
          value={lastCheckedAt ? formatDayAndTime(lastCheckedAt) : 'Not yet'}
        />
        <GroupRow label="App ID" value={appId} />
        <GroupRow label="User ID" value={userId} />
        <GroupRow label="API key" value="Stored encrypted" />
      </RowGroup>
      {ownerOnlyReason && <Note icon="lock-closed-outline" text={ownerOnlyReason} />}
      {webhookUrl && (
        <>
          <SectionTitle title="Webhook address" />
          <Text variant="secondary">
            Optional. Add it in your provider's admin portal, and faxes appear the moment they
            arrive.
          </Text>
          <Card>
            <Text selectable variant="secondary" color="accent">
              {webhookUrl}
            </Text>
          </Card>
          <Note icon="copy-outline" text="Press and hold to copy it. Keep it private." />
        </>
      )}
    </SettingsPage>
  );
}
