import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useMembers, type Workspace } from '../../api';
import { Chip } from '../../components/Chip';
import { GroupRow } from '../../components/GroupRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { useProviderStatus } from '../faxAccount/useProviderStatus';

export function TeamSection({ workspace }: { workspace: Workspace }): ReactElement {
  const navigation = useNavigation();
  const memberCount = useMembers().data?.filter(({ joinedAt }) => joinedAt !== null).length;
  const { label, tone } = useProviderStatus(workspace);

  return (
    <>
      <SectionTitle title="Team" />
      <RowGroup>
        <GroupRow
          icon="people-outline"
          label="Teammates"
          value={memberCount?.toString()}
          onPress={() => navigation.navigate('Team')}
        />
        <GroupRow
          hasChevron
          icon="key-outline"
          label="Fax account"
          value={tone === 'success' ? label : undefined}
          trailing={tone !== 'success' && <Chip label={label} tone={tone} />}
          onPress={() => navigation.navigate('FaxAccount')}
        />
      </RowGroup>
    </>
  );
}
