import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasuredSize } from '@/hooks/media/useMeasuredSize';
import { fitInside, type Size } from '@/services/media/annotationShapes';

interface FittedFrameProps {
  contentSize: Size;
  children: (frameSize: Size) => ReactNode;
}

/** Fills its parent, and centers in it the largest frame with the shape of `contentSize`. */
export function FittedFrame({ contentSize, children }: FittedFrameProps): ReactElement {
  const [containerSize, measureContainer] = useMeasuredSize();
  const frameSize = containerSize && fitInside(contentSize, containerSize);
  return (
    <View style={styles.container} onLayout={measureContainer}>
      {frameSize && <View style={[styles.frame, frameSize]}>{children(frameSize)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // Out of the flow, so that the frame's size never feeds back into the container's.
  frame: { position: 'absolute' },
});
