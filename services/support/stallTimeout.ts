import type { DeviceClock } from '@/platform/clock';

import { Timer } from '../time/Timer';

/**
 * Runs `transfer` with a signal that aborts with `parentSignal`, or when `timeoutMs` passes without
 * a call of `restartTimer`. A slow transfer that keeps moving is never aborted.
 */
export async function runWithStallTimeout<Result>(
  clock: DeviceClock,
  timeoutMs: number,
  parentSignal: AbortSignal,
  transfer: (
    signal: AbortSignal,
    restartTimer: (nextTimeoutMs?: number) => void,
  ) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  const timer = new Timer(clock, abortTransfer);
  let isFinished = false;
  parentSignal.addEventListener('abort', abortTransfer);
  if (parentSignal.aborted) abortTransfer();
  timer.start(timeoutMs);
  try {
    return await transfer(controller.signal, (nextTimeoutMs = timeoutMs) => {
      if (!isFinished) timer.start(nextTimeoutMs);
    });
  } finally {
    isFinished = true;
    timer.cancel();
    parentSignal.removeEventListener('abort', abortTransfer);
  }
}
