import { getVisibleText } from './support/app';
import { expect, test } from './support/fixtures';
import { signInWithMailedCode } from './support/signIn';

test('an operator signs in with the mailed code', async ({ page, serverUrl, station, startApp }) => {
  await startApp();

  await signInWithMailedCode(page, serverUrl, ' Operator@Example.com ');

  await expect(getVisibleText(page, station.site.name)).toBeVisible();
});

test('a deactivated operator is returned to sign-in', async ({ page, admin, operator, startApp }) => {
  await admin.fetchJson('PATCH', `/users/${operator.user.id}`, { active: false });

  await startApp(operator);

  await expect(getVisibleText(page, 'Your session has ended. Sign in again.')).toBeVisible();
});
