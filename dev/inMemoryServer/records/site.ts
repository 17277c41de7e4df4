import { v4 as createUuid } from 'uuid';

import type { SiteDetail } from '../../../src/data/api/types';
import { getTimeAgo } from './time';

export function buildSite(fields: Partial<SiteDetail> = {}): SiteDetail {
  return {
    id: createUuid(),
    name: 'Riverside Pump Room',
    type: 'pump_room',
    lat: 30.6,
    lng: 119.7,
    addressText: '18 East River Road',
    inspectionIntervalDays: null,
    lastInspectionAt: null,
    inspectionDueAt: null,
    status: 'online',
    lastReportAt: getTimeAgo(0),
    operatorIds: [],
    openAlarmCount: 0,
    criticalAlarmCount: 0,
    topAlarm: null,
    devices: [],
    points: [],
    ...fields,
  };
}
