import * as ExpoBattery from 'expo-battery';

import type { Battery, BatteryStatus } from '../battery';
import type { CrashReporter } from '../crashReporter';

import { createUnsubscribe } from './subscriptions';

const POLL_INTERVAL_MS = 60_000;

async function getStatus(): Promise<BatteryStatus> {
  const [level, state] = await Promise.all([
    ExpoBattery.getBatteryLevelAsync(),
    ExpoBattery.getBatteryStateAsync(),
  ]);
  return {
    levelPct: level < 0 ? null : Math.round(level * 100),
    isCharging:
      state === ExpoBattery.BatteryState.CHARGING || state === ExpoBattery.BatteryState.FULL,
  };
}

export function createBattery(crashReporter: CrashReporter): Battery {
  return {
    getStatus,
    onStatusChange(listener) {
      let isSubscribed = true;
      const publishStatus = (): void => {
        getStatus()
          .then((status) => isSubscribed && listener(status))
          .catch((error: unknown) => crashReporter.reportError(error, 'battery.getStatus'));
      };
      // Android sends a level event only at its own low-battery threshold, so the level is polled.
      const pollTimer = setInterval(publishStatus, POLL_INTERVAL_MS);
      return createUnsubscribe(ExpoBattery.addBatteryStateListener(publishStatus), {
        remove() {
          isSubscribed = false;
          clearInterval(pollTimer);
        },
      });
    },
    isOptimizationEnabled: () => ExpoBattery.isBatteryOptimizationEnabledAsync(),
  };
}
