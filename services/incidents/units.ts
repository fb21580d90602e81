import type { Incident, IncidentUnit, UnitStatus, Vehicle } from '@/services/api/schema';

/** The statuses that a responder sets, in the order of a call. */
export const RESPONDER_STATUSES = ['enRoute', 'onScene', 'cleared'] as const;
export type ResponderStatus = (typeof RESPONDER_STATUSES)[number];

const NEXT_STATUSES: Record<UnitStatus, ResponderStatus | null> = {
  dispatched: 'enRoute',
  enRoute: 'onScene',
  onScene: 'cleared',
  cleared: null,
};

export function getNextStatus(status: UnitStatus): ResponderStatus | null {
  return NEXT_STATUSES[status];
}

/** Ignores case and surrounding spaces, as the server does. An empty name matches nothing. */
export function isSameUnit(leftName: string, rightName: string): boolean {
  const normalizedName = leftName.trim().toLowerCase();
  return normalizedName !== '' && normalizedName === rightName.trim().toLowerCase();
}

export function findUnit(incident: Incident, unitName: string): IncidentUnit | undefined {
  return incident.units.find((unit) => isSameUnit(unit.name, unitName));
}

/** Of a unit's vehicles, the one that reported last. */
export function findUnitVehicle(
  vehicles: readonly Vehicle[],
  unitName: string,
): Vehicle | undefined {
  return vehicles
    .filter((vehicle) => isSameUnit(vehicle.unit, unitName))
    .sort((left, right) => Date.parse(right.recordedAt) - Date.parse(left.recordedAt))[0];
}
