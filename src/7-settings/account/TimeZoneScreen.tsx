import { useMemo, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useProfile, useUpdateWorkspace } from '../../api';
import { CheckCircle } from '../../components/CheckCircle';
import { GroupRow } from '../../components/GroupRow';
import { ItemList } from '../../components/list/ItemList';
import { Note } from '../../components/Note';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Gutter } from '../../components/screen/Gutter';
import { SearchField } from '../../components/SearchField';
import { useExclusiveAction } from '../../components/useExclusiveAction';
import type { ScreenProps } from '../../utils/routes';
import { reportOutcome } from '../common/reportOutcome';
import { SettingsPage } from '../common/SettingsPage';
import { searchTimeZones, type TimeZone } from './timeZones';

const Header = styled(Gutter)`
  padding-bottom: 12px;
`;

function getZoneKey({ id }: TimeZone): string {
  return id;
}

export function TimeZoneScreen({ navigation }: ScreenProps<'TimeZone'>): ReactElement {
  const currentId = useProfile().data?.workspace?.timeZone ?? 'UTC';
  const { mutateAsync, isPending, variables } = useUpdateWorkspace();
  const runExclusively = useExclusiveAction();
  const [query, setQuery] = useState('');
  const zones = useMemo(
    () => searchTimeZones(query, [currentId, Intl.DateTimeFormat().resolvedOptions().timeZone]),
    [query, currentId],
  );
  const selectedId = isPending ? variables.timeZone : currentId;

  async function saveZone({ id, city }: TimeZone): Promise<void> {
    const isSaved = await reportOutcome(mutateAsync({ timeZone: id }), `Time zone set to ${city}`);
    if (isSaved && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <SettingsPage title="Time zone" isScrollable={false}>
      <Header>
        <OfflineBanner />
        <SearchField
          label="Search time zones"
          placeholder="City or country"
          value={query}
          onChange={setQuery}
        />
        <Note text="Sets the date and time on cover sheets and delivery confirmations." />
      </Header>
      <ItemList
        isGrouped
        key={query}
        items={zones}
        getKey={getZoneKey}
        emptyState={{
          icon: 'search-outline',
          title: 'No match',
          message: 'Try your country, or a large city near you.',
        }}
        renderItem={zone => (
          <GroupRow
            role="radio"
            aria-checked={zone.id === selectedId}
            label={zone.city}
            value={zone.country}
            trailing={<CheckCircle isChecked={zone.id === selectedId} />}
            onPress={() => runExclusively(() => saveZone(zone))}
          />
        )}
      />
    </SettingsPage>
  );
}
