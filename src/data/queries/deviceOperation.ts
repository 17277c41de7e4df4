import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Device, Schemas } from '../api/types';
import { useServices } from '../ServicesContext';
import { commandKeys } from './commands';
import { siteKeys } from './sites';

export type WeeklyRuntime = Schemas['WeeklyRuntimeResponse'];

const RUNTIME_POLL_INTERVAL_MS = 60_000;

const runtimeKeys = {
  week: (deviceId: string) => ['runtime', deviceId] as const,
};

export function useWeeklyRuntime(deviceId: string): UseQueryResult<WeeklyRuntime> {
  const { api } = useServices();
  return useQuery({
    queryKey: runtimeKeys.week(deviceId),
    queryFn: () =>
      getData(api.GET('/devices/{device_id}/runtime', { params: { path: { device_id: deviceId } } })),
    refetchInterval: RUNTIME_POLL_INTERVAL_MS,
  });
}

/** Stays pending until the site is refetched, so the screen never shows the previous lockout state. */
function useLockoutMutation<Variables>(
  device: Device,
  mutationFn: (variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, Error, Variables> {
  const { queryClient } = useServices();
  return useMutation({
    mutationFn,
    onSettled() {
      queryClient.invalidateQueries({ queryKey: commandKeys.history(device.id) });
      return queryClient.invalidateQueries({ queryKey: siteKeys.detail(device.siteId) });
    },
  });
}

export function useSetLockout(device: Device): UseMutationResult<unknown, Error, Schemas['LockoutRequest']> {
  const { api } = useServices();
  return useLockoutMutation(device, (body: Schemas['LockoutRequest']) =>
    api.PUT('/devices/{device_id}/lockout', { params: { path: { device_id: device.id } }, body }),
  );
}

export function useReleaseLockout(device: Device): UseMutationResult<unknown, Error, void> {
  const { api } = useServices();
  return useLockoutMutation(device, () =>
    api.DELETE('/devices/{device_id}/lockout', { params: { path: { device_id: device.id } } }),
  );
}
