import type { Unsubscribe } from './unsubscribe';

/** Incoming links: `faxroom://sign-in?token=…` and `faxroom://faxes/{id}`. Both are untrusted. */
export interface LinkService {
  /** Returns the link that launched the app, the same on every call, or null. */
  getInitialUrl(): Promise<string | null>;
  /** Reports links that arrive while the app runs. */
  onUrl(listener: (url: string) => void): Unsubscribe;
}
