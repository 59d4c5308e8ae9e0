import type { Contact } from '../utils/contactIndex';

/** With `limited`, the list holds only the contacts that the user chose to share. */
export type ContactsPermission = 'granted' | 'limited' | 'denied' | 'undetermined';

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
