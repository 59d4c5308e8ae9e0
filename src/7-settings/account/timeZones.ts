import { findCountry } from '../../utils/countries';
import { normalizeSearchText } from '../../utils/text';
import zonesByCountry from './timeZonesByCountry.json';

export interface TimeZone {
  /** The IANA name. */
  id: string;
  city: string;
  /** Empty for a zone outside the bundled list, such as UTC. */
  country: string;
}

/** "America/Los_Angeles" → "Los Angeles". */
export function getTimeZoneCity(id: string): string {
  return id.replace(/^.*\//, '').replaceAll('_', ' ');
}

// Hermes has no Intl.supportedValuesOf, so the IANA database's zone.tab (public domain) is bundled.
function listTimeZones(): TimeZone[] {
  return Object.entries(zonesByCountry)
    .flatMap(([iso, ids]) =>
      ids.map(id => ({ id, city: getTimeZoneCity(id), country: findCountry(iso)?.name ?? '' })),
    )
    .sort((first, second) => (first.city < second.city ? -1 : 1));
}

/** Matches a city, a country or an IANA name. `pinnedIds` come first, even if they are not bundled. */
export function searchTimeZones(query: string, pinnedIds: string[]): TimeZone[] {
  const zones = listTimeZones();
  const leadingIds = [...new Set([...pinnedIds, 'UTC'])];
  const normalizedQuery = normalizeSearchText(query);

  return [
    ...leadingIds.map(
      id => zones.find(zone => zone.id === id) ?? { id, city: getTimeZoneCity(id), country: '' },
    ),
    ...zones.filter(({ id }) => !leadingIds.includes(id)),
  ].filter(({ id, city, country }) =>
    normalizeSearchText(`${city} ${country} ${id}`).includes(normalizedQuery),
  );
}
