import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { addTrackRoutes, buildTrack } from '../../../../dev/inMemoryServer/routes/tracks';
import { advanceTime, openTab, pressButton, renderApp } from '../../../../dev/testing/renderApp';

let server, tracks, controls;

beforeEach(async () => {
  server = new InMemoryServer();
  tracks = addTrackRoutes(server);
  ({ controls } = await renderApp(server));
  await openTab('Track');
});

async function startFirstTrack() {
  await pressButton('Start');
  await pressButton('Continue');
}

async function recordAndStopTrack() {
  await startFirstTrack();
  await screen.findByText('Looking for GPS…');
  await act(async () =>
    [30, 30.01].forEach(lat => controls.location.emitFix({ lat, lng: 119, accuracyM: 8 })),
  );
  await pressButton('Stop');
  await pressButton('Stop and save');
  await screen.findByRole('heading', { name: 'Track replay' });
}

async function openReplay() {
  const points = [
    { lat: 30, lng: 119, accuracyM: 8, at: '2027-01-09T08:00:00Z' },
    { lat: 30.09, lng: 119, accuracyM: 8, at: '2027-01-09T09:00:00Z' },
  ];
  tracks.push(buildTrack({ userId: server.user.id, distanceM: 10_008, points }));
  await pressButton('Track history');
  await pressButton(/10 km/);
}

test('the battery warning appears on the first Start only', async () => {
  await recordAndStopTrack();
  await pressButton('Back');

  await pressButton('Start');

  expect(await screen.findByText('Recording')).toBeOnTheScreen();
});

test('the denied state ends when the app returns with the permission granted', async () => {
  controls.location.setPermissionOutcome('denied');
  await startFirstTrack();
  await screen.findByText('Location access is needed');

  controls.location.setPermissionOutcome('always');
  await act(async () => jest.mocked(AppState.addEventListener).mock.calls.at(-1)[1]('active'));

  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('Start with location switched off says so and creates no track', async () => {
  controls.location.setSignal('off');

  await startFirstTrack();

  expect(await screen.findByText(/Location is switched off/)).toBeOnTheScreen();
  expect(tracks).toEqual([]);
});

test('a track recorded offline replays at once', async () => {
  act(() => controls.network.setConnected(false));

  await recordAndStopTrack();

  expect(await screen.findByLabelText('Distance 1.1 km')).toBeOnTheScreen();
});

test('a track recorded offline is in the history, marked as waiting', async () => {
  act(() => controls.network.setConnected(false));
  await recordAndStopTrack();
  await pressButton('Back');

  await pressButton('Track history');

  expect(await screen.findByRole('button', { name: /Waiting to upload/ })).toHaveTextContent(/1\.1 km/);
});

test('Play advances the replay and Pause holds it', async () => {
  await openReplay();
  await pressButton('Play');
  await advanceTime(4_000);
  await pressButton('Pause');

  await advanceTime(4_000);

  expect(screen.getByLabelText(/^Distance 1(\.1)? km/)).toBeOnTheScreen();
});
