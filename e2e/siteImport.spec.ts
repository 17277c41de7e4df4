import { getButton, getTab, getVisibleText } from './support/app';
import { buildImportCsv, chooseFile } from './support/files';
import { expect, test } from './support/fixtures';

async function openAdminPage(page, title: RegExp) {
  await getTab(page, 'Me').click();
  await getButton(page, /^Admin/).click();
  await getButton(page, title).first().click();
}

test('a file with 60 sites and 600 points imports in one step', async ({ page, admin, startApp }) => {
  await startApp(admin);
  await openAdminPage(page, /^Import sites/);
  await chooseFile(page, /Choose a file/, 'county.csv', buildImportCsv(60, 10));

  await getButton(page, 'Import').click();

  await expect(getVisibleText(page, 'Import complete')).toBeVisible();
  await expect(page.getByLabel('Points: 600 new, 0 changed, 0 unchanged')).toBeVisible();
  expect((await admin.fetchJson('GET', '/sites?limit=500')).items).toHaveLength(60);
});

test('an error names its row and column, and blocks the import', async ({ page, admin, startApp }) => {
  await startApp(admin);
  await openAdminPage(page, /^Import sites/);

  await chooseFile(page, /Choose a file/, 'county.csv', `${buildImportCsv(1, 1)} m`);

  await expect(getVisibleText(page, 'Row 3 · 上限')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeHidden();
});

test('the template can be shared', async ({ page, admin, startApp }) => {
  await startApp(admin);
  await openAdminPage(page, /^Import sites/);

  const download = page.waitForEvent('download');
  await getButton(page, 'Share template').click();

  expect((await download).suggestedFilename()).toBe('Site import template.xlsx');
});

test('a copied site has the devices and points of its source', async ({ page, admin, station, startApp }) => {
  await startApp(admin);
  await openAdminPage(page, /^Manage sites/);
  await getButton(page, new RegExp(`^${station.site.name}`)).click();
  await getButton(page, /^Copy/).click();

  await page.getByLabel('Name of the new site').fill('Hilltop Pump Room');
  await page.getByLabel('Latitude').fill('30.7');
  await page.getByLabel('Longitude').fill('119.8');
  await getButton(page, 'Create copy').click();

  await expect(getVisibleText(page, 'Hilltop Pump Room').first()).toBeVisible();
  await expect(getVisibleText(page, 'Wet well level')).toBeVisible();
  await expect(getVisibleText(page, 'Pump 1')).toBeVisible();
});
