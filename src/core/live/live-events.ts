import type { LiveEvent } from '../api';

type EventType = LiveEvent['type'];
type EventListener<Type extends EventType> = (event: Extract<LiveEvent, { type: Type }>) => void;

const listeners = new Set<(event: LiveEvent) => void>();

export function emitLiveEvent(event: LiveEvent): void {
  listeners.forEach((listener) => listener(event));
}

/** For events that carry values, such as positions. Returns the function that unsubscribes. */
export function subscribeToLiveEvent<Type extends EventType>(
  type: Type,
  listener: EventListener<Type>,
): () => void {
  const filteredListener = (event: LiveEvent) => {
    if (event.type === type) {
      listener(event as Extract<LiveEvent, { type: Type }>);
    }
  };
  listeners.add(filteredListener);
  return () => listeners.delete(filteredListener);
}
