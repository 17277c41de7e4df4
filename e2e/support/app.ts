import type { Page } from '@playwright/test';

import type { Caller } from './api';

/** Opens the app, with the session of `caller` already stored on the phone if one is given. */
export async function openApp(page: Page, previewUrl: string, caller?: Caller) {
  if (caller) {
    await page.addInitScript(
      ({ token, user }) => {
        // Only the first load signs in, so that a reload acts as a restart of the app.
        if (!sessionStorage.getItem('isInitialized')) {
          sessionStorage.setItem('isInitialized', 'true');
          localStorage.setItem('token', token);
          localStorage.setItem('user', JSON.stringify(user));
        }
      },
      { token: caller.token, user: caller.user },
    );
  }
  await page.goto(previewUrl);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens below the current one stay in the document, so only visible matches count. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getTab(page: Page, label: string) {
  return page.getByRole('tab', { name: new RegExp(`^${label}(, \\d+\\+?)?$`) });
}

export async function setPhoneConnected(page: Page, isConnected: boolean) {
  await page.evaluate(value => window.fakeControls.network.setConnected(value), isConnected);
}

/** Presses in turn the rows whose names start with `titles`. */
export async function pressRows(page: Page, ...titles: string[]) {
  for (const title of titles) {
    await getButton(page, new RegExp(`^${title}`))
      .first()
      .click();
  }
}
