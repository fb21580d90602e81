import { useStableCallback } from '@/hooks/useStableCallback';
import type { MapCanvasProps, MapRegion } from '@/platform/map';
import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { StreetGrid } from './StreetGrid';
import { createViewport, getRegion, type ScreenPoint, ViewportContext } from './viewport';

const TAP_TOLERANCE = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

export function FakeMapCanvas({
  cameraRef,
  initialRegion,
  palette,
  insets,
  isInteractive,
  onRegionChange,
  onPress,
  children,
}: MapCanvasProps): ReactElement {
  const [region, setRegion] = useState(initialRegion);
  const [size, setSize] = useState({ width: 390, height: 844 });
  const drag = useRef({ x: 0, y: 0, distance: 0 });
  const { top = 0, bottom = 0 } = insets ?? {};
  const viewport = useMemo(
    () => createViewport(region, { ...size, top, bottom }),
    [region, size, top, bottom],
  );

  useImperativeHandle(cameraRef, () => ({ moveToRegion: setRegion }), []);

  const reportRegion = useStableCallback((shownRegion: MapRegion) => onRegionChange?.(shownRegion));
  useEffect(() => reportRegion(getRegion(viewport)), [viewport, reportRegion]);

  function handleMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const offset: ScreenPoint = { x: pageX - drag.current.x, y: pageY - drag.current.y };
    drag.current = {
      x: pageX,
      y: pageY,
      distance: drag.current.distance + Math.hypot(offset.x, offset.y),
    };
    setRegion((current) => getRegion(createViewport(current, viewport), offset));
  }

  // react-native-web forwards `onWheel`, which React Native's types do not declare.
  const wheelProps = {
    onWheel({ deltaY }: { deltaY: number }): void {
      if (isInteractive)
        setRegion(getRegion(viewport, undefined, 2 ** (deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL)));
    },
  };

  return (
    <View
      testID="map-canvas"
      style={[styles.canvas, { backgroundColor: palette.land }]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
      onStartShouldSetResponder={() => isInteractive}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        drag.current = { x: pageX, y: pageY, distance: 0 };
      }}
      onResponderMove={handleMove}
      onResponderRelease={() => {
        if (drag.current.distance < TAP_TOLERANCE) onPress?.();
      }}
      {...wheelProps}
    >
      <ViewportContext value={viewport}>
        <StreetGrid palette={palette} />
        {children}
      </ViewportContext>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', userSelect: 'none' },
});
