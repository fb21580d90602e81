import { type RefObject, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/constants/theme';
import type { MapCamera, MapRegion } from '@/platform/map';
import { type MapFrame, WORLD_REGION } from '@/services/geo/region';

/** Room for a marker and its label at the edge of a fitted region. */
const MARKER_PADDING = 56;

export interface MapCameraState {
  cameraRef: RefObject<MapCamera | null>;
  region: MapRegion;
  frame: MapFrame;
  moveToRegion: (region: MapRegion, options?: { isAnimated: boolean }) => void;
  handleRegionChange: (region: MapRegion) => void;
}

/** The camera of a map that fills the window. */
export function useMapCamera(insets: { top: number; bottom: number }): MapCameraState {
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const cameraRef = useRef<MapCamera>(null);
  const [region, setRegion] = useState(WORLD_REGION);

  return {
    cameraRef,
    region,
    frame: { width, height: height - insets.top - insets.bottom, padding: MARKER_PADDING },
    moveToRegion(target, { isAnimated } = { isAnimated: true }) {
      // The markers at the destination are drawn while the map is still on its way.
      setRegion(target);
      cameraRef.current?.moveToRegion(
        target,
        isAnimated && !isMotionReduced ? motion.transitionMs : 0,
      );
    },
    handleRegionChange: setRegion,
  };
}
