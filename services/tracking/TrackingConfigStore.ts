import { hasErrorCode } from '../api/ApiError';
import type { IntervalSec, TrackingConfig, TrackingConfigRequest } from '../api/schema';
import type { ServiceContext } from '../context';
import type { SqlReader } from '../database/SqlReader';
import type { Transaction } from '../database/Transaction';
import type { QueueWriter } from '../queue/QueueWriter';

export const TRACKING_CONFIG_TOPIC = 'trackingConfig';
const SERVER_CONFIG_KEY = 'tracking.serverConfig';

export interface TrackingChoice {
  enabled: boolean;
  intervalSec: IntervalSec;
}

/** The server's configuration with the user's unsent change applied. */
export interface EffectiveTrackingConfig extends TrackingChoice {
  lockedByConsole: boolean;
  /** Who set the server's configuration, and when. Null before the first snapshot. */
  updatedBy: string | null;
  updatedAt: string | null;
  version: number;
}

export const DEFAULT_TRACKING_CONFIG: EffectiveTrackingConfig = {
  enabled: false,
  intervalSec: 60,
  lockedByConsole: false,
  updatedBy: null,
  updatedAt: null,
  version: 0,
};

/** Stores the tracking configuration. A local change applies at once; a console change wins. */
export class TrackingConfigStore {
  private readonly changes: QueueWriter<TrackingConfigRequest>;
  private readonly confirmations: QueueWriter<number>;

  constructor(private readonly context: ServiceContext) {
    const { api, queues, sync } = context;
    this.changes = queues.registerKind<TrackingConfigRequest, TrackingConfig>({
      queue: 'updates',
      kind: 'trackingConfig',
      getTopics: () => [TRACKING_CONFIG_TOPIC],
      send: (change, signal) => this.sendChange(change, signal),
      onSent: (transaction, config) => this.storeServerConfig(transaction, config),
    });
    this.confirmations = queues.registerKind<number, unknown>({
      queue: 'updates',
      kind: 'trackingConfigApplied',
      isCounted: false,
      send: (version, signal) =>
        api.post('/tracking-config/applied', { body: { version }, signal }),
      onSent: (transaction, _result, version) => this.storeAppliedVersion(transaction, version),
    });
    // A snapshot replaces the configuration whatever its version, which a restore can lower.
    sync.onSnapshot((transaction, { trackingConfig }) =>
      this.replaceServerConfig(transaction, trackingConfig),
    );
    sync.onEvents(['tracking_config.updated'], async (transaction, events) => {
      for (const { data } of events) await this.storeServerConfig(transaction, data);
    });
  }

  async getConfig(reader: SqlReader): Promise<EffectiveTrackingConfig> {
    const serverConfig = await reader.getValue<TrackingConfig>(SERVER_CONFIG_KEY);
    const { enabled, intervalSec, lockedByConsole, updatedBy, updatedAt, version } =
      serverConfig ?? DEFAULT_TRACKING_CONFIG;
    const change = (await this.changes.listItems(reader)).at(-1)?.payload;
    return {
      enabled: change?.enabled ?? enabled,
      intervalSec: change?.intervalSec ?? intervalSec,
      lockedByConsole,
      updatedBy,
      updatedAt,
      version,
    };
  }

  /** Does nothing while the console lock is on. */
  changeConfig(choice: Partial<TrackingChoice>): Promise<void> {
    const { database, platform } = this.context;
    return database.runTransaction(async (transaction) => {
      const { enabled, intervalSec, lockedByConsole, version } = await this.getConfig(transaction);
      if (lockedByConsole) return;
      await this.removeChanges(transaction, Infinity);
      const change = { enabled, intervalSec, ...choice, baseVersion: version };
      await this.changes.enqueue(transaction, platform.random.createUuid(), change);
    });
  }

  /** Ignores a version that is not newer than the stored one. */
  async storeServerConfig(transaction: Transaction, config: TrackingConfig): Promise<void> {
    const storedConfig = await transaction.getValue<TrackingConfig>(SERVER_CONFIG_KEY);
    if (!storedConfig || config.version > storedConfig.version) {
      await this.replaceServerConfig(transaction, config);
    }
  }

  /** Tells the console that the phone follows `version`, unless the server knows already. */
  confirmApplied(version: number): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      const config = await transaction.getValue<TrackingConfig>(SERVER_CONFIG_KEY);
      if (config && config.appliedVersion < version) {
        await this.confirmations.enqueue(transaction, String(version), version);
      }
    });
  }

  private async replaceServerConfig(
    transaction: Transaction,
    config: TrackingConfig,
  ): Promise<void> {
    await transaction.setValue(SERVER_CONFIG_KEY, config);
    if (config.lockedByConsole) {
      await this.removeChanges(transaction, Infinity);
    } else if (config.updatedBy !== config.userId) {
      await this.removeChanges(transaction, config.version);
    }
    transaction.markChanged(TRACKING_CONFIG_TOPIC);
  }

  private async storeAppliedVersion(transaction: Transaction, version: number): Promise<void> {
    const config = await transaction.getValue<TrackingConfig>(SERVER_CONFIG_KEY);
    if (config && config.appliedVersion < version) {
      await transaction.setValue(SERVER_CONFIG_KEY, { ...config, appliedVersion: version });
    }
  }

  /** Removes the unsent changes that were made before the phone knew `version`. */
  private async removeChanges(transaction: Transaction, version: number): Promise<void> {
    const items = await this.changes.listItems(transaction);
    const outdatedItems = items.filter(({ payload }) => (payload.baseVersion ?? 0) < version);
    await this.changes.removeItems(
      transaction,
      outdatedItems.map(({ id }) => id),
    );
  }

  private async sendChange(
    body: TrackingConfigRequest,
    signal: AbortSignal,
  ): Promise<TrackingConfig> {
    try {
      return await this.context.api.put('/tracking-config', { body, signal });
    } catch (error) {
      const hasConsoleWon =
        hasErrorCode(error, 'tracking_locked') || hasErrorCode(error, 'tracking_changed');
      if (hasConsoleWon && error.problem?.trackingConfig) return error.problem.trackingConfig;
      throw error;
    }
  }
}
