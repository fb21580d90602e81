import type { MapViews } from '@/platform/map';

import { FakeMapCanvas } from './FakeMapCanvas';
import { FakeMapCircle, FakeMapMarker, FakeMapPolygon } from './FakeMapOverlays';

/** A generated street grid that can be dragged, and zoomed with the mouse wheel. */
export const fakeMapViews: MapViews = {
  MapCanvas: FakeMapCanvas,
  MapMarker: FakeMapMarker,
  MapCircle: FakeMapCircle,
  MapPolygon: FakeMapPolygon,
};
