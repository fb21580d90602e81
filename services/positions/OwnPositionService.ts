import { createStore } from 'zustand/vanilla';

import type { LocationReading } from '@/platform/location';
import type { Unsubscribe } from '@/platform/subscription';
import type { ServiceContext } from '@/services/context';
import { type DeviceStatusService, hasLocationAccess } from '@/services/device/DeviceStatusService';

import type { OwnFix } from './ownPosition';

export interface OwnPositionState {
  reading: OwnFix | null;
  /** True when `reading` came from the watch that is still running. */
  isLive: boolean;
}

/** The phone's position for the screens. It stays on the phone, and is independent of tracking. */
export class OwnPositionService {
  readonly store = createStore<OwnPositionState>(() => ({
    reading: null,
    isLive: false,
  }));
  private readonly subscribers = new Set<symbol>();
  private stopWatch: Unsubscribe | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly device: DeviceStatusService,
  ) {
    const { platform, session } = context;
    const subscriptions = [
      platform.appState.onForegroundChange(() => this.updateWatch()),
      device.store.subscribe(() => this.updateWatch()),
    ];
    session.addLifecycle({
      erase: () => this.store.setState({ reading: null, isLive: false }),
      dispose: () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        this.subscribers.clear();
        this.updateWatch();
      },
    });
  }

  /** Reads the position, while the app is in the foreground, until every caller has unsubscribed. */
  subscribe(): Unsubscribe {
    const subscriber = Symbol();
    this.subscribers.add(subscriber);
    this.updateWatch();
    return () => {
      this.subscribers.delete(subscriber);
      this.updateWatch();
    };
  }

  private updateWatch(): void {
    const { appState, location } = this.context.platform;
    const permission = this.device.store.getState().locationPermission;
    const isNeeded = this.subscribers.size > 0 && appState.isForeground();

    if (isNeeded && hasLocationAccess(permission) && permission?.isServiceEnabled) {
      this.stopWatch ??= location.watchPosition((reading) => this.storeReading(reading));
    } else if (this.stopWatch) {
      this.stopWatch();
      this.stopWatch = null;
      this.store.setState({ isLive: false });
    }
  }

  private storeReading({ timestampMs, ...position }: LocationReading): void {
    const recordedAt = new Date(this.context.clock.toServerTimeMs(timestampMs)).toISOString();
    this.store.setState({ reading: { ...position, recordedAt }, isLive: true });
  }
}
