import type {
  AuthenticationResult,
  ContactsPermission,
  LocalNotification,
  StoredFile,
  Unsubscribe,
} from '../../src/services';
import { createEmitter } from '../../src/services/emitter';

/** The fakes' switches, then what they recorded. */
export interface DeviceState {
  isOnline: boolean;
  contactsPermission: ContactsPermission;
  /** What the user answers when an undetermined permission is requested. */
  contactsPromptAnswer: Exclude<ContactsPermission, 'undetermined'>;
  /** `large` has 5,000 contacts, the sample ones among them. */
  addressBook: 'sample' | 'large';
  biometricsResult: AuthenticationResult;
  pushPermission: 'granted' | 'denied' | 'unavailable';
  billingFault: 'none' | 'failing' | 'slow';
  canPurchase: boolean;
  camera: 'available' | 'denied' | 'unavailable';
  hasTelephony: boolean;
  /** The link that launches the app at its next start. */
  launchUrl: string | null;
  /** The fax whose notification launches the app at its next start. */
  launchFaxId: string | null;

  authenticationCount: number;
  lastDialledNumber: string | null;
  lastComposedMessage: { phoneNumber: string; body: string } | null;
  lastSharedFile: (StoredFile & { dataUri: string }) | null;
  lastOpenedPage: 'systemSettings' | 'storeSubscriptions' | null;
  /** Displayed and not yet opened, oldest first. */
  notifications: LocalNotification[];
}

const DEFAULT_STATE: DeviceState = {
  isOnline: true,
  contactsPermission: 'granted',
  contactsPromptAnswer: 'granted',
  addressBook: 'sample',
  biometricsResult: 'success',
  pushPermission: 'granted',
  billingFault: 'none',
  canPurchase: true,
  camera: 'available',
  hasTelephony: true,
  launchUrl: null,
  launchFaxId: null,
  authenticationCount: 0,
  lastDialledNumber: null,
  lastComposedMessage: null,
  lastSharedFile: null,
  lastOpenedPage: null,
  notifications: [],
};

/** Holds a JSON `Partial<DeviceState>`, which a test may write before the page loads. */
export const DEVICE_STATE_KEY = 'fakeDevice.state';

export type KeyValueStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

/** `getState` and `subscribe` fit `useSyncExternalStore`. */
export interface DeviceStore {
  getState(): DeviceState;
  setState(changes: Partial<DeviceState>): void;
  subscribe(listener: (state: DeviceState) => void): Unsubscribe;
}

export function createDeviceStore(storage: KeyValueStorage): DeviceStore {
  const emitter = createEmitter<DeviceState>();
  let state: DeviceState = {
    ...DEFAULT_STATE,
    ...JSON.parse(storage.getItem(DEVICE_STATE_KEY) ?? '{}'),
  };

  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      // A shared file can exceed the quota of localStorage.
      storage.setItem(DEVICE_STATE_KEY, JSON.stringify({ ...state, lastSharedFile: null }));
      emitter.emit(state);
    },
    subscribe: emitter.subscribe,
  };
}

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
  };
}
