import { Mutex } from 'async-mutex';

import { ApiError } from '../api/ApiError';
import type { CoreContext } from '../context';
import { SerialTask } from '../support/SerialTask';
import { MINUTE_MS } from '../time/durations';
import { Timer } from '../time/Timer';

const STORAGE_ITEM = 'pendingRevocations';
/** Keeps the stored list under the secure store's size limit. */
const MAX_TOKEN_COUNT = 4;
const RETRY_DELAY_MS = MINUTE_MS;

/** Tokens of ended sessions, kept until the server has revoked them. */
export class PendingRevocations {
  private readonly storageMutex = new Mutex();
  private readonly sendTask = new SerialTask(() => this.revokeTokens());
  private readonly retryTimer: Timer;
  private isDisposed = false;

  constructor(private readonly context: CoreContext) {
    this.retryTimer = new Timer(context.platform.clock, () => void this.flush());
  }

  /** Resolves once `token` is stored, without waiting for the server. */
  async addToken(token: string): Promise<void> {
    await this.updateTokens((tokens) => [...tokens, token].slice(-MAX_TOKEN_COUNT));
    void this.flush();
  }

  async hasToken(token: string): Promise<boolean> {
    return (await this.getTokens()).includes(token);
  }

  flush(): Promise<void> {
    return this.context.tasks.run('session.revokeTokens', () => this.sendTask.run());
  }

  dispose(): void {
    this.isDisposed = true;
    this.retryTimer.cancel();
  }

  private async revokeTokens(): Promise<void> {
    for (const token of await this.getTokens()) {
      try {
        await this.context.api.post('/auth/sign-out', { token });
      } catch (error) {
        // A refusal means that the token is no longer valid, which is the intended result.
        if (!(error instanceof ApiError) || error.isTransient) {
          this.scheduleRetry();
          throw error;
        }
      }
      await this.updateTokens((tokens) => tokens.filter((storedToken) => storedToken !== token));
    }
  }

  private scheduleRetry(): void {
    if (!this.isDisposed) {
      this.retryTimer.start(RETRY_DELAY_MS);
    }
  }

  private async getTokens(): Promise<string[]> {
    const json = await this.context.platform.secureStore.getItem(STORAGE_ITEM);
    return JSON.parse(json ?? '[]') as string[];
  }

  private updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    const { secureStore } = this.context.platform;
    return this.storageMutex.runExclusive(async () => {
      const tokens = update(await this.getTokens());
      await (tokens.length > 0
        ? secureStore.setItem(STORAGE_ITEM, JSON.stringify(tokens))
        : secureStore.removeItem(STORAGE_ITEM));
    });
  }
}
