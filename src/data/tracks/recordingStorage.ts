/** The track being recorded, stored as a header and chunks of points so that each write stays small. */

import type { ServiceNotification } from '../../domain/adapters/location';
import type { KeyValueStorage } from '../../domain/platform';
import { buildPath, type PathPoint, slicePoints, type TrackPath } from '../../domain/trackPath';
import type { UploadOwner } from '../uploads/uploadItems';

export interface RecordingHeader {
  id: string;
  owner: UploadOwner;
  /** Epoch milliseconds on the recording's clock. */
  startTime: number;
  /** Server time minus phone time at the start. It stays fixed, so that one track has one clock. */
  clockOffsetMs: number;
  /** Stored because recording resumes before any screen could translate it. */
  notification: ServiceNotification;
  /** How many of the first points the upload queue has taken. */
  enqueuedPointCount: number;
}

export interface Recording extends RecordingHeader {
  path: TrackPath;
}

export interface RecordingStorage {
  loadRecording(): Promise<Recording | null>;
  /** Writes what changed since the last successful call, so a failed write is repaired by the next. */
  saveRecording(recording: Recording): Promise<void>;
  removeRecording(): Promise<void>;
}

const HEADER_KEY = 'trackRecording/header';
const CHUNK_KEY_PREFIX = 'trackRecording/points/';
const CHUNK_SIZE = 50;

export function getRecordingTime({ clockOffsetMs }: RecordingHeader): number {
  return Date.now() + clockOffsetMs;
}

function getChunkKey(trackId: string, chunkIndex: number): string {
  return `${CHUNK_KEY_PREFIX}${trackId}/${chunkIndex}`;
}

export function createRecordingStorage(storage: KeyValueStorage): RecordingStorage {
  let savedHeaderJson: string | null = null;
  let savedPointCount = 0;

  async function loadPoints(trackId: string): Promise<PathPoint[]> {
    const points: PathPoint[] = [];
    for (let chunkIndex = 0; ; chunkIndex++) {
      const chunkJson = await storage.getItem(getChunkKey(trackId, chunkIndex));
      if (chunkJson === null) {
        return points;
      }
      points.push(...JSON.parse(chunkJson));
    }
  }

  return {
    async loadRecording() {
      savedHeaderJson = await storage.getItem(HEADER_KEY);
      if (savedHeaderJson === null) {
        return null;
      }
      const header: RecordingHeader = JSON.parse(savedHeaderJson);
      const points = await loadPoints(header.id);
      savedPointCount = points.length;
      return { ...header, path: buildPath(points) };
    },

    // Points come first, so that the stored `enqueuedPointCount` never exceeds the stored points.
    async saveRecording({ path, ...header }) {
      while (savedPointCount < path.pointCount) {
        const chunkIndex = Math.floor(savedPointCount / CHUNK_SIZE);
        const chunk = slicePoints(path, chunkIndex * CHUNK_SIZE, (chunkIndex + 1) * CHUNK_SIZE);
        await storage.setItem(getChunkKey(header.id, chunkIndex), JSON.stringify(chunk));
        savedPointCount = chunkIndex * CHUNK_SIZE + chunk.length;
      }
      const headerJson = JSON.stringify(header);
      if (headerJson !== savedHeaderJson) {
        await storage.setItem(HEADER_KEY, headerJson);
        savedHeaderJson = headerJson;
      }
    },

    async removeRecording() {
      // Reset first, so that the next track is stored from its first point even if a removal fails.
      savedHeaderJson = null;
      savedPointCount = 0;
      await storage.removeItem(HEADER_KEY);
      const chunkKeys = (await storage.getAllKeys()).filter(key => key.startsWith(CHUNK_KEY_PREFIX));
      await Promise.all(chunkKeys.map(key => storage.removeItem(key)));
    },
  };
}
