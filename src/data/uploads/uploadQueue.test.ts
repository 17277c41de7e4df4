import { createFakeAdapters } from '../../../dev/fakes/fakeAdapters';
import { createMemoryStorage } from '../../../dev/fakes/storage';
import { buildUser } from '../../../dev/inMemoryServer/records';
import { createServices } from '../services';

const author = buildUser();
const colleague = buildUser();

let storage;
let requests: { name: string; authorization: string | null }[];
/** The outcomes of the next requests by item name. Every other request succeeds. */
let scriptedResponses: Record<string, (() => Promise<Response>)[]>;

beforeEach(() => {
  storage = createMemoryStorage();
  requests = [];
  scriptedResponses = {};
});

const refuseWith = (status: number) => async () =>
  Response.json({ code: `status_${status}`, message: `Refused with ${status}.` }, { status });
const neverRespond = () => new Promise<Response>(() => undefined);
const getRequestNames = () => requests.map(request => request.name);
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function fetch(request: Request) {
  const name = new URL(request.url).pathname.split('/')[2];
  requests.push({ name, authorization: request.headers.get('Authorization') });
  return scriptedResponses[name]?.shift()?.() ?? new Response(null, { status: 204 });
}

/** Starts a queue on `storage`, as an app launch does. Each name in a payload is one request. */
async function startQueue({ serverUrl = 'https://weirline.test', isConnected = true } = {}) {
  const { adapters } = createFakeAdapters({ fetch, languageTag: 'en', storage });
  const services = createServices(adapters, { defaultServerUrl: serverUrl, allowsHttp: false }, () => 'en');
  const { api, connectionStore, sessionStore, uploadQueue } = services;
  uploadQueue.registerHandler<string[]>('test', {
    async send(names, context) {
      for (const name of names) {
        context.assertOwnerSignedIn();
        await api.POST('/messages/{message_id}/read', { params: { path: { message_id: name } } });
      }
    },
  });
  connectionStore.setState({ isConnected });
  await sessionStore.getState().startSession('author-token', author);
  await uploadQueue.start();
  await flushPromises();
  return {
    ...services,
    getItems: () => uploadQueue.store.getState().items,
    async enqueue(groupId: string, ...payload: string[]) {
      await uploadQueue.enqueue({ kind: 'test', groupType: 'track', groupId, payload });
      await flushPromises();
    },
    async signIn(token: string, user = author) {
      await sessionStore.getState().endSession('signedOut');
      await sessionStore.getState().startSession(token, user);
      await flushPromises();
    },
  };
}

test('items written offline upload in order on reconnect', async () => {
  const queue = await startQueue({ isConnected: false });
  await queue.enqueue('track', 'start');
  await queue.enqueue('track', 'points');
  await queue.enqueue('track', 'finish');

  queue.connectionStore.setState({ isConnected: true });
  await flushPromises();

  expect(getRequestNames()).toEqual(['start', 'points', 'finish']);
  expect(queue.getItems()).toEqual([]);
});

test('a restart mid-upload resumes at the unanswered item', async () => {
  scriptedResponses.points = [neverRespond];
  const queue = await startQueue();
  await queue.enqueue('track', 'start');
  await queue.enqueue('track', 'points');
  await queue.enqueue('track', 'finish');

  await startQueue();

  expect(getRequestNames()).toEqual(['start', 'points', 'points', 'finish']);
});

test('an item enqueued after a restart follows the stored ones', async () => {
  await (await startQueue({ isConnected: false })).enqueue('track', 'start');
  await (await startQueue({ isConnected: false })).enqueue('track', 'finish');

  await startQueue();

  expect(getRequestNames()).toEqual(['start', 'finish']);
});

test('an item whose response was lost is sent again when the server answers', async () => {
  scriptedResponses.start = [() => Promise.reject(new TypeError('Network request failed'))];
  const queue = await startQueue();
  await queue.enqueue('track', 'start');

  queue.connectionStore.setState({ isServerReachable: true });
  await jest.advanceTimersByTimeAsync(2_000);

  expect(getRequestNames()).toEqual(['start', 'start']);
  expect(queue.getItems()).toEqual([]);
});

test('after a 401 the item uploads when its author signs in again', async () => {
  scriptedResponses.start = [refuseWith(401)];
  const queue = await startQueue();
  await queue.enqueue('track', 'start');

  await queue.signIn('new-token');

  expect(requests.map(request => request.authorization)).toEqual(['Bearer author-token', 'Bearer new-token']);
});

test('a second user neither sees nor uploads the items of the first', async () => {
  const queue = await startQueue({ isConnected: false });
  await queue.enqueue('track', 'start');

  await queue.signIn('colleague-token', colleague);
  queue.connectionStore.setState({ isConnected: true });
  await flushPromises();

  expect(queue.getItems()).toEqual([]);
  expect(requests).toEqual([]);
});

test('an item interrupted by a second user continues only under its author', async () => {
  let respond;
  scriptedResponses.photo = [() => new Promise(resolve => (respond = resolve))];
  const queue = await startQueue();
  await queue.enqueue('event', 'photo', 'event');

  await queue.signIn('colleague-token', colleague);
  respond(new Response(null, { status: 204 }));
  await flushPromises();
  await queue.signIn('new-token');

  expect(requests.filter(request => request.name === 'event')).toEqual([
    { name: 'event', authorization: 'Bearer new-token' },
  ]);
});

test('items are not sent to another server', async () => {
  await (await startQueue({ isConnected: false })).enqueue('track', 'start');

  await startQueue({ serverUrl: 'https://other.test' });

  expect(requests).toEqual([]);
});

test('a refusal blocks only its own group', async () => {
  scriptedResponses.start = [refuseWith(422)];
  const queue = await startQueue();

  await queue.enqueue('track', 'start');
  await queue.enqueue('track', 'finish');
  await queue.enqueue('event', 'event');
  await jest.advanceTimersByTimeAsync(600_000);

  expect(getRequestNames()).toEqual(['start', 'event']);
});

test('a refusal is kept across a restart until the user retries', async () => {
  scriptedResponses.start = [refuseWith(404)];
  await (await startQueue()).enqueue('track', 'start');
  const queue = await startQueue();
  expect(queue.getItems()[0].refusal?.message).toBe('Refused with 404.');

  await queue.uploadQueue.retryGroup('track');
  await flushPromises();

  expect(queue.getItems()).toEqual([]);
});

test('a discarded group does not return after a restart', async () => {
  const queue = await startQueue({ isConnected: false });
  await queue.enqueue('track', 'start');
  await queue.enqueue('track', 'finish');

  await queue.uploadQueue.discardGroup('track');
  await startQueue();

  expect(requests).toEqual([]);
});

test.each([408, 429, 500])('status %i is retried with a doubling delay', async status => {
  scriptedResponses.start = [refuseWith(status), refuseWith(status)];
  await (await startQueue()).enqueue('track', 'start');

  await jest.advanceTimersByTimeAsync(2_000 + 3_999);
  expect(requests).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(1);
  expect(requests).toHaveLength(3);
});

test('enqueue rejects and sends nothing when the item cannot be stored', async () => {
  const queue = await startQueue();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('No space left on device'));

  await expect(queue.enqueue('event', 'event')).rejects.toThrow('No space left');

  expect(requests).toEqual([]);
});

test('an item in an unknown format stays in storage', async () => {
  await storage.setItem('uploadQueue/future', JSON.stringify({ formatVersion: 2 }));

  await (await startQueue()).enqueue('event', 'event');

  expect(await storage.getItem('uploadQueue/future')).not.toBeNull();
});
