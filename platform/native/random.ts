import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from '../random';

export function createRandomSource(): RandomSource {
  return {
    createUuid: () => randomUUID(),
    // `getRandomBytes` can fall back to Math.random in a debug build, and these bytes become a key.
    createRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  };
}
