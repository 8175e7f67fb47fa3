import { calculateDistanceM } from './geo';
import type { Appeal } from '../types/api';
import type { Position } from '../types/position';

/** Rounding to 0.01° moves a position by at most 0.79 km. */
const ROUNDING_MARGIN_KM = 0.8;

/**
 * Builds the `GET /appeals` query that covers `radiusKm` around `center` without revealing `center`.
 * Its results reach a little further, so filter them with `getAppealDistanceM`.
 */
export function createAppealQuery(center: Position, radiusKm: number): Position & { km: number } {
  return { lat: Number(center.lat.toFixed(2)), lng: Number(center.lng.toFixed(2)), km: radiusKm + ROUNDING_MARGIN_KM };
}

export function getAppealDistanceM(appeal: Pick<Appeal, 'cellLat' | 'cellLng'>, position: Position): number {
  return calculateDistanceM(position, { lat: appeal.cellLat, lng: appeal.cellLng });
}
