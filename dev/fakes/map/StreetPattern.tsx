import { useColors } from '@sightline/mobile/src/styles/theme';
import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { Point } from './projection';

const ROTATION_DEGREES = -16;
const TILE_SIZE = 900;
/** Four tiles each way cover a phone's screen wherever the pattern is shifted within one tile. */
const TILE_OFFSETS = [-2, -1, 0, 1].map((index) => index * TILE_SIZE);
const EXTENT = 2 * TILE_SIZE;

const MINOR_ROADS = buildRoadPath(
  [22, 74, 182, 236, 296, 420, 478, 530, 660, 716, 778],
  [96, 214, 262, 366, 424, 476, 590, 642, 700, 812, 868],
);
const MAJOR_ROADS = buildRoadPath([130, 356, 596, 838], [36, 314, 532, 756]);
const PARKS = [
  { x: 22, y: -32, width: 108, height: 68 },
  { x: 716, y: 36, width: 62, height: 60 },
  { x: 74, y: 642, width: 108, height: 58 },
  { x: 236, y: 214, width: 120, height: 100 },
  { x: 778, y: 366, width: 144, height: 58 },
  { x: 478, y: 590, width: 118, height: 110 },
]
  .flatMap(({ x, y, width, height }) =>
    TILE_OFFSETS.flatMap((left) => TILE_OFFSETS.map((top) => `M${left + x} ${top + y}h${width}v${height}h${-width}z`)),
  )
  .join('');
const RIVERS = TILE_OFFSETS.map(
  (top) => `M${-EXTENT} ${top + 156}${'q225 70 450 0t450 0'.repeat(TILE_OFFSETS.length)}`,
).join('');

function buildRoadPath(columns: number[], rows: number[]): string {
  return TILE_OFFSETS.flatMap((offset) => [
    ...columns.map((x) => `M${offset + x} ${-EXTENT}V${EXTENT}`),
    ...rows.map((y) => `M${-EXTENT} ${offset + y}H${EXTENT}`),
  ]).join('');
}

const Tiles = memo(function Tiles() {
  const colors = useColors();
  return (
    <>
      <Path d={PARKS} fill={colors.mapPark} />
      <Path d={MINOR_ROADS} stroke={colors.mapRoad} strokeWidth={3} />
      <Path d={RIVERS} stroke={colors.mapWater} strokeWidth={26} fill="none" />
      <Path d={MAJOR_ROADS} stroke={colors.mapRoad} strokeWidth={8} />
    </>
  );
});

/** A repeating street grid whose origin is `offset` away from `centerPoint`. */
export function StreetPattern({ centerPoint, offset }: { centerPoint: Point; offset: Point }): ReactElement {
  const angle = (ROTATION_DEGREES * Math.PI) / 180;
  const shiftX = (offset.x * Math.cos(angle) + offset.y * Math.sin(angle)) % TILE_SIZE;
  const shiftY = (offset.y * Math.cos(angle) - offset.x * Math.sin(angle)) % TILE_SIZE;
  return (
    <G
      transform={`translate(${centerPoint.x} ${centerPoint.y}) rotate(${ROTATION_DEGREES}) translate(${shiftX} ${shiftY})`}
    >
      <Tiles />
    </G>
  );
}
