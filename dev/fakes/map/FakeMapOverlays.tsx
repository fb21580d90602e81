import type { MapCircleProps, MapMarkerProps, MapPolygonProps } from '@/platform/map';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { projectCoordinate, projectDistance, useViewport } from './viewport';

const MARKER_SLOT_WIDTH = 200;

export function FakeMapMarker({
  lat,
  lon,
  accessibilityLabel,
  height,
  anchorY,
  zIndex,
  onPress,
  children,
}: MapMarkerProps): ReactElement | null {
  const viewport = useViewport();
  const { x, y } = projectCoordinate(viewport, { lat, lon });
  if (x < 0 || y < 0 || x > viewport.width || y > viewport.height) return null;

  return (
    <View
      style={[
        styles.markerSlot,
        { left: x - MARKER_SLOT_WIDTH / 2, top: y - anchorY, height, zIndex },
      ]}
    >
      {onPress ? (
        <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress}>
          {children}
        </Pressable>
      ) : (
        <View accessible role="img" aria-label={accessibilityLabel} style={styles.inert}>
          {children}
        </View>
      )}
    </View>
  );
}

function ShapeLayer({ testID, children }: { testID: string; children: ReactNode }): ReactElement {
  const { width, height } = useViewport();
  return (
    <View testID={testID} style={[StyleSheet.absoluteFill, styles.inert]}>
      <Svg width={width} height={height} aria-hidden>
        {children}
      </Svg>
    </View>
  );
}

export function FakeMapCircle({
  lat,
  lon,
  radiusM,
  fillColor,
  strokeColor,
}: MapCircleProps): ReactElement {
  const viewport = useViewport();
  const { x, y } = projectCoordinate(viewport, { lat, lon });
  return (
    <ShapeLayer testID={`map-circle-${radiusM}`}>
      <Circle
        cx={x}
        cy={y}
        r={projectDistance(viewport, radiusM, lat)}
        fill={fillColor}
        stroke={strokeColor}
      />
    </ShapeLayer>
  );
}

export function FakeMapPolygon({
  vertices,
  fillColor,
  strokeColor,
}: MapPolygonProps): ReactElement {
  const viewport = useViewport();
  const points = vertices
    .map((vertex) => projectCoordinate(viewport, vertex))
    .map(({ x, y }) => `${x},${y}`);
  return (
    <ShapeLayer testID="map-polygon">
      <Polygon points={points.join(' ')} fill={fillColor} stroke={strokeColor} />
    </ShapeLayer>
  );
}

const styles = StyleSheet.create({
  markerSlot: {
    position: 'absolute',
    width: MARKER_SLOT_WIDTH,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
});
