import type { DeviceClock } from '@/platform/clock';

export interface FakeClock extends DeviceClock {
  /** Moves time forward, firing each due timer in order and letting its promises settle. */
  advanceTime(durationMs: number): Promise<void>;
  /** Moves time forward without firing timers, as when the system suspends the app. */
  skipTime(durationMs: number): void;
  /** Changes the wall clock only, as a user does in system settings. */
  shiftWallClock(offsetMs: number): void;
  /** The number of timers that have neither fired nor been cancelled. */
  getTimerCount(): number;
}

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

interface FakeClockOptions {
  startTimeMs?: number;
  /** True makes real time pass as well, for use with a real server. */
  isRunning?: boolean;
}

const DEFAULT_START_TIME_MS = Date.UTC(2027, 0, 11, 9, 0, 0);

/** Resolves after every promise chain that does not wait for I/O or a timer. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => (globalThis.setImmediate ?? setTimeout)(resolve));
}

export function createFakeClock(options: FakeClockOptions = {}): FakeClock {
  const isRunning = options.isRunning ?? false;
  const createdAtMs = Date.now();
  const timers = new Set<Timer>();
  let wallOriginMs = options.startTimeMs ?? (isRunning ? createdAtMs : DEFAULT_START_TIME_MS);
  let skippedMs = 0;
  let realTimeout: ReturnType<typeof setTimeout> | undefined;

  function getMonotonicMs(): number {
    return skippedMs + (isRunning ? Date.now() - createdAtMs : 0);
  }

  function findNextTimer(): Timer | undefined {
    return [...timers].sort((first, second) => first.dueAtMs - second.dueAtMs)[0];
  }

  function fireTimer(timer: Timer): void {
    timers.delete(timer);
    scheduleRealTimeout();
    timer.callback();
  }

  function scheduleRealTimeout(): void {
    if (!isRunning) return;
    clearTimeout(realTimeout);
    const timer = findNextTimer();
    if (!timer) return;
    const delayMs = timer.dueAtMs - getMonotonicMs();
    realTimeout = setTimeout(() => fireTimer(timer), Math.min(Math.max(delayMs, 0), 2 ** 31 - 1));
  }

  function skipTo(monotonicMs: number): void {
    skippedMs += Math.max(0, monotonicMs - getMonotonicMs());
    scheduleRealTimeout();
  }

  return {
    getMonotonicMs,
    getTimeMs: () => wallOriginMs + getMonotonicMs(),
    setTimer(callback, delayMs) {
      const timer = { dueAtMs: getMonotonicMs() + delayMs, callback };
      timers.add(timer);
      scheduleRealTimeout();
      return () => {
        timers.delete(timer);
        scheduleRealTimeout();
      };
    },
    async advanceTime(durationMs) {
      const endMs = getMonotonicMs() + durationMs;
      await flushPromises();
      let timer = findNextTimer();
      while (timer && timer.dueAtMs <= endMs) {
        skipTo(timer.dueAtMs);
        fireTimer(timer);
        await flushPromises();
        timer = findNextTimer();
      }
      skipTo(endMs);
    },
    getTimerCount: () => timers.size,
    skipTime: (durationMs) => skipTo(getMonotonicMs() + durationMs),
    shiftWallClock(offsetMs) {
      wallOriginMs += offsetMs;
    },
  };
}
