import type { Fax, Sender } from '../api';
import type { FaxSearch } from '../api/resources/serverFaxes';
import { matchesFilter } from '../api/sync/faxFilters';
import { normalizeSearchText } from '../utils/text';

const MIN_NUMBER_DIGIT_COUNT = 3;

function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Matches a text in which each word of `query` starts a word, whatever their case and accents. */
export function createWordMatcher(query: string): (text: string) => boolean {
  const prefixes = splitWords(query);
  return text => {
    const words = splitWords(text);
    return (
      prefixes.length > 0 && prefixes.every(prefix => words.some(word => word.startsWith(prefix)))
    );
  };
}

function matchesNumber(remoteNumber: string, query: string): boolean {
  // A leading zero is a dialling prefix, which E.164 omits.
  const digits = query.replace(/\(0\)|\D/g, '').replace(/^0+/, '');
  return (
    !/\p{L}/u.test(query) &&
    digits.length >= MIN_NUMBER_DIGIT_COUNT &&
    remoteNumber.includes(digits)
  );
}

function isInScope(fax: Fax, { filter }: FaxSearch, memberId?: string): boolean {
  if (filter === undefined) {
    return true;
  }
  return filter === 'all' ? fax.direction === 'in' : matchesFilter(fax, filter, memberId);
}

/** Searches numbers and names. The words on the pages and in notes are only on the server. */
export function searchCachedFaxes(
  faxes: Fax[],
  search: FaxSearch,
  { senders = [], memberId }: { senders?: Sender[]; memberId?: string },
): Fax[] {
  const { query = '', numbers = [], remoteNumber } = search;
  if (remoteNumber !== undefined) {
    return faxes.filter(fax => fax.direction === 'in' && fax.remoteNumber === remoteNumber);
  }
  const matchesQuery = createWordMatcher(query);
  const matchedNumbers = new Set([
    ...numbers,
    ...senders
      .filter(({ name, organisation }) => matchesQuery(`${name} ${organisation}`))
      .map(({ number }) => number),
  ]);
  const getText = ({ stationId, outbound }: Fax): string =>
    [stationId, outbound?.recipientName, outbound?.recipientOrganisation].join(' ');
  return faxes.filter(
    fax =>
      isInScope(fax, search, memberId) &&
      (matchedNumbers.has(fax.remoteNumber) ||
        matchesNumber(fax.remoteNumber, query) ||
        matchesQuery(getText(fax))),
  );
}
