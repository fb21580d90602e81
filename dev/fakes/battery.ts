import type { Battery, BatteryStatus } from '@/platform/battery';
import { createListeners } from '@/platform/listeners';

export interface FakeBattery extends Battery {
  isOptimized: boolean;
  setStatus(status: BatteryStatus): void;
}

export function createFakeBattery(): FakeBattery {
  const listeners = createListeners<BatteryStatus>();
  let status: BatteryStatus = { levelPct: 82, isCharging: false };
  const battery: FakeBattery = {
    isOptimized: false,
    getStatus: async () => status,
    onStatusChange: listeners.add,
    isOptimizationEnabled: async () => battery.isOptimized,
    setStatus(nextStatus) {
      status = nextStatus;
      listeners.emit(status);
    },
  };
  return battery;
}
