import type { MapCoordinate } from '@/platform/map';
import type { Incident, LocationFix, Vehicle } from '@/services/api/schema';
import { getCircleBounds } from '@/services/geo/region';
import { compareUrgency } from '@/services/incidents/grouping';
import { getIncidentBounds, getIncidentCoordinate } from '@/services/incidents/location';
import type { MediaPin } from '@/services/media/types';
import { getVehicleFreshness } from '@/services/positions/freshness';
import type { Member } from '@/services/positions/members';

export const MAP_LAYERS = ['member', 'vehicle', 'incident', 'media'] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

interface BaseItem extends MapCoordinate {
  id: string;
  /** Unique across layers. */
  key: string;
}

export type MapItem = BaseItem &
  (
    | { kind: 'member'; member: Member; fix: LocationFix }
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

function createMemberItem(member: Member): MapItem | null {
  const fix = member.position;
  if (!fix) return null;
  const { id } = member.user;
  return {
    kind: 'member',
    id,
    key: getItemKey('member', id),
    lat: fix.lat,
    lon: fix.lon,
    member,
    fix,
  };
}

export function createVehicleItem(vehicle: Vehicle, nowMs: number): MapItem | null {
  const freshness = getVehicleFreshness(vehicle, nowMs);
  if (freshness === 'expired') return null;
  const { id, lat, lon } = vehicle;
  return {
    kind: 'vehicle',
    id,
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
      id: incident.id,
      key: getItemKey('incident', incident.id),
      ...coordinate,
      incident,
    }
  );
}

function createMediaItem(media: MediaPin): MapItem {
  const { id, lat, lon } = media;
  return { kind: 'media', id, key: getItemKey('media', id), lat, lon, media };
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
  if (item.kind === 'member') return getCircleBounds(item, item.fix.accuracyM);
  return [item];
}

export function getVehicleName(vehicle: Vehicle): string {
  return vehicle.unit || vehicle.externalId;
}

export function getMediaTypeLabel({ type }: MediaPin): string {
  return type === 'photo' ? 'Photo' : 'Video';
}
