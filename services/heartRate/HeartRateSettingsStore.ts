import type { PairedWatch } from '@/platform/watchLink';

import { hasErrorCode } from '../api/ApiError';
import type { HrSettings, HrSettingsRequest } from '../api/schema';
import type { ServiceContext } from '../context';
import type { SqlReader } from '../database/SqlReader';
import type { Transaction } from '../database/Transaction';
import type { QueueWriter } from '../queue/QueueWriter';

export const HEART_RATE_SETTINGS_TOPIC = 'heartRateSettings';
export const DEFAULT_HEART_RATE_SETTINGS: HrSettingsRequest = {
  enabled: false,
  highBpm: 160,
  lowBpm: 45,
};
export const THRESHOLD_RANGES = {
  highBpm: { min: 100, max: 220 },
  lowBpm: { min: 30, max: 80 },
} as const;

const SERVER_SETTINGS_KEY = 'heartRate.serverSettings';

export function canMeasureHeartRate(watch: PairedWatch | null): boolean {
  return watch?.platform === 'watchB' && watch.hasHrSensor;
}

function validateThresholds(settings: HrSettingsRequest): void {
  for (const name of ['highBpm', 'lowBpm'] as const) {
    const { min, max } = THRESHOLD_RANGES[name];
    const value = settings[name];
    if (!Number.isInteger(value) || value < min || value > max) {
      throw new RangeError(`${name} must be an integer from ${min} to ${max}; got ${value}`);
    }
  }
}

/** Stores the heart rate settings. A change applies at once, also offline. */
export class HeartRateSettingsStore {
  private readonly changes: QueueWriter<HrSettingsRequest>;

  constructor(private readonly context: ServiceContext) {
    const { queues, sync } = context;
    this.changes = queues.registerKind<HrSettingsRequest, HrSettings>({
      queue: 'updates',
      kind: 'heartRateSettings',
      getTopics: () => [HEART_RATE_SETTINGS_TOPIC],
      send: (settings, signal) => this.sendChange(settings, signal),
      onSent: storeServerSettings,
    });
    sync.onSnapshot((transaction, { hrSettings }) => storeServerSettings(transaction, hrSettings));
    sync.onEvents(['hr_settings.updated'], async (transaction, events) => {
      for (const { data } of events) await storeServerSettings(transaction, data);
    });
  }

  async getSettings(reader: SqlReader): Promise<HrSettingsRequest> {
    const change = (await this.changes.listItems(reader)).at(-1)?.payload;
    return (
      change ??
      (await reader.getValue<HrSettingsRequest>(SERVER_SETTINGS_KEY)) ??
      DEFAULT_HEART_RATE_SETTINGS
    );
  }

  /** Rejects with a `RangeError` for a threshold outside `THRESHOLD_RANGES`. */
  changeSettings(change: Partial<HrSettingsRequest>): Promise<void> {
    const { database, platform } = this.context;
    return database.runTransaction(async (transaction) => {
      const settings = { ...(await this.getSettings(transaction)), ...change };
      validateThresholds(settings);
      const earlierIds = (await this.changes.listItems(transaction)).map(({ id }) => id);
      await this.changes.removeItems(transaction, earlierIds);
      await this.changes.enqueue(transaction, platform.random.createUuid(), settings);
    });
  }

  /** Keeps the thresholds if the watch was unpaired before the change reached the server. */
  private async sendChange(body: HrSettingsRequest, signal: AbortSignal): Promise<HrSettings> {
    const { api } = this.context;
    try {
      return await api.put('/hr/settings', { body, signal });
    } catch (error) {
      if (!hasErrorCode(error, 'hr_unsupported')) throw error;
      return api.put('/hr/settings', { body: { ...body, enabled: false }, signal });
    }
  }
}

async function storeServerSettings(
  transaction: Transaction,
  { enabled, highBpm, lowBpm }: HrSettings,
): Promise<void> {
  await transaction.setValue(SERVER_SETTINGS_KEY, { enabled, highBpm, lowBpm });
  transaction.markChanged(HEART_RATE_SETTINGS_TOPIC);
}
