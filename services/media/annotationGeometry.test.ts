import type { AnnotationShape } from '@/services/api/schema';

import { buildShapePath } from './annotationGeometry';

const ARROW: AnnotationShape = {
  kind: 'arrow',
  color: '#fde047',
  points: [
    { x: 0.1, y: 0.5 },
    { x: 0.9, y: 0.5 },
  ],
};

it('draws an arrow with two barbs that meet at its head', () => {
  expect(buildShapePath(ARROW, { width: 1000, height: 2000 })).toBe(
    'M100.0 1000.0L900.0 1000.0M820.1 1051.4L900.0 1000.0L820.1 948.6',
  );
});

it('draws a freehand tap as a dot', () => {
  const dot: AnnotationShape = { ...ARROW, kind: 'freehand', points: [{ x: 0.5, y: 0.5 }] };

  expect(buildShapePath(dot, { width: 100, height: 200 })).toBe('M50.0 100.0L50.0 100.0');
});
