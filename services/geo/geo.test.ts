import fc from 'fast-check';

import { getBearing, getDistanceM } from './distance';
import { formatCoordinate, formatDistance, formatDistanceAndBearing, formatSpeed } from './format';
import { fitRegion, isInRegion, WORLD_REGION } from './region';

const ORIGIN = { lat: 0, lon: 10 };
const FRAME = { width: 390, height: 600, padding: 40 };

describe('distance and bearing', () => {
  it('measures a quarter of a meridian', () => {
    expect(getDistanceM(ORIGIN, { lat: 90, lon: 10 }) / 1000).toBeCloseTo(10_007.6, 1);
  });

  it('takes the short way across the antimeridian', () => {
    const from = { lat: 0, lon: 179.99 };
    const to = { lat: 0, lon: -179.99 };

    expect(getDistanceM(from, to)).toBeCloseTo(2224, 0);
    expect(getBearing(from, to)).toBeCloseTo(90);
  });
});

describe('formatting', () => {
  it.each([
    [48.2, 'metric', '48 m'],
    [243, 'metric', '240 m'],
    [997, 'metric', '1 km'],
    [3420, 'metric', '3.4 km'],
    [120_400, 'metric', '120 km'],
    [100, 'imperial', '330 ft'],
    [2414, 'imperial', '1.5 mi'],
  ] as const)('formats %d m in the %s system as %s', (distanceM, system, expectedText) => {
    expect(formatDistance(distanceM, system)).toBe(expectedText);
  });

  it.each([
    [0.001, -0.0001, '110 m N'],
    [0.001, -0.001, '160 m NW'],
    [-0.001, 0, '110 m S'],
    [0.00003, 0, '3 m'],
  ])('describes the offset (%d, %d) as %s', (north, east, expectedText) => {
    expect(formatDistanceAndBearing(ORIGIN, { lat: north, lon: 10 + east }, 'metric')).toBe(
      expectedText,
    );
  });

  it('formats speed in both systems', () => {
    expect([formatSpeed(10, 'metric'), formatSpeed(10, 'imperial')]).toEqual(['36 km/h', '22 mph']);
  });

  it('formats a coordinate to five decimals', () => {
    expect(formatCoordinate({ lat: 47.6, lon: -122.338714 })).toBe('47.60000, -122.33871');
  });
});

describe('fitRegion', () => {
  it('shows every coordinate', () => {
    const offset = fc.integer({ min: -2000, max: 2000 }).map((value) => value / 1000);
    const offsets = fc.array(fc.tuple(offset, offset), { minLength: 1 });
    fc.assert(
      fc.property(
        fc.integer({ min: -70, max: 70 }),
        fc.constantFrom(-180, -122, 0, 179),
        offsets,
        (lat, lon, pairs) => {
          const coordinates = pairs.map(([north, east]) => ({ lat: lat + north, lon: lon + east }));

          const region = fitRegion(coordinates, FRAME, 200);

          expect(coordinates.filter((coordinate) => !isInRegion(coordinate, region))).toEqual([]);
        },
      ),
      { seed: 4127 },
    );
  });

  it('spans the antimeridian instead of the whole world', () => {
    const region = fitRegion(
      [
        { lat: 0, lon: 179.99 },
        { lat: 0, lon: -179.99 },
      ],
      FRAME,
      200,
    );

    expect(Math.abs(region.lon)).toBeCloseTo(180);
    expect(region.lonSpan).toBeLessThan(0.03);
  });

  it('gives a single coordinate the minimum width', () => {
    const region = fitRegion([ORIGIN], FRAME, 500);

    expect(getDistanceM(ORIGIN, { lat: 0, lon: 10 + region.lonSpan })).toBeCloseTo(500);
  });

  it('centers a coordinate in the part that no card covers', () => {
    const region = fitRegion([ORIGIN], { ...FRAME, coveredBottom: 300 }, 500);

    expect((ORIGIN.lat - region.lat) / region.latSpan).toBeCloseTo(0.25);
  });

  it('shows the world when there is no coordinate', () => {
    expect(fitRegion([], FRAME, 500)).toBe(WORLD_REGION);
  });
});
