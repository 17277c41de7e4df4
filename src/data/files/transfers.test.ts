import { createFakeAdapters } from '../../../dev/fakes/fakeAdapters';
import { createMemoryStorage } from '../../../dev/fakes/storage';
import { buildUser } from '../../../dev/inMemoryServer/records';
import { NetworkError } from '../api/errors';
import { createServices } from '../services';
import { downloadFile, IDLE_TIMEOUT_MS } from './transfers';

const DOWNLOAD = { serverPath: '/documents/1/file', path: 'downloads/1.txt' };

async function createSignedInServices(fetch) {
  const { adapters, controls } = createFakeAdapters({
    fetch,
    languageTag: 'en',
    storage: createMemoryStorage(),
  });
  const services = createServices(
    adapters,
    { defaultServerUrl: 'https://weirline.test', allowsHttp: false },
    () => 'zh',
  );
  await services.sessionStore.getState().startSession('token', buildUser());
  return { services, controls };
}

test('a transfer carries the token and the language', async () => {
  const fetch = jest.fn(async _request => new Response('text'));
  const { services } = await createSignedInServices(fetch);

  await downloadFile(services, DOWNLOAD);

  expect(Object.fromEntries(fetch.mock.calls[0][0].headers)).toEqual({
    authorization: 'Bearer token',
    'accept-language': 'zh',
  });
});

test('a stalled transfer times out', async () => {
  const { services } = await createSignedInServices(
    (_request, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );

  const outcome = downloadFile(services, DOWNLOAD).catch(error => error);
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

  expect(await outcome).toBeInstanceOf(NetworkError);
});

test('a download that outlasts its session leaves no file', async () => {
  const { services, controls } = await createSignedInServices(async () => {
    await services.sessionStore.getState().endSession('signedOut');
    return new Response('text');
  });

  await expect(downloadFile(services, DOWNLOAD)).rejects.toBeInstanceOf(NetworkError);

  expect(await controls.files.listPaths()).toEqual([]);
});
