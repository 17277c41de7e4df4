import { getButton, getTab, getVisibleText } from './support/app';
import { expect, test } from './support/fixtures';

test('a high reading turns the site to alarm with a warning under Active', async ({
  page,
  operator,
  station,
  startApp,
}) => {
  await station.sendLevels(6);

  await startApp(operator);

  await expect(getButton(page, /Riverside Pump Room/)).toContainText('Alarm');
  await getTab(page, 'Alarms').click();
  await expect(getButton(page, /^Wet well level high/)).toContainText('Warning');
});

test('acceptance 3: a reading of 6.5 against a limit of 5 is critical', async ({
  page,
  operator,
  station,
  startApp,
}) => {
  await station.sendLevels(6, 6.5);

  await startApp(operator);
  await getTab(page, 'Alarms').click();

  await expect(getButton(page, /^Wet well level high/)).toContainText(/Critical.*6\.5 m/);
});

test('acceptance 4: a manual close needs a note of at least 5 characters', async ({
  page,
  operator,
  station,
  startApp,
}) => {
  await station.sendLevels(6);
  await startApp(operator);
  await getTab(page, 'Alarms').click();
  await getButton(page, 'Acknowledge').click();
  await getButton(page, 'Close with note').click();

  await page.getByLabel('What did you find and do?').fill('ok');
  await getButton(page, 'Close alarm').click();
  await expect(getVisibleText(page, /Write at least 5 characters/)).toBeVisible();

  await page.getByLabel('What did you find and do?').fill('Pump fixed');
  await getButton(page, 'Close alarm').click();
  await expect(getVisibleText(page, 'No active alarms')).toBeVisible();
  await getTab(page, 'History').click();
  await expect(getVisibleText(page, 'Closed by you')).toBeVisible();
});

test('acceptance 5: three in-range readings close the alarm with note "auto"', async ({
  page,
  operator,
  station,
  startApp,
}) => {
  await station.sendLevels(6, 4, 4, 4);

  await startApp(operator);
  await getTab(page, 'Alarms').click();
  await getTab(page, 'History').click();

  await expect(getVisibleText(page, 'Cleared automatically')).toBeVisible();
  expect((await operator.fetchJson('GET', '/alarms?view=history')).items).toMatchObject([
    { closeNote: 'auto' },
  ]);
});

test('a site that last reported 20 minutes ago is offline with an offline alarm', async ({
  page,
  operator,
  station,
  startApp,
}) => {
  await station.sendReport({ at: Date.now() - 20 * 60_000, readings: { level: 3 } });
  await expect.poll(async () => (await operator.fetchJson('GET', '/alarms')).activeCount).toBe(1);

  await startApp(operator);

  await expect(getButton(page, /Riverside Pump Room/)).toContainText('Offline');
  await getTab(page, 'Alarms').click();
  await expect(getButton(page, /^Site offline/)).toBeVisible();
});

test('bulk acknowledgment names the user who handled an alarm in the meantime', async ({
  page,
  admin,
  operator,
  station,
  startApp,
}) => {
  await station.sendReport({ readings: { level: 6 }, deviceStates: { pump1: 'fault' } });
  await startApp(operator);
  await getTab(page, 'Alarms').click();
  await getButton(page, 'Select alarms').click();
  await getButton(page, 'Select all').click();
  const [faultAlarm] = (await admin.fetchJson('GET', '/alarms')).items;
  await admin.fetchJson('POST', `/alarms/${faultAlarm.id}/acknowledge`);

  await getButton(page, 'Acknowledge 2 alarms').click();

  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('1 alarm acknowledged');
  await expect(sheet).toContainText(/Pump 1 fault.*Acknowledged by Chen Jing/);
});
