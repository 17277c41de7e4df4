import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getButton } from './app';

/** Presses a button that shares a file. The preview saves a shared file as a download. */
export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).click()]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}
