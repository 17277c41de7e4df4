import { type Query, QueryClient, type QueryKey } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // With networkMode 'always' a request fails at once while offline. It never pauses and runs later.
  return new QueryClient({
    defaultOptions: {
      // Data must outlast any time without a signal, so offline/queryPersistence evicts by count instead.
      queries: { networkMode: 'always', retry: false, staleTime: 2_000, gcTime: Infinity },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}

/** Defers `callback` while `query` fetches, since that response may predate the change behind the call. */
export function runAfterFetch(query: Query, callback: () => void): void {
  if (query.state.fetchStatus === 'fetching' && query.promise) {
    query.promise.then(callback, callback);
  } else {
    callback();
  }
}

/** Like `invalidateQueries`, but a running fetch is neither cancelled nor taken as current. */
export function refreshQueries(queryClient: QueryClient, queryKey?: QueryKey): void {
  const queryCache = queryClient.getQueryCache();
  for (const query of queryCache.findAll({ queryKey })) {
    runAfterFetch(query, () => {
      query.invalidate();
      if (query.isActive() && !query.isStatic() && queryCache.get(query.queryHash) === query) {
        // The query's state holds the error.
        query.fetch().catch(() => undefined);
      }
    });
  }
}
