import type { Addressee } from '../components/contacts/placeholderValues';

const MAX_NAME_LENGTH = 200;

/** Returns the addressee's names within the API's length limit. */
export function toRecipientNames({ name, organisation }: Addressee): {
  recipientName: string;
  recipientOrganisation: string;
} {
  return {
    recipientName: name.slice(0, MAX_NAME_LENGTH),
    recipientOrganisation: organisation.slice(0, MAX_NAME_LENGTH),
  };
}
