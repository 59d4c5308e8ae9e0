import type { ContactsService } from '../../src/services';
import { createLargeAddressBook, SAMPLE_CONTACTS } from './addressBook';
import type { DeviceStore } from './deviceState';

const LIMITED_CONTACT_COUNT = 2;

export function createFakeContacts(store: DeviceStore): ContactsService {
  return {
    getPermission: async () => store.getState().contactsPermission,
    async requestPermission() {
      const { contactsPermission, contactsPromptAnswer } = store.getState();
      if (contactsPermission === 'undetermined') {
        store.setState({ contactsPermission: contactsPromptAnswer });
      }
      return store.getState().contactsPermission;
    },
    async listContacts() {
      const { contactsPermission, addressBook } = store.getState();
      if (contactsPermission === 'granted') {
        return addressBook === 'large' ? createLargeAddressBook() : SAMPLE_CONTACTS;
      }
      return contactsPermission === 'limited'
        ? SAMPLE_CONTACTS.slice(0, LIMITED_CONTACT_COUNT)
        : [];
    },
    openSettings: async () => store.setState({ lastOpenedPage: 'systemSettings' }),
  };
}
