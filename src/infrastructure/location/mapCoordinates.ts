import gcoord, { type CRSTypes } from 'gcoord';
import type { LatLng, Region } from 'react-native-maps';

import type { Coordinate } from '../../domain/geography';
import { type Camera, getVisibleBounds, TILE_SIZE, type Viewport } from '../../domain/viewport';
import { isInGcj02Area } from './gcj02Area';

function getBaseMapDatum(coordinate: Coordinate): CRSTypes {
  return isInGcj02Area(coordinate) ? gcoord.GCJ02 : gcoord.WGS84;
}

export function convertToBaseMap({ lat, lng }: Coordinate): LatLng {
  const [longitude, latitude] = gcoord.transform([lng, lat], gcoord.WGS84, getBaseMapDatum({ lat, lng }));
  return { latitude, longitude };
}

export function convertFromBaseMap({ latitude, longitude }: LatLng): Coordinate {
  const datum = getBaseMapDatum({ lat: latitude, lng: longitude });
  const [lng, lat] = gcoord.transform([longitude, latitude], datum, gcoord.WGS84);
  return { lat, lng };
}

export function convertToRegion(viewport: Viewport): Region {
  const { south, west, north, east } = getVisibleBounds(viewport);
  return { ...convertToBaseMap(viewport.center), latitudeDelta: north - south, longitudeDelta: east - west };
}

export function convertToCamera(region: Region, width: number): Camera {
  return {
    center: convertFromBaseMap(region),
    zoom: Math.log2((360 * width) / (TILE_SIZE * region.longitudeDelta)),
  };
}
