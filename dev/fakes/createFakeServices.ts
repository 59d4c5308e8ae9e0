import { Platform } from 'react-native';
import type { Services } from '../../src/services';
import { createBrowserHost } from './browserHost';
import { createDeviceStore, type DeviceStore } from './deviceState';
import {
  createFakeBilling,
  createMemorySubscriptionApi,
  type BillingControls,
  type DevSubscriptionApi,
} from './fakeBilling';
import { createFakeContacts } from './fakeContacts';
import { createFakeFiles } from './fakeFiles';
import { createFakePickers } from './fakePickers';
import { createFakePush, type PushControls } from './fakePush';
import {
  createFakeBiometrics,
  createFakeConnectivity,
  createFakeLinks,
  createFakeSecureStorage,
  createFakeSharing,
  createFakeTelephony,
  type LinkControls,
} from './fakeSystem';
import type { Host } from './host';
import { createMemoryHost } from './memoryHost';

/** What the dev panel and tests use to set and observe the fakes. */
export type FakeControls = DeviceStore & BillingControls & PushControls & LinkControls;

export interface FakeServicesOptions {
  apiUrl?: string;
  subscriptionApi?: DevSubscriptionApi;
  /** Passing the same host twice stands for an app restart. */
  host?: Host;
}

export function createFakeServices({
  apiUrl = 'http://127.0.0.1:8080',
  subscriptionApi = createMemorySubscriptionApi(),
  host = Platform.OS === 'web' ? createBrowserHost() : createMemoryHost(),
}: FakeServicesOptions = {}): { services: Services; controls: FakeControls } {
  const store = createDeviceStore(host.storage);
  host.onConnectivityChange(isOnline => store.setState({ isOnline }));

  const pickedFiles = new Map<string, File>();
  const files = createFakeFiles(host, store, pickedFiles);
  const { billing, controls: billingControls } = createFakeBilling(store, subscriptionApi);
  const { push, controls: pushControls } = createFakePush(store);
  const { links, controls: linkControls } = createFakeLinks(store);

  return {
    services: {
      apiUrl,
      billing,
      biometrics: createFakeBiometrics(store),
      connectivity: createFakeConnectivity(store),
      contacts: createFakeContacts(store),
      files,
      links,
      pickers: createFakePickers(host, store, pickedFiles),
      push,
      secureStorage: createFakeSecureStorage(host.storage),
      sharing: createFakeSharing(store, files),
      telephony: createFakeTelephony(store),
      WebView: host.WebView,
    },
    controls: { ...store, ...billingControls, ...pushControls, ...linkControls },
  };
}
