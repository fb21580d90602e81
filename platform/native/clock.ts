import type { DeviceClock } from '../clock';

export function createClock(): DeviceClock {
  return {
    getTimeMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    setTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
