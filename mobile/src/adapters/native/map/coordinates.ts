import type { Camera, LatLng } from 'react-native-maps';

import type { Position } from '../../../types/position';
import type { MapRegion } from '../../location';

const METERS_PER_DEGREE = 111_320;
const WORLD_WIDTH_AT_ZOOM_0_DP = 256;
const CELL_SIZE_M = 200;

function calculateMetersPerLngDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

export function convertToLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToPosition({ latitude, longitude }: LatLng): Position {
  // iOS reports a center beyond 180° while the antimeridian is visible.
  return { lat: latitude, lng: longitude > 180 ? longitude - 360 : longitude };
}

/** Returns the camera at which a map that is `widthDp` wide covers `spanM`. */
export function calculateCamera({ center, spanM }: MapRegion, widthDp: number): Camera {
  const worldWidthDp = (widthDp * 360 * calculateMetersPerLngDegree(center.lat)) / spanM;
  return {
    center: convertToLatLng(center),
    zoom: Math.log2(worldWidthDp / WORLD_WIDTH_AT_ZOOM_0_DP),
    heading: 0,
    pitch: 0,
  };
}

export function calculateCellCorners({ lat, lng }: Position): LatLng[] {
  const latOffset = CELL_SIZE_M / 2 / METERS_PER_DEGREE;
  const lngOffset = CELL_SIZE_M / 2 / calculateMetersPerLngDegree(lat);
  return [
    { latitude: lat + latOffset, longitude: lng - lngOffset },
    { latitude: lat + latOffset, longitude: lng + lngOffset },
    { latitude: lat - latOffset, longitude: lng + lngOffset },
    { latitude: lat - latOffset, longitude: lng - lngOffset },
  ];
}
