import type { MapViewProps } from '@sightline/mobile/src/adapters/location';
import { createThemedStyles } from '@sightline/mobile/src/styles/theme';
import type { Position } from '@sightline/mobile/src/types/position';
import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { CellArea, CellMarker, isPointOnPin, Pin, UserDot } from './markers';
import { addPoints, createProjection, type Point, subtractPoints } from './projection';
import { StreetPattern } from './StreetPattern';
import { type Drag, useDragGesture } from './useDragGesture';

const CELL_SIZE_M = 200;
const NO_TRANSLATION: Point = { x: 0, y: 0 };
/** Applies until the first layout, which never happens under Jest. */
const INITIAL_SIZE = { width: 390, height: 844 };

export function FakeMapView({
  region,
  isInteractive,
  label,
  pin,
  cells = [],
  userPosition,
  bottomInset = 0,
  style,
  onPinChange,
  onCellPress,
  onCenterChange,
}: MapViewProps): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState(INITIAL_SIZE);
  const [patternOrigin] = useState(region.center);
  const [lastPan, setLastPan] = useState({ region, center: region.center });

  const center = lastPan.region === region ? lastPan.center : region.center;
  const centerPoint = { x: size.width / 2, y: (size.height - bottomInset) / 2 };
  const metersPerPixel = region.spanM / size.width;
  const { projectPosition, unprojectPoint } = createProjection(center, centerPoint, metersPerPixel);

  /** Returns where `drag` has moved the pin, or null if it moves the map. */
  function getDraggedPinPoint(drag: Drag): Point | null {
    if (!pin || !onPinChange || !isPointOnPin(drag.start, projectPosition(pin))) {
      return null;
    }
    return addPoints(projectPosition(pin), drag.translation);
  }

  function finishDrag(drag: Drag): void {
    const pinPoint = getDraggedPinPoint(drag);
    if (pinPoint) {
      onPinChange?.(unprojectPoint(pinPoint));
      return;
    }
    const newCenter = unprojectPoint(subtractPoints(centerPoint, drag.translation));
    setLastPan({ region, center: newCenter });
    onCenterChange?.(newCenter);
  }

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // In a browser, a screen that another one covers has no size.
    if (layout.width > 0) {
      setSize(layout);
    }
  }

  const [activeDrag, dragHandlers] = useDragGesture({
    onTap: (point) => onPinChange?.(unprojectPoint(point)),
    onDragEnd: finishDrag,
  });
  const draggedPinPoint = activeDrag && getDraggedPinPoint(activeDrag);
  const mapTranslation = activeDrag && !draggedPinPoint ? activeDrag.translation : NO_TRANSLATION;
  const getPoint = (position: Position): Point => addPoints(projectPosition(position), mapTranslation);

  return (
    <View style={[styles.map, !isInteractive && styles.inert, style]} onLayout={updateSize}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={StyleSheet.absoluteFill}
        {...(isInteractive && dragHandlers)}
      >
        <Svg width="100%" height="100%">
          <StreetPattern centerPoint={centerPoint} offset={subtractPoints(getPoint(patternOrigin), centerPoint)} />
          {cells.map((cell) => (
            <CellArea key={cell.id} point={getPoint(cell.center)} size={CELL_SIZE_M / metersPerPixel} />
          ))}
          {userPosition && <UserDot point={getPoint(userPosition)} />}
          {pin && <Pin point={draggedPinPoint ?? getPoint(pin)} />}
        </Svg>
      </View>
      {cells.map(
        (cell) =>
          cell.marker && (
            <CellMarker
              key={cell.id}
              {...cell.marker}
              point={getPoint(cell.center)}
              onPress={() => onCellPress?.(cell.id)}
            />
          ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { overflow: 'hidden', userSelect: 'none', backgroundColor: colors.mapLand },
  inert: { pointerEvents: 'none' },
}));
