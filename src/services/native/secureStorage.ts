import * as Keychain from 'react-native-keychain';
import { SECURE_KEYS, type SecureKey, type SecureStorageService } from '../secureStorage';

function getServiceName(key: SecureKey): string {
  return `com.faxroom.app.${key}`;
}

async function removeItem(key: SecureKey): Promise<void> {
  await Keychain.resetGenericPassword({ service: getServiceName(key) });
}

export const secureStorage: SecureStorageService = {
  async getItem(key) {
    const item = await Keychain.getGenericPassword({ service: getServiceName(key) });
    return item === false ? null : item.password;
  },
  async setItem(key, value) {
    await Keychain.setGenericPassword(key, value, {
      service: getServiceName(key),
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  removeItem,
  async clear() {
    await Promise.all(SECURE_KEYS.map(removeItem));
  },
};
