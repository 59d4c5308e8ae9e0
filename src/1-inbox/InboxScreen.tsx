import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useIsOwner, useProfile, type Fax } from '../api';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { FilterBar } from '../components/FilterBar';
import { FloatingButton } from '../components/FloatingButton';
import { IconButton } from '../components/IconButton';
import { Gutter } from '../components/screen/Gutter';
import { TabScreen } from '../components/screen/TabScreen';
import { NO_RESULTS_STATE, SearchHeader } from '../components/search/SearchHeader';
import { useFaxSearch } from '../components/search/useFaxSearch';
import { useBackButton } from '../components/useBackButton';
import {
  clearSelection,
  markViewed,
  setSelection,
  useAppDispatch,
  useFaxCounts,
  useSelection,
} from '../store';
import { formatPhoneNumber } from '../utils/phoneNumbers';
import type { RootStackParamList } from '../utils/routes';
import { joinDetails } from '../utils/text';
import { ContactsInvitation } from './ContactsInvitation';
import { createFilterOptions, getEmptyState, type InboxFilter } from './inboxFilters';
import { InboxList } from './InboxList';
import { SelectionFooter } from './SelectionFooter';
import { SelectionHeader } from './SelectionHeader';

interface InboxScreenProps {
  /** The fax that is shown beside the list. */
  openFaxId?: string;
  onOpenFax(params: RootStackParamList['FaxDetail']): void;
}

export function InboxScreen({ openFaxId, onOpenFax }: InboxScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const workspace = useProfile().data?.workspace;
  const isOwner = useIsOwner();
  const counts = useFaxCounts();
  const [filter, setFilter] = useState<InboxFilter>('all');
  const search = useFaxSearch(filter, 'all');
  const { isSelecting, faxIds } = useSelection();
  const { list, query } = search;
  const selectedIds = new Set(faxIds);
  const selectedFaxes = list.items.filter(({ id }) => selectedIds.has(id));
  const formattedFaxNumber = formatPhoneNumber(workspace?.faxNumber ?? '');
  const isBrowsing = !isSelecting && !search.isOpen;

  useBackButton(!isBrowsing, () => (isSelecting ? dispatch(clearSelection()) : search.close()));

  function openFax(fax: Fax): void {
    Keyboard.dismiss();
    // Fax Detail would do this only after its first render, and then render again.
    dispatch(markViewed(fax));
    onOpenFax({ faxId: fax.id, pageNumber: fax.match?.pageNumber ?? undefined });
  }

  function renderHeader(): ReactNode {
    if (isSelecting) {
      return <SelectionHeader listedFaxes={list.items} selectedFaxes={selectedFaxes} />;
    }
    return search.isOpen && <SearchHeader search={search} />;
  }

  return (
    <TabScreen
      title="Inbox"
      subtitle={joinDetails(workspace?.name, formattedFaxNumber)}
      header={renderHeader()}
      footer={isSelecting && <SelectionFooter faxes={selectedFaxes} />}
      actions={
        <>
          <IconButton icon="search-outline" label="Search" onPress={search.open} />
          <IconButton
            icon="checkmark-circle-outline"
            label="Select faxes"
            isDisabled={list.items.length === 0}
            onPress={() => dispatch(setSelection([]))}
          />
        </>
      }
    >
      {isBrowsing && (
        <View>
          <Gutter>
            <ConnectionBanner
              onEditCredentials={() => navigation.navigate('Credentials')}
              onSubscribe={() => navigation.navigate('Paywall')}
            />
          </Gutter>
          <FilterBar options={createFilterOptions(counts)} value={filter} onChange={setFilter} />
        </View>
      )}
      <InboxList
        list={list}
        listKey={`${filter}:${query}`}
        emptyState={
          query
            ? NO_RESULTS_STATE
            : getEmptyState(filter, {
                counts,
                formattedFaxNumber,
                onFilterChange: setFilter,
                onInvite: isOwner ? () => navigation.navigate('Team') : undefined,
              })
        }
        header={isBrowsing && list.items.length > 0 && <ContactsInvitation />}
        isSelecting={isSelecting}
        hasFloatingButton={isBrowsing}
        openFaxId={openFaxId}
        onOpenFax={openFax}
      />
      {isBrowsing && (
        <FloatingButton
          icon="create-outline"
          label="New fax"
          onPress={() => navigation.navigate('Compose')}
        />
      )}
    </TabScreen>
  );
}
