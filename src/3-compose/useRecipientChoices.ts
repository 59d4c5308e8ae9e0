import { useRecentRecipients, useSenders } from '../api';
import type { ContactMatch } from '../components/contacts/contactSearch';
import { useContacts } from '../components/contacts/ContactsProvider';
import type { Party } from '../components/contacts/party';
import { formatPhoneNumber } from '../utils/phoneNumbers';
import { joinDetails, normalizeSearchText } from '../utils/text';

// The sheet is not virtualised, so each section is bounded and search reaches the rest.
const MAX_SECTION_LENGTH = 30;

interface RecipientChoice {
  /** E.164. */
  number: string;
  name: string;
  caption: string;
}

interface RecipientSection {
  title: string;
  detail?: string;
  choices: RecipientChoice[];
}

function createPartyChoice(number: string, party: Party): RecipientChoice {
  const caption = joinDetails(
    party.name && party.organisation,
    party.source !== 'number' && formatPhoneNumber(number),
  );
  return { number, name: party.displayName, caption };
}

/** Lists a contact's fax numbers or, when none is labelled as one, all of its numbers. */
function listContactChoices({ name, organisation, numbers }: ContactMatch): RecipientChoice[] {
  const faxNumbers = numbers.filter(({ isFax }) => isFax);
  return (faxNumbers.length > 0 ? faxNumbers : numbers).map(({ number, label, isFax }) => ({
    number,
    name: name || organisation || formatPhoneNumber(number),
    caption: joinDetails(name && organisation, formatPhoneNumber(number), !isFax && label),
  }));
}

/** Returns the non-empty sections: recent numbers, the team's named senders and contacts. */
export function useRecipientChoices(query: string): RecipientSection[] {
  const { getParty, searchContacts } = useContacts();
  const recentRecipients = useRecentRecipients().data ?? [];
  const senders = useSenders().data ?? [];
  const normalizedQuery = normalizeSearchText(query);
  const matchesQuery = ({ name, caption, number }: RecipientChoice): boolean =>
    normalizeSearchText(`${name} ${caption} ${number}`).includes(normalizedQuery);

  const recentChoices = recentRecipients.map(({ number, name, organisation }) => {
    const outbound = { recipientName: name, recipientOrganisation: organisation };
    return createPartyChoice(number, getParty(number, { outbound }));
  });
  const senderChoices = senders.map(({ number, replyFaxNumber }) =>
    createPartyChoice(replyFaxNumber ?? number, getParty(number)),
  );
  const contacts = searchContacts(query, MAX_SECTION_LENGTH + 1);

  return [
    { title: 'Recent', choices: recentChoices.filter(matchesQuery) },
    { title: 'Named by your team', choices: senderChoices.filter(matchesQuery) },
    { title: 'Contacts', choices: contacts.flatMap(listContactChoices) },
  ]
    .filter(({ choices }) => choices.length > 0)
    .map(({ title, choices }) => ({
      title,
      detail: choices.length > MAX_SECTION_LENGTH ? 'Search to see more' : undefined,
      choices: choices.slice(0, MAX_SECTION_LENGTH),
    }));
}
