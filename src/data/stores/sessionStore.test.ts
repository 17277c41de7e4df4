import { createFakeAdapters } from '../../../dev/fakes/fakeAdapters';
import { createMemoryStorage } from '../../../dev/fakes/storage';
import { buildUser } from '../../../dev/inMemoryServer/records';
import { NetworkError } from '../api/errors';
import { createServices } from '../services';

const CONFIG = { defaultServerUrl: 'https://weirline.test', allowsHttp: false };

function launchServices(storage, fetch = jest.fn()) {
  const { adapters } = createFakeAdapters({ fetch, languageTag: 'en', storage });
  return createServices(adapters, CONFIG, () => 'en');
}

async function restoreUser(storage) {
  const { sessionStore } = launchServices(storage);
  await sessionStore.getState().restoreSession();
  return sessionStore.getState().user;
}

function failForUserKey(storage, methodName) {
  const method = storage[methodName];
  storage[methodName] = (key, value) =>
    key === 'user' ? Promise.reject(new Error('Disk full')) : method(key, value);
}

test('a sign-out holds after a restart even if the user record cannot be removed', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const storage = createMemoryStorage();
  const { startSession, endSession } = launchServices(storage).sessionStore.getState();
  await startSession('token', buildUser());
  failForUserKey(storage, 'removeItem');

  await endSession('signedOut');

  expect(await restoreUser(storage)).toBeNull();
});

test("an interrupted sign-in does not pair the new token with the previous user's record", async () => {
  const storage = createMemoryStorage();
  await storage.setItem('user', JSON.stringify(buildUser({ id: 'first-user' })));
  failForUserKey(storage, 'setItem');
  const { startSession } = launchServices(storage).sessionStore.getState();

  await expect(startSession('token', buildUser({ id: 'second-user' }))).rejects.toThrow('Disk full');

  expect(await restoreUser(storage)).toBeNull();
});

test("a response to the previous user's request is not delivered", async () => {
  let respond;
  const { api, sessionStore } = launchServices(
    createMemoryStorage(),
    () => new Promise(resolve => (respond = resolve)),
  );
  await sessionStore.getState().startSession('first-token', buildUser({ id: 'first-user' }));
  const result = api.GET('/me');

  await sessionStore.getState().startSession('second-token', buildUser({ id: 'second-user' }));
  respond(Response.json({ id: 'first-user' }));

  await expect(result).rejects.toBeInstanceOf(NetworkError);
});
