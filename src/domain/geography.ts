/** WGS-84 degrees. */
export interface Coordinate {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const EARTH_RADIUS_M = 6_371_000;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance in metres. */
export function computeDistance(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function extendBounds(bounds: Bounds | null, { lat, lng }: Coordinate): Bounds {
  return {
    south: Math.min(bounds?.south ?? lat, lat),
    west: Math.min(bounds?.west ?? lng, lng),
    north: Math.max(bounds?.north ?? lat, lat),
    east: Math.max(bounds?.east ?? lng, lng),
  };
}

/** Returns null if `coordinates` is empty. */
export function computeBounds(coordinates: readonly Coordinate[]): Bounds | null {
  return coordinates.reduce<Bounds | null>(extendBounds, null);
}

/** Rounds to six decimals, about 0.1 m. */
export function roundCoordinate({ lat, lng }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

/** Linear in degrees, which is accurate over the short distance between two track points. */
export function interpolateCoordinate(from: Coordinate, to: Coordinate, fraction: number): Coordinate {
  return { lat: from.lat + (to.lat - from.lat) * fraction, lng: from.lng + (to.lng - from.lng) * fraction };
}
