import { setDate, subMonths } from 'date-fns';

import { getButton, getTab, getVisibleText } from './support/app';
import { downloadFile } from './support/downloads';
import { expect, test } from './support/fixtures';

const INTERVAL_MS = 600_000;

test.beforeEach(async ({ page, operator, station, startApp }) => {
  const startAt = setDate(subMonths(Date.now(), 1), 15).getTime();
  const states = ['stopped', 'running', 'running', 'running', 'stopped'];
  const reports = [2, 6, 4, 2, 1].map((level, index) => ({
    at: startAt + index * INTERVAL_MS,
    readings: { level },
    deviceStates: { pump1: states[index] },
  }));
  // The current report keeps the site online, so that no offline alarm is added to last month.
  await station.sendReport([...reports, { at: Date.now(), readings: { level: 3 } }]);
  await startApp(operator);
  await getTab(page, 'Me').click();
  await getButton(page, /^Monthly report/).click();
  await getButton(page, 'Previous month').click();
});

test("a site's report shows last month's points and devices", async ({ page }) => {
  await getButton(page, /^Riverside Pump Room.*1 Warning/).click();

  await expect(page.getByLabel('Average 3')).toBeVisible();
  await expect(getVisibleText(page, '1 of 5 out of range')).toBeVisible();
  await expect(getVisibleText(page, '0.5 h')).toBeVisible();
});

test('the report is shared as a workbook', async ({ page }) => {
  const { fileName, content } = await downloadFile(page, 'Export report as XLSX');

  expect(fileName).toMatch(/^Monthly report \d{4}-\d\d All sites\.xlsx$/);
  expect(content.includes('xl/workbook.xml')).toBe(true);
});
