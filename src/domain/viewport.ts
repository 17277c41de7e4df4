/** Web Mercator arithmetic. At zoom `z` the world is `TILE_SIZE * 2 ** z` points wide. */

import { clamp } from './clamp';
import { type Bounds, convertToRadians, type Coordinate, EARTH_RADIUS_M } from './geography';

export interface Camera {
  center: Coordinate;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Viewport = Camera & Size;

export interface Pixel {
  x: number;
  y: number;
}

export const TILE_SIZE = 256;
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;

const MAX_LATITUDE = 85;
const MAX_FIT_ZOOM = 16;
// Room for a pin above its coordinate, a label above or below it, and the map's buttons.
const FIT_PADDING: Pixel = { x: 76, y: 62 };

export function projectToWorld({ lat, lng }: Coordinate, zoom: number): Pixel {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.atanh(Math.sin(convertToRadians(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE))));
  return { x: (lng / 360 + 0.5) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

function unprojectFromWorld({ x, y }: Pixel, zoom: number): Coordinate {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const lat = (Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) * 180) / Math.PI;
  return { lat: clamp(lat, -MAX_LATITUDE, MAX_LATITUDE), lng: clamp((x / worldSize - 0.5) * 360, -180, 180) };
}

export function projectToScreen(viewport: Viewport, coordinate: Coordinate): Pixel {
  const center = projectToWorld(viewport.center, viewport.zoom);
  const { x, y } = projectToWorld(coordinate, viewport.zoom);
  return { x: x - center.x + viewport.width / 2, y: y - center.y + viewport.height / 2 };
}

export function unprojectFromScreen(viewport: Viewport, { x, y }: Pixel): Coordinate {
  const center = projectToWorld(viewport.center, viewport.zoom);
  const world = { x: center.x + x - viewport.width / 2, y: center.y + y - viewport.height / 2 };
  return unprojectFromWorld(world, viewport.zoom);
}

/** The area on screen, extended by `margin` points on each side. */
export function getVisibleBounds(viewport: Viewport, margin = 0): Bounds {
  const northWest = unprojectFromScreen(viewport, { x: -margin, y: -margin });
  const southEast = unprojectFromScreen(viewport, {
    x: viewport.width + margin,
    y: viewport.height + margin,
  });
  return { south: southEast.lat, west: northWest.lng, north: northWest.lat, east: southEast.lng };
}

export function fitBounds(bounds: Bounds, size: Size): Camera {
  const northWest = projectToWorld({ lat: bounds.north, lng: bounds.west }, 0);
  const southEast = projectToWorld({ lat: bounds.south, lng: bounds.east }, 0);
  const getInnerLength = (length: number, padding: number): number =>
    Math.max(length - 2 * padding, length / 3);
  const scale = Math.min(
    getInnerLength(size.width, FIT_PADDING.x) / (southEast.x - northWest.x),
    getInnerLength(size.height, FIT_PADDING.y) / (southEast.y - northWest.y),
  );
  return {
    center: unprojectFromWorld({ x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 }, 0),
    zoom: clamp(Math.log2(scale), MIN_ZOOM, MAX_FIT_ZOOM),
  };
}

/** Moves the map's content by `offset`. */
export function panCamera(viewport: Viewport, offset: Pixel): Camera {
  const center = { x: viewport.width / 2 - offset.x, y: viewport.height / 2 - offset.y };
  return { center: unprojectFromScreen(viewport, center), zoom: viewport.zoom };
}

/** Scales the map by `factor`. The coordinate under `focus` stays there. */
export function scaleCamera(
  viewport: Viewport,
  factor: number,
  focus: Pixel = { x: viewport.width / 2, y: viewport.height / 2 },
): Camera {
  const zoom = clamp(viewport.zoom + Math.log2(factor), MIN_ZOOM, MAX_ZOOM);
  const centeredOnFocus = { ...viewport, center: unprojectFromScreen(viewport, focus), zoom };
  return panCamera(centeredOnFocus, { x: focus.x - viewport.width / 2, y: focus.y - viewport.height / 2 });
}

/** The longest distance of 1, 2 or 5 times a power of ten that fits in `maxWidth`. */
export function computeScaleBar(camera: Camera, maxWidth: number): { distanceM: number; width: number } {
  const parallelLengthM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(convertToRadians(camera.center.lat));
  const metersPerPoint = parallelLengthM / (TILE_SIZE * 2 ** camera.zoom);
  const maxDistanceM = maxWidth * metersPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const distanceM = magnitude * ([5, 2].find(step => step * magnitude <= maxDistanceM) ?? 1);
  return { distanceM, width: distanceM / metersPerPoint };
}
