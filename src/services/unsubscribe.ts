/** Removes the listener that a service's `on…` method added. */
export type Unsubscribe = () => void;
