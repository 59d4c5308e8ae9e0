import type { PlaceholderValues } from '../../utils/templates';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import type { Party } from './party';

export type Addressee = Pick<Party, 'name' | 'organisation' | 'formattedNumber'>;

// A no-break space is outside the GSM alphabet, and would halve a text message's capacity.
function replaceNoBreakSpaces(text: string): string {
  return text.replaceAll('\u00a0', ' ');
}

/** `date` is already formatted. `fallbackName` stands in for an addressee with no name or number. */
export function createPlaceholderValues(
  { name, organisation, formattedNumber }: Addressee,
  { date, faxNumber, fallbackName }: { date: string; faxNumber: string; fallbackName: string },
): PlaceholderValues {
  const sender = name || replaceNoBreakSpaces(formattedNumber) || fallbackName;
  return {
    sender,
    org: organisation || sender,
    date,
    faxNumber: replaceNoBreakSpaces(formatPhoneNumber(faxNumber)),
  };
}
