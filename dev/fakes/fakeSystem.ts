import {
  SECURE_KEYS,
  type BiometricsService,
  type ConnectivityService,
  type FileService,
  type LinkService,
  type SecureKey,
  type SecureStorageService,
  type SharingService,
  type TelephonyService,
} from '../../src/services';
import { createEmitter } from '../../src/services/emitter';
import type { DeviceStore, KeyValueStorage } from './deviceState';

export function createFakeBiometrics(store: DeviceStore): BiometricsService {
  return {
    async authenticate() {
      store.setState({ authenticationCount: store.getState().authenticationCount + 1 });
      return store.getState().biometricsResult;
    },
  };
}

/** A test signs in by writing a token under `getSecureStorageKey('sessionToken')`. */
export function getSecureStorageKey(key: SecureKey): string {
  return `fakeDevice.secure.${key}`;
}

export function createFakeSecureStorage(storage: KeyValueStorage): SecureStorageService {
  return {
    getItem: async key => storage.getItem(getSecureStorageKey(key)),
    async setItem(key, value) {
      storage.setItem(getSecureStorageKey(key), value);
    },
    async removeItem(key) {
      storage.removeItem(getSecureStorageKey(key));
    },
    clear: async () => SECURE_KEYS.forEach(key => storage.removeItem(getSecureStorageKey(key))),
  };
}

export function createFakeConnectivity(store: DeviceStore): ConnectivityService {
  return {
    onChange(listener) {
      let reportedIsOnline = store.getState().isOnline;
      listener(reportedIsOnline);
      return store.subscribe(({ isOnline }) => {
        if (isOnline !== reportedIsOnline) {
          reportedIsOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}

export function createFakeTelephony(store: DeviceStore): TelephonyService {
  function recordIfSupported(changes: Parameters<DeviceStore['setState']>[0]): boolean {
    const { hasTelephony } = store.getState();
    if (hasTelephony) {
      store.setState(changes);
    }
    return hasTelephony;
  }

  return {
    openDialler: async phoneNumber => recordIfSupported({ lastDialledNumber: phoneNumber }),
    openMessageComposer: async (phoneNumber, body) =>
      recordIfSupported({ lastComposedMessage: { phoneNumber, body } }),
  };
}

export function createFakeSharing(store: DeviceStore, files: FileService): SharingService {
  return {
    async shareFile(file) {
      const dataUri = await files.readDataUri(file.path, file.mimeType);
      store.setState({ lastSharedFile: { ...file, dataUri } });
      return true;
    },
  };
}

export interface LinkControls {
  /** Opens a link in the running app. For a cold start, set `launchUrl` and restart. */
  openLink(url: string): void;
}

export function createFakeLinks(store: DeviceStore): {
  links: LinkService;
  controls: LinkControls;
} {
  const urls = createEmitter<string>();
  const { launchUrl } = store.getState();
  store.setState({ launchUrl: null });

  return {
    links: { getInitialUrl: async () => launchUrl, onUrl: urls.subscribe },
    controls: { openLink: urls.emit },
  };
}
