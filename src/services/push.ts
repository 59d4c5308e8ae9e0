import type { Unsubscribe } from './unsubscribe';

/** With `unavailable` the device has no push token, but `showNotification` still works. */
export type PushRegistration =
  | { status: 'registered'; token: string; platform: 'ios' | 'android' }
  | { status: 'denied' | 'unavailable' };

export interface PushMessage {
  faxId: string;
}

export interface LocalNotification extends PushMessage {
  title: string;
  body: string;
}

export interface PushService {
  /** Prompts for permission the first time. Call it on each launch, because tokens change. */
  register(): Promise<PushRegistration>;
  /** Reports a push that arrives in the foreground. The service also displays it. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Reports a tap. One made with no listener, as on a cold start, goes to the next listener. */
  onOpen(listener: (message: PushMessage) => void): Unsubscribe;
  /** Displays a notification from the app itself, for a server that has no push gateway. */
  showNotification(notification: LocalNotification): void;
}
