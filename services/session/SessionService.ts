import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '@/platform/subscription';

import type { ApiError } from '../api/ApiError';
import type { Session, User } from '../api/schema';
import type { CoreContext } from '../context';
import type { Transaction } from '../database/Transaction';
import { isLicenseValid } from '../license/licenseRules';
import { countUnsentItems } from '../queue/queueStore';
import { type Listener, Listeners } from '../support/Listeners';

import { LifecycleRunner } from './LifecycleRunner';
import { PendingRevocations } from './PendingRevocations';
import { SessionEndedError } from './SessionEndedError';
import { SessionStorage } from './SessionStorage';
import type { Account, SessionLifecycle, SessionState } from './types';

/** Decides whether the app may work, and for whom. Its transitions run one at a time. */
export class SessionService {
  readonly store = createStore<SessionState>(() => ({ status: 'starting' }));
  readonly revocations: PendingRevocations;
  private readonly mutex = new Mutex();
  private readonly storage: SessionStorage;
  private readonly runner: LifecycleRunner;
  private readonly retryListeners: Listeners;
  private readonly subscriptions: Unsubscribe[];
  private account: Account | null = null;
  private isLoaded = false;
  private isDisposed = false;

  constructor(private readonly context: CoreContext) {
    const { api, platform, tasks } = context;
    this.revocations = new PendingRevocations(context);
    this.storage = new SessionStorage(context);
    this.runner = new LifecycleRunner(context);
    this.retryListeners = new Listeners(tasks, 'session.notifyRetryOpportunity');
    const handleChange = (canRetry: boolean): void => {
      if (canRetry && this.getState().status !== 'starting') {
        void tasks.run('session.retry', () => this.handleRetryOpportunity());
      }
    };
    this.subscriptions = [
      api.onSessionRefusal((error) => this.handleRefusal(error)),
      platform.appState.onForegroundChange(handleChange),
      platform.network.onConnectivityChange(handleChange),
    ];
  }

  getState(): SessionState {
    return this.store.getState();
  }

  /** Also false once the services have stopped, which ends the features' retry loops. */
  isActive(): boolean {
    return !this.isDisposed && this.getState().status === 'active';
  }

  /** Null when the phone holds no user's data. After a 401 it is the previous user's. */
  getAccount(): Account | null {
    return this.account;
  }

  /** Throws `SessionEndedError` when the phone holds no user's data. */
  getUser(): User {
    if (!this.account) {
      throw new SessionEndedError();
    }
    return this.account.user;
  }

  addLifecycle(lifecycle: SessionLifecycle): void {
    this.runner.lifecycles.push(lifecycle);
  }

  /** Reports that the app came to the foreground or that the network came back. */
  onRetryOpportunity(listener: Listener<void>): Unsubscribe {
    return this.retryListeners.add(listener);
  }

  /**
   * Loads the stored session if that is still needed, also after a storage error, and compares the
   * license with the clock. Resolves when the features' hooks have run. Every background entry point
   * calls it first, and goes on only if the status is `active`.
   */
  async whenReady(): Promise<SessionState> {
    await this.runTransition(async () => {
      if (!this.isLoaded) {
        await this.load();
      }
    });
    return this.getState();
  }

  /** Keeps the stored data if it belongs to the same user, and erases it otherwise. */
  beginSession({ token, user, agency, license }: Session, email: string): Promise<void> {
    return this.runTransition(async () => {
      if (!this.isLoaded) {
        throw new Error('beginSession needs a loaded session, or it could erase unsent items');
      }
      if (this.account && this.account.user.id !== user.id) {
        await this.eraseData('none');
      }
      if (!this.account) {
        await this.storage.createDatabase();
      }
      const account = { user, agency, license, email, isLicenseRefused: false };
      await this.storage.save(account, token);
      this.account = account;
      this.context.api.setToken(token);
    });
  }

  /** Erases the phone's data at once, also offline. The server is told when it can be reached. */
  signOut(): Promise<void> {
    return this.runTransition(() => this.eraseData('none'));
  }

  /** Does nothing unless `previousToken` is still the session's token. */
  replaceToken(previousToken: string, token: string): Promise<void> {
    const { api } = this.context;
    return this.runTransition(async () => {
      if (api.hasToken() && api.getToken() === previousToken) {
        await this.storage.credentials.setToken(token);
        if (api.hasToken()) {
          api.setToken(token);
        }
      }
    });
  }

  /** Stores newer server data. The session's state follows after the commit. */
  async updateAccount(transaction: Transaction, changes: Partial<Account>): Promise<void> {
    const account = await this.storage.updateAccount(transaction, changes);
    transaction.afterCommit(() => {
      this.account = account;
      this.publishSignedInState();
      return this.whenReady();
    });
  }

  async dispose(): Promise<void> {
    this.isDisposed = true;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.revocations.dispose();
    await this.mutex.runExclusive(async () => {
      // The hooks go last, so that no work in progress can start a timer after its hook has run.
      this.context.api.endSession();
      await this.context.database.close();
      await this.runner.dispose();
    });
  }

  private runTransition(change: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.isDisposed) {
        await change();
        await this.context.tasks.run('session.applyState', () => this.applyState());
      }
    });
  }

  private async load(): Promise<void> {
    const { api, tasks } = this.context;
    try {
      const { account, token } = await this.storage.load();
      // A sign-out stores the revocation first, and the process can end before it has erased more.
      const isSignedOut = token !== null && (await this.revocations.hasToken(token));
      this.account = isSignedOut ? null : account;
      if (token !== null) {
        api.setToken(token);
      }
    } catch (error) {
      tasks.reportError(error, 'session.load');
      this.publishState({ status: 'storageError' });
      return;
    }
    this.isLoaded = true;
    if (!this.account) {
      await this.eraseData('none');
    }
    void this.revocations.flush();
  }

  /** Brings the published state and the features in line with the account, token and clock. */
  private async applyState(): Promise<void> {
    const { api, clock, database } = this.context;
    if (!this.account) {
      return;
    }
    if (!api.hasToken()) {
      await this.runner.pause('unauthorized');
      const { user, agency, email } = this.account;
      const unsentCounts = await countUnsentItems(database);
      this.publishState({
        status: 'signedOut',
        reason: 'expired',
        previousAccount: {
          displayName: user.displayName,
          agencyCode: agency.code,
          email,
          unsentCounts,
        },
      });
      return;
    }
    const previousStatus = this.getState().status;
    this.publishSignedInState();
    const { status } = this.getState();
    await (status === 'active' ? this.runner.activate() : this.runner.pause('license'));
    if (clock.hasUnsavedChange() || status !== previousStatus) {
      await clock.save(database);
    }
  }

  private async eraseData(reason: 'none' | 'revoked'): Promise<void> {
    const { api, tasks } = this.context;
    api.endSession();
    this.publishState({ status: 'signedOut', reason, previousAccount: null });
    await tasks.run('session.storeRevocation', async () => {
      const token = await this.storage.credentials.getToken();
      if (token !== null) {
        await this.revocations.addToken(token);
      }
    });
    await this.storage.erase();
    this.account = null;
    this.isLoaded = true;
    await this.runner.erase({ isRevoked: reason === 'revoked' });
  }

  private async handleRefusal(error: ApiError): Promise<void> {
    const { api, database } = this.context;
    if (error.code === 'license_inactive') {
      await database.runTransaction((transaction) =>
        this.updateAccount(transaction, { isLicenseRefused: true }),
      );
      return;
    }
    api.endSession();
    await this.runTransition(() =>
      error.code === 'token_revoked'
        ? this.eraseData('revoked')
        : this.context.tasks.run('session.removeToken', () =>
            this.storage.credentials.removeToken(),
          ),
    );
  }

  private async handleRetryOpportunity(): Promise<void> {
    await this.whenReady();
    this.retryListeners.emit();
    await this.revocations.flush();
  }

  private publishSignedInState(): void {
    const { api, clock } = this.context;
    if (this.account && api.hasToken()) {
      const { isLicenseRefused, ...account } = this.account;
      const isValid = !isLicenseRefused && isLicenseValid(account.license, clock.getTimeMs());
      this.publishState({ status: isValid ? 'active' : 'licenseBlocked', ...account });
    }
  }

  private publishState(state: SessionState): void {
    if (!shallow(this.getState(), state)) {
      this.store.setState(state, true);
    }
  }
}
