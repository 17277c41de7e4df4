import { clamp } from './clamp';

export const MAX_SCALE = 8;

export interface Size {
  width: number;
  height: number;
}

/** Scales about the centre of the view, then moves by `x` and `y`. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Moves the content, but not past its edges. `imageSize` is fitted into `viewSize` at scale 1. */
export function panZoom(zoom: Zoom, changeX: number, changeY: number, viewSize: Size, imageSize: Size): Zoom {
  const fit = Math.min(viewSize.width / imageSize.width, viewSize.height / imageSize.height) * zoom.scale;
  const maxX = Math.max(0, imageSize.width * fit - viewSize.width) / 2;
  const maxY = Math.max(0, imageSize.height * fit - viewSize.height) / 2;
  return { ...zoom, x: clamp(zoom.x + changeX, -maxX, maxX), y: clamp(zoom.y + changeY, -maxY, maxY) };
}

/** Multiplies the scale by `factor`. The content at `focus`, measured from the centre, stays in place. */
export function scaleZoom(zoom: Zoom, factor: number, focus: { x: number; y: number }): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  return { scale, x: focus.x + (zoom.x - focus.x) * ratio, y: focus.y + (zoom.y - focus.y) * ratio };
}
