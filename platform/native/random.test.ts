import { createRandomSource } from './random';

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => bytes.fill(7),
  randomUUID: () => 'uuid-from-system',
}));

it("takes bytes and ids from the system's generator", () => {
  const random = createRandomSource();

  expect([...random.createRandomBytes(3)]).toEqual([7, 7, 7]);
  expect(random.createUuid()).toBe('uuid-from-system');
});
