import type { LocationFix, TrackingState, Vehicle } from '@/services/api/schema';
import { getAgeMs } from '@/services/format';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/services/time/durations';

import { LOW_BATTERY_PCT } from '../tracking/lowBattery';

export type Freshness = 'fresh' | 'stale' | 'expired';
export type TrackingStatus = 'on' | 'stale' | 'off';

const EXPIRY_AGE_MS = DAY_MS;
/** Trackers do not report their interval, and most report at least once a minute while moving. */
const VEHICLE_STALE_AGE_MS = 5 * MINUTE_MS;
const APPROXIMATE_ACCURACY_M = 100;

function getFreshness(ageMs: number, staleAgeMs: number): Freshness {
  if (ageMs > EXPIRY_AGE_MS) return 'expired';
  return ageMs < staleAgeMs ? 'fresh' : 'stale';
}

export function getFixFreshness(
  fix: Pick<LocationFix, 'recordedAt'>,
  intervalSec: number,
  nowMs: number,
): Freshness {
  return getFreshness(getAgeMs(fix.recordedAt, nowMs), 2 * intervalSec * SECOND_MS);
}

export function getVehicleFreshness(vehicle: Vehicle, nowMs: number): Freshness {
  return getFreshness(getAgeMs(vehicle.recordedAt, nowMs), VEHICLE_STALE_AGE_MS);
}

/** A member whose tracking is on but who has no fresh fix is stale, also before the first fix. */
export function getTrackingStatus(state: TrackingState, nowMs: number): TrackingStatus {
  if (!state.enabled) return 'off';
  const isFresh =
    state.position && getFixFreshness(state.position, state.intervalSec, nowMs) === 'fresh';
  return isFresh ? 'on' : 'stale';
}

export function isApproximate(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM > APPROXIMATE_ACCURACY_M;
}

export function isBatteryLow(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct < LOW_BATTERY_PCT;
}
