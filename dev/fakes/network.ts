import type { Connectivity, PlatformAdapters } from '../../src/domain/platform';

/** A network that can be switched off. */
export interface FakeNetwork extends Connectivity {
  fetch: PlatformAdapters['fetch'];
  isConnected(): boolean;
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(connectedFetch: PlatformAdapters['fetch']): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    fetch: (request, init) =>
      isConnected ? connectedFetch(request, init) : Promise.reject(new TypeError('Network request failed')),
    isConnected: () => isConnected,
    setConnected(value) {
      isConnected = value;
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
  };
}
