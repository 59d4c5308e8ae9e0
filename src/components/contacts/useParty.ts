import { useMemo } from 'react';
import { useContacts } from './ContactsProvider';
import type { Party, PartyFallbacks } from './party';

/** For a fax: `useParty(fax.remoteNumber, fax)`. */
export function useParty(number: string, fallbacks?: PartyFallbacks): Party {
  const { getParty } = useContacts();
  return useMemo(() => getParty(number, fallbacks), [getParty, number, fallbacks]);
}

/** Returns the E.164 numbers of the contacts that match `query`, for `useFaxList`. */
export function useContactNumbers(query: string): string[] {
  const { searchContacts } = useContacts();
  return useMemo(
    () =>
      (query.trim() ? searchContacts(query) : []).flatMap(({ numbers }) =>
        numbers.map(({ number }) => number),
      ),
    [searchContacts, query],
  );
}
