import { createStore } from 'zustand/vanilla';

import type { IntervalSec } from '../api/schema';
import type { ServiceContext } from '../context';
import type { DeviceStatusService } from '../device/DeviceStatusService';
import { formatInterval } from '../format';

import { getSuggestedIntervalSec, isBatteryLow } from './lowBattery';
import type { TrackingService } from './TrackingService';

const NOTIFICATION_ID = 'lowBattery';

export interface LowBatteryState {
  /** Null while there is nothing to suggest. */
  suggestedIntervalSec: IntervalSec | null;
}

/** Suggests a longer interval once per discharge. It never changes the interval by itself. */
export class LowBatteryAdvisor {
  readonly store = createStore<LowBatteryState>(() => ({ suggestedIntervalSec: null }));
  private isAnswered = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly device: DeviceStatusService,
    private readonly tracking: TrackingService,
  ) {
    device.store.subscribe(() => this.updateSuggestion());
    tracking.store.subscribe(() => this.updateSuggestion());
  }

  async acceptSuggestion(): Promise<void> {
    const { suggestedIntervalSec } = this.store.getState();
    this.dismissSuggestion();
    if (suggestedIntervalSec) await this.tracking.setIntervalSec(suggestedIntervalSec);
  }

  dismissSuggestion(): void {
    this.isAnswered = true;
    this.updateSuggestion();
  }

  private updateSuggestion(): void {
    const { config, status } = this.tracking.store.getState();
    const isLow = isBatteryLow(this.device.store.getState().battery);
    if (!isLow) this.isAnswered = false;

    const shouldSuggest = isLow && status === 'running' && !this.isAnswered;
    const suggestedIntervalSec = shouldSuggest ? getSuggestedIntervalSec(config) : null;
    if (suggestedIntervalSec === this.store.getState().suggestedIntervalSec) return;
    this.store.setState({ suggestedIntervalSec });
    void this.context.tasks.run('tracking.notifyLowBattery', () =>
      this.updateNotification(suggestedIntervalSec),
    );
  }

  private async updateNotification(suggestedIntervalSec: IntervalSec | null): Promise<void> {
    const { appState, notifier } = this.context.platform;
    if (suggestedIntervalSec === null) {
      await notifier.dismissNotification(NOTIFICATION_ID);
    } else if (!appState.isForeground()) {
      await notifier.showNotification({
        id: NOTIFICATION_ID,
        channel: 'status',
        title: 'Battery is low',
        body: `Sharing your location every ${formatInterval(suggestedIntervalSec)} would make it last longer.`,
      });
    }
  }
}
