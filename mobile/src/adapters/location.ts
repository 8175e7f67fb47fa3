import type { StyleProp, ViewStyle } from 'react-native';

import type { Position } from '../types/position';

export interface LocationFix extends Position {
  accuracyM: number | null;
}

/** Both methods need the `location` permission. */
export interface LocationProvider {
  getLastKnownFix(maxAgeMs: number): Promise<LocationFix | null>;
  /** Has no timeout, and rejects when location services are off. */
  getCurrentFix(): Promise<LocationFix>;
}

export interface MapRegion {
  center: Position;
  /** The distance that the map's width covers. */
  spanM: number;
}

/** A 200 m grid cell, drawn as a square. */
export interface MapCell {
  id: string;
  center: Position;
  /** A numbered, pressable marker at the center. */
  marker?: { count: number; label: string; isSelected?: boolean };
}

export interface MapViewProps {
  /** The map moves to `region` whenever a different object is passed, so keep it in state or memoize it. */
  region: MapRegion;
  /** A map that is not interactive ignores all touches, so it can be inside a scroll view. */
  isInteractive: boolean;
  label: string;
  pin?: Position | null;
  cells?: readonly MapCell[];
  userPosition?: Position | null;
  /** The height of what covers the map's lower edge. The center and the map's attribution stay above it. */
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
  /** Called when the user taps the map or drags the pin. */
  onPinChange?(position: Position): void;
  onCellPress?(cellId: string): void;
  /** Called after the user has moved the map, and not after a change of `region`. */
  onCenterChange?(center: Position): void;
}
