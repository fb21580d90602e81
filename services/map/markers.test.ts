import {
  createIncident,
  createResponder,
  createTrackingState,
  createVehicle,
  INCIDENT_ID,
} from '@/dev/testing/mapFixtures';
import type { LocationFix } from '@/services/api/schema';
import { createMember, type Member } from '@/services/positions/members';
import { HOUR_MS, MINUTE_MS } from '@/services/time/durations';

import { getClusterZoomRegion } from './clusterZoom';
import { listMapItems, type MapContent } from './mapItems';
import { describeCluster, type MarkerAppearance } from './markerAppearance';
import { listVisibleClusters } from './visibleClusters';

const NOW_MS = Date.parse('2027-03-01T10:00:00Z');
const CITY_REGION = { lat: 47.6, lon: -122.34, latSpan: 0.2, lonSpan: 0.2 };
const FRAME = { width: 390, height: 600, padding: 56 };

function createMapMember(name: string, ageMs = 0, fix: Partial<LocationFix> = {}): Member {
  return createMember(
    createResponder(name),
    createTrackingState(name, NOW_MS - ageMs, fix),
    NOW_MS,
  );
}

function listMarkers(
  content: Partial<MapContent>,
  selectedKey: string | null = null,
  region = CITY_REGION,
): MarkerAppearance[] {
  const items = listMapItems(
    { members: [], vehicles: [], incidents: [], mediaPins: [], ...content },
    selectedKey,
    NOW_MS,
  );
  return listVisibleClusters(items, selectedKey, region, FRAME.width).map((cluster) =>
    describeCluster(cluster.anchor, cluster.items, NOW_MS),
  );
}

describe('markers', () => {
  it('labels a stale member with the age of the fix', () => {
    expect(listMarkers({ members: [createMapMember('Ana Silva', 3 * MINUTE_MS)] })).toMatchObject([
      { text: 'AS', label: 'Silva', labelDetail: '3 min', isStale: true },
    ]);
  });

  it('hides members and vehicles after 24 hours', () => {
    expect(
      listMarkers({
        members: [createMapMember('Ana', 25 * HOUR_MS)],
        vehicles: [createVehicle(NOW_MS - 25 * HOUR_MS)],
      }),
    ).toEqual([]);
  });

  it('shows that a cluster holds a stale member', () => {
    expect(
      listMarkers({ members: [createMapMember('Ana'), createMapMember('Ben', HOUR_MS)] }),
    ).toMatchObject([{ symbol: 'cluster', text: '2', label: '1 stale', isStale: true }]);
  });

  it('keeps an incident in view when a crew clusters around it', () => {
    expect(
      listMarkers({
        members: [createMapMember('Ana'), createMapMember('Ben')],
        incidents: [createIncident(NOW_MS)],
      }),
    ).toMatchObject([{ symbol: 'incident', hiddenCount: 2 }]);
  });

  it('takes the selected member out of their cluster', () => {
    const members = ['Ana', 'Ben', 'Cal'].map((name) => createMapMember(name));

    expect(listMarkers({ members }, 'member:Ben').map(({ text }) => text)).toEqual(['2', 'B']);
  });

  it('labels an exercise', () => {
    expect(
      listMarkers({ incidents: [createIncident(NOW_MS, { isExercise: true })] }),
    ).toMatchObject([{ symbol: 'exercise', label: 'Exercise · 62 Cannery Row' }]);
  });

  it('has no marker for an incident without coordinates', () => {
    expect(listMarkers({ incidents: [createIncident(NOW_MS, { lat: null, lon: null })] })).toEqual(
      [],
    );
  });

  it('shows a closed incident only while it is selected', () => {
    const incidents = [createIncident(NOW_MS, { status: 'closed' })];

    expect(listMarkers({ incidents })).toHaveLength(0);
    expect(listMarkers({ incidents }, `incident:${INCIDENT_ID}`)).toHaveLength(1);
  });

  it('draws no marker far outside the region', () => {
    expect(listMarkers({ members: [createMapMember('Ana', 0, { lon: -120 })] })).toEqual([]);
  });

  it('draws the cluster of members on both sides of the antimeridian in a region across it', () => {
    const members = [
      createMapMember('Ana', 0, { lon: 179.99 }),
      createMapMember('Ben', 0, { lon: -179.99 }),
    ];

    expect(
      listMarkers({ members }, null, { ...CITY_REGION, lon: -179.9, lonSpan: 0.5 }),
    ).toMatchObject([{ symbol: 'cluster', text: '2' }]);
  });
});

describe('getClusterZoomRegion', () => {
  it('zooms in on markers that are a block apart', () => {
    const region = getClusterZoomRegion(
      [
        { lat: 47.6, lon: -122.34 },
        { lat: 47.601, lon: -122.34 },
      ],
      CITY_REGION,
      FRAME,
    );

    expect(region?.lonSpan).toBeLessThan(0.01);
  });

  it('does not zoom for people at the same spot', () => {
    expect(
      getClusterZoomRegion(
        [
          { lat: 47.6, lon: -122.34 },
          { lat: 47.60002, lon: -122.34 },
        ],
        CITY_REGION,
        FRAME,
      ),
    ).toBeNull();
  });
});
