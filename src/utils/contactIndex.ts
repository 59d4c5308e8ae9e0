import { getPhoneNumberCountry, readPhoneNumber } from './phoneNumbers';

interface ContactNumber {
  /** Lower case and in the language of the device, such as "mobile" or "work fax". May be empty. */
  label: string;
  /** As typed into the address book, in any format. */
  number: string;
}

export interface Contact {
  id: string;
  /** Empty when the entry names only an organisation. */
  name: string;
  /** Empty when the entry has none. */
  organisation: string;
  numbers: ContactNumber[];
}

type Candidate = { contact: Contact; number: string };

export type ContactIndex = {
  /** Returns the contact that has the E.164 number. Results are cached. */
  findContact: (e164: string) => Contact | undefined;
};

const MATCH_DIGIT_COUNT = 9;

// A local number such as Denmark's 8 digits has no 9-digit suffix, so buckets use a shorter one.
const BUCKET_DIGIT_COUNT = 4;

/** Returns the digits before any extension or dialling pause. */
function getDigits(number: string): string {
  return number.replace(/(\d\D*?)(?:[,;#x]|ext).*$/i, '$1').replace(/\D/g, '');
}

function findBestCandidate(
  candidates: Candidate[],
  e164: string,
  country: string,
): Candidate | undefined {
  const suffix = getDigits(e164).slice(-MATCH_DIGIT_COUNT);
  const parsedCandidates = candidates.map(candidate => ({
    ...candidate,
    phoneNumber: readPhoneNumber(candidate.number, country),
  }));
  return (
    parsedCandidates.find(({ phoneNumber }) => phoneNumber?.number === e164) ??
    parsedCandidates.find(
      ({ number, phoneNumber }) =>
        suffix.length === MATCH_DIGIT_COUNT &&
        getDigits(number).endsWith(suffix) &&
        !phoneNumber?.isValid(),
    )
  );
}

/**
 * Indexes an address book without parsing it. A contact matches on its full E.164 form, or else on
 * its last 9 digits unless it is a valid, different number. `homeNumber` is the workspace's number,
 * whose country applies to contacts that were saved without a country code.
 */
export function createContactIndex(
  contacts: readonly Contact[],
  homeNumber: string | null | undefined,
): ContactIndex {
  const country = getPhoneNumberCountry(homeNumber);
  const buckets = new Map<string, Candidate[]>();
  for (const contact of contacts) {
    for (const { number } of contact.numbers) {
      const key = getDigits(number).slice(-BUCKET_DIGIT_COUNT);
      const bucket = buckets.get(key) ?? [];
      bucket.push({ contact, number });
      buckets.set(key, bucket);
    }
  }

  const results = new Map<string, Contact | undefined>();
  function findContact(e164: string): Contact | undefined {
    if (!results.has(e164)) {
      const candidates = buckets.get(getDigits(e164).slice(-BUCKET_DIGIT_COUNT)) ?? [];
      results.set(e164, findBestCandidate(candidates, e164, country)?.contact);
    }
    return results.get(e164);
  }
  return { findContact };
}
