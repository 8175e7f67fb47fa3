import { MarkerBadge } from '@sightline/mobile/src/components/ui/MarkerBadge';
import { fixedColors } from '@sightline/mobile/src/styles/colors';
import { sizes } from '@sightline/mobile/src/styles/layout';
import { useColors } from '@sightline/mobile/src/styles/theme';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { Point } from './projection';

const PIN_HEAD_OFFSET = 24;

export function isPointOnPin(point: Point, pinPoint: Point): boolean {
  return Math.hypot(point.x - pinPoint.x, point.y - pinPoint.y + PIN_HEAD_OFFSET / 2) <= sizes.touchTarget / 2;
}

export function Pin({ point }: { point: Point }): ReactElement {
  const colors = useColors();
  return (
    <G transform={`translate(${point.x} ${point.y})`}>
      <Circle r={22} fill={colors.primary} opacity={0.18} />
      <Path d="M0 0C-5-8-14-15-14-24a14 14 0 0 1 28 0C14-15 5-8 0 0z" fill={colors.primary} />
      <Circle cy={-PIN_HEAD_OFFSET} r={5} fill={colors.onPrimary} />
    </G>
  );
}

export function UserDot({ point }: { point: Point }): ReactElement {
  return (
    <G transform={`translate(${point.x} ${point.y})`}>
      <Circle r={20} fill={fixedColors.userPosition} opacity={0.2} />
      <Circle r={8} fill={fixedColors.userPosition} stroke={fixedColors.white} strokeWidth={3} />
    </G>
  );
}

export function CellArea({ point, size }: { point: Point; size: number }): ReactElement {
  const colors = useColors();
  return (
    <Rect
      x={point.x - size / 2}
      y={point.y - size / 2}
      width={size}
      height={size}
      rx={Math.min(10, size / 4)}
      fill={colors.primary}
      fillOpacity={0.18}
      stroke={colors.primary}
      strokeOpacity={0.55}
    />
  );
}

interface CellMarkerProps {
  point: Point;
  count: number;
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function CellMarker({ point, count, label, isSelected, onPress }: CellMarkerProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      style={[styles.target, { left: point.x, top: point.y, zIndex: isSelected ? 1 : 0 }]}
      onPress={onPress}
    >
      <MarkerBadge count={count} isSelected={isSelected} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
