import { Caller } from './support/api';
import { getButton, getVisibleText } from './support/app';
import { expect, test } from './support/fixtures';

test('an operator signs in with the mailed code', async ({ page, serverUrl, station, startApp }) => {
  const listMails = () => new Caller(serverUrl).fetchJson('GET', '/dev/mails');
  await startApp();

  await page.getByLabel('E-mail or phone').fill(' Operator@Example.com ');
  await getButton(page, 'Send code').click();
  await expect.poll(listMails).toHaveLength(1);
  const [mail] = await listMails();
  await page.getByLabel('Code', { exact: true }).fill(mail.body.match(/\d{6}/)[0]);

  await expect(getVisibleText(page, station.site.name)).toBeVisible();
});

test('a deactivated operator is returned to sign-in', async ({ page, admin, operator, startApp }) => {
  await admin.fetchJson('PATCH', `/users/${operator.user.id}`, { active: false });

  await startApp(operator);

  await expect(getVisibleText(page, 'Your session has ended. Sign in again.')).toBeVisible();
});
