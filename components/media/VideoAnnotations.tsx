import { type ReactElement, useMemo } from 'react';

import type { MediaItem } from '@/services/api/schema';
import { getItemSize } from '@/services/media/annotationShapes';

import { AnnotationOverlay } from './AnnotationOverlay';

/** Draws nothing for a photo, whose annotations are part of its pixels. */
export function VideoAnnotations({ item }: { item: MediaItem }): ReactElement | null {
  const imageSize = useMemo(() => getItemSize(item), [item]);
  const { shapes } = item.annotationLayer;
  return item.type === 'video' && shapes ? (
    <AnnotationOverlay shapes={shapes} imageSize={imageSize} />
  ) : null;
}
