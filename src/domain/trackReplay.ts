import { interpolateCoordinate } from './geography';
import { appendPoint, EMPTY_PATH, type PathPoint, type TrackPath } from './trackPath';

/** A track prepared for seeking. */
export interface Replay {
  points: readonly PathPoint[];
  path: TrackPath;
  /** The path as it was after every `CHECKPOINT_INTERVAL` points, starting with the empty path. */
  checkpoints: readonly TrackPath[];
}

const CHECKPOINT_INTERVAL = 100;

/** `points` must be in timestamp order. */
export function buildReplay(points: readonly PathPoint[]): Replay {
  let path = EMPTY_PATH;
  const checkpoints = [path];
  for (const point of points) {
    path = appendPoint(path, point);
    if (path.pointCount % CHECKPOINT_INTERVAL === 0) {
      checkpoints.push(path);
    }
  }
  return { points, path, checkpoints };
}

/** Returns the path up to `time`. Its last point is interpolated between two recorded ones. */
export function seekReplay({ points, checkpoints }: Replay, time: number): TrackPath {
  let path = checkpoints.filter(({ lastPoint }) => !lastPoint || lastPoint.time <= time).at(-1) ?? EMPTY_PATH;
  while (path.pointCount < points.length && points[path.pointCount].time <= time) {
    path = appendPoint(path, points[path.pointCount]);
  }
  const { lastPoint } = path;
  const nextPoint = points.at(path.pointCount);
  if (!nextPoint) {
    return path;
  }
  if (!lastPoint) {
    return appendPoint(path, nextPoint);
  }
  const fraction = (time - lastPoint.time) / (nextPoint.time - lastPoint.time);
  return appendPoint(path, { ...lastPoint, ...interpolateCoordinate(lastPoint, nextPoint, fraction), time });
}
