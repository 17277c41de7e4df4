import createClient, { type Client } from 'openapi-fetch';

import type { PlatformAdapters } from '../../domain/platform';
import type { ServerClock } from '../serverClock';
import type { ConnectionStore } from '../stores/connectionStore';
import type { SessionStore } from '../stores/sessionStore';
import { checkResponse } from './checkResponse';
import { NetworkError, parseErrorResponse } from './errors';
import type { paths } from './schema.generated';
import type { Language } from './types';

export type ApiClient = Client<paths>;

/** A call may pass `timeoutMs` among its options; openapi-fetch copies it onto the request. */
type TimedRequest = Request & { timeoutMs?: number };

interface ApiClientDependencies {
  fetch: PlatformAdapters['fetch'];
  sessionStore: SessionStore;
  connectionStore: ConnectionStore;
  serverClock: ServerClock;
  getLanguage(): Language;
}

const DEFAULT_TIMEOUT_MS = 20_000;

/** Every call of the returned client either succeeds or throws an ApiError or a NetworkError. */
export function createApiClient(dependencies: ApiClientDependencies): ApiClient {
  const { sessionStore, connectionStore, serverClock } = dependencies;

  async function fetchWithTimeout(request: TimedRequest): Promise<Response> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    try {
      return await dependencies.fetch(request, { signal: controller.signal });
    } catch (cause) {
      connectionStore.setState({ isServerReachable: false });
      throw new NetworkError(`${request.method} ${request.url} failed: ${cause}`);
    } finally {
      clearTimeout(timer);
    }
  }

  async function sendRequest(request: TimedRequest): Promise<Response> {
    const { token } = sessionStore.getState();
    request.headers.set('Accept-Language', dependencies.getLanguage());
    if (token) {
      request.headers.set('Authorization', `Bearer ${token}`);
    }
    const requestTime = Date.now();
    const response = await fetchWithTimeout(request);
    const error = response.ok ? null : parseErrorResponse(response.status, await response.text());
    await checkResponse(dependencies, token, error);
    serverClock.synchronize(response.headers.get('Server-Time'), requestTime);
    return response;
  }

  // The server address can change at sign-in, so each request resolves it instead of a fixed baseUrl.
  class ServerRequest extends Request {
    constructor(path: RequestInfo | URL, init?: RequestInit) {
      super(`${sessionStore.getState().serverUrl}${path}`, init);
    }
  }

  return createClient<paths>({ fetch: sendRequest, Request: ServerRequest });
}

/** Returns the body of a call. The client has already thrown for every failure. */
export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}
