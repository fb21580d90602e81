import type { BatteryStatus } from '@/platform/battery';

import type { IntervalSec } from '../api/schema';

import type { EffectiveTrackingConfig } from './TrackingConfigStore';

export const LOW_BATTERY_PCT = 15;

export function isBatteryLow(battery: BatteryStatus | null): boolean {
  return battery !== null && !battery.isCharging && (battery.levelPct ?? 100) < LOW_BATTERY_PCT;
}

/** The interval to suggest on a low battery, or null when the user can choose no longer one. */
export function getSuggestedIntervalSec(config: EffectiveTrackingConfig): IntervalSec | null {
  if (!config.enabled || config.lockedByConsole || config.intervalSec === 900) return null;
  return config.intervalSec < 300 ? 300 : 900;
}
