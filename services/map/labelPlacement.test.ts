import { type Marker, placeLabels } from './labelPlacement';

const MAP_WIDTH = 320;
const DEGREES_PER_POINT = 0.0001;
const REGION = { lat: 0, lon: 0, latSpan: 0.05, lonSpan: MAP_WIDTH * DEGREES_PER_POINT };

/** `x` and `y` are points to the right of and below the region's center. */
function createMarker(x: number, y: number, fields: Partial<Marker> = {}): Marker {
  return {
    lat: -y * DEGREES_PER_POINT,
    lon: x * DEGREES_PER_POINT,
    symbol: 'member',
    label: 'Fitzgerald',
    isStale: false,
    isSelected: false,
    accessibilityLabel: 'Ana Fitzgerald',
    ...fields,
  };
}

function getPlacements(...markers: Marker[]): string[] {
  return placeLabels(markers, REGION, MAP_WIDTH);
}

it('puts the labels of distant markers below them', () => {
  expect(getPlacements(createMarker(0, 0), createMarker(120, 0))).toEqual(['below', 'below']);
});

it('moves a label that would overlap another label', () => {
  expect(getPlacements(createMarker(0, 0), createMarker(60, 0))).toEqual(['below', 'above']);
});

it('moves a label that would overlap a symbol', () => {
  expect(getPlacements(createMarker(0, 0), createMarker(0, 55))).toEqual(['above', 'below']);
});

it('hides a label that has no free side', () => {
  const [placement] = getPlacements(createMarker(0, 0), createMarker(0, 55), createMarker(0, -55));

  expect(placement).toBe('hidden');
});

it.each<Partial<Marker>>([
  { isStale: true },
  { isSelected: true },
  { symbol: 'incident' },
  { symbol: 'exercise' },
])('never hides the label of a marker with %j', (fields) => {
  const neighbors = [createMarker(0, 55), createMarker(0, -55)];

  expect(getPlacements(createMarker(0, 0, fields), ...neighbors)[0]).toBe('below');
});

it('finds an overlap across the antimeridian', () => {
  const markers = [createMarker(0, 0, { lon: 179.997 }), createMarker(0, 0, { lon: -179.997 })];

  expect(placeLabels(markers, { ...REGION, lon: 180 }, MAP_WIDTH)).toEqual(['below', 'above']);
});
