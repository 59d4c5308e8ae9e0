import type { Unsubscribe } from './unsubscribe';

export interface ConnectivityService {
  /** Calls `listener` with the current state as soon as it is known, then on each change. */
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
