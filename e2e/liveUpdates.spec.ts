import { getButton, getTab, getVisibleText, setPhoneConnected } from './support/app';
import { expect, test } from './support/fixtures';

/** The app registers its push token once the WebSocket is connected. */
async function waitForConnection(caller) {
  await expect.poll(async () => (await caller.fetchJson('GET', '/me')).pushToken).not.toBeNull();
}

test('acceptance 2: a reading of 6 shows alarm status, an active warning, a push and a Message', async ({
  page,
  operator,
  station,
  startApp,
}) => {
  await station.sendLevels(3);
  await startApp(operator);
  await expect(getButton(page, /Riverside Pump Room/)).toContainText('Online');
  await waitForConnection(operator);

  await station.sendLevels(6);

  await expect(page.getByRole('link', { name: /Warning: Wet well level high/ })).toBeVisible();
  await expect(getButton(page, /Riverside Pump Room/)).toContainText('Alarm');
  await getTab(page, 'Alarms').click();
  await expect(getButton(page, /^Wet well level high/)).toContainText('Warning');
  await getTab(page, 'Messages').click();
  await expect(getButton(page, /^Warning: Wet well level high, Unread/)).toBeVisible();
});

test('an open site shows a new reading', async ({ page, operator, station, startApp }) => {
  await startApp(operator);
  await getButton(page, /Riverside Pump Room/).click();
  await expect(page.getByLabel(/^Wet well level, No reading yet/)).toBeVisible();
  await waitForConnection(operator);

  await station.sendLevels(4.2);

  await expect(page.getByLabel(/^Wet well level, 4\.2 m/)).toBeVisible();
});

test('an alarm raised while the phone was offline notifies after the reconnect and opens on a tap', async ({
  page,
  operator,
  station,
  startApp,
}) => {
  await startApp(operator);
  await expect(page.getByRole('tab', { name: 'Messages, 1' })).toBeVisible();
  await setPhoneConnected(page, false);
  await station.sendLevels(6);

  await setPhoneConnected(page, true);
  await page.getByRole('link', { name: /Warning: Wet well level high/ }).click();

  await expect(getVisibleText(page, 'Timeline')).toBeVisible();
});

test('a deactivated user returns to sign-in', async ({ page, admin, operator, startApp }) => {
  await startApp(operator);
  await waitForConnection(operator);

  await admin.fetchJson('PATCH', `/users/${operator.user.id}`, { active: false });

  await expect(getVisibleText(page, 'Your session has ended. Sign in again.')).toBeVisible();
});

test('a restart without the server shows the sites and an unopened site from the cache', async ({
  page,
  operator,
  serverUrl,
  station,
  startApp,
}) => {
  await station.sendLevels(3);
  await startApp(operator);
  const readStorage = () => page.evaluate(() => Object.values(localStorage).join(''));
  await expect.poll(readStorage, { timeout: 30_000 }).toContain(station.point.id);
  await page.route(`${serverUrl}/**`, route => route.abort());
  await page.routeWebSocket(/\/realtime$/, socket => socket.close());

  await page.reload();

  await expect(getVisibleText(page, /^Offline – showing data from \d\d:\d\d$/)).toBeVisible();
  await getButton(page, /Riverside Pump Room/).click();
  await expect(page.getByLabel(/^Wet well level, 3 m/)).toBeVisible();
});

test.describe('on a Chinese phone', () => {
  test.use({ locale: 'zh-CN' });

  test('acceptance 12: English switches the tabs, alarm levels and system messages', async ({
    page,
    operator,
    station,
    startApp,
  }) => {
    await station.sendLevels(6);
    await startApp(operator);
    await getTab(page, '报警').click();
    await expect(getButton(page, /^Wet well level过高/)).toContainText('警告');
    await getTab(page, '我的').click();

    await page.getByLabel('语言').selectOption('en');

    for (const label of ['Sites', 'Alarms', 'Track', 'Messages', 'Me']) {
      await expect(getTab(page, label)).toBeVisible();
    }
    await getTab(page, 'Alarms').click();
    await expect(getButton(page, /^Wet well level high/)).toContainText('Warning');
    await getTab(page, 'Messages').click();
    await expect(getButton(page, /^Warning: Wet well level high/)).toBeVisible();
  });
});
