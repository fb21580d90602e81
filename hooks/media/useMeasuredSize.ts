import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/services/media/annotationShapes';

/** Returns a view's size, which is null before its first layout, and its `onLayout` handler. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [
    size,
    ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height }),
  ];
}
