import type { MapCoordinate } from '@/platform/map';
import type { Incident } from '@/services/api/schema';
import { getCircleBounds } from '@/services/geo/region';

/** Null when dispatch sent only an address. */
export function getIncidentCoordinate({ lat, lon }: Incident): MapCoordinate | null {
  return lat === null || lon === null ? null : { lat, lon };
}

/** What a map must show for the whole incident to be in view: its position and its area. */
export function getIncidentBounds(incident: Incident): MapCoordinate[] {
  const coordinate = getIncidentCoordinate(incident);
  const { polygons = [], circles = [] } = incident.area ?? {};
  return [
    ...(coordinate ? [coordinate] : []),
    ...polygons.flat(),
    ...circles.flatMap((circle) => getCircleBounds(circle, circle.radiusM)),
  ];
}
