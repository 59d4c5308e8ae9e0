import { Platform } from 'react-native';
import type { LocalNotification, PushMessage, PushService } from '../../src/services';
import { createEmitter } from '../../src/services/emitter';
import type { DeviceStore } from './deviceState';

type NotificationText = Omit<LocalNotification, 'faxId'>;

const DEFAULT_TEXT: NotificationText = { title: 'New fax', body: 'A fax has arrived.' };

export interface PushControls {
  /** Delivers a new-fax push in the foreground, unless the device cannot receive one. */
  emitPushMessage(faxId: string, text?: NotificationText): void;
  /** Taps the notification of a fax. For a cold start, set `launchFaxId` and restart. */
  openNotification(faxId: string): void;
}

export function createFakePush(store: DeviceStore): { push: PushService; controls: PushControls } {
  const messages = createEmitter<PushMessage>();
  const opens = createEmitter<PushMessage>({ shouldRetain: true });

  function showNotification(notification: LocalNotification): void {
    const { pushPermission, notifications } = store.getState();
    if (pushPermission !== 'denied') {
      store.setState({ notifications: [...notifications, notification] });
    }
  }

  function emitPushMessage(faxId: string, text = DEFAULT_TEXT): void {
    if (store.getState().pushPermission === 'granted') {
      showNotification({ faxId, ...text });
      messages.emit({ faxId });
    }
  }

  function openNotification(faxId: string): void {
    const notifications = store.getState().notifications.filter(other => other.faxId !== faxId);
    store.setState({ notifications, launchFaxId: null });
    opens.emit({ faxId });
  }

  const { launchFaxId } = store.getState();
  if (launchFaxId !== null) {
    openNotification(launchFaxId);
  }

  const token = `fake-push-token-${Math.random().toString(36).slice(2)}`;
  const push: PushService = {
    async register() {
      const { pushPermission } = store.getState();
      return pushPermission === 'granted'
        ? { status: 'registered', token, platform: Platform.OS === 'android' ? 'android' : 'ios' }
        : { status: pushPermission };
    },
    onMessage: messages.subscribe,
    onOpen: opens.subscribe,
    showNotification,
  };
  return { push, controls: { emitPushMessage, openNotification } };
}
