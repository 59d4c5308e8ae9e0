import { PermissionsAndroid, Platform } from 'react-native';
import { Notifications, type Notification } from 'react-native-notifications';
import { createEmitter } from '../emitter';
import type { LocalNotification, PushMessage, PushRegistration, PushService } from '../push';

const FIRST_API_LEVEL_WITH_PERMISSION = 33;

function readMessage({ payload }: Notification): PushMessage | null {
  // Android nests a local notification's payload when its tap reaches a running activity.
  const faxId: unknown = (payload.pushNotification ?? payload).faxId;
  return typeof faxId === 'string' ? { faxId } : null;
}

function postNotification(content: Partial<LocalNotification>): void {
  // An ID from the end of the fax's UUID makes a second notification replace the first.
  const notificationId = parseInt(content.faxId?.slice(-7) ?? '', 16) || undefined;
  // The library types this parameter as its class, but sends the plain fields to the device.
  const notification = { ...content, isLocal: true } as unknown as Notification;
  Notifications.postLocalNotification(notification, notificationId);
}

/** On iOS this includes the permission prompt, so it has no timeout. */
function requestToken(): Promise<PushRegistration> {
  return new Promise(resolve => {
    const events = Notifications.events();
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    const subscriptions = [
      events.registerRemoteNotificationsRegistered(({ deviceToken }) =>
        settle({ status: 'registered', token: deviceToken, platform }),
      ),
      events.registerRemoteNotificationsRegistrationDenied(() => settle({ status: 'denied' })),
      events.registerRemoteNotificationsRegistrationFailed(() => settle({ status: 'unavailable' })),
    ];
    function settle(registration: PushRegistration): void {
      subscriptions.forEach(subscription => subscription.remove());
      resolve(registration);
    }
    Notifications.registerRemoteNotifications();
  });
}

/** Call once, at launch: the service listens to the library for the life of the app. */
export function createPush(): PushService {
  const messages = createEmitter<PushMessage>();
  const opens = createEmitter<PushMessage>({ shouldRetain: true });
  let hasPrompted = false;

  /** Android would repeat a refused prompt on each return to the foreground. */
  async function requestAndroidPermission(): Promise<boolean> {
    if (!hasPrompted && Number(Platform.Version) >= FIRST_API_LEVEL_WITH_PERMISSION) {
      hasPrompted = true;
      await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    }
    return Notifications.isRegisteredForRemoteNotifications();
  }

  function handleOpen(notification: Notification | undefined): void {
    const message = notification && readMessage(notification);
    if (message) {
      opens.emit(message);
    }
  }

  Notifications.events().registerNotificationReceivedForeground((notification, complete) => {
    complete({ alert: true, sound: true, badge: false });
    const { payload } = notification;
    // iOS passes the app's own notifications through this handler too.
    if (payload.isLocal) {
      return;
    }
    const message = readMessage(notification);
    // Android displays no push that arrives in the foreground.
    if (Platform.OS === 'android') {
      postNotification({
        ...message,
        title: payload['gcm.notification.title'] ?? payload.title,
        body: payload['gcm.notification.body'] ?? payload.body,
      });
    }
    if (message) {
      messages.emit(message);
    }
  });
  Notifications.events().registerNotificationOpened((notification, complete) => {
    handleOpen(notification);
    complete();
  });
  Notifications.getInitialNotification().then(handleOpen);

  return {
    async register() {
      if (Platform.OS === 'android' && !(await requestAndroidPermission())) {
        return { status: 'denied' };
      }
      return requestToken();
    },
    onMessage: messages.subscribe,
    onOpen: opens.subscribe,
    showNotification: postNotification,
  };
}
