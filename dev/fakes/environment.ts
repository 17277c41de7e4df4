import type { KeyValueStorage, PlatformAdapters } from '../../src/domain/platform';

/** What the fakes need from their host, the browser or Jest. */
export interface FakeEnvironment {
  /** Defaults to the host's WebSocket. */
  createWebSocket?: PlatformAdapters['createWebSocket'];
  fetch: PlatformAdapters['fetch'];
  languageTag: string;
  storage: KeyValueStorage;
}
