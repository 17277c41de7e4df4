import { v4 as createUuid } from 'uuid';

import type { Point } from '../../../src/data/api/types';
import { getTimeAgo } from './time';

export function buildPoint(fields: Partial<Point> = {}): Point {
  return {
    id: createUuid(),
    siteId: createUuid(),
    deviceId: null,
    code: 'level',
    name: 'Wet well level',
    unit: 'm',
    low: 0.5,
    high: 5,
    staleAfterMin: null,
    lastValue: 3,
    lastAt: getTimeAgo(0),
    staleAt: getTimeAgo(-15),
    recentValues: [2, 2.5, 3],
    ...fields,
  };
}
