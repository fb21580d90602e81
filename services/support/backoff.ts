import type { RandomSource } from '@/platform/random';

const INITIAL_RETRY_DELAY_MS = 1_000;
export const MAX_RETRY_DELAY_MS = 30_000;

/** Doubles with each failure, from `failureCount` 1, and is jittered between 50% and 100%. */
export function getRetryDelayMs(failureCount: number, random: RandomSource): number {
  const limitMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  const [randomByte = 0] = random.createRandomBytes(1);
  return Math.round(limitMs * (0.5 + randomByte / 510));
}
