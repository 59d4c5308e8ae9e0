import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { GroupRow } from '../../components/GroupRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { useSupportDraft } from '../../store';

export function HelpSection(): ReactElement {
  const navigation = useNavigation();
  const hasDraft = useSupportDraft() !== null;

  return (
    <>
      <SectionTitle title="Help" />
      <RowGroup>
        <GroupRow
          icon="help-buoy-outline"
          label="Support and sales"
          value={hasDraft ? 'Draft' : undefined}
          onPress={() => navigation.navigate('Support')}
        />
        <GroupRow
          icon="information-circle-outline"
          label="About"
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </>
  );
}
