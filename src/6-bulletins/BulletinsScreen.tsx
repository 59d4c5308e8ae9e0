import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useBulletins, type Bulletin, type BulletinKind } from '../api';
import { FilterBar, type FilterOption } from '../components/FilterBar';
import { ItemList } from '../components/list/ItemList';
import { OfflineBanner } from '../components/OfflineBanner';
import { Gutter } from '../components/screen/Gutter';
import { TabScreen } from '../components/screen/TabScreen';
import { BulletinCard } from './BulletinCard';
import { BULLETIN_KINDS } from './bulletinKinds';

type KindFilter = BulletinKind | 'all';

const FILTER_OPTIONS: FilterOption<KindFilter>[] = [
  { value: 'all', label: 'All' },
  ...(Object.keys(BULLETIN_KINDS) as BulletinKind[]).map(kind => ({
    value: kind,
    label: BULLETIN_KINDS[kind].pluralLabel,
  })),
];

function getBulletinKey({ id }: Bulletin): string {
  return id;
}

export function BulletinsScreen(): ReactElement {
  const navigation = useNavigation();
  const { data: bulletins, error, isLoading, refetch } = useBulletins();
  const [filter, setFilter] = useState<KindFilter>('all');

  return (
    <TabScreen title="Bulletins">
      <Gutter>
        <OfflineBanner consequence="Showing saved bulletins." />
      </Gutter>
      <FilterBar label="Kinds" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      <ItemList
        key={filter}
        items={bulletins?.filter(({ kind }) => filter === 'all' || kind === filter) ?? []}
        getKey={getBulletinKey}
        isLoading={isLoading}
        skeletonShape="avatar"
        errorMessage={bulletins ? undefined : error?.message}
        onRefresh={refetch}
        renderItem={bulletin => (
          <BulletinCard
            bulletin={bulletin}
            onPress={() => navigation.navigate('Bulletin', { bulletinId: bulletin.id })}
          />
        )}
        emptyState={{
          icon: filter === 'all' ? 'megaphone-outline' : BULLETIN_KINDS[filter].icon,
          title: 'Nothing here yet',
          message: 'News, offers and guides from Faxroom appear here.',
          action:
            filter === 'all'
              ? undefined
              : { label: 'Show all bulletins', onPress: () => setFilter('all') },
        }}
      />
    </TabScreen>
  );
}
