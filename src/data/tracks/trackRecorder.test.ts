import { createFakeAdapters } from '../../../dev/fakes/fakeAdapters';
import { createMemoryStorage } from '../../../dev/fakes/storage';
import { InMemoryServer } from '../../../dev/inMemoryServer/InMemoryServer';
import { buildUser } from '../../../dev/inMemoryServer/records';
import { Refusal } from '../../../dev/inMemoryServer/refusals';
import { addTrackRoutes } from '../../../dev/inMemoryServer/routes/tracks';
import { startConnectionMonitor } from '../connectionMonitor';
import { createServices } from '../services';

const NOTIFICATION = { title: 'Recording', description: 'GPS is in use' };
const HOUR_MS = 3_600_000;
const UPLOAD_DELAY_MS = 60_000;

let server, tracks, storage, app, fixCount;

/** Starts the recorder and the services that it needs on `storage`, as a new process would. */
async function launchApp(fetch = server.fetch) {
  app?.terminate();
  const { adapters, controls } = createFakeAdapters({ fetch, languageTag: 'en', storage });
  const config = { defaultServerUrl: 'https://weirline.test', allowsHttp: false };
  const services = createServices(adapters, config, () => 'en');
  await services.sessionStore.getState().restoreSession();
  const stopFunctions = [
    startConnectionMonitor(services),
    await services.uploadQueue.start(),
    await services.trackRecorder.start(),
  ];
  app = { ...services, ...controls, terminate: () => stopFunctions.forEach(stop => stop()) };
}

async function signIn(user) {
  server.user = user;
  await app.sessionStore.getState().startSession(`token-${user.id}`, user);
}

async function recordFixes(count, intervalMs = 10_000) {
  for (let index = 0; index < count; index++) {
    app.location.emitFix({ lat: 30 + fixCount++ / 1000, lng: 119, accuracyM: 8 });
    await jest.advanceTimersByTimeAsync(intervalMs);
  }
}

async function expireSession() {
  server.failOnce('post', '/tracks', new Refusal(401, 'unauthenticated', 'Sign in to continue.'));
  await recordFixes(4);
  expect(app.sessionStore.getState().user).toBeNull();
}

async function expectAllFixesUploaded() {
  await jest.advanceTimersByTimeAsync(UPLOAD_DELAY_MS);
  const expectedLatitudes = Array.from({ length: fixCount }, (_, index) => 30 + index / 1000);
  expect(tracks.map(track => track.points.map(point => point.lat))).toEqual([expectedLatitudes]);
}

const getState = () => app.trackRecorder.store.getState();

beforeEach(async () => {
  server = new InMemoryServer();
  tracks = addTrackRoutes(server);
  storage = createMemoryStorage();
  fixCount = 0;
  await launchApp();
  await signIn(server.user);
  await app.adapters.locationPermissions.requestPermission('always');
  await app.trackRecorder.startRecording(NOTIFICATION);
});

afterEach(() => app.terminate());

test('the background service shows the notification while recording', () => {
  expect(app.location.getServiceNotification()).toEqual(NOTIFICATION);
});

test('Stop ends the background service', async () => {
  await app.trackRecorder.stopRecording();

  expect(app.location.getServiceNotification()).toBeNull();
});

test('a second Start creates no second track', async () => {
  await app.trackRecorder.startRecording(NOTIFICATION);
  await recordFixes(1);

  await expectAllFixesUploaded();
});

test('a track stopped offline uploads in batches and finishes last', async () => {
  app.network.setConnected(false);
  await recordFixes(1100, 1);
  await app.trackRecorder.stopRecording();

  app.network.setConnected(true);

  await expectAllFixesUploaded();
  expect(server.requests.filter(({ route }) => route.startsWith('post')).at(-1).route).toMatch(/finish$/);
});

test('a restart keeps the points that were not uploaded, and recording resumes', async () => {
  app.network.setConnected(false);
  await recordFixes(120);

  await launchApp();
  await recordFixes(2);

  await expectAllFixesUploaded();
});

test('a restart during an upload loses and duplicates nothing', async () => {
  await launchApp(async request => {
    const response = await server.fetch(request);
    return request.url.endsWith('/points') ? new Promise(() => undefined) : response;
  });
  await recordFixes(5);

  await launchApp();

  await expectAllFixesUploaded();
});

test('a lost response loses and duplicates nothing', async () => {
  let lostResponseCount = 0;
  await launchApp(async request => {
    const response = await server.fetch(request);
    if (request.url.endsWith('/points') && lostResponseCount++ === 0) {
      throw new TypeError('Network request failed');
    }
    return response;
  });

  await recordFixes(5);

  await expectAllFixesUploaded();
});

test('recording continues through a 401, and uploads after the next sign-in', async () => {
  await expireSession();
  await recordFixes(3);

  await signIn(server.user);

  await expectAllFixesUploaded();
});

test('a second user ends the recording and uploads none of it', async () => {
  await expireSession();
  server.requests.length = 0;

  await signIn(buildUser({ id: 'second-user' }));
  await jest.advanceTimersByTimeAsync(UPLOAD_DELAY_MS);

  expect(getState().recording).toBeNull();
  expect(server.requests.filter(({ route }) => route.includes('/tracks'))).toEqual([]);
});

test('the first user still uploads the track after a second user signed in', async () => {
  const firstUser = server.user;
  await expireSession();
  await signIn(buildUser({ id: 'second-user' }));
  await jest.advanceTimersByTimeAsync(UPLOAD_DELAY_MS);

  await signIn(firstUser);

  await expectAllFixesUploaded();
});

test('sign-out stops the recording', async () => {
  await app.sessionStore.getState().endSession('signedOut');
  await jest.advanceTimersByTimeAsync(0);

  expect([getState().recording, app.location.getServiceNotification()]).toEqual([null, null]);
});

test('stopAndUpload resolves once the server has the finished track', async () => {
  await recordFixes(2);

  const trackOnResolve = app.trackRecorder.stopAndUpload(3_000).then(() => ({ ...tracks[0] }));
  await jest.advanceTimersByTimeAsync(100);

  expect(await trackOnResolve).toMatchObject({ status: 'finished', pointCount: 2 });
});

test('a track stops by itself 12 hours after its start', async () => {
  jest.setSystemTime(Date.now() + 13 * HOUR_MS);

  await jest.advanceTimersByTimeAsync(UPLOAD_DELAY_MS);

  expect(Date.parse(tracks[0].endAt) - Date.parse(tracks[0].startAt)).toBe(12 * HOUR_MS);
});

test('setting the phone clock back loses no point', async () => {
  await recordFixes(2);

  jest.setSystemTime(Date.now() - HOUR_MS);
  await recordFixes(2);

  await expectAllFixesUploaded();
});

test('only inaccurate fixes for 30 s give a weak signal', async () => {
  app.location.setSignal('weak');
  app.location.setRouteSimulated(true);

  await jest.advanceTimersByTimeAsync(40_000);
  app.location.setRouteSimulated(false);

  expect(getState()).toMatchObject({ locationStatus: 'weak', recording: { path: { pointCount: 0 } } });
});

test('recording continues after location is switched off and on', async () => {
  app.location.setSignal('off');
  await jest.advanceTimersByTimeAsync(10_000);
  app.location.setSignal('good');
  await jest.advanceTimersByTimeAsync(10_000);

  await recordFixes(2);

  await expectAllFixesUploaded();
});

test('a failed Stop keeps recording', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await expect(app.trackRecorder.stopRecording()).rejects.toThrow('Disk full');

  await recordFixes(2);

  await expectAllFixesUploaded();
});

test('points from the time of a full disk are stored once there is space', async () => {
  app.network.setConnected(false);
  const { setItem } = storage;
  storage.setItem = () => Promise.reject(new Error('Disk full'));
  await recordFixes(60);
  storage.setItem = setItem;
  await recordFixes(1);

  await launchApp();

  await expectAllFixesUploaded();
});

test('the next track is stored in full after the previous one could not be removed', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  app.network.setConnected(false);
  await recordFixes(5);
  jest.spyOn(storage, 'removeItem').mockRejectedValueOnce(new Error('Disk full'));
  await app.trackRecorder.stopRecording();
  await app.trackRecorder.startRecording(NOTIFICATION);
  await recordFixes(2);

  await launchApp();

  expect(getState().recording.path.pointCount).toBe(2);
});

test.each([
  [10, 10],
  [10_000, 50],
])('storing point %i is one write of %i points', async (pointNumber, expectedPointCount) => {
  app.network.setConnected(false);
  await recordFixes(pointNumber - 1, 0);
  const setItem = jest.spyOn(storage, 'setItem');

  await recordFixes(1, 0);

  expect(setItem.mock.calls.map(([, value]) => JSON.parse(value).length)).toEqual([expectedPointCount]);
});
