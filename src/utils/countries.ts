// Regions and calling codes come from libphonenumber (Apache License 2.0), without CC, CX, EH, SJ
// and TA, whose codes other rows share. Names come from Unicode CLDR (Unicode License v3).
import countries from './countryCodes.json';
import { normalizeSearchText } from './text';

/** `dialCode` includes the plus sign: "+44". */
export type Country = { iso: string; name: string; dialCode: string };

export const COUNTRIES: readonly Country[] = countries;

export function findCountry(iso: string): Country | undefined {
  return COUNTRIES.find(country => country.iso === iso);
}

function matchesQuery(country: Country, query: string): boolean {
  return (
    normalizeSearchText(country.name).includes(query) ||
    country.iso.toLowerCase() === query ||
    country.dialCode.startsWith(query.startsWith('+') ? query : `+${query}`)
  );
}

/** Matches a name, ISO code or dial code. Favourites come first, in their given order. */
export function searchCountries(query: string, favouriteIsos: readonly string[] = []): Country[] {
  const normalizedQuery = normalizeSearchText(query);
  const orderedCountries = [
    ...favouriteIsos.flatMap(iso => findCountry(iso) ?? []),
    ...COUNTRIES.filter(country => !favouriteIsos.includes(country.iso)),
  ];
  return normalizedQuery === ''
    ? orderedCountries
    : orderedCountries.filter(country => matchesQuery(country, normalizedQuery));
}
