// The declarative map. Overlays are child components, so that one can update without the others.
import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** The edges of the map that other views cover, in density-independent pixels. */
export interface MapPadding {
  top?: number;
  right?: number;
  bottom?: number;
  left?: number;
}

export interface MapViewProps {
  /**
   * The camera frames these inside `padding`, with a margin for markers, and again whenever their
   * values or the padding's change. One point gives a street-level view; none gives Los Angeles.
   */
  framedPoints: readonly Coordinates[];
  /** Pass a sheet's settled height as `bottom`, not each frame of a drag. */
  padding?: MapPadding;
  colorScheme: 'light' | 'dark';
  /** Draws the device's position without exposing it. Set it only once permission is granted. */
  showsUserLocation?: boolean;
  /** Called when a pan or zoom by the user ends, with the center of the area inside `padding`. */
  onCenterChange?: (center: Coordinates) => void;
  accessibilityLabel: string;
  /** Defaults to filling the parent. */
  style?: StyleProp<ViewStyle>;
  /** `Marker`, `Polyline` and `Circle` elements, or components that render only those. */
  children?: ReactNode;
}

export interface MarkerProps {
  coordinates: Coordinates;
  /** The point of `children` that lies on `coordinates`, as fractions. Defaults to the center. */
  anchor?: { x: number; y: number };
  /** When set, a change of `coordinates` is animated over this duration. */
  animationDurationMs?: number;
  zIndex?: number;
  accessibilityLabel?: string;
  onPress?: () => void;
  /** A phone draws these into a bitmap: keep them static, and keep shadows inside their bounds. */
  children: ReactNode;
}

export interface PolylineProps {
  points: readonly Coordinates[];
  color: string;
  width: number;
  zIndex?: number;
}

export interface CircleProps {
  center: Coordinates;
  radiusMeters: number;
  fillColor: string;
  strokeColor: string;
}

export interface MapComponents {
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MarkerProps>;
  Polyline: ComponentType<PolylineProps>;
  Circle: ComponentType<CircleProps>;
}
