import { expect } from '@playwright/test';

import { Caller, createStation, createUser } from './api';
import { openApp } from './app';
import { testWithServers } from './servers';

interface Fixtures {
  admin: Caller;
  operator: Caller;
  /** A pump room assigned to `operator`. */
  station: Awaited<ReturnType<typeof createStation>>;
  startApp: (caller?: Caller) => Promise<void>;
  emptyDatabase: void;
}

export const test = testWithServers.extend<Fixtures>({
  emptyDatabase: [
    async ({ serverUrl }, use) => {
      await new Caller(serverUrl).fetchJson('POST', '/dev/reset');
      await use();
    },
    { auto: true },
  ],
  admin: async ({ serverUrl }, use) => {
    await use(await createUser(serverUrl, { name: 'Chen Jing', role: 'admin', email: 'admin@example.com' }));
  },
  operator: async ({ serverUrl }, use) => {
    await use(
      await createUser(serverUrl, { name: 'Li Wei', role: 'operator', email: 'operator@example.com' }),
    );
  },
  station: async ({ admin, operator }, use) => {
    await use(await createStation(admin, [operator]));
  },
  startApp: async ({ page, previewUrl }, use) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await use(caller => openApp(page, previewUrl, caller));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
