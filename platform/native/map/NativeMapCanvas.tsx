import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type MapPressEvent } from 'react-native-maps';

import type { MapCanvasProps, MapRegion } from '@/platform/map';

import { createGoogleMapStyle, fromNativeRegion, toNativeRegion } from './conversions';

export function NativeMapCanvas({
  cameraRef,
  initialRegion,
  palette,
  insets,
  isInteractive,
  onRegionChange,
  onPress,
  children,
}: MapCanvasProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const readiness = useRef({ isMapReady: false, hasSize: false });
  const pendingRegion = useRef<MapRegion | null>(null);
  const googleMapStyle = useMemo(() => createGoogleMapStyle(palette), [palette]);

  /** Google Maps drops a move before it is ready, and throws on one while its view has no size. */
  function applyPendingRegion(durationMs: number): void {
    const { isMapReady, hasSize } = readiness.current;
    if (!isMapReady || !hasSize || !pendingRegion.current) return;
    mapRef.current?.animateToRegion(toNativeRegion(pendingRegion.current), durationMs);
    pendingRegion.current = null;
  }

  useImperativeHandle(cameraRef, () => ({
    moveToRegion(region, durationMs) {
      pendingRegion.current = region;
      applyPendingRegion(durationMs);
    },
  }));

  function handlePress(event: MapPressEvent): void {
    if (event.nativeEvent.action !== 'marker-press') onPress?.();
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(initialRegion)}
      mapPadding={insets && { ...insets, left: 0, right: 0 }}
      customMapStyle={googleMapStyle}
      userInterfaceStyle="dark"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsCompass={false}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      onMapReady={() => {
        readiness.current.isMapReady = true;
        applyPendingRegion(0);
      }}
      onLayout={({ nativeEvent: { layout } }) => {
        readiness.current.hasSize = layout.width > 0 && layout.height > 0;
        applyPendingRegion(0);
      }}
      onRegionChangeComplete={(region) => onRegionChange?.(fromNativeRegion(region))}
      onPress={handlePress}
    >
      {children}
    </MapView>
  );
}
