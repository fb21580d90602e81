import type { CoreContext } from '../context';
import type { Transaction } from '../database/Transaction';

import { CredentialStore } from './CredentialStore';
import { SessionEndedError } from './SessionEndedError';
import type { Account } from './types';

const ACCOUNT_KEY = 'session.account';

/** Creates, opens and erases what a session keeps on the phone, in orders that survive a crash. */
export class SessionStorage {
  readonly credentials: CredentialStore;

  constructor(private readonly context: CoreContext) {
    this.credentials = new CredentialStore(context.platform);
  }

  /** Opens the stored session. Rejects, and changes nothing, when storage cannot be read. */
  async load(): Promise<{ account: Account | null; token: string | null }> {
    const { clock, database } = this.context;
    const keyHex = await this.credentials.getDatabaseKey();
    const token = await this.credentials.getToken();
    if (keyHex === null) {
      return { account: null, token };
    }
    await database.open(keyHex);
    await clock.restore(database);
    // The account is absent after a reinstall on iOS, which keeps the keychain but not the files.
    return { account: await database.getValue<Account>(ACCOUNT_KEY), token };
  }

  async createDatabase(): Promise<void> {
    const { database, platform } = this.context;
    await database.close();
    await platform.database.deleteDatabase();
    await database.open(await this.credentials.createDatabaseKey());
  }

  /** The token goes last: an account without one is only a session that needs a new sign-in. */
  async save(account: Account, token: string): Promise<void> {
    const { clock, database } = this.context;
    await database.runTransaction((transaction) => transaction.setValue(ACCOUNT_KEY, account));
    await clock.save(database);
    await this.credentials.setToken(token);
  }

  async updateAccount(transaction: Transaction, changes: Partial<Account>): Promise<Account> {
    const storedAccount = await transaction.getValue<Account>(ACCOUNT_KEY);
    if (!storedAccount) {
      throw new SessionEndedError();
    }
    const account = { ...storedAccount, ...changes };
    await transaction.setValue(ACCOUNT_KEY, account);
    return account;
  }

  /** The key goes first: without it, the next launch finishes an interrupted erase. */
  async erase(): Promise<void> {
    const { database, platform, tasks } = this.context;
    await Promise.all([
      tasks.run('session.closeDatabase', () => database.close()),
      tasks.run('session.removeKey', () => this.credentials.removeDatabaseKey()),
    ]);
    await tasks.run('session.removeToken', () => this.credentials.removeToken());
    await tasks.run('session.deleteDatabase', () => platform.database.deleteDatabase());
  }
}
