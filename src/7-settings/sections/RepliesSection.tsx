import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Settings } from '../../api';
import { GroupRow } from '../../components/GroupRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { MAX_FAVOURITE_COUNTRY_COUNT, MAX_SWIPE_ACTION_COUNT } from '../../utils/limits';

export function RepliesSection({ settings }: { settings: Settings }): ReactElement {
  const navigation = useNavigation();

  return (
    <>
      <SectionTitle title="Replies" />
      <RowGroup>
        <GroupRow
          icon="swap-horizontal-outline"
          label="Swipe actions"
          value={`${settings.swipeActions.length} of ${MAX_SWIPE_ACTION_COUNT}`}
          onPress={() => navigation.navigate('SwipeActions')}
        />
        <GroupRow
          icon="document-text-outline"
          label="Cover sheet"
          onPress={() => navigation.navigate('CoverSheet')}
        />
        <GroupRow
          icon="chatbubble-outline"
          label="Text template"
          onPress={() => navigation.navigate('TextTemplate')}
        />
        <GroupRow
          icon="globe-outline"
          label="Favourite countries"
          value={`${settings.favouriteCountries.length} of ${MAX_FAVOURITE_COUNTRY_COUNT}`}
          onPress={() => navigation.navigate('FavouriteCountries')}
        />
      </RowGroup>
    </>
  );
}
