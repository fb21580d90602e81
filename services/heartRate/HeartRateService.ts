import { createStore } from 'zustand/vanilla';

import type { HrAlertRequest, HrSettingsRequest } from '../api/schema';
import type { ServiceContext } from '../context';
import { Timer } from '../time/Timer';
import type { WatchService } from '../watch/WatchService';

import {
  createOwnNotification,
  OWN_ALERT_NOTIFICATION_ID,
  WATCH_ALERT_KINDS,
} from './alertContent';
import { type DetectorState, getNoSignalDeadlineMs, type Sample } from './detector';
import { HeartRateMonitor } from './HeartRateMonitor';
import {
  canMeasureHeartRate,
  DEFAULT_HEART_RATE_SETTINGS,
  HEART_RATE_SETTINGS_TOPIC,
  HeartRateSettingsStore,
} from './HeartRateSettingsStore';

export interface HeartRateState {
  /** False hides every heart rate control. */
  isSupported: boolean;
  settings: HrSettingsRequest;
  lastSample: Sample | null;
  /** The wearer's alert, until its cause ends or the wearer dismisses it. */
  activeAlert: HrAlertRequest | null;
}

const INITIAL_STATE: HeartRateState = {
  isSupported: false,
  settings: DEFAULT_HEART_RATE_SETTINGS,
  lastSample: null,
  activeAlert: null,
};

function isAlertOngoing({ kind }: HrAlertRequest, state: DetectorState | null): boolean {
  if (!state) return false;
  return kind === 'noSignal' ? getNoSignalDeadlineMs(state) === null : state.episode?.kind === kind;
}

/** Monitors the wearer's heart rate, and alerts the wrist, the phone and command. */
export class HeartRateService {
  readonly store = createStore<HeartRateState>(() => INITIAL_STATE);
  private readonly settingsStore: HeartRateSettingsStore;
  private readonly monitor: HeartRateMonitor;
  private readonly noSignalTimer: Timer;

  constructor(
    private readonly context: ServiceContext,
    private readonly watch: WatchService,
  ) {
    const { database, platform, session, tasks } = context;
    const refresh = (): Promise<void> =>
      tasks.run('heartRate.refresh', () => this.refreshMonitoring());
    this.settingsStore = new HeartRateSettingsStore(context);
    this.monitor = new HeartRateMonitor(context, this.settingsStore);
    this.noSignalTimer = new Timer(platform.clock, () => void refresh());

    watch.setHeartRateConsumer({
      isMonitoringEnabled: async () => (await this.settingsStore.getSettings(database)).enabled,
      storeSamples: (samples) => this.processSamples(samples),
    });
    watch.store.subscribe((status, previousStatus) => {
      if (status.pairedWatch !== previousStatus.pairedWatch) void refresh();
    });
    database.onChange((topics) => (topics.has(HEART_RATE_SETTINGS_TOPIC) ? refresh() : undefined));
    session.onRetryOpportunity(refresh);
    session.addLifecycle({
      activate: () => void refresh(),
      pause: async (reason) => {
        this.noSignalTimer.cancel();
        this.store.setState(INITIAL_STATE);
        if (reason !== 'signOut') await this.monitor.resetDetector();
      },
      dispose: () => this.noSignalTimer.cancel(),
    });
  }

  /** Rejects with a `RangeError` for a threshold outside `THRESHOLD_RANGES`. */
  changeSettings(change: Partial<HrSettingsRequest>): Promise<void> {
    return this.settingsStore.changeSettings(change);
  }

  /** Hides the alert on the phone and the wrist. It stays open for command. */
  async dismissAlert(): Promise<void> {
    this.store.setState({ activeAlert: null });
    void this.watch.clearHeartRateAlert();
    await this.context.platform.notifier.dismissNotification(OWN_ALERT_NOTIFICATION_ID);
  }

  private async refreshMonitoring(): Promise<void> {
    const { database, session } = this.context;
    if (!session.isActive()) return;
    const settings = await this.settingsStore.getSettings(database);
    const isSupported = canMeasureHeartRate(this.watch.store.getState().pairedWatch);
    this.store.setState({ settings, isSupported });
    await this.watch.setHeartRateEnabled(settings.enabled && isSupported);
    // Samples that are waiting in the native queue must be seen before a gap is declared.
    await this.watch.processEvents();
    if (session.isActive() && (isSupported || !settings.enabled)) await this.processSamples([]);
  }

  private async processSamples(samples: Sample[]): Promise<void> {
    const { clock, queues, session } = this.context;
    const { state, raisedAlerts } = await this.monitor.processSamples(samples);
    if (!session.isActive()) return;
    const deadlineMs = state && getNoSignalDeadlineMs(state);
    if (deadlineMs === null) {
      this.noSignalTimer.cancel();
    } else {
      this.noSignalTimer.start(deadlineMs - clock.getTimeMs());
    }
    this.store.setState({
      lastSample: state && state.lastSample.bpm > 0 ? state.lastSample : null,
    });

    const newAlert = raisedAlerts.at(-1);
    const { activeAlert } = this.store.getState();
    if (newAlert) {
      void queues.flushQueue('heartRateSamples', { includeHeldItems: true });
      await this.showAlert(newAlert);
    } else if (activeAlert && !isAlertOngoing(activeAlert, state)) {
      await this.dismissAlert();
    }
  }

  private async showAlert(alert: HrAlertRequest): Promise<void> {
    this.store.setState({ activeAlert: alert });
    // Not awaited: a slow watch link must not delay the notification, also past a sign-out.
    void this.watch.raiseAlert(WATCH_ALERT_KINDS[alert.kind]);
    await this.context.platform.notifier.showNotification(createOwnNotification(alert));
  }
}
