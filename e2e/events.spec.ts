import { advanceServerClock } from './support/api';
import { getButton, getVisibleText, setPhoneConnected } from './support/app';
import { pickPhoto } from './support/events';
import { expect, test } from './support/fixtures';

const NOTE = 'Replaced the seal of pump 1';

async function openEvents(page) {
  await getButton(page, /Riverside Pump Room/).click();
  await getButton(page, 'Events').click();
}

async function addEventWithPhoto(page, photoContent?: Buffer) {
  await getButton(page, 'Add event').click();
  await page.getByRole('radio', { name: 'Repair' }).click();
  await page.getByLabel('Note').fill(NOTE);
  await pickPhoto(page, 'Library', photoContent);
  await getButton(page, 'Remove photo 1').waitFor();
  await getButton(page, 'Save').click();
}

test('acceptance 11: Edit is hidden 25 hours after the event was created', async ({
  page,
  operator,
  serverUrl,
  station,
  startApp,
}) => {
  await operator.fetchJson('POST', `/sites/${station.site.id}/events`, { type: 'repair', note: NOTE });
  await startApp(operator);
  await openEvents(page);
  await expect(getButton(page, 'Edit')).toBeVisible();

  await advanceServerClock(serverUrl, 25 * 3600);
  await page.reload();
  await openEvents(page);

  await expect(getVisibleText(page, NOTE)).toBeVisible();
  await expect(getButton(page, 'Edit')).toBeHidden();
});

test('an event with a photo written offline uploads on reconnect', async ({
  page,
  operator,
  station,
  startApp,
}) => {
  await startApp(operator);
  await openEvents(page);
  await getVisibleText(page, 'No events yet').waitFor();
  await setPhoneConnected(page, false);
  await addEventWithPhoto(page);
  await expect(getVisibleText(page, 'Waiting to upload')).toBeVisible();

  await setPhoneConnected(page, true);

  await getButton(page, 'Delete').waitFor();
  await getButton(page, 'Photo 1').click();
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeAttached();
  const { items } = await operator.fetchJson('GET', `/sites/${station.site.id}/events`);
  expect(items).toMatchObject([{ type: 'repair', note: NOTE, photoUrls: [expect.any(String)] }]);
});

test('a photo that is not an image is refused and the note is kept', async ({
  page,
  operator,
  station: _station,
  startApp,
}) => {
  await startApp(operator);
  await openEvents(page);

  await addEventWithPhoto(page, Buffer.from('%PDF-1.7'));

  await expect(getVisibleText(page, 'Use a JPEG, PNG or WebP image.')).toBeVisible();
  await expect(getVisibleText(page, NOTE)).toBeVisible();
});

test('a new inspection clears an overdue site', async ({ page, admin, operator, station, startApp }) => {
  const sitePath = `/sites/${station.site.id}`;
  await admin.fetchJson('PATCH', sitePath, { inspectionIntervalDays: 7 });
  const occurredAt = new Date(Date.now() - 10 * 86_400_000);
  await operator.fetchJson('POST', `${sitePath}/events`, {
    type: 'inspection',
    note: 'All normal',
    occurredAt,
  });
  await startApp(operator);
  await getButton(page, /Riverside Pump Room/).click();
  await getButton(page, 'Inspection overdue by 3 days').click();

  await getButton(page, 'Add event').click();
  await page.getByLabel('Note').fill(NOTE);
  await getButton(page, 'Save').click();
  await getButton(page, 'Add event').waitFor();
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, 'Inspection due in 7 days')).toBeVisible();
});
