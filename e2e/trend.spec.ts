import { getButton, getTab, getVisibleText } from './support/app';
import { downloadFile } from './support/downloads';
import { expect, test } from './support/fixtures';

const MINUTE_MS = 60_000;

test.beforeEach(async ({ page, operator, station, startApp }) => {
  const levelsByAge = [
    [3000, -1],
    [200, 2],
    [190, 3],
    [20, 4],
    [10, 3],
  ];
  await station.sendReport(
    levelsByAge.map(([ageMin, level]) => ({ at: Date.now() - ageMin * MINUTE_MS, readings: { level } })),
  );
  await startApp(operator);
  await getButton(page, /Riverside Pump Room/).click();
  await getButton(page, 'Trend').click();
});

test('the figures follow the selected range', async ({ page }) => {
  await expect(page.getByLabel('Average 3 m')).toBeVisible();

  await getTab(page, '7 d').click();

  await expect(page.getByLabel('Min -1 m')).toBeVisible();
  await expect(page.getByLabel('Average 2.2 m')).toBeVisible();
});

test('the line is interrupted at an outage', async ({ page }) => {
  const line = page.getByRole('slider', { name: 'Trend chart' }).locator('path[fill="none"]');

  await expect(line).toHaveAttribute('d', /^(M[^M]+L[^M]+){2}$/);
});

test('touching the chart shows the nearest reading', async ({ page }) => {
  await page.getByRole('slider', { name: 'Trend chart' }).click();

  await expect(getVisibleText(page, /\d\d:\d\d · 2 m$/)).toBeVisible();
});

test('the export holds the readings of the range', async ({ page }) => {
  const { content } = await downloadFile(page, 'Export readings as CSV');

  const [, ...lines] = content.toString().trim().split('\r\n');
  expect(lines.map(line => line.split(',')[3])).toEqual(['2', '3', '4', '3']);
});
