import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { useServices } from '../ServicesContext';

export type GatewayStatus = Schemas['GatewayStatusResponse'];
export type GatewayRejection = Schemas['RecentRejection'];

// An installer watches the page while configuring the gateway, and rejected frames send no live event.
const POLL_INTERVAL_MS = 5_000;

const gatewayKeys = {
  status: (siteId: string) => ['gateway', siteId] as const,
};

export function useGatewayStatus(siteId: string, isPolling: boolean): UseQueryResult<GatewayStatus> {
  const { api } = useServices();
  return useQuery({
    queryKey: gatewayKeys.status(siteId),
    queryFn: () => getData(api.GET('/sites/{site_id}/gateway', { params: { path: { site_id: siteId } } })),
    refetchInterval: isPolling && POLL_INTERVAL_MS,
  });
}

function useGatewayMutation<Result, Variables = void>(
  siteId: string,
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { queryClient } = useServices();
  return useMutation({
    mutationFn,
    // Keys and passwords must leave memory when the calling component unmounts.
    gcTime: 0,
    onSettled() {
      queryClient.invalidateQueries({ queryKey: gatewayKeys.status(siteId) });
    },
  });
}

export function useRotateGatewayKey(
  siteId: string,
): UseMutationResult<Schemas['GatewayKeyResponse'], Error, void> {
  const { api } = useServices();
  return useGatewayMutation(siteId, () =>
    getData(api.POST('/sites/{site_id}/gateway-key', { params: { path: { site_id: siteId } } })),
  );
}

export function useBindLogger(
  siteId: string,
): UseMutationResult<unknown, Error, Schemas['Hj212Credentials']> {
  const { api } = useServices();
  return useGatewayMutation<unknown, Schemas['Hj212Credentials']>(siteId, body =>
    getData(api.PUT('/sites/{site_id}/hj212', { params: { path: { site_id: siteId } }, body })),
  );
}

export function useUnbindLogger(siteId: string): UseMutationResult<unknown, Error, void> {
  const { api } = useServices();
  return useGatewayMutation<unknown>(siteId, () =>
    getData(api.DELETE('/sites/{site_id}/hj212', { params: { path: { site_id: siteId } } })),
  );
}
