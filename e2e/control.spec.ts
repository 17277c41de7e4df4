import { advanceServerClock } from './support/api';
import { getButton, getVisibleText } from './support/app';
import { expect, test } from './support/fixtures';

async function openPump(page) {
  await getButton(page, /Riverside Pump Room/).click();
  await getButton(page, /^Pump 1/).click();
}

async function sendStart(page) {
  await getButton(page, 'Start').click();
  await getButton(page, 'Start now').click();
  await expect(getVisibleText(page, 'Start · Pending')).toBeVisible();
}

async function pollCommands(station) {
  return (await station.gateway.fetchJson('GET', '/gateway/commands?timeoutS=0')).items;
}

test.beforeEach(({ station }) => station.sendReport({ deviceStates: { pump1: 'stopped' } }));

test('acceptance 6: a command that is never acknowledged times out after 60 s', async ({
  page,
  operator,
  serverUrl,
  station,
  startApp,
}) => {
  await startApp(operator);
  await openPump(page);
  await sendStart(page);

  await advanceServerClock(serverUrl, 60);

  await expect(getVisibleText(page, 'Start · Timed out')).toBeVisible();
  await expect(getVisibleText(page, 'Outcome unknown, check the device.')).toBeVisible();
  expect(await pollCommands(station)).toEqual([]);
});

test('acceptance 7: a value of 80 against limits of 0 and 50 is blocked', async ({
  page,
  operator,
  station,
  startApp,
}) => {
  await startApp(operator);
  await openPump(page);
  await getButton(page, 'Set value').click();

  await page.getByLabel('New value').fill('80');
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('alert').filter({ hasText: /0.* 50/ })).toBeVisible();
  await expect(getButton(page, 'Set now')).toBeHidden();
  expect(await pollCommands(station)).toEqual([]);
});

test('acceptance 8: a site silent for 20 minutes is offline, has an alarm and disables control', async ({
  page,
  operator,
  serverUrl,
  startApp,
}) => {
  await advanceServerClock(serverUrl, 20 * 60);
  await expect
    .poll(async () => (await operator.fetchJson('GET', '/alarms')).items.map(alarm => alarm.kind))
    .toEqual(['offline']);

  await startApp(operator);
  await expect(getButton(page, /Riverside Pump Room/)).toContainText('Offline');
  await openPump(page);

  await expect(getVisibleText(page, 'This site is offline, so remote control is off.')).toBeVisible();
  for (const label of ['Start', 'Stop', 'Set value']) {
    await expect(getButton(page, label)).toBeDisabled();
  }
});

test('a set value reaches the waiting gateway and shows as done', async ({
  page,
  operator,
  station,
  startApp,
}) => {
  await startApp(operator);
  await openPump(page);
  await getButton(page, 'Set value').click();
  await page.getByLabel('New value').fill('35.5');
  await getButton(page, 'Continue').click();
  const poll = station.gateway.fetchJson('GET', '/gateway/commands?timeoutS=25');

  await getButton(page, 'Set now').click();
  const [command] = (await poll).items;
  await station.gateway.fetchJson('POST', `/gateway/commands/${command.id}/result`, { status: 'done' });

  expect(command).toMatchObject({ deviceCode: 'pump1', action: 'set', value: 35.5 });
  await expect(getVisibleText(page, 'Set to 35.5 Hz · Done')).toBeVisible();
});

test('a command is still pending after the app restarts', async ({ page, operator, startApp }) => {
  await startApp(operator);
  await openPump(page);
  await sendStart(page);

  await page.reload();
  await openPump(page);

  await expect(page.getByRole('timer')).toHaveText(/^\d+ s left$/);
  await expect(getButton(page, 'Start')).toBeDisabled();
});

test('a lockout cancels a pending Start and leaves only Stop', async ({
  page,
  operator,
  station,
  startApp,
}) => {
  await startApp(operator);
  await openPump(page);
  await sendStart(page);

  await getButton(page, /^Maintenance lockout/).click();
  await page.getByLabel('Reason').fill('Replacing the seal');
  await getButton(page, 'Lock out').click();

  await expect(getVisibleText(page, 'Cancelled by a maintenance lockout.')).toBeVisible();
  await expect(getButton(page, 'Stop')).toBeEnabled();
  await expect(getButton(page, 'Start')).toBeDisabled();
  expect(await pollCommands(station)).toEqual([]);
});

test('releasing a lockout allows Start again', async ({ page, operator, station, startApp }) => {
  await operator.fetchJson('PUT', `/devices/${station.device.id}/lockout`, { reason: 'Replacing the seal' });
  await startApp(operator);
  await openPump(page);

  await getButton(page, 'Release lockout').click();
  await getButton(page, 'Release').click();

  await expect(getButton(page, 'Start')).toBeEnabled();
});

test('a double tap on Continue does not confirm the value', async ({ page, operator, station, startApp }) => {
  await startApp(operator);
  await openPump(page);
  await getButton(page, 'Set value').click();
  await page.getByLabel('New value').fill('35');

  await getButton(page, 'Continue').dblclick({ delay: 80 });

  await expect(getVisibleText(page, 'Set Pump 1 to 35 Hz?')).toBeVisible();
  expect(await pollCommands(station)).toEqual([]);
});
