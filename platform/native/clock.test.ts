import { createClock } from './clock';

jest.useFakeTimers();

const clock = createClock();

it('keeps monotonic time when the wall clock is set back', () => {
  const startMs = clock.getMonotonicMs();

  jest.setSystemTime(1_000);

  expect(clock.getTimeMs()).toBe(1_000);
  expect(clock.getMonotonicMs()).toBeGreaterThanOrEqual(startMs);
});

it('runs a timer unless it was cancelled', () => {
  const callback = jest.fn();
  clock.setTimer(() => callback('kept'), 500);
  const cancelTimer = clock.setTimer(() => callback('cancelled'), 500);

  cancelTimer();
  jest.advanceTimersByTime(500);

  expect(callback.mock.calls).toEqual([['kept']]);
});
