import { join } from 'node:path';

import type { Page, Route } from '@playwright/test';
import type { TFunction } from 'i18next';

import { PROJECT_DIRECTORY } from '../../scripts/prerequisites';
import { i18n } from '../../src/presentation/i18n';
import { Caller } from '../support/api';
import { openApp, setPhoneConnected } from '../support/app';
import { testWithServers as test } from '../support/servers';

const IDENTIFIERS = { operator: 'operator1@example.com', admin: 'admin@example.com' };
// Longer than the opening animation of a sheet.
const ANIMATION_DURATION_MS = 700;

interface Scene {
  role?: keyof typeof IDENTIFIERS | 'anonymous';
  /** Goes from the app's first screen to the scene. */
  open?: (page: Page, t: TFunction) => Promise<unknown>;
  /** The path and query of the screen's main request. Adds the loading, error and offline states. */
  request?: RegExp;
  /** A response to `request` without content. Adds the empty state. */
  emptyResponse?: object;
}

/** Captures each state of a screen, on the seeded county, into screenshots/. */
export function defineScene(name: string, { role = 'operator', open, request, emptyResponse }: Scene) {
  const routeHandlers: Record<string, ((route: Route) => unknown) | undefined> = {
    filled: undefined,
    ...(request && { offline: undefined, loading: () => undefined, error: route => route.abort() }),
    ...(emptyResponse && { empty: route => route.fulfill({ json: emptyResponse }) }),
  };

  for (const [state, routeHandler] of Object.entries(routeHandlers)) {
    test(`${name} ${state}`, async ({ page, locale, previewUrl, serverUrl }, testInfo) => {
      if (routeHandler) {
        await page.route(url => url.origin === serverUrl && request.test(url.pathname + url.search), routeHandler);
      }
      let caller;
      if (role !== 'anonymous') {
        const { token, user } = await new Caller(serverUrl).fetchJson('POST', '/dev/sessions', { identifier: IDENTIFIERS[role] });
        caller = new Caller(serverUrl, token, user);
      }
      await openApp(page, previewUrl, caller);
      await page.getByRole('heading').first().waitFor();
      await open?.(page, i18n.getFixedT(locale));
      if (state !== 'loading') {
        await page.getByRole('progressbar', { name: i18n.getFixedT(locale)('common.loading') }).first().waitFor({ state: 'hidden' });
      }
      if (state === 'offline') {
        await setPhoneConnected(page, false);
      }
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: join(PROJECT_DIRECTORY, 'screenshots', testInfo.project.name, `${name}-${state}.png`) });
    });
  }
}
