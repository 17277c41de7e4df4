import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { useServices, useSession } from '../ServicesContext';

export const settingsKeys = {
  all: ['settings'] as const,
  support: (serverUrl: string) => ['settings', 'support', serverUrl] as const,
};

export function useSettings(): UseQueryResult<Schemas['SettingsResponse']> {
  const { api } = useServices();
  return useQuery({ queryKey: settingsKeys.all, queryFn: () => getData(api.GET('/settings')) });
}

export function useSupportContacts(): UseQueryResult<Schemas['SupportResponse']> {
  const { api } = useServices();
  const serverUrl = useSession(state => state.serverUrl);
  return useQuery({
    queryKey: settingsKeys.support(serverUrl),
    queryFn: () => getData(api.GET('/support')),
    enabled: serverUrl !== '',
  });
}

export function useUpdateSettings(): UseMutationResult<unknown, Error, Schemas['SettingsUpdate']> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: body => api.PATCH('/settings', { body }),
    onSuccess() {
      // Site statuses, stale values and reports all depend on the settings.
      queryClient.invalidateQueries();
    },
  });
}
