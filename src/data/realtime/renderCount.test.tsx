import { screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../dev/inMemoryServer/InMemoryServer';
import { buildPoint, buildSite, getTimeAgo } from '../../../dev/inMemoryServer/records';
import { advanceTime, pressButton, renderApp, sendEvent } from '../../../dev/testing/renderApp';

const mockRecordRender = jest.fn();

// A Profiler around a tile would report every render of the grid, so it goes inside the tile's card.
jest.mock('../../presentation/components/Card', () => {
  const { Profiler } = require('react');
  const { Card } = jest.requireActual('../../presentation/components/Card');
  return {
    Card: props => (
      <Profiler id={props.accessibilityLabel ?? ''} onRender={mockRecordRender}>
        <Card {...props} />
      </Profiler>
    ),
  };
});

test('one reading renders one tile', async () => {
  const points = ['Point 1', 'Point 2', 'Point 3'].map(name => buildPoint({ name }));
  const site = buildSite({ points });
  const { realtime } = await renderApp(new InMemoryServer({ sites: [site] }));
  await pressButton(/Riverside Pump Room/);
  await screen.findByLabelText(/^Point 3/);
  mockRecordRender.mockClear();

  await sendEvent(realtime, {
    type: 'siteDetails',
    items: [{ ...site, points: [points[0], { ...points[1], lastValue: 4.2 }, points[2]] }],
  });

  const renderedTiles = mockRecordRender.mock.calls
    .map(([label]) => label)
    .filter(label => /^Point/.test(label));
  expect(renderedTiles).toEqual([expect.stringMatching(/^Point 2, 4\.2 m/)]);
});

describe('with 2,000 sites', () => {
  const sites = Array.from({ length: 2000 }, (_, index) => buildSite({ name: `Site ${index}` }));

  async function renderSites() {
    const app = await renderApp(new InMemoryServer({ sites }));
    await screen.findByText('Site 0');
    await advanceTime(1_000);
    return app;
  }

  test('the list mounts fewer than 100 cards', async () => {
    await renderSites();

    expect(screen.getAllByText(/^Site \d+$/).length).toBeLessThan(100);
  });

  test("one site's report renders at most its card and the summary", async () => {
    const { realtime } = await renderSites();
    mockRecordRender.mockClear();

    await sendEvent(realtime, {
      type: 'siteActivities',
      items: [{ id: sites[0].id, status: sites[0].status, lastReportAt: getTimeAgo(5) }],
    });

    expect([1, 2]).toContain(mockRecordRender.mock.calls.length);
  });
});
