export interface RandomSource {
  createUuid(): string;
  createRandomBytes(byteCount: number): Uint8Array;
}
