import { expect, type Page } from '@playwright/test';

import { Caller } from './api';
import { getButton } from './app';

/** Signs in through the screens, with the code from the first mail that the server sends. */
export async function signInWithMailedCode(page: Page, serverUrl: string, identifier: string) {
  const listMails = () => new Caller(serverUrl).fetchJson('GET', '/dev/mails');
  await page.getByLabel('E-mail or phone').fill(identifier);
  await getButton(page, 'Send code').click();
  await expect.poll(listMails).toHaveLength(1);
  const [mail] = await listMails();
  await page.getByLabel('Code', { exact: true }).fill(mail.body.match(/\d{6}/)[0]);
}
