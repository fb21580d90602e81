export interface KeyValueStore {
  /** Resolves to null only when `key` is absent. A read error rejects and is not a missing key. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
