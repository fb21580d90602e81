import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { type MapMarker, Marker } from 'react-native-maps';

import type { MapMarkerProps } from '@/platform/map';

import { toLatLng } from './conversions';

export function NativeMapMarker({
  lat,
  lon,
  accessibilityLabel,
  appearanceKey,
  height,
  anchorY,
  zIndex,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);

  // `tracksViewChanges` would keep drawing every marker into a bitmap. Instead, draw once for each
  // appearance, a frame later, when the native views have been updated.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => markerRef.current?.redraw());
    return () => cancelAnimationFrame(frameId);
  }, [appearanceKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng({ lat, lon })}
      // Google Maps reads `anchor`, and Apple Maps `centerOffset`.
      anchor={{ x: 0.5, y: anchorY / height }}
      centerOffset={{ x: 0, y: height / 2 - anchorY }}
      zIndex={zIndex}
      tracksViewChanges={false}
      stopPropagation
      onPress={() => onPress?.()}
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={accessibilityLabel}
    >
      {/* Android sizes the bitmap from the first child, so that view must not be flattened. */}
      <View collapsable={false} style={{ height }}>
        {children}
      </View>
    </Marker>
  );
}
