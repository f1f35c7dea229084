import type { ComponentType, ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates, MapRegion } from '../domain/coordinates';

export type MapStyle = 'light' | 'dark' | 'satellite';

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapMarker {
  /** The native map rasterizes `content` once per id, so the id must change with the appearance. */
  id: string;
  coordinates: Coordinates;
  /** A non-interactive view. The map supplies the button role, the label and the press handler. */
  content: ReactElement;
  /** The point of `content` that lies on `coordinates`. */
  anchor: 'center' | 'bottom';
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface MapPolygon {
  id: string;
  outline: Coordinates[];
  holes?: Coordinates[][];
  strokeColor: string;
  /** A CSS colour that includes its alpha channel. */
  fillColor: string;
}

export interface MapPolyline {
  id: string;
  points: Coordinates[];
  color: string;
  width: number;
  isDashed?: boolean;
}

export interface MapViewHandle {
  /** Shows `region` inside the padded area. */
  moveToRegion(region: MapRegion, isAnimated: boolean): void;
  /** Shows all `points` inside the padded area, at least `margin` points from its edges. */
  fitToPoints(points: Coordinates[], margin: number, isAnimated: boolean): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  style?: StyleProp<ViewStyle>;
  accessibilityLabel: string;
  initialRegion: MapRegion;
  mapStyle: MapStyle;
  /** The edges that other views cover. The camera and the attribution stay inside the remainder. */
  padding?: MapPadding;
  markers?: MapMarker[];
  polygons?: MapPolygon[];
  /** Drawn in array order, above the polygons. */
  polylines?: MapPolyline[];
  userPosition?: Coordinates | null;
  /** Defaults to true. A non-interactive map ignores all gestures. */
  isInteractive?: boolean;
  /** Called once, when the handle starts to accept camera commands. */
  onReady?: () => void;
  /** Called with the padded area when the camera stops. `isGesture` is true if the user moved it. */
  onRegionChange?: (region: MapRegion, isGesture: boolean) => void;
  onPress?: (coordinates: Coordinates) => void;
  /** Called when the base map cannot be loaded. Markers and shapes remain visible. */
  onLoadError?: () => void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
