import { createFakeClock, type FakeClock } from '@/dev/fakes/clock';

import { HOUR_MS } from './durations';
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

it('counts deep sleep, during which only the wall clock advances', () => {
  deviceClock.shiftWallClock(HOUR_MS);

  expect(clock.getTimeMs()).toBe(startTimeMs + HOUR_MS);
});

it('keeps running when the wall clock is set back in small steps', () => {
  for (let stepIndex = 0; stepIndex < 100; stepIndex += 1) {
    deviceClock.skipTime(600);
    deviceClock.shiftWallClock(-600);
    clock.getTimeMs();
  }

  expect(clock.getTimeMs()).toBe(startTimeMs + 60_000);
});
