import type { SiteEvent } from '../../../src/data/events/eventCache';
import type { InMemoryServer } from '../InMemoryServer';
import { buildEvent } from '../records/event';
import { findRecord } from '../refusals';

/** Serves and changes `events`, newest first. */
export function addEventRoutes(server: InMemoryServer, events: SiteEvent[]): void {
  // This server does not parse multipart forms, and the app derives a photo's URL from its ID.
  server.handle('post', '/photos', () => ({ url: '' }));
  server.handle('get', '/sites/{site_id}/events', () => ({ items: events, nextCursor: null }));
  server.handle('post', '/sites/{site_id}/events', ({ path, body }) => {
    if (!events.some(event => event.id === body.id)) {
      const occurredAt = body.occurredAt ?? new Date().toISOString();
      events.unshift(buildEvent({ ...body, occurredAt, siteId: path.site_id, authorId: server.user.id }));
    }
    return findRecord(events, body.id ?? '');
  });
  server.handle('patch', '/events/{event_id}', ({ path, body }) =>
    Object.assign(findRecord(events, path.event_id), body, { updatedAt: new Date().toISOString() }),
  );
  server.handle('delete', '/events/{event_id}', ({ path }) => {
    events.splice(events.indexOf(findRecord(events, path.event_id)), 1);
  });
}
