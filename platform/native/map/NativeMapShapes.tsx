import type { ReactElement } from 'react';
import { Circle, Polygon } from 'react-native-maps';

import type { MapCircleProps, MapPolygonProps } from '@/platform/map';

import { toLatLng } from './conversions';

const STROKE_WIDTH = 1.5;

export function NativeMapCircle({ lat, lon, radiusM, ...colors }: MapCircleProps): ReactElement {
  return (
    <Circle
      center={toLatLng({ lat, lon })}
      radius={radiusM}
      strokeWidth={STROKE_WIDTH}
      {...colors}
    />
  );
}

export function NativeMapPolygon({ vertices, ...colors }: MapPolygonProps): ReactElement {
  return <Polygon coordinates={vertices.map(toLatLng)} strokeWidth={STROKE_WIDTH} {...colors} />;
}
