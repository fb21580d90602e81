import { getClockModule } from '@/modules/readback';

import type { DeviceClock } from '../clock';

export function createClock(): DeviceClock {
  const clockModule = getClockModule();
  return {
    getTimeMs: () => Date.now(),
    getMonotonicMs: () => clockModule.getTimeSinceBootMs(),
    setTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
