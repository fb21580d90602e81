import type { MapCoordinate } from '@/platform/map';
import type { Incident, MediaItem, Vehicle } from '@/services/api/schema';
import { compareUrgency } from '@/services/incidents/grouping';
import { getIncidentBounds, getIncidentCoordinate } from '@/services/incidents/location';
import { getVehicleFreshness } from '@/services/positions/freshness';
import type { Member } from '@/services/positions/members';
import { getCircleBounds } from '@/services/geo/region';

export const MAP_LAYERS = ['member', 'vehicle', 'incident', 'media'] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

export type MediaPin = Pick<MediaItem, 'id' | 'type' | 'caption' | 'lat' | 'lon' | 'capturedAt'>;

interface BaseItem extends MapCoordinate {
  key: string;
}

export type MapItem = BaseItem &
  (
    | { kind: 'member'; member: Member; accuracyM: number; recordedAt: string }
    | { kind: 'vehicle'; vehicle: Vehicle; isStale: boolean }
    | { kind: 'incident'; incident: Incident }
    | { kind: 'media'; media: MediaPin }
  );

export interface MapContent {
  members: readonly Member[];
  vehicles: readonly Vehicle[];
  incidents: readonly Incident[];
  mediaPins: readonly MediaPin[];
}

export function getItemKey(kind: MapLayer, id: string): string {
  return `${kind}:${id}`;
}

export function createMemberItem(member: Member): MapItem | null {
  if (!member.position) return null;
  const { lat, lon, accuracyM, recordedAt } = member.position;
  return {
    kind: 'member',
    key: getItemKey('member', member.user.id),
    lat,
    lon,
    member,
    accuracyM,
    recordedAt,
  };
}

export function createVehicleItem(vehicle: Vehicle, nowMs: number): MapItem | null {
  const freshness = getVehicleFreshness(vehicle, nowMs);
  if (freshness === 'expired') return null;
  const { id, lat, lon } = vehicle;
  return {
    kind: 'vehicle',
    key: getItemKey('vehicle', id),
    lat,
    lon,
    vehicle,
    isStale: freshness === 'stale',
  };
}

export function createIncidentItem(incident: Incident): MapItem | null {
  const coordinate = getIncidentCoordinate(incident);
  return (
    coordinate && {
      kind: 'incident',
      key: getItemKey('incident', incident.id),
      ...coordinate,
      incident,
    }
  );
}

function createMediaItem(media: MediaPin): MapItem | null {
  const { id, lat, lon } = media;
  if (lat === null || lon === null) return null;
  return { kind: 'media', key: getItemKey('media', id), lat, lon, media };
}

/** Incidents come first, so that a cluster never hides one. An ended incident shows only while selected. */
export function listMapItems(
  content: MapContent,
  selectedKey: string | null,
  nowMs: number,
): MapItem[] {
  return [
    ...content.incidents
      .filter(({ id, status }) => status === 'active' || getItemKey('incident', id) === selectedKey)
      .sort(compareUrgency)
      .map(createIncidentItem),
    ...content.members.map(createMemberItem),
    ...content.vehicles.map((vehicle) => createVehicleItem(vehicle, nowMs)),
    ...content.mediaPins.map(createMediaItem),
  ].filter((item) => item !== null);
}

/** What the map shows when it centers on `item`: its accuracy circle or its area as well. */
export function getItemBounds(item: MapItem): MapCoordinate[] {
  if (item.kind === 'incident') return getIncidentBounds(item.incident);
  if (item.kind === 'member') return getCircleBounds(item, item.accuracyM);
  return [item];
}

export function getVehicleName(vehicle: Vehicle): string {
  return vehicle.unit || vehicle.externalId;
}
