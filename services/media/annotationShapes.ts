import type { AnnotationPoint, AnnotationShape, MediaItem } from '@/services/api/schema';

export interface Size {
  width: number;
  height: number;
}

/** With MAX_SHAPE_COUNT shapes, this keeps the metadata under the server's limit of 2 MB. */
const MAX_STROKE_POINT_COUNT = 300;
const COORDINATE_STEPS = 10_000;
/** A shorter drag is an accidental touch, and has no clear direction. */
const MIN_ARROW_LENGTH = 0.03;

/** Returns the largest size with the aspect ratio of `content` that fits in `container`. */
export function fitInside(content: Size, container: Size): Size {
  const scale = Math.min(container.width / content.width, container.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

function toFraction(position: number, length: number): number {
  const fraction = Math.min(1, Math.max(0, position / length));
  return Math.round(fraction * COORDINATE_STEPS) / COORDINATE_STEPS;
}

/** Converts a touch on a canvas of `size` to layer coordinates, from 0 to 1. */
export function normalizePoint(touch: AnnotationPoint, size: Size): AnnotationPoint {
  return { x: toFraction(touch.x, size.width), y: toFraction(touch.y, size.height) };
}

function limitPointCount(points: AnnotationPoint[]): AnnotationPoint[] {
  const stride = Math.ceil(points.length / (MAX_STROKE_POINT_COUNT - 1));
  return points.filter((_, index) => index % stride === 0 || index === points.length - 1);
}

/** Returns the shape that a drag through `touches` draws, or null when it draws nothing. */
export function createStrokeShape(
  kind: 'freehand' | 'arrow',
  color: string,
  touches: AnnotationPoint[],
  canvasSize: Size,
): AnnotationShape | null {
  const points = touches.map((touch) => normalizePoint(touch, canvasSize));
  const tail = points[0];
  const head = points[points.length - 1];
  if (!tail || !head) return null;
  if (kind === 'freehand') return { kind, color, points: limitPointCount(points) };
  if (Math.hypot(head.x - tail.x, head.y - tail.y) < MIN_ARROW_LENGTH) return null;
  return { kind, color, points: [tail, head] };
}

/** Returns null for blank text. */
export function createLabelShape(
  text: string,
  color: string,
  center: AnnotationPoint,
): AnnotationShape | null {
  const singleLineText = text.replace(/\s+/g, ' ').trim();
  return singleLineText ? { kind: 'label', color, points: [center], text: singleLineText } : null;
}

/** An item from another client can lack its size, and is then laid out as 4:3. */
export function getItemSize({ widthPx, heightPx }: MediaItem): Size {
  return widthPx && heightPx ? { width: widthPx, height: heightPx } : { width: 1024, height: 768 };
}
