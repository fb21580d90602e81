import type { LocationFix, TrackingState, Vehicle } from '@/services/api/schema';
import type { SqlReader } from '@/services/database/SqlReader';
import type { Transaction } from '@/services/database/Transaction';

export const TRACKING_STATES_TOPIC = 'trackingStates';
export const VEHICLES_TOPIC = 'vehicles';

interface TrackingStateRow {
  userId: string;
  enabled: number;
  intervalSec: number;
  fixJson: string | null;
}

/** The settings are always replaced, and the fix only by a newer one. */
export async function storeTrackingStates(
  transaction: Transaction,
  states: readonly TrackingState[],
): Promise<void> {
  if (states.length === 0) return;
  const rows = states.map(({ userId, enabled, intervalSec, position }) => ({
    user_id: userId,
    enabled: Number(enabled),
    interval_sec: intervalSec,
    recorded_at_ms: position ? Date.parse(position.recordedAt) : 0,
    fix_json: position && JSON.stringify(position),
  }));
  await transaction.insertRows(
    'tracking_states',
    rows,
    `ON CONFLICT (user_id) DO UPDATE SET
       enabled = excluded.enabled,
       interval_sec = excluded.interval_sec,
       fix_json = iif(excluded.recorded_at_ms > recorded_at_ms, excluded.fix_json, fix_json),
       recorded_at_ms = max(excluded.recorded_at_ms, recorded_at_ms)`,
  );
  transaction.markChanged(TRACKING_STATES_TOPIC);
}

/** A position with the same time is stored too, because the vehicle's unit can have changed. */
export async function storeVehicles(
  transaction: Transaction,
  vehicles: readonly Vehicle[],
): Promise<void> {
  if (vehicles.length === 0) return;
  const rows = vehicles.map((vehicle) => ({
    id: vehicle.id,
    recorded_at_ms: Date.parse(vehicle.recordedAt),
    json: JSON.stringify(vehicle),
  }));
  await transaction.insertRows(
    'vehicles',
    rows,
    `ON CONFLICT (id) DO UPDATE SET recorded_at_ms = excluded.recorded_at_ms, json = excluded.json
     WHERE excluded.recorded_at_ms >= recorded_at_ms`,
  );
  transaction.markChanged(VEHICLES_TOPIC);
}

export async function deleteUnlistedPositions(
  transaction: Transaction,
  userIds: string[],
  vehicleIds: string[],
): Promise<void> {
  await transaction.runStatement(
    'DELETE FROM tracking_states WHERE user_id NOT IN (SELECT value FROM json_each(?))',
    [JSON.stringify(userIds)],
  );
  await transaction.runStatement(
    'DELETE FROM vehicles WHERE id NOT IN (SELECT value FROM json_each(?))',
    [JSON.stringify(vehicleIds)],
  );
  transaction.markChanged(TRACKING_STATES_TOPIC, VEHICLES_TOPIC);
}

/** Those of `userIds` that have a stored tracking state. */
export async function selectStoredUserIds(
  reader: SqlReader,
  userIds: string[],
): Promise<Set<string>> {
  const rows = await reader.selectRows<{ userId: string }>(
    'SELECT user_id AS userId FROM tracking_states WHERE user_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(userIds)],
  );
  return new Set(rows.map(({ userId }) => userId));
}

/** Ordered by id, so that clusters keep their anchors from one read to the next. */
export async function selectTrackingStates(reader: SqlReader): Promise<TrackingState[]> {
  const rows = await reader.selectRows<TrackingStateRow>(
    `SELECT user_id AS userId, enabled, interval_sec AS intervalSec, fix_json AS fixJson
     FROM tracking_states ORDER BY user_id`,
  );
  return rows.map(({ userId, enabled, intervalSec, fixJson }) => ({
    userId,
    enabled: enabled === 1,
    intervalSec: intervalSec as TrackingState['intervalSec'],
    position: fixJson === null ? null : (JSON.parse(fixJson) as LocationFix),
  }));
}

export async function selectVehicles(reader: SqlReader): Promise<Vehicle[]> {
  const rows = await reader.selectRows<{ json: string }>('SELECT json FROM vehicles ORDER BY id');
  return rows.map(({ json }) => JSON.parse(json) as Vehicle);
}
