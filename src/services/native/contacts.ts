import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Contacts, { type Contact as LibraryContact } from 'react-native-contacts';
import type { Contact } from '../../utils/contactIndex';
import type { ContactsPermission, ContactsService } from '../contacts';

const IOS_PERMISSIONS = {
  authorized: 'granted',
  limited: 'limited',
  denied: 'denied',
  undefined: 'undetermined',
} as const;

// Android reports "never asked" and "refused" alike, so the app records that it asked.
const HAS_PROMPTED_KEY = 'contacts.hasPrompted';

async function getPermission(): Promise<ContactsPermission> {
  if (Platform.OS === 'ios') {
    return IOS_PERMISSIONS[await Contacts.checkPermission()];
  }
  if (await PermissionsAndroid.check('android.permission.READ_CONTACTS')) {
    return 'granted';
  }
  return (await AsyncStorage.getItem(HAS_PROMPTED_KEY)) === null ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<ContactsPermission> {
  const permission = await getPermission();
  if (permission !== 'undetermined') {
    return permission;
  }
  if (Platform.OS === 'ios') {
    return IOS_PERMISSIONS[await Contacts.requestPermission()];
  }
  // On Android the library's own request never resolves after a prompt.
  await PermissionsAndroid.request('android.permission.READ_CONTACTS');
  await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
  return getPermission();
}

function convertContact(contact: LibraryContact): Contact {
  // Only Android supplies displayName, and fills it with the organisation when there is no name.
  const name =
    contact.displayName || [contact.givenName, contact.familyName].filter(Boolean).join(' ');
  const organisation = contact.company ?? '';
  return {
    id: contact.recordID,
    name: name === organisation ? '' : name,
    organisation,
    numbers: contact.phoneNumbers.map(({ label, number }) => ({
      label: label.toLowerCase(),
      number,
    })),
  };
}

export const contacts: ContactsService = {
  getPermission,
  requestPermission,
  async listContacts() {
    // Without the permission, the library crashes the app on Android and prompts on iOS.
    const permission = await getPermission();
    if (permission !== 'granted' && permission !== 'limited') {
      return [];
    }
    const libraryContacts = await Contacts.getAllWithoutPhotos();
    return libraryContacts.map(convertContact).filter(contact => contact.numbers.length > 0);
  },
  openSettings: () => Linking.openSettings(),
};
