import type { Track, TrackPoint } from '../../../src/data/tracks/trackUploads';
import type { InMemoryServer } from '../InMemoryServer';
import { findRecord } from '../refusals';

export interface StoredTrack extends Track {
  points: TrackPoint[];
}

/** Stores tracks under the user who is signed in at the request. Returns the live list of them. */
export function addTrackRoutes(server: InMemoryServer, tracks: StoredTrack[] = []): StoredTrack[] {
  server.handle('post', '/tracks', ({ body }) => {
    if (!tracks.some(track => track.id === body.id)) {
      tracks.push({
        ...buildTrack(body),
        userId: server.user.id,
        status: 'recording',
        endAt: null,
        endReason: null,
      });
    }
    return findRecord(tracks, body.id);
  });
  server.handle('post', '/tracks/{track_id}/points', ({ path, body }) => {
    const track = findRecord(tracks, path.track_id);
    const newPoints = body.points.filter(point => !track.points.some(({ at }) => at === point.at));
    track.points.push(...newPoints);
    track.pointCount = track.points.length;
    const duplicateCount = body.points.length - newPoints.length;
    return { storedCount: newPoints.length, duplicateCount, droppedCount: 0, distanceM: track.distanceM };
  });
  server.handle('post', '/tracks/{track_id}/finish', ({ path, body }) =>
    Object.assign(findRecord(tracks, path.track_id), { status: 'finished', endReason: 'stopped', ...body }),
  );
  server.handle('get', '/tracks', ({ query }) => ({
    items: tracks.filter(track => track.userId === query.get('userId')),
    nextCursor: null,
  }));
  server.handle('get', '/tracks/{track_id}', ({ path }) => findRecord(tracks, path.track_id));
  server.handle('get', '/tracks/{track_id}/points', ({ path }) => ({
    items: findRecord(tracks, path.track_id).points,
    nextCursor: null,
  }));
  return tracks;
}

export function buildTrack(fields: Partial<StoredTrack> = {}): StoredTrack {
  return {
    id: 'track-1',
    userId: 'user-1',
    status: 'finished',
    startAt: '2027-01-09T08:00:00Z',
    endAt: '2027-01-09T09:00:00Z',
    endReason: 'stopped',
    distanceM: 0,
    pointCount: fields.points?.length ?? 0,
    points: [],
    ...fields,
  };
}
