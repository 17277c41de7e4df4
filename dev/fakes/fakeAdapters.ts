import { version } from '../../package.json';
import type { KeyValueStorage, PlatformAdapters } from '../../src/domain/platform';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakeTokenStorage } from './storage';

/** Lets the dev panel and the tests act as the phone's surroundings. */
export interface FakeControls {
  network: FakeNetwork;
}

export interface FakeEnvironment {
  fetch: PlatformAdapters['fetch'];
  languageTag: string;
  storage: KeyValueStorage;
}

export function createFakeAdapters(environment: FakeEnvironment): {
  adapters: PlatformAdapters;
  controls: FakeControls;
} {
  const network = createFakeNetwork(environment.fetch);
  return {
    adapters: {
      connectivity: network,
      deviceInfo: { getAppVersion: () => version, getLanguageTag: () => environment.languageTag },
      fetch: network.fetch,
      keyValueStorage: environment.storage,
      tokenStorage: createFakeTokenStorage(environment.storage),
    },
    controls: {
      network,
    },
  };
}
