import type { QueryClient } from '@tanstack/react-query';

import type { AppConfig, PlatformAdapters, Unsubscribe } from '../domain/platform';
import { startAccountSync } from './accountSync';
import { type ApiClient, createApiClient } from './api/client';
import type { Language } from './api/types';
import { startConnectionMonitor } from './connectionMonitor';
import { createEventUploadHandler, EVENT_UPLOAD_KIND } from './events/eventUpload';
import { removeDownloadsOnSessionEnd } from './files/downloads';
import { startQueryPersistence } from './offline/queryPersistence';
import { startSitePrefetch } from './offline/sitePrefetch';
import { createQueryClient } from './queryClient';
import { startCacheUpdates } from './realtime/cacheUpdates';
import { RealtimeConnection } from './realtime/connection';
import { createServerClock, type ServerClock } from './serverClock';
import { type ConnectionStore, createConnectionStore } from './stores/connectionStore';
import { createSessionStore, runDuringSessions, type SessionStore } from './stores/sessionStore';
import { createTrackRecorder, type TrackRecorder } from './tracks/trackRecorder';
import { createUploadQueue, type UploadQueue } from './uploads/uploadQueue';

export interface CoreServices {
  adapters: PlatformAdapters;
  api: ApiClient;
  config: AppConfig;
  connectionStore: ConnectionStore;
  getLanguage(): Language;
  queryClient: QueryClient;
  serverClock: ServerClock;
  sessionStore: SessionStore;
}

/** The long-lived objects of the app. None of them needs a mounted screen. */
export interface Services extends CoreServices {
  realtime: RealtimeConnection;
  trackRecorder: TrackRecorder;
  uploadQueue: UploadQueue;
}

export function createServices(
  adapters: PlatformAdapters,
  config: AppConfig,
  getLanguage: () => Language,
): Services {
  const connectionStore = createConnectionStore();
  const queryClient = createQueryClient();
  const serverClock = createServerClock();
  const sessionStore = createSessionStore(adapters, config.defaultServerUrl);
  const api = createApiClient({
    fetch: adapters.fetch,
    connectionStore,
    getLanguage,
    serverClock,
    sessionStore,
  });
  const core = {
    adapters,
    api,
    config,
    connectionStore,
    getLanguage,
    queryClient,
    serverClock,
    sessionStore,
  };
  const uploadQueue = createUploadQueue(core);
  uploadQueue.registerHandler(EVENT_UPLOAD_KIND, createEventUploadHandler(core));
  return {
    ...core,
    realtime: new RealtimeConnection(core),
    uploadQueue,
    trackRecorder: createTrackRecorder(core, uploadQueue),
  };
}

function startSessionServices(services: Services): Unsubscribe {
  const stopFunctions = [
    startAccountSync(services),
    startCacheUpdates(services),
    startSitePrefetch(services),
    services.realtime.start(),
  ];
  return () => stopFunctions.forEach(stop => stop());
}

/** Restores the stored state and starts the background work. Resolves to a function that stops it. */
export async function startServices(services: Services): Promise<Unsubscribe> {
  // An unreadable keychain leaves the user signed out instead of blocking start-up.
  await services.sessionStore.getState().restoreSession().catch(console.error);
  const stopFunctions = [
    await startQueryPersistence(services),
    removeDownloadsOnSessionEnd(services),
    startConnectionMonitor(services),
    runDuringSessions(services.sessionStore, () => startSessionServices(services)),
    await services.uploadQueue.start(),
    await services.trackRecorder.start(),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
