import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { createFakeServices, createMemoryHost } from '../../dev/fakes';

// The library's JavaScript runs for real, against a stand-in for its native modules.
const bridge = {
  getInitialNotification: jest.fn(),
  isRegisteredForRemoteNotifications: jest.fn(),
  requestPermissions: jest.fn(),
  refreshToken: jest.fn(),
  postLocalNotification: jest.fn(),
  finishPresentingNotification: jest.fn(),
  finishHandlingAction: jest.fn(),
};
NativeModules.RNBridgeModule = bridge;
NativeModules.RNEventEmitter = { addListener() {}, removeListeners() {} };
const { createPush } = require('./native/push');

const FAX_ID = '0b9e6f0c-5d1a-4c53-9a52-7f3c1e20a4d7';
const LOCAL_NOTIFICATION = { faxId: FAX_ID, title: 'New fax', body: '3 pages' };
const REGISTRATION_EVENTS = {
  granted: 'remoteNotificationsRegistered',
  denied: 'remoteNotificationsRegistrationDenied',
  unavailable: 'remoteNotificationsRegistrationFailed',
};

async function setUpNative(os, { permission = 'granted', launchFaxId = null } = {}) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(permission);
  const emitRegistration = () =>
    DeviceEventEmitter.emit(REGISTRATION_EVENTS[permission], { deviceToken: 'token' });
  bridge.requestPermissions.mockImplementation(emitRegistration);
  bridge.refreshToken.mockImplementation(emitRegistration);
  bridge.isRegisteredForRemoteNotifications.mockResolvedValue(permission !== 'denied');
  bridge.getInitialNotification.mockResolvedValue(launchFaxId && { faxId: launchFaxId });
  const push = createPush();
  await new Promise(setImmediate);
  return {
    push,
    emitPushMessage: faxId =>
      DeviceEventEmitter.emit('notificationReceived', {
        faxId,
        'gcm.notification.title': 'New fax',
      }),
    openNotification: faxId =>
      DeviceEventEmitter.emit('notificationOpened', { notification: { faxId } }),
  };
}

async function setUpFake({ permission = 'granted', launchFaxId = null } = {}) {
  const host = createMemoryHost();
  createFakeServices({ host }).controls.setState({ pushPermission: permission, launchFaxId });
  const { services, controls } = createFakeServices({ host });
  return { push: services.push, ...controls };
}

afterEach(() => {
  jest.clearAllMocks();
  DeviceEventEmitter.removeAllListeners();
});

describe.each([
  ['iOS', options => setUpNative('ios', options)],
  ['Android', options => setUpNative('android', options)],
  ['fake', setUpFake],
])('%s PushService', (_, setUp) => {
  const listener = jest.fn();

  test('registers with a token and the platform', async () => {
    const { push } = await setUp();

    const expected = { status: 'registered', token: expect.any(String), platform: Platform.OS };
    expect(await push.register()).toEqual(expected);
  });

  test.each(['denied', 'unavailable'])('reports a registration that is %s', async permission => {
    const { push } = await setUp({ permission });

    expect(await push.register()).toEqual({ status: permission });
  });

  test('reports foreground messages until unsubscribed', async () => {
    const { push, emitPushMessage } = await setUp();
    const unsubscribe = push.onMessage(listener);

    emitPushMessage(FAX_ID);
    unsubscribe();
    emitPushMessage(FAX_ID);

    expect(listener.mock.calls).toEqual([[{ faxId: FAX_ID }]]);
  });

  test('reports a tap', async () => {
    const { push, openNotification } = await setUp();
    push.onOpen(listener);

    openNotification(FAX_ID);

    expect(listener.mock.calls).toEqual([[{ faxId: FAX_ID }]]);
  });

  test('reports the tap of a cold start once', async () => {
    const { push } = await setUp({ launchFaxId: FAX_ID });

    push.onOpen(listener)();
    push.onOpen(listener);

    expect(listener.mock.calls).toEqual([[{ faxId: FAX_ID }]]);
  });
});

describe('native PushService', () => {
  const listener = jest.fn();

  test('does not repeat a refused prompt on Android', async () => {
    const { push } = await setUpNative('android', { permission: 'denied' });

    await push.register();
    await push.register();

    expect(PermissionsAndroid.request).toHaveBeenCalledTimes(1);
  });

  test('displays a foreground push on Android', async () => {
    (await setUpNative('android')).emitPushMessage(FAX_ID);

    expect(bridge.postLocalNotification.mock.calls).toMatchObject([
      [{ faxId: FAX_ID, title: 'New fax' }, expect.any(Number)],
    ]);
  });

  test('presents a local notification on iOS without reporting a message', async () => {
    const { push } = await setUpNative('ios');
    push.onMessage(listener);

    push.showNotification(LOCAL_NOTIFICATION);
    DeviceEventEmitter.emit('notificationReceived', bridge.postLocalNotification.mock.lastCall[0]);

    expect(bridge.finishPresentingNotification.mock.lastCall[1]).toMatchObject({ alert: true });
    expect(listener).not.toHaveBeenCalled();
  });

  test('gives two notifications of one fax the same ID', async () => {
    const { push } = await setUpNative('android');

    push.showNotification(LOCAL_NOTIFICATION);
    push.showNotification(LOCAL_NOTIFICATION);

    const [[, firstId], [, secondId]] = bridge.postLocalNotification.mock.calls;
    expect(secondId).toBe(firstId);
  });

  test('reads the nested payload of a tap on Android', async () => {
    (await setUpNative('android')).push.onOpen(listener);

    const notification = { pushNotification: { faxId: FAX_ID } };
    DeviceEventEmitter.emit('notificationOpened', { notification });

    expect(listener).toHaveBeenCalledWith({ faxId: FAX_ID });
  });

  test('ignores a tap that names no fax', async () => {
    const { push, openNotification } = await setUpNative('ios');
    push.onOpen(listener);

    openNotification(undefined);

    expect(listener).not.toHaveBeenCalled();
  });
});
