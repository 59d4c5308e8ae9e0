import { createWordMatcher } from '../../store/offlineSearch';
import type { Contact } from '../../utils/contactIndex';
import { readPhoneNumber } from '../../utils/phoneNumbers';

const DEFAULT_MAX_MATCH_COUNT = 100;

export interface LabelledNumber {
  label: string;
  /** E.164. */
  number: string;
  isFax: boolean;
}

export interface ContactMatch extends Omit<Contact, 'numbers'> {
  numbers: LabelledNumber[];
}

/** Leaves out what cannot be read as a number. `country` applies without a country code. */
export function parseContactNumbers({ numbers }: Contact, country: string): LabelledNumber[] {
  return numbers.flatMap(({ label, number }) => {
    const e164 = readPhoneNumber(number, country)?.number;
    return e164 ? [{ label, number: e164, isFax: label.includes('fax') }] : [];
  });
}

export function searchContacts(
  contacts: Contact[],
  query: string,
  country: string,
  maxCount = DEFAULT_MAX_MATCH_COUNT,
): ContactMatch[] {
  const matchesQuery = createWordMatcher(query);
  return contacts
    .filter(({ name, organisation }) => !query.trim() || matchesQuery(`${name} ${organisation}`))
    .slice(0, maxCount)
    .map(contact => ({ ...contact, numbers: parseContactNumbers(contact, country) }));
}
