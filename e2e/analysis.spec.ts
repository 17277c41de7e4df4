import { getButton, getTab, getVisibleText } from './support/app';
import { downloadFile } from './support/downloads';
import { expect, test } from './support/fixtures';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** The reports of an alarm that opens at `startAt` and closes automatically 30 minutes later. */
function buildAlarmReports(startAt: number, peakLevel: number) {
  return [peakLevel, 3, 3, 3].map((level, index) => ({
    at: startAt + index * 10 * MINUTE_MS,
    readings: { level },
  }));
}

test.beforeEach(async ({ page, operator, station, startApp }) => {
  await station.sendReport([
    ...buildAlarmReports(Date.now() - 20 * DAY_MS, 5.5),
    ...buildAlarmReports(Date.now() - 4 * DAY_MS, 5.8),
    ...buildAlarmReports(Date.now() - 2 * DAY_MS, 9),
    { at: Date.now(), readings: { level: 3 } },
  ]);
  await startApp(operator);
  await getTab(page, 'Alarms').click();
  await getButton(page, 'Alarm analysis').click();
});

test('the figures follow the selected preset', async ({ page }) => {
  await expect(page.getByLabel('Alarms raised 2')).toBeVisible();

  await getTab(page, '30 d').click();

  await expect(page.getByLabel('Alarms raised 3')).toBeVisible();
  await expect(page.getByLabel('Mean time to close 30 min')).toBeVisible();
});

test("a day's bar opens only the alarms of that day", async ({ page }) => {
  await getButton(page, /^\w+ \d+: 1 alarm$/)
    .first()
    .click();

  await expect(getButton(page, /^Wet well level high/)).toHaveText([/Warning.*5\.8 m/]);
});

test('an alarm shows the trend around it', async ({ page }) => {
  await getButton(page, 'Critical: 1 alarm').click();
  await getButton(page, /^Wet well level high/).click();

  await expect(getVisibleText(page, /\d\d:\d\d · 9 m$/)).toBeVisible();
});

test('the export holds the alarms of the range', async ({ page }) => {
  const { content } = await downloadFile(page, 'Export alarms as CSV');

  const [, ...lines] = content.toString().trim().split('\r\n');
  expect(lines.map(line => line.split(',')[2])).toEqual(['Critical', 'Warning']);
});
