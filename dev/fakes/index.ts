export * from './createFakeServices';
export { DEVICE_STATE_KEY, type DeviceState } from './deviceState';
export type { DevSubscriptionApi } from './fakeBilling';
export { getSecureStorageKey } from './fakeSystem';
export { createMemoryHost } from './memoryHost';
