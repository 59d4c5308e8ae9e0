import { useReachability, useRecentRecipients, useRecipient, type Fax } from '../api';
import { useContacts } from '../components/contacts/ContactsProvider';
import type { Addressee } from '../components/contacts/placeholderValues';
import { parsePhoneNumber, type PhoneNumberInput } from '../utils/phoneNumbers';

export interface DraftRecipient {
  /** Whom the cover sheet addresses. In a reply, an unnamed number keeps the sender's name. */
  addressee: Addressee;
  /** The name and organisation that belong to the number itself, or empty. */
  recognisedName: string;
  /** Whether the team has used the number. Undefined while the server has not said. */
  isKnown: boolean | undefined;
  /** Waits for the server's answer when one is on its way. */
  resolveIsKnown(): Promise<boolean | undefined>;
}

export function useDraftRecipient(
  { text, country }: PhoneNumberInput,
  answeredFax: Fax | undefined,
): DraftRecipient {
  const { getParty } = useContacts();
  const isOnline = useReachability() === 'online';
  const parsed = parsePhoneNumber(text, country);
  const number = parsed.isValid ? parsed.e164 : '';
  const lookup = useRecipient(number);
  const recentRecipient = useRecentRecipients().data?.find(recent => recent.number === number);
  const record = lookup.data ?? recentRecipient;

  const sender = answeredFax && getParty(answeredFax.remoteNumber);
  const isSenderNumber =
    number !== '' && (number === sender?.replyFaxNumber || number === answeredFax?.remoteNumber);
  const party = getParty(number, {
    outbound: record && { recipientName: record.name, recipientOrganisation: record.organisation },
  });
  const namedSender = sender?.name || sender?.organisation ? sender : undefined;
  const recognised = isSenderNumber ? (namedSender ?? party) : party;
  const { name, organisation } =
    recognised.name || recognised.organisation ? recognised : (namedSender ?? party);
  const isKnown = isSenderNumber || record?.isKnown;

  return {
    addressee: { name, organisation, formattedNumber: party.formattedNumber },
    recognisedName: [recognised.name, recognised.organisation].filter(Boolean).join(', '),
    isKnown,
    async resolveIsKnown() {
      return isKnown === undefined && isOnline
        ? (await lookup.refetch({ cancelRefetch: false })).data?.isKnown
        : isKnown;
    },
  };
}
