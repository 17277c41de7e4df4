import type { CoreServices } from '../services';
import { ApiError, NetworkError } from './errors';

/**
 * Records what a response says about the server and the session, and throws unless its body may be used.
 * `requestToken` is the token that the request carried, and `error` is null for a 2xx status.
 */
export async function checkResponse(
  { connectionStore, sessionStore }: Pick<CoreServices, 'connectionStore' | 'sessionStore'>,
  requestToken: string | null,
  error: ApiError | NetworkError | null,
): Promise<void> {
  const apiError = error instanceof ApiError ? error : null;
  const isOutage = error instanceof NetworkError || apiError?.code === 'unavailable';
  connectionStore.setState({ isServerReachable: !isOutage });
  const { token, endSession } = sessionStore.getState();
  // A late response must neither reach the next user's cache nor end their session.
  if (requestToken && requestToken !== token) {
    throw error ?? new NetworkError('The session ended before the response arrived');
  }
  if (requestToken && apiError?.status === 401) {
    await endSession('expired');
  }
  if (error) {
    throw error;
  }
}
