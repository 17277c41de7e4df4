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
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];

interface Scene {
  role?: keyof typeof IDENTIFIERS | 'anonymous';
  /** Goes from the app's first screen to the scene. */
  open?: (page: Page, t: TFunction) => Promise<unknown>;
  /** The path and query of the screen's main request. Adds the loading, error and offline states. */
  request?: RegExp;
  /** A response to `request` without content. Adds the empty state. */
  emptyResponse?: object;
  /** Handles every request to the server. */
  interceptResponse?: (route: Route) => Promise<void>;
}

/** Writes `fileName` for each size and theme, into directories named as in "zh-light-390". */
async function captureVariants(page: Page, locale: string, fileName: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(() => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))));
      await page.screenshot({ path: join(PROJECT_DIRECTORY, 'screenshots', `${locale}-${colorScheme}-${viewport.width}`, fileName) });
    }
  }
}

/** Captures each state of a screen, on the seeded county, into screenshots/. */
export function defineScene(name: string, { role = 'operator', open, request, emptyResponse, interceptResponse }: Scene) {
  const routeHandlers: Record<string, ((route: Route) => unknown) | undefined> = {
    filled: undefined,
    ...(request && { offline: undefined, loading: () => undefined, error: route => route.abort() }),
    ...(emptyResponse && { empty: route => route.fulfill({ json: emptyResponse }) }),
  };

  for (const [state, routeHandler] of Object.entries(routeHandlers)) {
    test(`${name} ${state}`, async ({ page, locale, previewUrl, serverUrl }) => {
      if (routeHandler || interceptResponse) {
        // Live updates would replace the scripted responses.
        await page.routeWebSocket(/\/realtime/, () => undefined);
      }
      if (interceptResponse) {
        await page.route(`${serverUrl}/**`, interceptResponse);
      }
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
      await captureVariants(page, locale, `${name}-${state}.png`);
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    });
  }
}
