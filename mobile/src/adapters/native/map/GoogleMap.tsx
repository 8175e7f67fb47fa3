import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { type LatLng, PROVIDER_GOOGLE } from 'react-native-maps';

import { calculateCamera, convertToPosition } from './coordinates';
import { createMapStyle } from './mapStyle';
import { CellOverlay, PinMarker, UserPositionMarker } from './markers';
import { useColors } from '../../../styles/theme';
import type { MapViewProps } from '../../location';

interface GoogleMapProps extends Omit<MapViewProps, 'label' | 'style'> {
  widthDp: number;
}

export function GoogleMap({
  widthDp,
  region,
  isInteractive,
  pin,
  cells,
  userPosition,
  bottomInset = 0,
  onPinChange,
  onCellPress,
  onCenterChange,
}: GoogleMapProps): ReactNode {
  const colors = useColors();
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const camera = useMemo(() => calculateCamera(region, widthDp), [region, widthDp]);

  useEffect(() => {
    // The native map ignores camera commands until it is ready.
    if (isReady) {
      mapRef.current?.animateCamera(camera);
    }
  }, [camera, isReady]);

  function handlePress({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onPinChange?.(convertToPosition(nativeEvent.coordinate));
  }

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialCamera={camera}
      customMapStyle={createMapStyle(colors)}
      // Android throws a NullPointerException if the padding changes between the layout and `onMapReady`.
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      style={StyleSheet.absoluteFill}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      // A tap on a place's label fires this instead of `onPress`.
      onPoiClick={handlePress}
      onRegionChangeComplete={(visibleRegion, { isGesture }) => {
        if (isGesture) {
          onCenterChange?.(convertToPosition(visibleRegion));
        }
      }}
    >
      {cells?.map((cell) => (
        <CellOverlay key={cell.id} cell={cell} onPress={onCellPress} />
      ))}
      {userPosition && <UserPositionMarker position={userPosition} />}
      {pin && <PinMarker position={pin} onChange={onPinChange} />}
    </NativeMapView>
  );
}
