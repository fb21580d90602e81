import { createLabelShape, createStrokeShape, fitInside } from './annotationShapes';

const CANVAS_SIZE = { width: 300, height: 400 };
const COLOR = '#fde047';

describe('createStrokeShape', () => {
  it('stores an arrow as its tail and head, in fractions of the image', () => {
    const touches = [
      { x: 30, y: 100 },
      { x: 99, y: 99 },
      { x: 150, y: 300 },
    ];

    expect(createStrokeShape('arrow', COLOR, touches, CANVAS_SIZE)?.points).toEqual([
      { x: 0.1, y: 0.25 },
      { x: 0.5, y: 0.75 },
    ]);
  });

  it('keeps a drag that leaves the image within 0 and 1', () => {
    const touches = [
      { x: -20, y: 200 },
      { x: 900, y: 900 },
    ];

    expect(createStrokeShape('freehand', COLOR, touches, CANVAS_SIZE)?.points).toEqual([
      { x: 0, y: 0.5 },
      { x: 1, y: 1 },
    ]);
  });

  it('draws no arrow for a tap', () => {
    expect(createStrokeShape('arrow', COLOR, [{ x: 30, y: 30 }], CANVAS_SIZE)).toBeNull();
  });

  it('thins a long stroke and keeps its end', () => {
    const touches = Array.from({ length: 5001 }, (_, index) => ({ x: index * 0.06, y: 0 }));

    const points = createStrokeShape('freehand', COLOR, touches, CANVAS_SIZE)?.points ?? [];

    expect(points.length).toBeLessThanOrEqual(300);
    expect(points.at(-1)).toEqual({ x: 1, y: 0 });
  });
});

it('creates no label from blank text', () => {
  expect(createLabelShape(' \n ', COLOR, { x: 0.5, y: 0.5 })).toBeNull();
});

it('fits a landscape image to the width of a portrait container', () => {
  expect(fitInside({ width: 2000, height: 1000 }, CANVAS_SIZE)).toEqual({
    width: 300,
    height: 150,
  });
});
