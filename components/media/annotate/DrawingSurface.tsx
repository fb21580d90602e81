import { type ReactElement, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import type { AnnotationKind, AnnotationPoint, AnnotationShape } from '@/services/api/schema';
import { buildStrokePath, getStrokeWidth } from '@/services/media/annotationGeometry';
import { createStrokeShape, normalizePoint, type Size } from '@/services/media/annotationShapes';

import { STROKE_PROPS } from '../AnnotationOverlay';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const EMPTY_PATH = 'M0 0';

interface DrawingSurfaceProps {
  size: Size;
  tool: AnnotationKind;
  color: string;
  /** The stroke in progress stays until this changes, so that it does not blink when it ends. */
  shapeCount: number;
  isEnabled: boolean;
  onStroke: (shape: AnnotationShape) => void;
  onLabelPoint: (point: AnnotationPoint) => void;
}

/** Takes touches over the image, and draws the stroke in progress on the UI thread. */
export function DrawingSurface({
  size,
  tool,
  color,
  shapeCount,
  isEnabled,
  onStroke,
  onLabelPoint,
}: DrawingSurfaceProps): ReactElement {
  const touches = useSharedValue<AnnotationPoint[]>([]);
  const isTouching = useSharedValue(false);

  useEffect(() => {
    if (!isTouching.get()) touches.set([]);
  }, [isTouching, shapeCount, touches]);

  function commitTouches(points: AnnotationPoint[]): void {
    const shape = tool === 'label' ? null : createStrokeShape(tool, color, points, size);
    if (shape) onStroke(shape);
    else touches.set([]);
    if (tool === 'label' && points[0]) onLabelPoint(normalizePoint(points[0], size));
    else Keyboard.dismiss();
  }

  const drag = Gesture.Pan()
    .enabled(isEnabled)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      isTouching.set(true);
      touches.set([{ x, y }]);
    })
    .onUpdate(({ x, y }) => touches.set([...touches.get(), { x, y }]))
    .onFinalize(() => {
      if (!isTouching.get()) return;
      isTouching.set(false);
      scheduleOnRN(commitTouches, touches.get());
    });

  const pathProps = useAnimatedProps(() => ({
    d: (tool !== 'label' && buildStrokePath(tool, touches.get(), size)) || EMPTY_PATH,
  }));

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="img"
        aria-label="Picture to mark up"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <Svg width={size.width} height={size.height} pointerEvents="none">
          <AnimatedPath
            {...STROKE_PROPS}
            animatedProps={pathProps}
            stroke={color}
            strokeWidth={getStrokeWidth(size)}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
