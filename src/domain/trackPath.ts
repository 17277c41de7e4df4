/** The sampling rule, and a path whose cost to extend does not depend on its length. */

import type { LocationFix } from './adapters/location';
import { type Bounds, computeDistance, extendBounds } from './geography';

export interface PathPoint extends LocationFix {
  /** Epoch milliseconds. */
  time: number;
}

export interface TrackPath {
  /**
   * Each segment but the first starts with the last point of the one before it.
   * A full segment never changes, so a map draws it once.
   */
  segments: readonly (readonly PathPoint[])[];
  pointCount: number;
  lastPoint: PathPoint | null;
  distanceM: number;
  bounds: Bounds | null;
}

export const MAX_TRACK_DURATION_MS = 12 * 3_600_000;
export const MAX_ACCURACY_M = 50;
export const EMPTY_PATH: TrackPath = {
  segments: [],
  pointCount: 0,
  lastPoint: null,
  distanceM: 0,
  bounds: null,
};

const SAMPLE_INTERVAL_MS = 10_000;
const SAMPLE_DISTANCE_M = 20;
const STEPS_PER_SEGMENT = 100;

/** iOS marks an invalid fix with a negative accuracy. */
export function isUsableFix({ lat, lng, accuracyM }: LocationFix): boolean {
  return accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M && (lat !== 0 || lng !== 0);
}

/** A sample is due after 10 s or 20 m, whichever comes first. */
export function isSampleDue(lastPoint: PathPoint | null, candidate: PathPoint): boolean {
  return (
    lastPoint === null ||
    candidate.time - lastPoint.time >= SAMPLE_INTERVAL_MS ||
    computeDistance(lastPoint, candidate) >= SAMPLE_DISTANCE_M
  );
}

export function appendPoint(path: TrackPath, point: PathPoint): TrackPath {
  const { segments, lastPoint } = path;
  const lastSegment = segments.at(-1) ?? [];
  return {
    segments:
      lastPoint && lastSegment.length > STEPS_PER_SEGMENT
        ? [...segments, [lastPoint, point]]
        : [...segments.slice(0, -1), [...lastSegment, point]],
    pointCount: path.pointCount + 1,
    lastPoint: point,
    distanceM: path.distanceM + (lastPoint ? computeDistance(lastPoint, point) : 0),
    bounds: extendBounds(path.bounds, point),
  };
}

export function buildPath(points: readonly PathPoint[]): TrackPath {
  return points.reduce(appendPoint, EMPTY_PATH);
}

/** Returns the points from `startIndex` up to, but not including, `endIndex`. */
export function slicePoints(path: TrackPath, startIndex: number, endIndex = path.pointCount): PathPoint[] {
  const points: PathPoint[] = [];
  for (let index = startIndex; index < Math.min(endIndex, path.pointCount); index++) {
    const segmentIndex = Math.floor(Math.max(0, index - 1) / STEPS_PER_SEGMENT);
    points.push(path.segments[segmentIndex][index - segmentIndex * STEPS_PER_SEGMENT]);
  }
  return points;
}
