import { version } from '../../package.json';
import type { PlatformAdapters } from '../../src/domain/platform';
import type { FakeEnvironment } from './environment';
import { createFakeFileAdapters, type FakeFileControls } from './files';
import { createFakeLocationAdapters, type FakeLocationControls } from './location';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakeNotificationAdapters, type FakeNotificationControls } from './notifications';
import { createFakeTokenStorage } from './storage';

/** Lets the dev panel and the tests act as the phone's surroundings. */
export interface FakeControls {
  files: FakeFileControls;
  location: FakeLocationControls;
  notifications: FakeNotificationControls;
  network: FakeNetwork;
}

export function createFakeAdapters(environment: FakeEnvironment): {
  adapters: PlatformAdapters;
  controls: FakeControls;
} {
  const network = createFakeNetwork(environment.fetch);
  const files = createFakeFileAdapters(environment, network);
  const location = createFakeLocationAdapters(environment.storage);
  const notifications = createFakeNotificationAdapters(environment);
  return {
    adapters: {
      ...files.adapters,
      ...location.adapters,
      ...notifications.adapters,
      connectivity: network,
      deviceInfo: { getAppVersion: () => version, getLanguageTag: () => environment.languageTag },
      fetch: network.fetch,
      keyValueStorage: environment.storage,
      tokenStorage: createFakeTokenStorage(environment.storage),
    },
    controls: {
      files: files.controls,
      location: location.controls,
      notifications: notifications.controls,
      network,
    },
  };
}
