/** With `limited`, the list holds only the contacts that the user chose to share. */
export type ContactsPermission = 'granted' | 'limited' | 'denied' | 'undetermined';

export interface ContactNumber {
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

export interface ContactsService {
  /** Never prompts. */
  getPermission(): Promise<ContactsPermission>;
  /** Prompts only while the permission is undetermined. */
  requestPermission(): Promise<ContactsPermission>;
  /** Lists the contacts that have a number; none without permission. Never prompts. */
  listContacts(): Promise<Contact[]>;
  /** Opens this app's page in the system settings, which also covers camera and notifications. */
  openSettings(): Promise<void>;
}
