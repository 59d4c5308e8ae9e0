import type { Fax, Sender } from '../../api';
import type { Contact } from '../../utils/contactIndex';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import { getInitials } from '../../utils/text';
import { parseContactNumbers, type LabelledNumber } from './contactSearch';

/** A `Fax` fits, so pass the fax itself. */
export type PartyFallbacks = {
  stationId?: Fax['stationId'];
  outbound?: Pick<NonNullable<Fax['outbound']>, 'recipientName' | 'recipientOrganisation'>;
};

/** The other side of a fax. */
export interface Party {
  /** Where the name came from. With `number` and `unknown`, nobody has named the party. */
  source: 'contact' | 'sender' | 'recipient' | 'number' | 'unknown';
  /** Never empty: a name, an organisation, the number, the station ID or "Unknown sender". */
  displayName: string;
  /** Empty when no person is named. */
  name: string;
  organisation: string;
  /** Empty when nobody has named the party. */
  initials: string;
  /** Empty for an unknown sender. */
  formattedNumber: string;
  /** For a call or a text. Fax lines are left out. */
  voiceNumbers: LabelledNumber[];
  /** E.164, or empty for an unknown sender. */
  replyFaxNumber: string;
}

interface PartySources {
  contact?: Contact;
  sender?: Sender;
  fallbacks?: PartyFallbacks;
  country: string;
}

function getVoiceNumbers(
  number: string,
  { contact, sender, country }: PartySources,
): LabelledNumber[] {
  const contactNumbers = (contact ? parseContactNumbers(contact, country) : []).filter(
    candidate => !candidate.isFax && (candidate.number !== number || candidate.label === 'mobile'),
  );
  const savedNumbers = sender?.voiceNumber
    ? [{ label: 'phone', number: sender.voiceNumber, isFax: false }]
    : [];
  return [...contactNumbers, ...savedNumbers].filter(
    (candidate, index, all) => all.findIndex(other => other.number === candidate.number) === index,
  );
}

export function createParty(number: string, sources: PartySources): Party {
  const { contact, sender, fallbacks: { stationId, outbound } = {} } = sources;
  const candidates = [
    { source: 'contact', name: contact?.name, organisation: contact?.organisation },
    { source: 'sender', name: sender?.name, organisation: sender?.organisation },
    {
      source: 'recipient',
      name: outbound?.recipientName,
      organisation: outbound?.recipientOrganisation,
    },
  ] as const;
  const match = candidates.find(candidate => candidate.name || candidate.organisation);
  const { name = '', organisation = '' } = match ?? {};
  const formattedNumber = number && formatPhoneNumber(number);

  return {
    source: match?.source ?? (number ? 'number' : 'unknown'),
    displayName: name || organisation || formattedNumber || stationId?.trim() || 'Unknown sender',
    name,
    organisation,
    initials: getInitials(name || organisation),
    formattedNumber,
    voiceNumbers: getVoiceNumbers(number, sources),
    replyFaxNumber: sender?.replyFaxNumber ?? number,
  };
}
