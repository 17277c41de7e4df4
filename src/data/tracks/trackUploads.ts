import { type PathPoint, slicePoints } from '../../domain/trackPath';
import type { Schemas } from '../api/types';
import type { CoreServices } from '../services';
import type { NewUploadItem, UploadItem } from '../uploads/uploadItems';
import type { UploadHandler } from '../uploads/uploadQueue';
import type { Recording } from './recordingStorage';

export type Track = Schemas['TrackResponse'];
export type TrackPoint = Schemas['TrackPointRecord'];

/** Self-contained, so that it can be sent even if the user discarded the track's earlier items. */
export interface TrackUpload {
  /** The track as the phone knew it at the time. */
  track: Track;
  points: TrackPoint[];
}

export const TRACK_UPLOAD_KIND = 'track';
export const MAX_BATCH_SIZE = 500;

export const trackKeys = {
  all: ['tracks'] as const,
  list: (userId: string) => ['tracks', 'list', userId] as const,
  detail: (trackId: string) => ['tracks', 'detail', trackId] as const,
  allPoints: ['trackPoints'] as const,
  points: (trackId: string) => ['trackPoints', trackId] as const,
};

/** A track's points are too large for the persisted cache, and leave memory after ten minutes. */
export const POINT_QUERY_DEFAULTS = { gcTime: 600_000, meta: { persist: false }, structuralSharing: false };

export function convertToTrackPoint({ time, ...fix }: PathPoint): TrackPoint {
  return { ...fix, at: new Date(time).toISOString() };
}

export function convertToPathPoint({ at, ...fix }: TrackPoint): PathPoint {
  return { ...fix, time: Date.parse(at) };
}

export function convertToTrack({ id, owner, startTime, path }: Recording, endTime: number | null): Track {
  return {
    id,
    userId: owner.userId,
    status: endTime === null ? 'recording' : 'finished',
    startAt: new Date(startTime).toISOString(),
    endAt: endTime === null ? null : new Date(endTime).toISOString(),
    endReason: endTime === null ? null : 'stopped',
    distanceM: path.distanceM,
    pointCount: path.pointCount,
  };
}

/** The next batch of `recording`. Only the batch that takes the last point carries `endTime`. */
export function buildNextUpload(recording: Recording, endTime: number | null): NewUploadItem<TrackUpload> {
  const endIndex = recording.enqueuedPointCount + MAX_BATCH_SIZE;
  return {
    kind: TRACK_UPLOAD_KIND,
    groupType: 'track',
    groupId: recording.id,
    payload: {
      track: convertToTrack(recording, endIndex >= recording.path.pointCount ? endTime : null),
      points: slicePoints(recording.path, recording.enqueuedPointCount, endIndex).map(convertToTrackPoint),
    },
  };
}

export function selectTrackUploads(items: readonly UploadItem[]): TrackUpload[] {
  return items.filter(item => item.kind === TRACK_UPLOAD_KIND).map(item => item.payload as TrackUpload);
}

export function createTrackUploadHandler({ api, queryClient }: CoreServices): UploadHandler<TrackUpload> {
  return {
    async send({ track: { id, startAt, endAt }, points }, { assertOwnerSignedIn }) {
      const params = { path: { track_id: id } };
      await api.POST('/tracks', { body: { id, startAt } });
      if (points.length > 0) {
        assertOwnerSignedIn();
        await api.POST('/tracks/{track_id}/points', { params, body: { points } });
      }
      if (endAt !== null) {
        assertOwnerSignedIn();
        await api.POST('/tracks/{track_id}/finish', { params, body: { endAt } });
        // Awaited, so that the history has the server's record before the queue's copy disappears.
        await queryClient.invalidateQueries({ queryKey: trackKeys.all });
      }
    },
  };
}
