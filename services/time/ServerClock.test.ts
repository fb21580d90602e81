import { createFakeClock, type FakeClock } from '@/dev/fakes/clock';

import type { SqlReader } from '../database/SqlReader';

import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import { ServerClock } from './ServerClock';

let deviceClock: FakeClock;
let clock: ServerClock;
let startTimeMs: number;

beforeEach(() => {
  deviceClock = createFakeClock();
  clock = new ServerClock(deviceClock);
  startTimeMs = deviceClock.getTimeMs();
});

it('converts between phone time and server time', () => {
  clock.observeServerTime(startTimeMs + HOUR_MS, 0);

  expect(clock.toServerTimeMs(startTimeMs - 5_000)).toBe(startTimeMs + HOUR_MS - 5_000);
  expect(clock.toDeviceTimeMs(startTimeMs + HOUR_MS)).toBe(startTimeMs);
});

it('is not moved by a response that was slow to arrive', () => {
  clock.observeServerTime(startTimeMs - 8_000, 9_000);

  expect(clock.getTimeMs()).toBe(startTimeMs);
});

it.each([
  ['forward', HOUR_MS],
  ['back', -HOUR_MS],
])('is not moved when the wall clock is set %s', (_direction, offsetMs) => {
  deviceClock.shiftWallClock(offsetMs);

  expect(clock.getTimeMs()).toBe(startTimeMs);
});

it('keeps running when the wall clock is set back in small steps', () => {
  for (let stepIndex = 0; stepIndex < 100; stepIndex += 1) {
    deviceClock.skipTime(600);
    deviceClock.shiftWallClock(-600);
    clock.getTimeMs();
  }

  expect(clock.getTimeMs()).toBe(startTimeMs + 60_000);
});

describe('after a reboot', () => {
  /** Restores a clock that was stored at `startTimeMs`, a week after the previous boot. */
  async function restoreClock(offsetMs: number): Promise<void> {
    const storedClock = { timeMs: startTimeMs, offsetMs, monotonicMs: 7 * DAY_MS };
    await clock.restore({ getValue: async () => storedClock } as unknown as SqlReader);
  }

  it('counts the time without power by the wall clock and the stored offset', async () => {
    deviceClock.shiftWallClock(DAY_MS - 10 * MINUTE_MS);

    await restoreClock(10 * MINUTE_MS);

    expect(clock.getTimeMs()).toBe(startTimeMs + DAY_MS);
  });

  it('counts the time since boot when the wall clock was reset', async () => {
    deviceClock.shiftWallClock(-startTimeMs);
    deviceClock.skipTime(HOUR_MS);

    await restoreClock(0);

    expect(clock.getTimeMs()).toBe(startTimeMs + HOUR_MS);
  });
});
