import { createClock } from './clock';

jest.mock('@/modules/readback', () => ({
  getClockModule: () => ({ getTimeSinceBootMs: () => 86_400_000 }),
}));
jest.useFakeTimers();

const clock = createClock();

it('takes monotonic time from the time since boot, whatever the wall clock says', () => {
  jest.setSystemTime(1_000);

  expect(clock.getTimeMs()).toBe(1_000);
  expect(clock.getMonotonicMs()).toBe(86_400_000);
});

it('runs a timer unless it was cancelled', () => {
  const callback = jest.fn();
  clock.setTimer(() => callback('kept'), 500);
  const cancelTimer = clock.setTimer(() => callback('cancelled'), 500);

  cancelTimer();
  jest.advanceTimersByTime(500);

  expect(callback.mock.calls).toEqual([['kept']]);
});
