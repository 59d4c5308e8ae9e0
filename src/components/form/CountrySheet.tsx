import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { searchCountries } from '../../utils/countries';
import { SearchField } from '../SearchField';
import { Sheet } from '../sheet/Sheet';
import { Text } from '../Text';
import { type SelectOption, SelectOptionList } from './SelectOptionList';

type CountrySheetProps = {
  isOpen: boolean;
  title?: string;
  /** ISO codes, listed first. */
  favouriteCountries?: readonly string[];
  selectedCountry?: string;
  /** Receives the ISO code, after `onClose`. */
  onSelect: (iso: string) => void;
  onClose: () => void;
};

const INITIAL_OPTION_COUNT = 20;

export function CountrySheet({
  isOpen,
  title = 'Country',
  favouriteCountries,
  selectedCountry,
  onSelect,
  onClose,
}: CountrySheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  // The list is not virtualised, so the sheet opens with one screenful and the rest follows.
  const optionLimit = useDeferredValue(isOpen) ? undefined : INITIAL_OPTION_COUNT;
  const options = useMemo(
    () =>
      searchCountries(deferredQuery, favouriteCountries)
        .slice(0, optionLimit)
        .map(({ iso, name, dialCode }): SelectOption => ({
          value: iso,
          label: name,
          detail: dialCode,
          icon: favouriteCountries?.includes(iso) ? 'star' : undefined,
        })),
    [deferredQuery, favouriteCountries, optionLimit],
  );

  function closeSheet(): void {
    setQuery('');
    onClose();
  }

  function selectCountry(iso: string): void {
    closeSheet();
    onSelect(iso);
  }

  return (
    <Sheet
      isFullHeight
      isOpen={isOpen}
      title={title}
      onClose={closeSheet}
      header={
        <SearchField
          label="Search countries"
          placeholder="Name or dialling code"
          value={query}
          onChange={setQuery}
        />
      }
    >
      {options.length === 0 ? (
        <Text color="textMuted">No country matches. Try its name or dialling code.</Text>
      ) : (
        <SelectOptionList
          label="Countries"
          options={options}
          selectedValue={selectedCountry}
          onSelect={selectCountry}
        />
      )}
    </Sheet>
  );
}
