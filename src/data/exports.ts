/** The server's exports, as downloads for `useShareDownload`. `name` is the file name without extension. */
import { createQuerySerializer } from 'openapi-fetch';

import { type SharedDownload, XLSX_MIME_TYPE } from './files/useShareDownload';
import type { AlarmFilter } from './queries/alarms';
import type { TrendRange } from './queries/trends';

const CSV_MIME_TYPE = 'text/csv';

const serializeQuery = createQuerySerializer();

export function buildReadingsExport(name: string, pointId: string, range: TrendRange): SharedDownload {
  return {
    serverPath: `/points/${pointId}/trend/export?${serializeQuery({ range })}`,
    fileName: `${name}.csv`,
    mimeType: CSV_MIME_TYPE,
  };
}

export function buildAlarmsExport(name: string, filter: AlarmFilter): SharedDownload {
  return {
    serverPath: `/alarms/export?${serializeQuery(filter)}`,
    fileName: `${name}.csv`,
    mimeType: CSV_MIME_TYPE,
  };
}

export function buildReportExport(name: string, month: string, siteId: string | undefined): SharedDownload {
  return {
    serverPath: `/monthly-reports?${serializeQuery({ month, siteId, format: 'xlsx' })}`,
    fileName: `${name}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
  };
}
