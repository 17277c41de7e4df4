import { normalizeText } from './text';

// Hermes implements only part of URL.
const SERVER_URL = /^(?:(https?):\/\/)?([a-z0-9.-]+(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;

/** Returns the canonical form of a typed server address, or null. The default scheme is HTTPS. */
export function parseServerUrl(text: string, allowsHttp: boolean): string | null {
  const match = SERVER_URL.exec(normalizeText(text));
  if (!match) {
    return null;
  }
  const [, scheme = 'https', host, path] = match;
  const origin = `${scheme}://${host}`.toLowerCase();
  return allowsHttp || origin.startsWith('https:') ? origin + path : null;
}
