import { screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { buildPoint, buildSite, getTimeAgo } from '../../../../dev/inMemoryServer/records';
import { Refusal } from '../../../../dev/inMemoryServer/refusals';
import { pressButton, renderApp, user } from '../../../../dev/testing/renderApp';

const sites = [
  buildSite({ name: 'Site A', status: 'online' }),
  buildSite({ name: 'Site B', status: 'offline' }),
  buildSite({ name: 'Site C', status: 'alarm', openAlarmCount: 1 }),
];

async function findSiteNames() {
  return (await screen.findAllByText(/^Site [A-C]$/)).map(element => element.props.children);
}

test('urgent sites come first', async () => {
  await renderApp(new InMemoryServer({ sites }));

  expect(await findSiteNames()).toEqual(['Site C', 'Site B', 'Site A']);
});

test('search ignores letter case and character width', async () => {
  await renderApp(new InMemoryServer({ sites }));

  await user.paste(await screen.findByLabelText('Search by name'), 'site ｂ');

  expect(await findSiteNames()).toEqual(['Site B']);
});

test('a status chip in the summary filters the list', async () => {
  await renderApp(new InMemoryServer({ sites }));

  await pressButton('1 Online');

  expect(await findSiteNames()).toEqual(['Site A']);
});

test('an operator without sites sees the empty state', async () => {
  await renderApp(new InMemoryServer());

  expect(await screen.findByText('No sites assigned yet')).toBeOnTheScreen();
});

test('Retry loads the list after a failure', async () => {
  const server = new InMemoryServer({ sites });
  server.failOnce('get', '/sites', new Refusal(500, 'internal_error', 'The server hit a problem.'));
  await renderApp(server);

  await pressButton('Retry');

  expect(await findSiteNames()).toHaveLength(3);
});

test.each([
  ['an out-of-range value', { lastValue: 6.5 }, /6\.5 m, Above limit/],
  ['a stale value', { staleAt: getTimeAgo(1) }, /3 m, Stale/],
  ['a point that never reported', { lastValue: null, lastAt: null, staleAt: null }, /No reading yet/],
])('site detail marks %s', async (_, pointFields, expectedLabel) => {
  await renderApp(new InMemoryServer({ sites: [buildSite({ points: [buildPoint(pointFields)] })] }));

  await pressButton(/Riverside Pump Room/);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});
