import { createFakeServices } from '../../dev/fakes';
import { secureStorage as nativeSecureStorage } from './native/secureStorage';
import { SECURE_KEYS } from './secureStorage';

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async ({ service }) => items.get(service) ?? false,
    setGenericPassword: async (username, password, { service }) =>
      items.set(service, { username, password }),
    resetGenericPassword: async ({ service }) => items.delete(service),
  };
});

describe.each([
  ['native', nativeSecureStorage],
  ['fake', createFakeServices().services.secureStorage],
])('%s SecureStorageService', (_, storage) => {
  const getValues = () => Promise.all(SECURE_KEYS.map(storage.getItem));

  beforeEach(() => Promise.all(SECURE_KEYS.map(key => storage.setItem(key, `${key} value`))));

  test('keeps a separate value for each key', async () => {
    expect(await getValues()).toEqual(SECURE_KEYS.map(key => `${key} value`));
  });

  test('removes only the given key', async () => {
    await storage.removeItem('credentials');

    expect(await getValues()).toEqual(['sessionToken value', null, 'signature value']);
  });

  test('clears every key', async () => {
    await storage.clear();

    expect(await getValues()).toEqual(SECURE_KEYS.map(() => null));
  });
});
