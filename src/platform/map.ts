import type { ReactNode, Ref } from 'react';

export interface Coordinate {
  lat: number;
  lon: number;
}

/** A center and the visible span around it, in degrees. */
export interface MapRegion extends Coordinate {
  latSpan: number;
  lonSpan: number;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  /** Read by screen readers. */
  label: string;
  /** Centered on `coordinate`. */
  content: ReactNode;
  onPress?(): void;
  /** Makes the marker draggable. */
  onDragEnd?(coordinate: Coordinate): void;
}

export interface MapPolygon {
  id: string;
  outline: Coordinate[];
  holes?: Coordinate[][];
  strokeColor: string;
  fillColor: string;
  onPress?(): void;
}

export interface MapPolyline {
  id: string;
  coordinates: Coordinate[];
  color: string;
  isDashed?: boolean;
}

export interface MapHandle {
  showRegion(region: MapRegion): void;
}

/** The map fills its parent. A marker re-renders only when its object identity changes. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  label: string;
  initialRegion: MapRegion;
  markers?: MapMarker[];
  polygons?: MapPolygon[];
  polylines?: MapPolyline[];
  isSatellite?: boolean;
  /** Disables gestures, for a map inside a scrolling screen. */
  isStatic?: boolean;
  /** Where the blank canvas puts its zoom buttons. Defaults to `right`. */
  zoomButtonPosition?: 'right' | 'topLeft';
  onPress?(coordinate: Coordinate): void;
  /** Called when a pan or zoom ends. */
  onRegionChange?(region: MapRegion): void;
}
