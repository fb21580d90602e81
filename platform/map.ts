import type { ComponentType, ReactNode, Ref } from 'react';

export interface MapCoordinate {
  lat: number;
  lon: number;
}

/** A center and the degrees that the map spans around it. Both spans are positive. */
export interface MapRegion extends MapCoordinate {
  latSpan: number;
  lonSpan: number;
}

export interface MapPalette {
  land: string;
  road: string;
  majorRoad: string;
  water: string;
  park: string;
  label: string;
}

export interface MapCamera {
  /** Shows at least `region`. A call made before the map is ready takes effect when it is. */
  moveToRegion(region: MapRegion, durationMs: number): void;
}

export interface MapCanvasProps {
  cameraRef?: Ref<MapCamera>;
  initialRegion: MapRegion;
  palette: MapPalette;
  /** Points that controls cover. Regions, and the provider's logo, lie in the area between them. */
  insets?: { top: number; bottom: number };
  /** False for a map that ignores gestures. */
  isInteractive: boolean;
  /** Called when the map has stopped moving. */
  onRegionChange?(region: MapRegion): void;
  /** A tap that hit no marker. */
  onPress?(): void;
  /** Markers, circles and polygons. */
  children?: ReactNode;
}

export interface MapMarkerProps extends MapCoordinate {
  accessibilityLabel: string;
  /** Android draws `children` into a bitmap, and draws them again only when this value changes. */
  appearanceKey: string;
  /** The height of `children` in points. */
  height: number;
  /** Points from the top of `children` to the coordinate. They are centered horizontally. */
  anchorY: number;
  zIndex: number;
  onPress?(): void;
  children: ReactNode;
}

export interface MapShapeColors {
  fillColor: string;
  strokeColor: string;
}

export interface MapCircleProps extends MapCoordinate, MapShapeColors {
  radiusM: number;
}

export interface MapPolygonProps extends MapShapeColors {
  vertices: readonly MapCoordinate[];
}

/** A north-up map that fills its parent, and what can be drawn on it. */
export interface MapViews {
  MapCanvas: ComponentType<MapCanvasProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  MapCircle: ComponentType<MapCircleProps>;
  MapPolygon: ComponentType<MapPolygonProps>;
}
