import { screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { buildSite } from '../../../../dev/inMemoryServer/records';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';

const RIVERSIDE = buildSite({ id: 'riverside', name: 'Riverside', lat: 30.6, lng: 119.7, status: 'online' });
const HILLTOP = buildSite({ id: 'hilltop', name: 'Hilltop', lat: 31.2, lng: 120.4, status: 'online' });

async function openMap(sites) {
  await renderApp(new InMemoryServer({ sites }));
  await pressButton('Show map');
}

test('a pin shows a summary card that opens the site', async () => {
  await openMap([RIVERSIDE, HILLTOP]);

  await pressButton('Riverside, Online');
  await pressButton(/^Pump room ·/);

  expect(await screen.findByRole('heading', { name: 'Riverside' })).toBeOnTheScreen();
});

test('a cluster zooms in to its sites', async () => {
  await openMap([RIVERSIDE, HILLTOP, { ...RIVERSIDE, id: 'bridge', name: 'Bridge', lng: 119.701 }]);

  await pressButton('2 sites');

  expect(await screen.findByRole('button', { name: 'Bridge, Online' })).toBeOnTheScreen();
});

test('a cluster of sites at one location lists them', async () => {
  await openMap([RIVERSIDE, { ...RIVERSIDE, id: 'bridge', name: 'Bridge' }]);

  await pressButton('2 sites');

  expect(await screen.findAllByRole('button', { name: /^(Riverside|Bridge)/ })).toHaveLength(2);
});
