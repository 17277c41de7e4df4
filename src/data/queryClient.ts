import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // With networkMode 'always' a request fails at once while offline. It never pauses and runs later.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 2_000 },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}
