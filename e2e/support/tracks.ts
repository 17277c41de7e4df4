import type { Page } from '@playwright/test';

import type { LocationPermission } from '../../src/domain/adapters/location';

export async function setPermissionOutcome(page: Page, outcome: LocationPermission) {
  await page.evaluate(value => window.fakeControls.location.setPermissionOutcome(value), outcome);
}

/** Delivers one accurate fix for each coordinate, 10 s apart. Requires `page.clock.install()`. */
export async function travelAlong(page: Page, coordinates: { lat: number; lng: number }[]) {
  for (const coordinate of coordinates) {
    await page.clock.fastForward(10_000);
    await page.evaluate(fix => window.fakeControls.location.emitFix(fix), { ...coordinate, accuracyM: 8 });
  }
}
