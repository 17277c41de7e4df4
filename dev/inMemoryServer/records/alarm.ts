import { v4 as createUuid } from 'uuid';

import type { Alarm } from '../../../src/data/api/types';
import { getTimeAgo } from './time';

export function buildAlarm(fields: Partial<Alarm> = {}): Alarm {
  return {
    id: createUuid(),
    siteId: createUuid(),
    siteName: 'Riverside Pump Room',
    pointId: createUuid(),
    pointName: 'Wet well level',
    deviceId: null,
    deviceName: null,
    kind: 'high',
    level: 'warning',
    status: 'active',
    value: 6,
    startValue: 6,
    currentValue: 6,
    threshold: 5,
    unit: 'm',
    conditionPersists: true,
    startAt: getTimeAgo(8),
    upgradedAt: null,
    ackBy: null,
    ackByName: null,
    ackAt: null,
    closedBy: null,
    closedByName: null,
    closedAt: null,
    closeNote: null,
    ...fields,
  };
}
