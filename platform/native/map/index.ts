import type { MapViews } from '@/platform/map';

import { NativeMapCanvas } from './NativeMapCanvas';
import { NativeMapMarker } from './NativeMapMarker';
import { NativeMapCircle, NativeMapPolygon } from './NativeMapShapes';

export const nativeMapViews: MapViews = {
  MapCanvas: NativeMapCanvas,
  MapMarker: NativeMapMarker,
  MapCircle: NativeMapCircle,
  MapPolygon: NativeMapPolygon,
};
