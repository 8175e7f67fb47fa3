import { fixedColors } from '@sightline/mobile/src/styles/colors';
import { radii, sizes, spacing } from '@sightline/mobile/src/styles/layout';
import { createThemedStyles, useColors } from '@sightline/mobile/src/styles/theme';
import { typography } from '@sightline/mobile/src/styles/typography';
import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { Point } from './projection';

const PIN_HEAD_OFFSET = 24;

export function isPointOnPin(point: Point, pinPoint: Point): boolean {
  return Math.hypot(point.x - pinPoint.x, point.y - pinPoint.y + PIN_HEAD_OFFSET / 2) <= sizes.touchTarget / 2;
}

export function Pin({ point }: { point: Point }): ReactElement {
  const colors = useColors();
  return (
    <G testID="map-pin" transform={`translate(${point.x} ${point.y})`}>
      <Circle r={22} fill={colors.primary} opacity={0.18} />
      <Path d="M0 0C-5-8-14-15-14-24a14 14 0 0 1 28 0C14-15 5-8 0 0z" fill={colors.primary} />
      <Circle cy={-PIN_HEAD_OFFSET} r={5} fill={colors.onPrimary} />
    </G>
  );
}

export function UserDot({ point }: { point: Point }): ReactElement {
  return (
    <G testID="map-user-position" transform={`translate(${point.x} ${point.y})`}>
      <Circle r={20} fill={fixedColors.userPosition} opacity={0.2} />
      <Circle r={8} fill={fixedColors.userPosition} stroke={fixedColors.white} strokeWidth={3} />
    </G>
  );
}

export function CellArea({ point, size }: { point: Point; size: number }): ReactElement {
  const colors = useColors();
  return (
    <Rect
      testID="map-cell"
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
  onPress: () => void;
}

export function CellMarker({ point, count, label, onPress }: CellMarkerProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={[styles.target, { left: point.x, top: point.y }]}
      onPress={onPress}
    >
      <View style={styles.badge}>
        <Text style={styles.count}>{count}</Text>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  count: { ...typography.captionStrong, color: colors.onPrimary },
}));
