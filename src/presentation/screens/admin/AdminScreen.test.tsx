import { act, screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { buildDevice, buildPoint, buildSite, buildUser } from '../../../../dev/inMemoryServer/records';
import { Refusal } from '../../../../dev/inMemoryServer/refusals';
import { addTrackRoutes, buildTrack } from '../../../../dev/inMemoryServer/routes/tracks';
import { openTab, pressButton, renderApp, user } from '../../../../dev/testing/renderApp';

const admin = buildUser({ name: 'Chen Jing', role: 'admin', email: 'admin@example.com' });
const emailOperator = buildUser({ name: 'Li Wei' });
const phoneOperator = buildUser({ name: 'Zhao Lei', email: null, phone: '+8613800138000' });

/** Renders Admin, then presses the rows whose text contains each of `titles`. */
async function openAdmin(...titles: string[]) {
  const server = new InMemoryServer({
    user: admin,
    sites: [
      buildSite({
        name: 'Riverside',
        operatorIds: [emailOperator.id, phoneOperator.id],
        devices: [buildDevice({ code: 'pump1' })],
        points: [buildPoint({ name: 'Level', low: null, high: 5 })],
      }),
      buildSite({ name: 'Stone Bridge', operatorIds: [phoneOperator.id] }),
      buildSite({ name: 'Lotus Village' }),
    ],
  });
  server.handle('get', '/users', () => ({ items: [admin, emailOperator, phoneOperator], nextCursor: null }));
  server.handle('patch', '/points/{point_id}', () => buildPoint());
  const app = await renderApp(server);
  await openTab('Me');
  for (const title of ['Admin', ...titles]) {
    await pressButton(new RegExp(title));
  }
  return { server, ...app };
}

async function replaceText(label: string, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
}

function getLastBody(server: InMemoryServer, route: string) {
  return server.requests.filter(request => request.route === route).pop()?.body;
}

test.each([
  ['1 site has no operator$', 'Lotus Village'],
  ['1 site has no operator with an e-mail', 'Stone Bridge'],
])('the notice "%s" lists only %s', async (notice, siteName) => {
  await openAdmin(notice);

  const names = await screen.findAllByText(/^(Riverside|Stone Bridge|Lotus Village)$/);

  expect(names.map(name => name.props.children)).toEqual([siteName]);
});

test('users are searched by phone number', async () => {
  await openAdmin('Users');

  await replaceText('Search by name, e-mail or phone', '13800');

  expect(screen.getByText('Zhao Lei')).toBeOnTheScreen();
  expect(screen.queryByText('Li Wei')).not.toBeOnTheScreen();
});

test('a new device gets the first free code of its kind', async () => {
  await openAdmin('Manage sites', 'Riverside', 'Add device');
  expect(await screen.findByLabelText('Code')).toHaveDisplayValue('pump2');

  await user.press(screen.getByRole('radio', { name: 'Blower' }));

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('blower1');
});

test('a typed device code survives a change of kind', async () => {
  await openAdmin('Manage sites', 'Riverside', 'Add device');
  await replaceText('Code', 'P-101');

  await user.press(screen.getByRole('radio', { name: 'Blower' }));

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('P-101');
});

test.each([
  ['High limit', '3', 'Above 3.6 m'],
  ['Low limit', '-5', 'Below -6 m'],
])('%s %s shows the critical boundary "%s"', async (label, text, boundary) => {
  await openAdmin('Manage sites', 'Riverside', 'Level');

  await replaceText(label, text);

  expect(screen.getByText(boundary)).toBeOnTheScreen();
});

test('an edit sends only the changed field', async () => {
  const { server } = await openAdmin('Manage sites', 'Riverside', 'Level');

  await replaceText('High limit', '');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Add point' });
  expect(getLastBody(server, 'patch /points/{point_id}')).toEqual({ high: null });
});

test('a refusal without a field keeps the form and its text', async () => {
  const { server } = await openAdmin('Manage sites', 'Riverside', 'Level');
  server.failOnce('patch', '/points/{point_id}', new Refusal(403, 'forbidden', 'Only an admin can do this.'));

  await replaceText('High limit', '7');
  await pressButton('Save');

  expect(await screen.findByText('Only an admin can do this.')).toBeOnTheScreen();
  expect(screen.getByLabelText('High limit')).toHaveDisplayValue('7');
});

test('leaving an edited form asks first', async () => {
  await openAdmin('Settings');
  await replaceText('Offline after', '30');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('Save is disabled with its reason while offline', async () => {
  const { controls } = await openAdmin('Settings');

  await act(async () => controls.network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('This needs a connection to the server.')).toBeOnTheScreen();
});

test("an admin replays another user's track and cannot stop it", async () => {
  const { server } = await openAdmin('Users');
  const points = [
    { lat: 30, lng: 119, accuracyM: 8, at: '2027-01-09T08:00:00Z' },
    { lat: 30.09, lng: 119, accuracyM: 8, at: '2027-01-09T09:00:00Z' },
  ];
  server.handle('get', '/users/{user_id}', () => emailOperator);
  addTrackRoutes(server, [
    buildTrack({ userId: emailOperator.id, status: 'recording', endAt: null, distanceM: 10_008, points }),
  ]);

  await pressButton(/Li Wei/);
  await pressButton(/Inspection rounds/);
  await pressButton(/10 km/);

  expect(await screen.findByLabelText('Distance 10 km')).toBeOnTheScreen();
  expect(screen.getByText(/^Li Wei · /)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Stop' })).not.toBeOnTheScreen();
});
