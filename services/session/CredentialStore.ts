import type { Platform } from '@/platform';

const DATABASE_KEY_ITEM = 'databaseKey';
const TOKEN_ITEM = 'sessionToken';
const DATABASE_KEY_BYTE_COUNT = 32;

/** The secrets in the keychain or keystore. A read error rejects; only absence gives null. */
export class CredentialStore {
  constructor(private readonly platform: Platform) {}

  getDatabaseKey(): Promise<string | null> {
    return this.platform.secureStore.getItem(DATABASE_KEY_ITEM);
  }

  async createDatabaseKey(): Promise<string> {
    const bytes = this.platform.random.createRandomBytes(DATABASE_KEY_BYTE_COUNT);
    const keyHex = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
    await this.platform.secureStore.setItem(DATABASE_KEY_ITEM, keyHex);
    return keyHex;
  }

  removeDatabaseKey(): Promise<void> {
    return this.platform.secureStore.removeItem(DATABASE_KEY_ITEM);
  }

  getToken(): Promise<string | null> {
    return this.platform.secureStore.getItem(TOKEN_ITEM);
  }

  setToken(token: string): Promise<void> {
    return this.platform.secureStore.setItem(TOKEN_ITEM, token);
  }

  removeToken(): Promise<void> {
    return this.platform.secureStore.removeItem(TOKEN_ITEM);
  }
}
