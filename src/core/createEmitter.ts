export interface Emitter<TEvent> {
  /** Returns the function that removes `listener`. */
  addListener(listener: (event: TEvent) => void): () => void;
  emitEvent(event: TEvent): void;
}

export function createEmitter<TEvent = void>(): Emitter<TEvent> {
  const listeners = new Set<(event: TEvent) => void>();

  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    emitEvent(event) {
      for (const listener of [...listeners]) listener(event);
    },
  };
}
