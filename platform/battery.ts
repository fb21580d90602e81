import type { Unsubscribe } from './subscription';

export interface BatteryStatus {
  /** 0 to 100, or null when the phone does not report it. */
  levelPct: number | null;
  isCharging: boolean;
}

export interface Battery {
  getStatus(): Promise<BatteryStatus>;
  onStatusChange(listener: (status: BatteryStatus) => void): Unsubscribe;
  /** True when Android may suspend the app's network in the background. Always false on iOS. */
  isOptimizationEnabled(): Promise<boolean>;
}
