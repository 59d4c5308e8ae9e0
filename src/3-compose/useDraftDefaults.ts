import { useProfile, useSettings, type Fax, type SourcePage } from '../api';
import { useContacts } from '../components/contacts/ContactsProvider';
import { getPageRotation } from '../components/useFaxImage';
import type { DraftFields } from '../store';
import { getPhoneNumberCountry, toPhoneNumberInput } from '../utils/phoneNumbers';
import { selectCoverTemplate } from './coverText';

/** Returns pages of `fax` without marks, as the team has rotated them. */
export function createSourcePages(fax: Fax, pageNumbers: number[]): SourcePage[] {
  return pageNumbers.map(pageNumber => ({
    pageNumber,
    rotation: getPageRotation(fax, pageNumber),
    marks: [],
  }));
}

/** Returns the first fields of a reply to `answeredFax` or, without one, of a new fax. */
export function useDraftDefaults(answeredFax: Fax | undefined): Partial<DraftFields> {
  const { getParty } = useContacts();
  const homeCountry = getPhoneNumberCountry(useProfile().data?.workspace?.faxNumber);
  const teamTemplate = useSettings().data?.coverSheetText ?? '';
  const replyNumber = answeredFax && getParty(answeredFax.remoteNumber).replyFaxNumber;
  const { country, text } = toPhoneNumberInput(replyNumber, homeCountry);
  const coverText = selectCoverTemplate(teamTemplate, answeredFax !== undefined);
  return {
    number: text,
    country,
    hasCoverSheet: coverText.trim() !== '',
    coverText,
    replyToFaxId: answeredFax?.id,
  };
}
