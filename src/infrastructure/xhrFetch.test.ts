/** Runs React Native's own XMLHttpRequest and fetch classes over a mock of its native networking module. */
import { xhrFetch } from './xhrFetch';

const mockListeners = new Map();
const mockSendRequest = jest.fn();
const REQUEST_ID = 1;

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener(name, listener) {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
    sendRequest(method, _trackingName, url, headers, body, _responseType, _isIncremental, timeout, onCreate) {
      mockSendRequest({ method, url, headers, body, timeout });
      onCreate(REQUEST_ID);
    },
    abortRequest: jest.fn(),
  },
}));

beforeAll(() => {
  const { Headers, Request, Response } = require('whatwg-fetch');
  // eslint-disable-next-line @react-native/no-deep-imports -- The package does not export this class.
  const XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
  Object.assign(global, { Headers, Request, Response, XMLHttpRequest });
});

async function startRequest(init = {}) {
  const controller = new AbortController();
  const result = xhrFetch(new Request('https://weirline.test/me', init), { signal: controller.signal });
  await new Promise(resolve => mockSendRequest.mockImplementation(resolve));
  return { controller, result };
}

function completeRequest(status, headers, text) {
  mockListeners.get('didReceiveNetworkResponse')([REQUEST_ID, status, headers]);
  mockListeners.get('didReceiveNetworkData')([REQUEST_ID, text]);
  mockListeners.get('didCompleteNetworkResponse')([REQUEST_ID, null]);
}

test('a request carries its method, headers and body', async () => {
  await startRequest({ method: 'PATCH', headers: { Authorization: 'Bearer token' }, body: '{"note":"泵"}' });

  expect(mockSendRequest.mock.lastCall[0]).toMatchObject({
    method: 'PATCH',
    url: 'https://weirline.test/me',
    headers: { authorization: 'Bearer token', 'cache-control': 'no-store' },
    body: '{"note":"泵"}',
  });
});

test('a response arrives while no timer runs', async () => {
  const { result } = await startRequest();

  completeRequest(409, { 'Server-Time': '2027-01-10T12:00:00Z' }, '{"message":"泵"}');

  const response = await result;
  expect([response.status, response.headers.get('server-time'), await response.json()]).toEqual([
    409,
    '2027-01-10T12:00:00Z',
    { message: '泵' },
  ]);
});

test('a native timeout rejects', async () => {
  const { result } = await startRequest();

  mockListeners.get('didCompleteNetworkResponse')([REQUEST_ID, 'timeout', true]);

  await expect(result).rejects.toThrow('timed out');
});

test('an abort rejects', async () => {
  const { controller, result } = await startRequest();

  controller.abort();

  await expect(result).rejects.toThrow('aborted');
});
