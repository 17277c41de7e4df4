import { v4 as createUuid } from 'uuid';

import type { SiteEvent } from '../../../src/data/events/eventCache';
import { getTimeAgo } from './time';

export function buildEvent(fields: Partial<SiteEvent> = {}): SiteEvent {
  const now = getTimeAgo(0);
  return {
    id: createUuid(),
    siteId: createUuid(),
    authorId: createUuid(),
    authorName: 'Li Wei',
    type: 'inspection',
    note: 'Pumps run smoothly',
    photoUrls: [],
    occurredAt: now,
    createdAt: now,
    updatedAt: now,
    editableUntil: getTimeAgo(-24 * 60),
    ...fields,
  };
}
