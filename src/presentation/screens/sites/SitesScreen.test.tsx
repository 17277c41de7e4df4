import { screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { buildPoint, buildSite, buildUser, getTimeAgo } from '../../../../dev/inMemoryServer/records';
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

test('an admin without sites is offered Create site', async () => {
  await renderApp(new InMemoryServer({ user: buildUser({ role: 'admin' }) }));

  expect(await screen.findByRole('button', { name: 'Create site' })).toBeOnTheScreen();
});

test('an operator has no Manage site in the menu', async () => {
  await renderApp(new InMemoryServer({ sites: [buildSite()] }));
  await pressButton(/Riverside Pump Room/);

  await pressButton('More actions');

  await screen.findByText('Monthly report');
  expect(screen.queryByText('Manage site')).toBeNull();
});

test.each([
  [-25, 'Inspection due in 2 days'],
  [-1, 'Inspection due in 1 day'],
  [23, 'Inspection due today'],
  [25, 'Inspection overdue by 1 day'],
])('%i hours after the start of its due day a site shows "%s"', async (hourCount, expectedText) => {
  await renderApp(
    new InMemoryServer({ sites: [buildSite({ inspectionDueAt: getTimeAgo(hourCount * 60) })] }),
  );

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
