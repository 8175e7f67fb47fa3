import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type MapMarkerProps, Marker, Polygon } from 'react-native-maps';

import { calculateCellCorners, convertToLatLng, convertToPosition } from './coordinates';
import { Icon } from '../../../components/ui/Icon';
import { MarkerBadge } from '../../../components/ui/MarkerBadge';
import { fixedColors } from '../../../styles/colors';
import { radii, sizes } from '../../../styles/layout';
import { useColors } from '../../../styles/theme';
import type { Position } from '../../../types/position';
import type { MapCell } from '../../location';

const VIEW_TRACKING_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const PIN_TIP_ANCHOR = { x: 0.5, y: 0.94 };
const HEX_ALPHA = { fill: '2E', stroke: '8C' };

/**
 * Google Maps draws a marker's children into a bitmap. Without `tracksViewChanges` the first bitmap can be blank, and
 * with it the bitmap is redrawn continuously, so it is on only briefly. Change `key` to redraw.
 */
function StaticMarker({ children, ...props }: MapMarkerProps): ReactNode {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker anchor={CENTER_ANCHOR} tracksViewChanges={isTracking} {...props}>
      {/* Android takes the bitmap's size from the first native child, so this view must not be flattened. */}
      <View collapsable={false} style={styles.bounds}>
        {children}
      </View>
    </Marker>
  );
}

export function PinMarker({
  position,
  onChange,
}: {
  position: Position;
  onChange?: (position: Position) => void;
}): ReactNode {
  const colors = useColors();
  return (
    <StaticMarker
      key={colors.primary}
      coordinate={convertToLatLng(position)}
      anchor={PIN_TIP_ANCHOR}
      zIndex={2}
      draggable={onChange !== undefined}
      onDragEnd={({ nativeEvent }) => onChange?.(convertToPosition(nativeEvent.coordinate))}
    >
      <Icon name="location" size={sizes.touchTarget} />
    </StaticMarker>
  );
}

export function UserPositionMarker({ position }: { position: Position }): ReactNode {
  return (
    <StaticMarker coordinate={convertToLatLng(position)} tappable={false}>
      <View style={styles.userHalo}>
        <View style={styles.userDot} />
      </View>
    </StaticMarker>
  );
}

export function CellOverlay({ cell, onPress }: { cell: MapCell; onPress?: (cellId: string) => void }): ReactNode {
  const colors = useColors();
  return (
    <>
      <Polygon
        coordinates={calculateCellCorners(cell.center)}
        fillColor={colors.primary + HEX_ALPHA.fill}
        strokeColor={colors.primary + HEX_ALPHA.stroke}
        strokeWidth={1}
      />
      {cell.marker && (
        <StaticMarker
          key={`${colors.primary}-${cell.marker.count}-${cell.marker.isSelected}`}
          coordinate={convertToLatLng(cell.center)}
          zIndex={cell.marker.isSelected ? 2 : 1}
          accessibilityLabel={cell.marker.label}
          onPress={() => onPress?.(cell.id)}
        >
          <MarkerBadge count={cell.marker.count} isSelected={cell.marker.isSelected} />
        </StaticMarker>
      )}
    </>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  bounds: { ...centered, width: sizes.touchTarget, height: sizes.touchTarget },
  userHalo: {
    ...centered,
    width: 40,
    height: 40,
    borderRadius: radii.full,
    backgroundColor: fixedColors.userPosition + HEX_ALPHA.fill,
  },
  userDot: {
    width: 20,
    height: 20,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: fixedColors.white,
    backgroundColor: fixedColors.userPosition,
  },
});
