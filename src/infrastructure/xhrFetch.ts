import type { PlatformAdapters } from '../domain/platform';

// The native timeout also runs while timers are paused. It exceeds every timeout of the API client.
const NATIVE_TIMEOUT_MS = 60_000;

function convertToResponse(xhr: XMLHttpRequest): Response {
  const headers = new Headers();
  for (const [, name, value] of xhr.getAllResponseHeaders().matchAll(/^([\w-]+): (.*)$/gm)) {
    headers.append(name, value);
  }
  return new Response(xhr.responseText || null, { status: xhr.status, headers });
}

/**
 * `fetch` for text bodies. React Native's own settles in a `setTimeout`, and Android pauses timers in the
 * background, so the upload queue would stall at its first response once the phone is locked.
 */
export const xhrFetch: PlatformAdapters['fetch'] = async (request, { signal }) => {
  const body = await request.text();
  const xhr = new XMLHttpRequest();
  await new Promise((resolve, reject) => {
    xhr.onload = resolve;
    xhr.onerror = () => reject(new Error(`XMLHttpRequest failed: ${xhr.responseText}`));
    xhr.ontimeout = () => reject(new Error(`XMLHttpRequest timed out after ${NATIVE_TIMEOUT_MS} ms`));
    xhr.onabort = () => reject(new Error('XMLHttpRequest was aborted'));
    xhr.open(request.method, request.url);
    xhr.timeout = NATIVE_TIMEOUT_MS;
    request.headers.forEach((value: string, name: string) => xhr.setRequestHeader(name, value));
    // Android's HTTP cache would keep the user's data on disk after sign-out.
    xhr.setRequestHeader('Cache-Control', 'no-store');
    signal.addEventListener('abort', () => xhr.abort());
    xhr.send(body || null);
  });
  return convertToResponse(xhr);
};
