// The contract of the device's map. Screens use it through components/map.
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MapPoint {
  lat: number;
  lon: number;
}

/** Points of the map's edges that other views cover. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

interface CenteredCamera {
  center: MapPoint;
  /** Web Mercator level with 256-point tiles: 13 shows a town, 16 a few blocks. */
  zoom: number;
}

interface FittedCamera {
  /** At least one point. All of them end up inside the padding. */
  fitPoints: MapPoint[];
  /** Points of space to keep around them. */
  margin?: number;
}

export type MapCamera = (CenteredCamera | FittedCamera) & {
  /** A new value moves the map back to a camera that is otherwise unchanged. */
  revision?: number;
};

export interface MapRegion {
  south: number;
  west: number;
  north: number;
  east: number;
  zoom: number;
}

export interface MapMarker {
  id: string;
  position: MapPoint;
  /** Centred on `position`. It receives no touches and must contain its shadow. */
  content: ReactElement;
  /** The phone draws `content` once, and again when this value changes. */
  contentKey?: string;
  zIndex?: number;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export interface MapPolyline {
  id: string;
  points: MapPoint[];
  color: string;
  width: number;
  isDotted?: boolean;
}

export interface MapPolygon {
  id: string;
  outline: MapPoint[];
  holes?: MapPoint[][];
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

export interface MapViewProps {
  /**
   * Compared by value: the map moves when it changes. A change of `padding`
   * applies it again unless the rider has moved the map since.
   */
  camera: MapCamera;
  padding: MapPadding;
  colorScheme: 'light' | 'dark';
  /** When false, the map ignores touches, so a scroll view around it scrolls. */
  isInteractive: boolean;
  isScreenFocused: boolean;
  markers: MapMarker[];
  /** Later polylines are drawn above earlier ones. */
  polylines: MapPolyline[];
  polygons: MapPolygon[];
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** A press on the ground, not on a marker. */
  onPress?: () => void;
  onLongPress?: (position: MapPoint) => void;
  /** Called once the map is ready and after each movement ends. */
  onRegionChange?: (region: MapRegion) => void;
}
