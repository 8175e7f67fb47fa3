import type { Position } from '@sightline/mobile/src/types/position';

const METERS_PER_DEGREE = 111_320;

export interface Point {
  x: number;
  y: number;
}

export interface Projection {
  projectPosition(position: Position): Point;
  unprojectPoint(point: Point): Position;
}

/** Returns an equirectangular projection that draws `center` at `centerPoint`. */
export function createProjection(center: Position, centerPoint: Point, metersPerPixel: number): Projection {
  const pixelsPerLat = METERS_PER_DEGREE / metersPerPixel;
  const pixelsPerLng = pixelsPerLat * Math.cos((center.lat * Math.PI) / 180);
  return {
    projectPosition: ({ lat, lng }) => ({
      x: centerPoint.x + (lng - center.lng) * pixelsPerLng,
      y: centerPoint.y - (lat - center.lat) * pixelsPerLat,
    }),
    unprojectPoint: ({ x, y }) => ({
      lat: center.lat - (y - centerPoint.y) / pixelsPerLat,
      lng: center.lng + (x - centerPoint.x) / pixelsPerLng,
    }),
  };
}

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}
