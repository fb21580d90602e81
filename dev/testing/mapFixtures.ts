import type {
  Incident,
  IncidentUnit,
  LocationFix,
  TrackingState,
  UnitStatus,
  User,
  Vehicle,
} from '@/services/api/schema';

export const INCIDENT_ID = '00000000-0000-4000-8000-000000000001';
const VEHICLE_ID = '00000000-0000-4000-8000-000000000002';

export function toTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** The user's id is `displayName`. */
export function createResponder(displayName: string, fields: Partial<User> = {}): User {
  const defaults = { agencyId: 'agency-1', unit: 'E7', teamIds: [], isActive: true };
  return { ...defaults, id: displayName, displayName, role: 'responder', ...fields };
}

/** Tracking is on at 60 s, with an accurate fix from `recordedAtMs`. */
export function createTrackingState(
  userId: string,
  recordedAtMs: number,
  fix: Partial<LocationFix> = {},
): TrackingState {
  const defaults = { lat: 47.604, lon: -122.338, accuracyM: 8, heading: null, batteryPct: 80 };
  return {
    userId,
    enabled: true,
    intervalSec: 60,
    position: { ...defaults, userId, recordedAt: toTimestamp(recordedAtMs), ...fix },
  };
}

export function createVehicle(recordedAtMs: number, fields: Partial<Vehicle> = {}): Vehicle {
  return {
    id: VEHICLE_ID,
    externalId: 'AVL-107',
    unit: 'E7',
    lat: 47.602,
    lon: -122.341,
    speedMps: 11,
    heading: 40,
    accuracyM: 5,
    recordedAt: toTimestamp(recordedAtMs),
    ...fields,
  };
}

export function createUnit(name: string, status: UnitStatus, changedAtMs: number): IncidentUnit {
  return { name, status, changedAt: toTimestamp(changedAtMs) };
}

/** An active priority 1 call to which unit E7 has been dispatched. */
export function createIncident(reportedAtMs: number, fields: Partial<Incident> = {}): Incident {
  return {
    id: INCIDENT_ID,
    externalId: 'F-1042',
    type: 'Kitchen fire',
    title: 'Kitchen fire',
    priority: 'critical',
    status: 'active',
    address: '62 Cannery Row',
    lat: 47.606,
    lon: -122.339,
    area: null,
    notes: [],
    units: [createUnit('E7', 'dispatched', reportedAtMs)],
    isExercise: false,
    expiresAt: null,
    reportedAt: toTimestamp(reportedAtMs),
    updatedAt: toTimestamp(reportedAtMs),
    closedAt: null,
    conversationId: null,
    version: 1,
    ...fields,
  };
}
