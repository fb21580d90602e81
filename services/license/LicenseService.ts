import { hasErrorCode } from '../api/ApiError';
import type { License } from '../api/schema';
import type { ServiceContext } from '../context';
import type { Transaction } from '../database/Transaction';
import { SerialTask } from '../support/SerialTask';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { Timer } from '../time/Timer';

const CHECK_INTERVAL_MS = 12 * HOUR_MS;
/** Applies while the app is blocked, and after a check has failed. */
const RECHECK_INTERVAL_MS = MINUTE_MS;
/** Prevents a tight loop if the server refuses requests while it returns a valid license. */
const MIN_BLOCK_CHECK_INTERVAL_MS = 5 * SECOND_MS;
const TOKEN_REFRESH_TIME_KEY = 'license.tokenRefreshTimeMs';

/** `unreachable` means that the check failed and the last known license still applies. */
export type LicenseCheckResult = 'valid' | 'invalid' | 'unreachable';

/** Keeps the session's license current, and has the session compare it with the clock. */
export class LicenseService {
  private readonly checkTask = new SerialTask(() => this.runCheck());
  private readonly timer: Timer;
  private isRunning = false;
  private lastCheckTimeMs = -Infinity;
  private checkIntervalMs = 0;
  private lastBlockCheckTimeMs = -Infinity;

  constructor(private readonly context: ServiceContext) {
    const { platform, session, sync, tasks } = context;
    this.timer = new Timer(platform.clock, () => {
      void tasks.run('license.enforce', () => this.enforceLicense());
    });
    session.addLifecycle({
      activate: () => this.startChecks(),
      pause: (reason) => (reason === 'license' ? this.handleBlock() : this.stopChecks()),
      dispose: () => this.stopChecks(),
    });
    session.onRetryOpportunity(() => {
      if (this.checkIntervalMs < CHECK_INTERVAL_MS) {
        this.checkIntervalMs = 0;
      }
      this.checkIfDue();
    });
    sync.onSnapshot((transaction, { license }) => this.storeLicense(transaction, license));
    sync.onEvents(['license.updated'], async (transaction, events) => {
      await this.storeLicense(transaction, events.at(-1)?.data ?? null);
      transaction.afterCommit(() => this.checkLicense());
    });
  }

  /** Asks the server now. Never rejects. */
  checkLicense(): Promise<LicenseCheckResult> {
    return this.checkTask.run();
  }

  private startChecks(): void {
    this.isRunning = true;
    this.checkIfDue();
  }

  private stopChecks(): void {
    this.isRunning = false;
    this.lastCheckTimeMs = -Infinity;
    this.timer.cancel();
  }

  /** Checks at once: the license may have been renewed, or the phone's clock may be wrong. */
  private handleBlock(): void {
    const monotonicMs = this.context.platform.clock.getMonotonicMs();
    const isRepeat = monotonicMs - this.lastBlockCheckTimeMs < MIN_BLOCK_CHECK_INTERVAL_MS;
    this.lastBlockCheckTimeMs = monotonicMs;
    this.checkIntervalMs = isRepeat ? MIN_BLOCK_CHECK_INTERVAL_MS : 0;
    this.startChecks();
  }

  private async enforceLicense(): Promise<void> {
    await this.context.session.whenReady();
    this.checkIfDue();
  }

  private checkIfDue(): void {
    if (this.isRunning && this.getCheckDelayMs() <= 0) {
      this.recordCheck(RECHECK_INTERVAL_MS);
      void this.checkLicense();
    }
    this.scheduleEnforcement();
  }

  private getCheckDelayMs(): number {
    return this.checkIntervalMs - Math.abs(this.context.clock.getTimeMs() - this.lastCheckTimeMs);
  }

  private recordCheck(checkIntervalMs: number): void {
    this.lastCheckTimeMs = this.context.clock.getTimeMs();
    this.checkIntervalMs = checkIntervalMs;
  }

  /** Never sleeps longer than a minute, because a timer does not follow sleep or clock changes. */
  private scheduleEnforcement(): void {
    const { clock, session } = this.context;
    if (!this.isRunning) {
      return;
    }
    const license = session.isActive() ? session.getAccount()?.license : null;
    const expiryDelayMs = license ? Date.parse(license.expiresAt) - clock.getTimeMs() : Infinity;
    this.timer.start(Math.min(expiryDelayMs, this.getCheckDelayMs(), MINUTE_MS));
  }

  private async runCheck(): Promise<LicenseCheckResult> {
    const { database, session, tasks } = this.context;
    let result: LicenseCheckResult = 'unreachable';
    try {
      const license = await this.fetchLicense();
      await database.runTransaction((transaction) => this.storeLicense(transaction, license));
      result = (await session.whenReady()).status === 'active' ? 'valid' : 'invalid';
      void tasks.run('license.refreshToken', () => this.refreshTokenIfDue());
    } catch (error) {
      tasks.reportError(error, 'license.check');
    }
    if (this.isRunning) {
      this.recordCheck(result === 'valid' ? CHECK_INTERVAL_MS : RECHECK_INTERVAL_MS);
      this.scheduleEnforcement();
    }
    return result;
  }

  private async fetchLicense(): Promise<License | null> {
    try {
      return await this.context.api.get('/license');
    } catch (error) {
      if (hasErrorCode(error, 'license_missing')) {
        return null;
      }
      throw error;
    }
  }

  private async storeLicense(transaction: Transaction, license: License | null): Promise<void> {
    await this.context.session.updateAccount(transaction, { license, isLicenseRefused: false });
    transaction.afterCommit(() => this.scheduleEnforcement());
  }

  /** Hourly at most, so that the checks of a blocked app do not each issue a token. */
  private async refreshTokenIfDue(): Promise<void> {
    const { api, clock, database, session } = this.context;
    const refreshTimeMs = (await database.getValue<number>(TOKEN_REFRESH_TIME_KEY)) ?? 0;
    if (Math.abs(clock.getTimeMs() - refreshTimeMs) < HOUR_MS) {
      return;
    }
    const previousToken = api.getToken();
    const { token, user, agency } = await api.post('/auth/refresh');
    await database.runTransaction(async (transaction) => {
      await transaction.setValue(TOKEN_REFRESH_TIME_KEY, clock.getTimeMs());
      await session.updateAccount(transaction, { user, agency });
    });
    await session.replaceToken(previousToken, token);
  }
}
