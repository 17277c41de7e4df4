import { fireEvent, screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { buildPoint, buildSite, getTimeAgo } from '../../../../dev/inMemoryServer/records';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';

async function openTrend(values: number[], points = [buildPoint()]) {
  const server = new InMemoryServer({ sites: [buildSite({ points })] });
  server.handle('get', '/points/{point_id}/trend', () => ({
    from: getTimeAgo(1440),
    to: getTimeAgo(0),
    buckets: values.map((value, index) => ({
      at: getTimeAgo(60 - index * 5),
      min: value,
      max: value,
      avg: value,
      isAfterGap: false,
    })),
    min: values.length > 0 ? Math.min(...values) : null,
    max: values.length > 0 ? Math.max(...values) : null,
    avg: values[0] ?? null,
    readingCount: values.length,
  }));
  await renderApp(server);
  await pressButton(/Riverside Pump Room/);
  await pressButton('Trend');
}

test('a range without readings says so', async () => {
  await openTrend([]);

  expect(await screen.findByText('No readings in this range')).toBeOnTheScreen();
});

test('a site without points says so', async () => {
  await openTrend([], []);

  expect(await screen.findByText('No points yet')).toBeOnTheScreen();
});

test('a screen reader steps through the readings', async () => {
  await openTrend([2.5, 4]);

  fireEvent(await screen.findByRole('slider', { name: 'Trend chart' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: /2\.5 m$/ });
});
