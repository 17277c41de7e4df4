import { v4 as createUuid } from 'uuid';

import type { Command } from '../../../src/data/queries/commands';
import { getTimeAgo } from './time';

export function buildCommand(fields: Partial<Command> = {}): Command {
  return {
    id: createUuid(),
    deviceId: createUuid(),
    userId: createUuid(),
    userName: 'Li Wei',
    action: 'start',
    value: null,
    unit: null,
    status: 'pending',
    createdAt: getTimeAgo(0),
    expiresAt: getTimeAgo(-1),
    deliveredAt: null,
    resolvedAt: null,
    failureCause: null,
    resultStatus: null,
    resultReason: null,
    resultAt: null,
    ...fields,
  };
}
