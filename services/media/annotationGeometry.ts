import type { AnnotationPoint, AnnotationShape } from '@/services/api/schema';

import type { Size } from './annotationShapes';

// Lengths are fractions of the image's short side, so a layer looks the same at every size.
const STROKE_WIDTH_RATIO = 0.018;
const ARROW_HEAD_LENGTH_RATIO = 0.095;
const ARROW_HEAD_ANGLE_RAD = Math.PI / 5.5;

// The functions marked 'worklet' also draw the stroke in progress, on the UI thread.

export function getStrokeWidth(size: Size): number {
  return Math.min(size.width, size.height) * STROKE_WIDTH_RATIO;
}

function formatPoint(point: AnnotationPoint): string {
  'worklet';
  return `${point.x.toFixed(1)} ${point.y.toFixed(1)}`;
}

function buildArrowPath(tail: AnnotationPoint, head: AnnotationPoint, size: Size): string {
  'worklet';
  const direction = Math.atan2(head.y - tail.y, head.x - tail.x);
  const headLength = Math.min(
    Math.min(size.width, size.height) * ARROW_HEAD_LENGTH_RATIO,
    Math.hypot(head.x - tail.x, head.y - tail.y) / 2,
  );
  const [left, right] = [-ARROW_HEAD_ANGLE_RAD, ARROW_HEAD_ANGLE_RAD].map((angle) =>
    formatPoint({
      x: head.x - headLength * Math.cos(direction + angle),
      y: head.y - headLength * Math.sin(direction + angle),
    }),
  );
  return `M${formatPoint(tail)}L${formatPoint(head)}M${left}L${formatPoint(head)}L${right}`;
}

/** Returns SVG path data for `points`, which are in the units of `size`. */
export function buildStrokePath(kind: string, points: AnnotationPoint[], size: Size): string {
  'worklet';
  const first = points[0];
  const last = points[points.length - 1];
  if (!first || !last) return '';
  if (kind === 'arrow') return buildArrowPath(first, last, size);
  // The first point is repeated so that a single point draws a dot.
  return `M${formatPoint(first)}L${points.map(formatPoint).join('L')}`;
}

export function buildShapePath(shape: AnnotationShape, size: Size): string {
  const points = shape.points.map(({ x, y }) => ({ x: x * size.width, y: y * size.height }));
  return buildStrokePath(shape.kind, points, size);
}
