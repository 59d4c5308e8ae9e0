import { focusManager, useQuery } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { profileQuery, sendersQuery, settingsQuery, type Sender } from '../../api';
import { useServices, type ContactsPermission } from '../../services';
import { useIsSignedIn } from '../../store';
import { type Contact, createContactIndex } from '../../utils/contactIndex';
import { getPhoneNumberCountry } from '../../utils/phoneNumbers';
import { searchContacts, type ContactMatch } from './contactSearch';
import { createParty, type Party, type PartyFallbacks } from './party';

export interface ContactsState {
  /** Undefined until the first check. */
  permission: ContactsPermission | undefined;
  /** The member's `contactsMatching` setting. */
  isMatchingEnabled: boolean;
  requestPermission(): Promise<ContactsPermission>;
  /** Matches a name or an organisation. A blank query matches every contact. */
  searchContacts(query: string, maxCount?: number): ContactMatch[];
  /** `number` is E.164, or empty for an unknown sender. */
  getParty(number: string, fallbacks?: PartyFallbacks): Party;
}

const NO_CONTACTS: Contact[] = [];
const NO_SENDERS: Sender[] = [];

const ContactsContext = createContext<ContactsState | null>(null);

/** Loads the address book after the first render, and again on each return to the foreground. */
function useAddressBook(
  isMatchingEnabled: boolean,
): Pick<ContactsState, 'permission' | 'requestPermission'> & { contacts: Contact[] } {
  const { contacts: service } = useServices();
  const [permission, setPermission] = useState<ContactsPermission>();
  const [contacts, setContacts] = useState(NO_CONTACTS);
  const canRead = isMatchingEnabled && (permission === 'granted' || permission === 'limited');

  useEffect(() => {
    let isCurrent = true;
    async function loadAddressBook(): Promise<void> {
      const currentPermission = await service.getPermission();
      // An unreadable address book is treated as an empty one: numbers show instead of names.
      const loadedContacts = canRead ? await service.listContacts().catch(() => []) : NO_CONTACTS;
      if (isCurrent) {
        setPermission(currentPermission);
        setContacts(loadedContacts);
      }
    }
    loadAddressBook();
    const unsubscribe = focusManager.subscribe(isFocused => isFocused && loadAddressBook());
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [service, canRead]);

  const requestPermission = useCallback(async () => {
    const answer = await service.requestPermission();
    setPermission(answer);
    return answer;
  }, [service]);

  return { permission, requestPermission, contacts: canRead ? contacts : NO_CONTACTS };
}

/** Names the other party of each fax. It may be mounted while signed out. */
export function ContactsProvider({ children }: { children: ReactNode }): ReactElement {
  const isSignedIn = useIsSignedIn();
  const homeNumber = useQuery({ ...profileQuery, enabled: false }).data?.workspace?.faxNumber;
  const enabled = isSignedIn && homeNumber !== undefined;
  const isMatchingEnabled = useQuery({ ...settingsQuery, enabled }).data?.contactsMatching ?? false;
  const senders = useQuery({ ...sendersQuery, enabled }).data ?? NO_SENDERS;
  const { permission, requestPermission, contacts } = useAddressBook(isMatchingEnabled);
  const index = useMemo(() => createContactIndex(contacts, homeNumber), [contacts, homeNumber]);

  const state = useMemo((): ContactsState => {
    const country = getPhoneNumberCountry(homeNumber);
    const sendersByNumber = new Map(senders.map(sender => [sender.number, sender]));
    return {
      permission,
      isMatchingEnabled,
      requestPermission,
      searchContacts: (query, maxCount) => searchContacts(contacts, query, country, maxCount),
      getParty: (number, fallbacks) =>
        createParty(number, {
          contact: number ? index.findContact(number) : undefined,
          sender: sendersByNumber.get(number),
          fallbacks,
          country,
        }),
    };
  }, [permission, isMatchingEnabled, requestPermission, contacts, index, senders, homeNumber]);

  return <ContactsContext value={state}>{children}</ContactsContext>;
}

export function useContacts(): ContactsState {
  const state = useContext(ContactsContext);
  if (state === null) {
    throw new Error('useContacts requires a ContactsProvider ancestor');
  }
  return state;
}
