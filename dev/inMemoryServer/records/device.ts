import { v4 as createUuid } from 'uuid';

import type { Device } from '../../../src/data/api/types';
import { getTimeAgo } from './time';

export function buildDevice(fields: Partial<Device> = {}): Device {
  return {
    id: createUuid(),
    siteId: createUuid(),
    code: 'pump1',
    name: 'Pump 1',
    kind: 'pump',
    controllable: true,
    minSet: null,
    maxSet: null,
    setpointUnit: null,
    state: 'stopped',
    stateSince: getTimeAgo(30),
    stateReportedAt: getTimeAgo(0),
    lockout: null,
    today: { runtimeS: 0, startCount: 0 },
    ...fields,
  };
}
