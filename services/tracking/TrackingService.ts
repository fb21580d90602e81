import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Fix, IntervalSec } from '../api/schema';
import type { ServiceContext } from '../context';
import { hasLocationAccess, type DeviceStatusService } from '../device/DeviceStatusService';
import type { PauseReason } from '../session/types';
import { SerialTask } from '../support/SerialTask';

import { FixRecorder } from './FixRecorder';
import {
  DEFAULT_TRACKING_CONFIG,
  type EffectiveTrackingConfig,
  TRACKING_CONFIG_TOPIC,
  TrackingConfigStore,
} from './TrackingConfigStore';

export const INTERVALS_SEC: readonly IntervalSec[] = [15, 30, 60, 300, 900];
const NOTIFICATION_ID = 'trackingBlocked';

/** The last three mean that tracking is enabled but no fix can be recorded. */
export type TrackingStatus =
  'off' | 'running' | 'needsPermission' | 'locationServiceOff' | 'startFailed';

export interface TrackingState {
  config: EffectiveTrackingConfig;
  status: TrackingStatus;
}

/** Keeps the phone's location updates and foreground service in line with the configuration. */
export class TrackingService {
  readonly store = createStore<TrackingState>(() => ({
    config: DEFAULT_TRACKING_CONFIG,
    status: 'off',
  }));
  private readonly configStore: TrackingConfigStore;
  private readonly recorder: FixRecorder;
  private readonly applyTask = new SerialTask(() => this.applyConfig());
  private phase: 'stopped' | 'active' | PauseReason = 'stopped';

  constructor(
    private readonly context: ServiceContext,
    private readonly device: DeviceStatusService,
  ) {
    const { database, platform, session } = context;
    this.configStore = new TrackingConfigStore(context);
    this.recorder = new FixRecorder(context, device, this.configStore);

    database.onChange((topics) => (topics.has(TRACKING_CONFIG_TOPIC) ? this.apply() : undefined));
    device.store.subscribe((status, previousStatus) => {
      if (status.locationPermission !== previousStatus.locationPermission) void this.apply();
    });
    // Android refuses some starts in the background, so each return to the foreground tries again.
    const unsubscribe = platform.appState.onForegroundChange((isForeground) => {
      if (isForeground) void this.apply();
    });
    session.addLifecycle({
      activate: () => this.setPhase('active'),
      pause: (reason) => this.setPhase(reason),
      dispose: () => {
        unsubscribe();
        this.phase = 'stopped';
      },
    });
  }

  /** Turning it on asks for location permission first, if the system still allows asking. */
  async setEnabled(enabled: boolean): Promise<void> {
    await this.configStore.changeConfig({ enabled });
    if (enabled) await this.device.requestBackgroundLocation();
    await this.apply();
  }

  async setIntervalSec(intervalSec: IntervalSec): Promise<void> {
    await this.configStore.changeConfig({ intervalSec });
    await this.apply();
  }

  /** Changes with `FIXES_TOPIC`. */
  getLastFix(): Promise<Fix | null> {
    return this.recorder.getLastFix();
  }

  /** Changes with `FIXES_TOPIC`. */
  getLastSentAtMs(): Promise<number | null> {
    return this.recorder.getLastSentAtMs();
  }

  private setPhase(phase: 'active' | PauseReason): Promise<void> {
    this.phase = phase;
    return this.apply();
  }

  private apply(): Promise<void> {
    return this.context.tasks.run('tracking.apply', () => this.applyTask.run());
  }

  private async applyConfig(): Promise<void> {
    if (this.phase === 'stopped') return;
    const { database, platform, tasks } = this.context;
    const isActive = this.phase === 'active';
    const config = isActive ? await this.configStore.getConfig(database) : DEFAULT_TRACKING_CONFIG;
    const status = await this.updateLocationSource(config);
    const previousStatus = this.store.getState().status;
    this.publishState({ config, status });

    // The service outlives a license block, so that a renewal is noticed in the background.
    await tasks.run('tracking.updateBackgroundService', () =>
      isActive || this.phase === 'license'
        ? platform.backgroundConnection.startService({ isTracking: status === 'running' })
        : platform.backgroundConnection.stopService(),
    );
    const isApplied = status === 'running' || status === 'off';
    if (status !== previousStatus) await this.updateNotification(isApplied);
    if (isActive && isApplied) await this.configStore.confirmApplied(config.version);
  }

  private async updateLocationSource(config: EffectiveTrackingConfig): Promise<TrackingStatus> {
    const { platform, tasks } = this.context;
    const permission = this.device.store.getState().locationPermission;
    if (!config.enabled || !hasLocationAccess(permission)) {
      await tasks.run('tracking.stopUpdates', () => platform.location.stopUpdates());
      return config.enabled ? 'needsPermission' : 'off';
    }
    try {
      await platform.location.startUpdates(config.intervalSec);
      return permission?.isServiceEnabled ? 'running' : 'locationServiceOff';
    } catch (error) {
      tasks.reportError(error, 'tracking.startUpdates');
      return 'startFailed';
    }
  }

  private async updateNotification(isApplied: boolean): Promise<void> {
    const { appState, notifier } = this.context.platform;
    if (isApplied) {
      await notifier.dismissNotification(NOTIFICATION_ID);
    } else if (!appState.isForeground()) {
      await notifier.showNotification({
        id: NOTIFICATION_ID,
        channel: 'status',
        title: 'Your team cannot see your location',
        body: 'Open Readback to start sharing it.',
      });
    }
  }

  private publishState(state: TrackingState): void {
    const { config, status } = this.store.getState();
    if (status !== state.status || !shallow(config, state.config)) this.store.setState(state);
  }
}
