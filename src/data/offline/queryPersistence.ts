import {
  dehydrate,
  type DehydratedState,
  focusManager,
  hydrate,
  matchQuery,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';

import type { Unsubscribe } from '../../domain/platform';
import { createThrottle } from '../../domain/throttle';
import { isPermanentRefusal } from '../api/errors';
import { documentKeys } from '../queries/documents';
import { siteKeys } from '../queries/sites';
import type { CoreServices } from '../services';
import { selectIsOnline } from '../stores/connectionStore';
import { createChunkedStorage } from './chunkedStorage';

const STORAGE_KEY = 'queryCache';
const SAVE_INTERVAL_MS = 10_000;
const MAX_INACTIVE_QUERY_COUNT = 60;
// Sites and opened documents must always be readable offline.
const UNEVICTABLE_KEYS = [siteKeys.list, siteKeys.details, documentKeys.list];

interface StoredCache extends DehydratedState {
  /** The server, user and app version that the queries belong to. */
  scope: string;
}

/** A failed refetch keeps its earlier data, unless the server refused access to it. */
function isPersistable({ meta, state }: Query): boolean {
  return meta?.persist !== false && state.data !== undefined && !isPermanentRefusal(state.error);
}

function dehydrateQueries(queryClient: QueryClient): DehydratedState {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: isPersistable,
  });
  const restoredState = {
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  } as const;
  return {
    mutations: [],
    queries: queries.map(query => ({ ...query, state: { ...query.state, ...restoredState } })),
  };
}

function isEvictable(query: Query): boolean {
  return (
    query.getObserversCount() === 0 && !UNEVICTABLE_KEYS.some(queryKey => matchQuery({ queryKey }, query))
  );
}

function evictOldestQueries(queryClient: QueryClient): void {
  const queryCache = queryClient.getQueryCache();
  queryCache
    .findAll({ fetchStatus: 'idle' })
    .filter(isEvictable)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(MAX_INACTIVE_QUERY_COUNT)
    .forEach(query => queryCache.remove(query));
}

/** Restores the signed-in user's query cache, stores it as it changes, and clears it when the session ends. */
export async function startQueryPersistence(services: CoreServices): Promise<Unsubscribe> {
  const { adapters, connectionStore, queryClient, sessionStore } = services;
  const storage = createChunkedStorage(adapters.keyValueStorage, STORAGE_KEY);

  function getScope(): string | null {
    const { serverUrl, user } = sessionStore.getState();
    // Another version of the app may expect data of another shape.
    return user && `${serverUrl} ${user.id} ${adapters.deviceInfo.getAppVersion()}`;
  }

  async function restoreCache(): Promise<void> {
    const storedCache: StoredCache | null = JSON.parse((await storage.readText()) ?? 'null');
    if (storedCache && storedCache.scope === getScope()) {
      hydrate(queryClient, storedCache);
    } else {
      await storage.removeText();
    }
  }

  async function saveCache(): Promise<void> {
    const scope = getScope();
    if (scope) {
      evictOldestQueries(queryClient);
      const storedCache: StoredCache = { scope, ...dehydrateQueries(queryClient) };
      await storage.writeText(JSON.stringify(storedCache));
    }
  }

  // An unreadable cache only costs a refetch.
  await restoreCache().catch(console.warn);

  const save = createThrottle(() => saveCache().catch(console.warn), SAVE_INTERVAL_MS);
  const stopFunctions = [
    save.cancel,
    queryClient.getQueryCache().subscribe(event => {
      const hasResult = event.type === 'updated' && ['success', 'error'].includes(event.action.type);
      if (hasResult || event.type === 'removed') {
        save.schedule();
      }
    }),
    focusManager.subscribe(isFocused => isFocused || save.flush()),
    connectionStore.subscribe((state, previousState) => {
      if (selectIsOnline(previousState) && !selectIsOnline(state)) {
        save.flush();
      }
    }),
    sessionStore.subscribe((state, previousState) => {
      if (previousState.token && !state.token) {
        queryClient.clear();
        storage.removeText().catch(console.error);
      }
    }),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
