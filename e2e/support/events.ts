import type { Page } from '@playwright/test';

import { getButton } from './app';

/** Presses the photo source button `label`, and picks `buffer`, by default a picture of the page. */
export async function pickPhoto(page: Page, label: string, buffer?: Buffer) {
  const file = {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: buffer ?? (await page.screenshot({ type: 'jpeg' })),
  };
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, label).click();
  await (await fileChooser).setFiles(file);
}
