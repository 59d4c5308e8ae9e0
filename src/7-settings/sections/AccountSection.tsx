import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Profile, Workspace } from '../../api';
import { GroupRow } from '../../components/GroupRow';
import { Note } from '../../components/Note';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { getTimeZoneCity } from '../account/timeZones';
import { useOwnerOnlyReason } from '../common/useOwnerOnlyReason';
import { getSubscriptionChip } from './subscriptionChip';

export function AccountSection({
  profile,
  workspace,
}: {
  profile: Profile;
  workspace: Workspace;
}): ReactElement {
  const navigation = useNavigation();
  const ownerOnlyReason = useOwnerOnlyReason('the organisation and time zone');

  return (
    <>
      <SectionTitle title="Account" />
      <RowGroup>
        <GroupRow
          icon="person-circle-outline"
          label="Your name"
          caption={profile.account.displayName}
          onPress={() => navigation.navigate('DisplayName')}
        />
        <GroupRow
          icon="business-outline"
          label="Organisation"
          caption={workspace.name}
          onPress={ownerOnlyReason ? undefined : () => navigation.navigate('WorkspaceName')}
        />
        <GroupRow
          icon="time-outline"
          label="Time zone"
          value={getTimeZoneCity(workspace.timeZone)}
          onPress={ownerOnlyReason ? undefined : () => navigation.navigate('TimeZone')}
        />
        <GroupRow
          icon="card-outline"
          label="Subscription"
          value={getSubscriptionChip(profile.subscription).label}
          onPress={() => navigation.navigate('Paywall', undefined, { pop: true })}
        />
      </RowGroup>
      {ownerOnlyReason && <Note icon="lock-closed-outline" text={ownerOnlyReason} />}
    </>
  );
}
