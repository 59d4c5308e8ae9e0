export { SAMPLE_CONTACTS } from './addressBook';
export * from './createFakeServices';
export { DEVICE_STATE_KEY, type DeviceState } from './deviceState';
export {
  BILLING_MODES,
  type BillingMode,
  type DevSubscriptionApi,
  type SubscriptionChange,
} from './fakeBilling';
export { getSecureStorageKey } from './fakeSystem';
export { createMemoryHost } from './memoryHost';
