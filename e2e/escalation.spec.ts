import { advanceServerClock, Caller } from './support/api';
import { getButton, getTab, getVisibleText } from './support/app';
import { expect, test } from './support/fixtures';

test('the alarm timeline shows who was mailed', async ({ page, operator, station, serverUrl, startApp }) => {
  await station.sendLevels(7);
  await startApp(operator);
  await getTab(page, 'Alarms').click();
  await getButton(page, /^Wet well level high/).click();
  await expect(getVisibleText(page, 'Sent to Li Wei')).toBeVisible();

  await advanceServerClock(serverUrl, 15 * 60);

  await expect(getVisibleText(page, 'Sent to Chen Jing, Li Wei')).toBeVisible();
});

test('an admin sends a test e-mail', async ({ page, admin, serverUrl, startApp }) => {
  await startApp(admin);
  await getTab(page, 'Me').click();
  await getButton(page, /^Admin/).click();
  await getButton(page, /^E-mail delivery/).click();

  await getButton(page, 'Send test e-mail').click();

  await expect(getVisibleText(page, /^Sent to admin@example\.com/)).toBeVisible();
  expect(await new Caller(serverUrl).fetchJson('GET', '/dev/mails')).toMatchObject([
    { recipient: 'admin@example.com', subject: '[Weirline] Test e-mail' },
  ]);
});
