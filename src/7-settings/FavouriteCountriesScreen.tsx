import { useState, type ReactElement } from 'react';
import { useSettings } from '../api';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { CountrySheet } from '../components/form/CountrySheet';
import { GroupRow } from '../components/GroupRow';
import { RowGroup } from '../components/RowGroup';
import { SectionTitle } from '../components/SectionTitle';
import { Text } from '../components/Text';
import { showErrorToast, showToast } from '../components/toast/toastQueue';
import { findCountry } from '../utils/countries';
import { MAX_FAVOURITE_COUNTRY_COUNT } from '../utils/limits';
import { PendingPage } from './common/PendingPage';
import { RemoveButton } from './common/RemoveButton';
import { SettingsPage } from './common/SettingsPage';
import { useSaveSettings } from './common/useSaveSettings';

const TITLE = 'Favourite countries';

export function FavouriteCountriesScreen(): ReactElement {
  const query = useSettings();
  const saveSettings = useSaveSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (query.data === undefined) {
    return <PendingPage title={TITLE} query={query} />;
  }
  const favourites = query.data.favouriteCountries;

  function openPicker(): void {
    if (favourites.length >= MAX_FAVOURITE_COUNTRY_COUNT) {
      showErrorToast(
        `You can have up to ${MAX_FAVOURITE_COUNTRY_COUNT} favourite countries. Remove one first.`,
      );
    } else {
      setIsPickerOpen(true);
    }
  }

  function addCountry(iso: string): void {
    if (favourites.includes(iso)) {
      showToast("That's already a favourite");
    } else {
      saveSettings({ favouriteCountries: [...favourites, iso] });
    }
  }

  function removeCountry(iso: string): void {
    saveSettings({ favouriteCountries: favourites.filter(other => other !== iso) });
  }

  return (
    <SettingsPage
      title={TITLE}
      footer={<Button icon="add" label="Add a country" onPress={openPicker} />}
    >
      {favourites.length === 0 ? (
        <EmptyState
          icon="globe-outline"
          title="No favourites yet"
          message="The countries you add come first when you enter a fax number."
        />
      ) : (
        <>
          <Text variant="secondary">These countries come first when you enter a fax number.</Text>
          <SectionTitle
            title="Your favourites"
            detail={`${favourites.length} of ${MAX_FAVOURITE_COUNTRY_COUNT}`}
          />
          <RowGroup>
            {favourites
              .flatMap(iso => findCountry(iso) ?? [])
              .map(({ iso, name, dialCode }) => (
                <GroupRow
                  key={iso}
                  icon="star"
                  label={name}
                  value={dialCode}
                  trailing={<RemoveButton name={name} onPress={() => removeCountry(iso)} />}
                />
              ))}
          </RowGroup>
        </>
      )}
      <CountrySheet
        title="Add a country"
        isOpen={isPickerOpen}
        favouriteCountries={favourites}
        onSelect={addCountry}
        onClose={() => setIsPickerOpen(false)}
      />
    </SettingsPage>
  );
}
