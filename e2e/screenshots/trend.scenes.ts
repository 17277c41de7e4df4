import { getButton, getTab } from '../support/app';
import { defineScene } from './defineScene';

async function openTrend(page, t) {
  await getButton(page, /河东/).first().click();
  await getButton(page, t('sites.detail.trend')).click();
}

defineScene('trend', {
  request: /\/trend\?/,
  emptyResponse: { buckets: [], min: null, max: null, avg: null, readingCount: 0 },
  open: openTrend,
});

defineScene('trend-30d', {
  async open(page, t) {
    await openTrend(page, t);
    await getTab(page, t('trend.ranges.30d')).click();
    await page.getByRole('slider').click();
  },
});
