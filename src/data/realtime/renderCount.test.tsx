import { screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../dev/inMemoryServer/InMemoryServer';
import { buildPoint, buildSite } from '../../../dev/inMemoryServer/records';
import { pressButton, renderApp, sendEvent } from '../../../dev/testing/renderApp';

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
