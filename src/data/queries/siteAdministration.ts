/** An admin's changes to sites, their devices and points, and assignments. */
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getData } from '../api/client';
import type { Device, Point, Schemas, SiteDetail } from '../api/types';
import { useServices } from '../ServicesContext';
import { alarmKeys } from './alarms';
import { siteKeys } from './sites';

type Mutation<Result, Variables> = UseMutationResult<Result, Error, Variables>;
type Patch<Name extends keyof Schemas> = Schemas[Name] & { id: string };

/** Alarms are refetched too, since they show names and thresholds and close on a deletion. */
function useSiteMutation<Result, Variables>(
  mutationFn: (variables: Variables) => Promise<Result>,
): Mutation<Result, Variables> {
  const { queryClient } = useServices();
  return useMutation({
    mutationFn,
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: siteKeys.all });
      queryClient.invalidateQueries({ queryKey: alarmKeys.all });
    },
  });
}

export function useCreateSite(): Mutation<SiteDetail, Schemas['SiteCreate']> {
  const { api } = useServices();
  return useSiteMutation(body => getData(api.POST('/sites', { body })));
}

export function useUpdateSite(): Mutation<SiteDetail, Patch<'SiteUpdate'>> {
  const { api } = useServices();
  return useSiteMutation(({ id, ...body }) =>
    getData(api.PATCH('/sites/{site_id}', { params: { path: { site_id: id } }, body })),
  );
}

export function useDeleteSite(): Mutation<unknown, string> {
  const { api } = useServices();
  return useSiteMutation(id => api.DELETE('/sites/{site_id}', { params: { path: { site_id: id } } }));
}

export function useCreateDevice(siteId: string): Mutation<Device, Schemas['DeviceCreate']> {
  const { api } = useServices();
  return useSiteMutation(body =>
    getData(api.POST('/sites/{site_id}/devices', { params: { path: { site_id: siteId } }, body })),
  );
}

export function useUpdateDevice(): Mutation<Device, Patch<'DeviceUpdate'>> {
  const { api } = useServices();
  return useSiteMutation(({ id, ...body }) =>
    getData(api.PATCH('/devices/{device_id}', { params: { path: { device_id: id } }, body })),
  );
}

export function useDeleteDevice(): Mutation<unknown, string> {
  const { api } = useServices();
  return useSiteMutation(id => api.DELETE('/devices/{device_id}', { params: { path: { device_id: id } } }));
}

export function useCreatePoint(siteId: string): Mutation<Point, Schemas['PointCreate']> {
  const { api } = useServices();
  return useSiteMutation(body =>
    getData(api.POST('/sites/{site_id}/points', { params: { path: { site_id: siteId } }, body })),
  );
}

export function useUpdatePoint(): Mutation<Point, Patch<'PointUpdate'>> {
  const { api } = useServices();
  return useSiteMutation(({ id, ...body }) =>
    getData(api.PATCH('/points/{point_id}', { params: { path: { point_id: id } }, body })),
  );
}

export function useDeletePoint(): Mutation<unknown, string> {
  const { api } = useServices();
  return useSiteMutation(id => api.DELETE('/points/{point_id}', { params: { path: { point_id: id } } }));
}

export function useSetSiteOperators(siteId: string): Mutation<unknown, string[]> {
  const { api } = useServices();
  return useSiteMutation(operatorIds =>
    api.PUT('/sites/{site_id}/operators', { params: { path: { site_id: siteId } }, body: { operatorIds } }),
  );
}

export function useSetUserSites(userId: string): Mutation<unknown, string[]> {
  const { api } = useServices();
  return useSiteMutation(siteIds =>
    api.PUT('/users/{user_id}/sites', { params: { path: { user_id: userId } }, body: { siteIds } }),
  );
}
