import type { KeyValueStore } from '@/platform/storage';

export interface FakeKeyValueStore extends KeyValueStore {
  readonly items: Map<string, string>;
  /** While set, every call rejects with it, as a locked keychain does. */
  failure: Error | null;
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
  function getItems(): Map<string, string> {
    if (store.failure) throw store.failure;
    return store.items;
  }

  const store: FakeKeyValueStore = {
    items: new Map(),
    failure: null,
    getItem: async (key) => getItems().get(key) ?? null,
    setItem: async (key, value) => void getItems().set(key, value),
    removeItem: async (key) => void getItems().delete(key),
  };
  return store;
}
