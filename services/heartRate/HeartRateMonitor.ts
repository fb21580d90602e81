import type { HrAlertRequest, HrSample } from '../api/schema';
import type { ServiceContext } from '../context';
import type { Transaction } from '../database/Transaction';
import type { QueueWriter } from '../queue/QueueWriter';
import { MINUTE_MS } from '../time/durations';

import {
  createDetectorState,
  type Detection,
  type DetectorState,
  detectEpisode,
  detectNoSignal,
  type Sample,
} from './detector';
import type { HeartRateSettingsStore } from './HeartRateSettingsStore';

const DETECTOR_STATE_KEY = 'heartRate.detectorState';
const BATCH_SIZE = 500;

export interface MonitorResult {
  /** Null while monitoring is off. */
  state: DetectorState | null;
  raisedAlerts: HrAlertRequest[];
}

/** Runs the detector on its stored state, and queues samples and alerts in the same transaction. */
export class HeartRateMonitor {
  private readonly samples: QueueWriter<HrSample>;
  private readonly alerts: QueueWriter<HrAlertRequest>;

  constructor(
    private readonly context: ServiceContext,
    private readonly settingsStore: HeartRateSettingsStore,
  ) {
    const { api, queues } = context;
    this.samples = queues.registerBatchKind<HrSample, unknown>({
      queue: 'heartRateSamples',
      kind: 'heartRateSample',
      batchSize: BATCH_SIZE,
      minUploadIntervalMs: MINUTE_MS,
      send: (samples, signal) => api.post('/hr/samples', { body: { samples }, signal }),
    });
    this.alerts = queues.registerKind<HrAlertRequest, unknown>({
      queue: 'updates',
      kind: 'heartRateAlert',
      send: (body, signal) => api.post('/hr/alerts', { body, signal }),
    });
  }

  /** Processes `samples`, oldest first, then checks for a gap. */
  processSamples(samples: readonly Sample[]): Promise<MonitorResult> {
    const { clock, database } = this.context;
    return database.runTransaction(async (transaction) => {
      const nowMs = clock.getTimeMs();
      const settings = await this.settingsStore.getSettings(transaction);
      if (!settings.enabled) {
        await transaction.setValue(DETECTOR_STATE_KEY, null);
        return { state: null, raisedAlerts: [] };
      }

      let state =
        (await transaction.getValue<DetectorState>(DETECTOR_STATE_KEY)) ??
        createDetectorState(nowMs);
      const raisedAlerts: HrAlertRequest[] = [];
      const applyDetection = (detection: Detection): void => {
        state = detection.state;
        if (detection.alert) raisedAlerts.push(this.createAlert(detection.alert, state));
      };
      for (const sample of samples) applyDetection(detectEpisode(state, sample, settings));
      applyDetection(detectNoSignal(state, nowMs));

      await transaction.setValue(DETECTOR_STATE_KEY, state);
      await this.enqueueUploads(transaction, samples, raisedAlerts);
      return { state, raisedAlerts };
    });
  }

  /** Forgets the last sample, so that a pause of the session does not count as a gap. */
  resetDetector(): Promise<void> {
    return this.context.database.runTransaction((transaction) =>
      transaction.setValue(DETECTOR_STATE_KEY, null),
    );
  }

  private createAlert(
    { kind, bpm, raisedAtMs }: NonNullable<Detection['alert']>,
    state: DetectorState,
  ): HrAlertRequest {
    return {
      id: this.context.platform.random.createUuid(),
      kind,
      bpm,
      raisedAt: new Date(raisedAtMs).toISOString(),
      ...(kind === 'noSignal' && {
        gapStartedAt: new Date(state.lastSample.recordedAtMs).toISOString(),
      }),
    };
  }

  private async enqueueUploads(
    transaction: Transaction,
    samples: readonly Sample[],
    alerts: HrAlertRequest[],
  ): Promise<void> {
    const sampleItems = samples.map(({ bpm, recordedAtMs }) => {
      const recordedAt = new Date(recordedAtMs).toISOString();
      return { id: recordedAt, payload: { bpm, recordedAt } };
    });
    await this.samples.enqueueAll(transaction, sampleItems);
    for (const alert of alerts) await this.alerts.enqueue(transaction, alert.id, alert);
  }
}
