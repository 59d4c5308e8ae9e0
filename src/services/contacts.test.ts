import AsyncStorage from '@react-native-async-storage/async-storage';
import { PermissionsAndroid, Platform } from 'react-native';
import Contacts from 'react-native-contacts';
import { createFakeServices } from '../../dev/fakes';
import { contacts as nativeContacts } from './native/contacts';

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
}));
jest.mock('react-native-contacts', () => ({
  checkPermission: jest.fn(),
  requestPermission: jest.fn(),
  getAllWithoutPhotos: jest.fn(),
}));

const LIBRARY_CONTACT = {
  recordID: '7',
  givenName: 'Imani',
  familyName: 'Okafor',
  company: 'Harbor Family Clinic',
  phoneNumbers: [{ label: 'Work Fax', number: '(415) 555-0142' }],
};

function setUpIos(answer) {
  jest.replaceProperty(Platform, 'OS', 'ios');
  let status = 'undefined';
  Contacts.checkPermission.mockImplementation(async () => status);
  Contacts.requestPermission.mockImplementation(async () => {
    status = answer === 'granted' ? 'authorized' : answer;
    return status;
  });
  return nativeContacts;
}

function setUpAndroid(answer) {
  jest.replaceProperty(Platform, 'OS', 'android');
  const storedValues = new Map();
  AsyncStorage.getItem.mockImplementation(async key => storedValues.get(key) ?? null);
  AsyncStorage.setItem.mockImplementation(async (key, value) => storedValues.set(key, value));
  const check = jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  jest.spyOn(PermissionsAndroid, 'request').mockImplementation(async () => {
    check.mockResolvedValue(answer === 'granted');
    return answer;
  });
  return nativeContacts;
}

function setUpFake(contactsPromptAnswer) {
  const { services, controls } = createFakeServices();
  controls.setState({ contactsPermission: 'undetermined', contactsPromptAnswer });
  return services.contacts;
}

beforeEach(() => {
  Contacts.getAllWithoutPhotos.mockReset().mockResolvedValue([LIBRARY_CONTACT]);
});

describe.each([
  ['iOS', setUpIos, ['granted', 'limited']],
  ['Android', setUpAndroid, ['granted']],
  ['fake', setUpFake, ['granted', 'limited']],
])('%s ContactsService', (_, setUp, readablePermissions) => {
  test('does not prompt for the status or the list', async () => {
    const contacts = setUp('granted');

    expect(await contacts.listContacts()).toEqual([]);
    expect(await contacts.getPermission()).toBe('undetermined');
  });

  test.each([...readablePermissions, 'denied'])('keeps the answer %s', async expected => {
    const contacts = setUp(expected);

    expect(await contacts.requestPermission()).toBe(expected);
    expect(await contacts.getPermission()).toBe(expected);
  });

  test.each(readablePermissions)('lists contacts when %s', async permission => {
    const contacts = setUp(permission);
    await contacts.requestPermission();

    const [actual] = await contacts.listContacts();

    expect(actual).toMatchObject({ name: 'Imani Okafor', organisation: 'Harbor Family Clinic' });
    expect(actual.numbers[0].label).toBe('work fax');
  });

  test('does not read the address book when denied', async () => {
    const contacts = setUp('denied');
    await contacts.requestPermission();

    expect(await contacts.listContacts()).toEqual([]);
    expect(Contacts.getAllWithoutPhotos).not.toHaveBeenCalled();
  });
});

describe('native ContactsService', () => {
  async function listLibraryContact(changes) {
    Contacts.getAllWithoutPhotos.mockResolvedValue([{ ...LIBRARY_CONTACT, ...changes }]);
    await setUpAndroid('granted').requestPermission();
    return nativeContacts.listContacts();
  }

  test('omits a contact that has no number', async () => {
    expect(await listLibraryContact({ phoneNumbers: [] })).toEqual([]);
  });

  test('does not repeat the organisation as the name', async () => {
    const actual = await listLibraryContact({ displayName: LIBRARY_CONTACT.company });

    expect(actual).toMatchObject([{ name: '' }]);
  });

  test('converts a null company to an empty organisation', async () => {
    expect(await listLibraryContact({ company: null })).toMatchObject([{ organisation: '' }]);
  });
});
