/**
 * Where base maps use GCJ-02. gcoord tests only a bounding box, which also covers places with WGS-84 maps.
 * The outlines are approximations for this purpose, not borders, and can be tens of kilometres off inland.
 */
import type { Coordinate } from '../../domain/geography';

type Polygon = readonly (readonly [lng: number, lat: number])[];

// prettier-ignore
const OUTER_POLYGON: Polygon = [
  [73.4, 39.4], [73.7, 40.0], [74.8, 40.7], [76.5, 41.1], [78.1, 41.5], [80.1, 42.2], [80.1, 43.2],
  [79.8, 45.0], [82.2, 45.6], [82.9, 47.3], [85.4, 47.2], [85.6, 48.5], [86.8, 49.2], [87.9, 49.3],
  [90.4, 47.8], [91.2, 46.6], [91.0, 45.4], [93.6, 45.1], [95.5, 44.4], [96.5, 42.9], [100.9, 42.8],
  [105.0, 41.8], [107.3, 42.5], [110.3, 42.9], [111.7, 43.7], [111.3, 44.4], [111.9, 45.2], [113.6, 44.9],
  [116.6, 46.5], [119.6, 46.8], [118.5, 47.8], [117.4, 47.6], [115.5, 47.7], [115.4, 48.2], [116.7, 50.0],
  [117.9, 49.7], [119.1, 50.3], [120.5, 52.2], [119.9, 52.7], [121.0, 53.4], [123.5, 53.7], [125.9, 53.2],
  [127.0, 51.5], [127.6, 50.3], [128.0, 49.7], [130.8, 49.0], [131.0, 47.8], [134.4, 48.5], [134.9, 48.3],
  [134.2, 46.7], [133.2, 45.0], [131.9, 45.1], [131.4, 44.0], [131.3, 42.9], [130.7, 42.3], [129.8, 42.3],
  [128.3, 41.3], [126.9, 41.6], [126.1, 40.8], [124.5, 39.9], [124.0, 39.0], [123.5, 30.0], [121.2, 26.9],
  [120.2, 25.3], [118.0, 23.3], [114.2, 21.6], [111.5, 19.5], [110.0, 17.9], [108.3, 18.2], [107.9, 21.5],
  [106.6, 21.9], [106.5, 22.7], [105.3, 23.1], [104.0, 22.4], [102.3, 22.3], [101.9, 21.0], [100.0, 21.3],
  [99.1, 22.0], [98.6, 23.9], [97.5, 23.8], [97.4, 24.9], [98.4, 26.0], [98.1, 27.6], [97.3, 28.1],
  [92.0, 27.6], [89.6, 28.0], [88.9, 27.2], [88.6, 27.9], [86.0, 27.8], [84.0, 28.9], [81.1, 29.9],
  [78.6, 31.2], [78.3, 32.6], [78.7, 34.0], [77.7, 35.3], [75.8, 36.0], [74.4, 37.0], [73.7, 38.6],
];

// prettier-ignore
const HONG_KONG_POLYGON: Polygon = [
  [113.87, 22.42], [113.97, 22.49], [114.05, 22.5], [114.085, 22.53], [114.12, 22.53], [114.16, 22.56],
  [114.22, 22.55], [114.33, 22.57], [114.45, 22.55], [114.45, 22.14], [113.82, 22.14], [113.82, 22.22],
];

// prettier-ignore
const MACAO_POLYGON: Polygon = [
  [113.533, 22.213], [113.565, 22.216], [113.61, 22.16], [113.59, 22.1], [113.548, 22.105],
  [113.548, 22.145], [113.528, 22.18],
];

/** Ray casting: a ray from an inner point crosses an odd number of edges. */
function isInPolygon({ lat, lng }: Coordinate, polygon: Polygon): boolean {
  const crossedEdges = polygon.filter(([startLng, startLat], index) => {
    const [endLng, endLat] = polygon[(index + 1) % polygon.length];
    const spansLatitude = startLat > lat !== endLat > lat;
    return spansLatitude && lng < startLng + ((endLng - startLng) * (lat - startLat)) / (endLat - startLat);
  });
  return crossedEdges.length % 2 === 1;
}

export function isInGcj02Area(coordinate: Coordinate): boolean {
  return (
    isInPolygon(coordinate, OUTER_POLYGON) &&
    !isInPolygon(coordinate, HONG_KONG_POLYGON) &&
    !isInPolygon(coordinate, MACAO_POLYGON)
  );
}
