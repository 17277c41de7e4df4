import { Buffer } from 'node:buffer';

import type { Page } from '@playwright/test';

import { createStation } from './support/api';
import { getButton, getTab, getVisibleText, pressRows } from './support/app';
import { expect, test } from './support/fixtures';
import { signInWithMailedCode } from './support/signIn';

function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Presses, one after another, the rows whose text starts with each of `titles`. */
async function openAdmin(page: Page, ...titles: string[]) {
  await getTab(page, 'Me').click();
  await pressRows(page, 'Admin', ...titles);
}

test('acceptance 1: an admin creates a pump room with a pump and a point', async ({
  page,
  serverUrl,
  admin,
  startApp,
}) => {
  await startApp();
  await signInWithMailedCode(page, serverUrl, admin.user.email);

  await getButton(page, 'Create site').click();
  await getField(page, 'Name').fill('Riverside Pump Room');
  await page.getByRole('radio', { name: 'Pump room' }).click();
  await page.getByRole('group', { name: 'Location map' }).click({ position: { x: 100, y: 130 } });
  await expect(getField(page, 'Latitude')).not.toHaveValue('');
  await getButton(page, 'Save').click();

  await getButton(page, 'Add device').click();
  await getField(page, 'Name').fill('Pump 1');
  await getButton(page, 'Save').click();

  await getButton(page, 'Add point').click();
  await getField(page, 'Name').fill('Wet well level');
  await getField(page, 'Unit').fill('m');
  await getField(page, 'High limit').fill('5');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'point1 · ≤ 5 m')).toBeVisible();

  await getButton(page, 'Back').click();
  await pressRows(page, 'Riverside Pump Room');
  await expect(getVisibleText(page, 'Pump 1')).toBeVisible();
  await expect(getVisibleText(page, 'Wet well level')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Show map').click();
  const map = page.getByRole('group', { name: 'Site map' });
  await expect(map.getByRole('button', { name: 'Riverside Pump Room, Offline' })).toBeVisible();
});

test('assigning an operator to a site clears its flag', async ({ page, admin, operator, startApp }) => {
  await createStation(admin, []);
  await startApp(admin);
  await openAdmin(page, '1 site has no operator', 'Riverside Pump Room', 'Assign operators');

  await page.getByRole('checkbox', { name: /^Li Wei/ }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Li Wei/)).toBeVisible();
  await expect(getVisibleText(page, /^Nobody is assigned/)).toBeHidden();
  expect((await operator.fetchJson('GET', '/sites')).items).toHaveLength(1);
});

test('assigning a site from the user’s page sends them a message', async ({
  page,
  admin,
  operator,
  startApp,
}) => {
  const { site } = await createStation(admin, []);
  await startApp(admin);
  await openAdmin(page, 'Users', 'Li Wei', 'Assign sites');

  await page.getByRole('checkbox', { name: /^Riverside Pump Room/ }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Riverside Pump Room/)).toBeVisible();
  expect((await operator.fetchJson('GET', '/messages')).items).toMatchObject([
    { kind: 'assignment', linkId: site.id },
  ]);
});

test('the audit log shows a threshold change with both values', async ({
  page,
  admin,
  station,
  startApp,
}) => {
  await startApp(admin);
  await openAdmin(page, 'Manage sites', station.site.name, 'Wet well level');
  await getField(page, 'High limit').fill('５．５');
  await getButton(page, 'Save').click();

  await pressRows(page, 'Audit log');

  await expect(getVisibleText(page, 'Point changed')).toBeVisible();
  await expect(getVisibleText(page, '5 → 5.5')).toBeVisible();
});

test('an e-mail address in use is refused beside its field', async ({ page, admin, operator, startApp }) => {
  await startApp(admin);
  await openAdmin(page, 'Users', 'Add user');

  await getField(page, 'Name').fill('Wang Fang');
  await getField(page, 'E-mail').fill(operator.user.email.toUpperCase());
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Another user has this e-mail address.');
  await expect(getField(page, 'Name')).toHaveValue('Wang Fang');
});

test('a deactivated user can be reactivated', async ({ page, admin, operator, startApp }) => {
  await startApp(admin);
  await openAdmin(page, 'Users', operator.user.name, 'Deactivate user');
  await getButton(page, 'Deactivate').click();
  await expect(getVisibleText(page, 'Deactivated')).toBeVisible();

  await pressRows(page, 'Reactivate user');
  await getButton(page, 'Reactivate').click();

  await expect(getButton(page, 'Assign sites')).toBeVisible();
});

test('an HJ 212 quantity fills the name, code and unit of a new point', async ({
  page,
  admin,
  station,
  startApp,
}) => {
  await startApp(admin);
  await openAdmin(page, 'Manage sites', station.site.name, 'Add point');

  await page.getByLabel('HJ 212 quantity').selectOption('w01018');
  await getField(page, 'High limit').fill('50');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^COD ?w01018 · ≤ 50 mg\/L/)).toBeVisible();
});

test('deleting a device with unsaved edits returns to its site', async ({
  page,
  admin,
  station,
  startApp,
}) => {
  await startApp(admin);
  await openAdmin(page, 'Manage sites', station.site.name, 'Pump 1');
  await getField(page, 'Name').fill('Old pump');

  await pressRows(page, 'Delete device');
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Add device')).toBeVisible();
  await expect(getButton(page, /^Pump 1/)).toBeHidden();
});

test('a deleted site leaves the list', async ({ page, admin, station, startApp }) => {
  await startApp(admin);
  await openAdmin(page, 'Manage sites', station.site.name, 'Delete site');

  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'Create the first site, then add its devices and points.')).toBeVisible();
});

test('an announcement reaches an operator', async ({ page, admin, operator, startApp }) => {
  await startApp(admin);
  await openAdmin(page, 'Announcement');

  await getField(page, 'Title').fill('Typhoon warning');
  await getField(page, 'Message').fill('Check every wet well before 18:00.');
  await getButton(page, 'Send to everyone').click();

  await expect(getVisibleText(page, '2 users have it in Messages.')).toBeVisible();
  expect((await operator.fetchJson('GET', '/messages')).items).toMatchObject([{ title: 'Typhoon warning' }]);
});

test('an announcement links to the chosen document', async ({ page, serverUrl, admin, startApp }) => {
  const upload = await page.request.post(`${serverUrl}/documents`, {
    headers: { Authorization: `Bearer ${admin.token}` },
    multipart: {
      title: 'Flood plan',
      category: 'regulations',
      file: { name: 'plan.txt', mimeType: 'text/plain', buffer: Buffer.from('Plan') },
    },
  });
  const { id: documentId } = await upload.json();
  await startApp(admin);
  await openAdmin(page, 'Announcement');

  await getField(page, 'Title').fill('New flood plan');
  await getField(page, 'Message').fill('Read it this week.');
  await page.getByLabel('Attached document').selectOption(documentId);
  await getButton(page, 'Send to everyone').click();

  await expect(getVisibleText(page, 'Announcement sent')).toBeVisible();
  expect((await admin.fetchJson('GET', '/messages')).items).toMatchObject([
    { linkType: 'document', linkId: documentId },
  ]);
});

test('saving settings keeps a change that another admin made meanwhile', async ({
  page,
  admin,
  startApp,
}) => {
  await startApp(admin);
  await openAdmin(page, 'Settings');
  await getField(page, 'Offline after').fill('30');
  await admin.fetchJson('PATCH', '/settings', { commandTimeoutS: 90 });

  await getButton(page, 'Save').click();

  await expect
    .poll(() => admin.fetchJson('GET', '/settings'))
    .toMatchObject({ offlineAfterMin: 30, commandTimeoutS: 90 });
});
