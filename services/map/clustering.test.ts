import fc from 'fast-check';

import type { MapCoordinate } from '@/platform/map';
import { toMercatorY, wrapLongitude } from '@/services/geo/mercator';

import { clusterItems, getClusterRadius } from './clustering';

const RUN_OPTIONS = { seed: 4127, numRuns: 300 };

const offsetArbitrary = fc.integer({ min: -1000, max: 1000 }).map((value) => value / 100);

/** Markers within ten radii of a center, so that both grouping and separation occur. */
const scenarioArbitrary = fc
  .record({
    radius: fc.integer({ min: -18, max: 7 }).map((exponent) => 1.3 * 2 ** exponent),
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.oneof(fc.constantFrom(-180, 0, 180), fc.integer({ min: -180, max: 180 })),
    offsets: fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), { maxLength: 150, size: 'max' }),
  })
  .map(({ radius, lat, lon, offsets }) => ({
    radius,
    markers: offsets.map(([north, east], id) => ({
      id,
      lat: Math.max(-90, Math.min(90, lat + north * radius)),
      lon: wrapLongitude(lon + east * radius),
    })),
  }));

function getMapDistance(from: MapCoordinate, to: MapCoordinate): number {
  return Math.hypot(wrapLongitude(to.lon - from.lon), toMercatorY(to.lat) - toMercatorY(from.lat));
}

describe('clusterItems', () => {
  it('puts every marker in exactly one cluster', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ markers, radius }) => {
        const clustered = clusterItems(markers, radius).flatMap(({ items }) => items);

        expect(clustered.sort((left, right) => left.id - right.id)).toEqual(markers);
      }),
      RUN_OPTIONS,
    );
  });

  it('keeps every marker within the radius of its cluster', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ markers, radius }) => {
        const distances = clusterItems(markers, radius).flatMap(({ anchor, items }) =>
          items.map((item) => getMapDistance(anchor, item)),
        );

        expect(Math.max(0, ...distances)).toBeLessThan(radius * 1.0001);
      }),
      RUN_OPTIONS,
    );
  });

  it('keeps clusters at least the radius apart', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ markers, radius }) => {
        const anchors = clusterItems(markers, radius).map(({ anchor }) => anchor);
        const distances = anchors.flatMap((from, index) =>
          anchors.slice(index + 1).map((to) => getMapDistance(from, to)),
        );

        expect(Math.min(...distances)).toBeGreaterThan(radius * 0.9999);
      }),
      RUN_OPTIONS,
    );
  });

  it('places the cluster of members on both sides of the antimeridian near 180', () => {
    const clusters = clusterItems(
      [
        { lat: -17, lon: 179.99 },
        { lat: -17, lon: -179.99 },
      ],
      getClusterRadius(0.5, 390),
    );

    expect(clusters).toHaveLength(1);
    expect(Math.abs(clusters[0]!.anchor.lon)).toBeCloseTo(180, 1);
  });

  it('separates markers as the map zooms in', () => {
    const markers = [
      { lat: 47.6, lon: -122.3 },
      { lat: 47.6, lon: -122.302 },
    ];

    expect(clusterItems(markers, getClusterRadius(0.1, 390))).toHaveLength(1);
    expect(clusterItems(markers, getClusterRadius(0.005, 390))).toHaveLength(2);
  });
});

describe('getClusterRadius', () => {
  it('ignores rounding noise in the span', () => {
    expect(getClusterRadius(0.0100001, 390)).toBe(getClusterRadius(0.01, 390));
  });
});
