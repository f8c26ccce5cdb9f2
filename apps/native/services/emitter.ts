export type Subscribe<Event = void> = (listener: (event: Event) => void) => () => void;

export function createEmitter<Event = void>(): {
  subscribe: Subscribe<Event>;
  emit: (event: Event) => void;
} {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event) => listeners.forEach((listener) => listener(event)),
  };
}

/** Returns one function that calls each of `unsubscribeFunctions`. */
export function combineSubscriptions(unsubscribeFunctions: readonly (() => void)[]): () => void {
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
