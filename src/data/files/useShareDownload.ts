import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';

import { useServices } from '../ServicesContext';
import { getCachePath } from './downloads';
import { downloadFile } from './transfers';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface SharedDownload {
  /** The path and query on the server. */
  serverPath: string;
  fileName: string;
  mimeType: string;
}

/** Downloads a fresh copy of a server file, and opens the share sheet with it. */
export function useShareDownload(): UseMutationResult<void, Error, SharedDownload> {
  const services = useServices();
  return useMutation({
    async mutationFn({ serverPath, fileName, mimeType }) {
      const path = getCachePath(createUuid());
      await downloadFile(services, { serverPath, path });
      try {
        await services.adapters.fileSharing.shareFile({ path, fileName, mimeType });
      } finally {
        await services.adapters.fileStorage.deleteFile(path);
      }
    },
  });
}
