import { v4 as createUuid } from 'uuid';

import type { Message } from '../../../src/data/api/types';
import { getTimeAgo } from './time';

export function buildMessage(fields: Partial<Message> = {}): Message {
  return {
    id: createUuid(),
    userId: createUuid(),
    kind: 'announcement',
    level: null,
    title: 'Storm warning',
    body: 'Check the pumps tonight.',
    linkType: null,
    linkId: null,
    read: false,
    createdAt: getTimeAgo(0),
    ...fields,
  };
}
