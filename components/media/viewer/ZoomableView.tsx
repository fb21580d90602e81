import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/ui';
import { motion, spacing } from '@/constants/theme';
import { useMeasuredSize } from '@/hooks/media/useMeasuredSize';
import { fitInside, type Size } from '@/services/media/annotationShapes';

const MAX_SCALE = 6;
const STEP_SCALE = 2.5;
const TIMING = { duration: motion.transitionMs };
const UNMEASURED_SIZE: Size = { width: 1, height: 1 };

interface ZoomableViewProps {
  label: string;
  contentSize: Size;
  children: ReactNode;
}

/** Pinch, drag and double tap, and a button for a gloved hand that can do none of them. */
export function ZoomableView({ label, contentSize, children }: ZoomableViewProps): ReactElement {
  const [measuredSize, measureViewport] = useMeasuredSize();
  const viewport = measuredSize ?? UNMEASURED_SIZE;
  const frame = fitInside(contentSize, viewport);
  const [isZoomed, setIsZoomed] = useState(false);
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Scales by `factor` around `focus`, moves by `shift`, and keeps the content's edges outside. */
  function getNextTransform(
    factor: number,
    focusX: number,
    focusY: number,
    shiftX = 0,
    shiftY = 0,
  ): { scale: number; x: number; y: number } {
    'worklet';
    const current = transform.get();
    const scale = clamp(current.scale * factor, 1, MAX_SCALE);
    const growth = scale / current.scale - 1;
    const maxX = Math.max(0, (frame.width * scale - viewport.width) / 2);
    const maxY = Math.max(0, (frame.height * scale - viewport.height) / 2);
    return {
      scale,
      x: clamp(
        current.x + shiftX - (focusX - viewport.width / 2 - current.x) * growth,
        -maxX,
        maxX,
      ),
      y: clamp(
        current.y + shiftY - (focusY - viewport.height / 2 - current.y) * growth,
        -maxY,
        maxY,
      ),
    };
  }

  function toggleZoom(focusX: number, focusY: number): void {
    transform.set(withTiming(getNextTransform(isZoomed ? 0 : STEP_SCALE, focusX, focusY), TIMING));
    setIsZoomed(!isZoomed);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange((event) =>
        transform.set(getNextTransform(event.scaleChange, event.focalX, event.focalY)),
      )
      .onEnd(() => scheduleOnRN(setIsZoomed, transform.get().scale > 1)),
    Gesture.Pan()
      .enabled(isZoomed)
      .averageTouches(true)
      .onChange((event) => transform.set(getNextTransform(1, 0, 0, event.changeX, event.changeY))),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd((event) => scheduleOnRN(toggleZoom, event.x, event.y)),
  );

  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          onLayout={measureViewport}
          style={styles.viewport}
        >
          <Animated.View style={[styles.content, transformStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon={isZoomed ? 'contract' : 'expand'}
        label={isZoomed ? 'Zoom out' : 'Zoom in'}
        variant="overlay"
        onPress={() => toggleZoom(viewport.width / 2, viewport.height / 2)}
        style={[
          styles.zoomButton,
          {
            right: (viewport.width - frame.width) / 2,
            bottom: (viewport.height - frame.height) / 2,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  zoomButton: { position: 'absolute', margin: spacing.sm },
});
