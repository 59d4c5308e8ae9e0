import type { Unsubscribe } from './unsubscribe';

export interface Emitter<Event> {
  emit(event: Event): void;
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

/** With `shouldRetain`, the last event emitted with no listener goes to the next listener. */
export function createEmitter<Event>({ shouldRetain = false } = {}): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  let retainedEvents: Event[] = [];

  return {
    emit(event) {
      if (shouldRetain && listeners.size === 0) {
        retainedEvents = [event];
      }
      [...listeners].forEach(listener => listener(event));
    },
    subscribe(listener) {
      listeners.add(listener);
      retainedEvents.splice(0).forEach(event => listener(event));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
