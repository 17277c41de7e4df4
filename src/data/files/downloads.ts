/** Where downloads are kept, and their removal when the session ends. */
import { CACHE_DIRECTORY } from '../../domain/adapters/files';
import type { Unsubscribe } from '../../domain/platform';
import type { CoreServices } from '../services';

/** Holds the downloads that must stay readable offline. */
export const DOWNLOAD_DIRECTORY = 'downloads';

/** The path of a download that the system may purge. */
export function getCachePath(serverPath: string): string {
  return `${CACHE_DIRECTORY}/downloads/${serverPath.replace(/\W/g, '_')}`;
}

export function removeDownloadsOnSessionEnd({ adapters, sessionStore }: CoreServices): Unsubscribe {
  function removeDownloads(): void {
    for (const directory of [DOWNLOAD_DIRECTORY, CACHE_DIRECTORY]) {
      adapters.fileStorage.deleteFile(directory).catch(console.error);
    }
  }
  // Completes a removal that was interrupted when the app exited.
  if (!sessionStore.getState().token) {
    removeDownloads();
  }
  return sessionStore.subscribe((state, previousState) => {
    if (previousState.token && !state.token) {
      removeDownloads();
    }
  });
}
