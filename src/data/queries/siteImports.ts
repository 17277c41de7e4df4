import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { PickedFile } from '../../domain/adapters/files';
import { getData } from '../api/client';
import type { Schemas, SiteDetail } from '../api/types';
import { uploadFile } from '../files/transfers';
import { useServices } from '../ServicesContext';
import { siteKeys } from './sites';

export type ImportSummary = Schemas['SiteImportResponse'];

export function useImportSites({
  isDryRun,
}: {
  isDryRun: boolean;
}): UseMutationResult<ImportSummary, Error, PickedFile> {
  const services = useServices();
  return useMutation({
    mutationFn: ({ path }) =>
      uploadFile<ImportSummary>(services, { serverPath: `/site-imports?dryRun=${isDryRun}`, path }),
    onSuccess() {
      if (!isDryRun) {
        services.queryClient.invalidateQueries({ queryKey: siteKeys.all });
      }
    },
  });
}

export function useCopySite(siteId: string): UseMutationResult<SiteDetail, Error, Schemas['SiteCopy']> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: body =>
      getData(api.POST('/sites/{site_id}/copies', { params: { path: { site_id: siteId } }, body })),
    onSuccess(site) {
      queryClient.setQueryData(siteKeys.detail(site.id), site);
      queryClient.invalidateQueries({ queryKey: siteKeys.list });
    },
  });
}
