export type EventEmitterStub<Payload> = {
  addListener(eventName: string, listener: (payload: Payload) => void): { remove(): void };
  emitEvent(payload: Payload): void;
  getListenerCount(): number;
};

export function createEventEmitterStub<Payload>(): EventEmitterStub<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitEvent: (payload) => listeners.forEach((listener) => listener(payload)),
    getListenerCount: () => listeners.size,
  };
}
