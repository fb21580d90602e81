import { createStore } from 'zustand/vanilla';

import type { LocationPermission, LocationReading } from '@/platform/location';
import type { Unsubscribe } from '@/platform/subscription';
import type { ServiceContext } from '@/services/context';

import type { OwnFix } from './ownPosition';

export interface OwnPositionState {
  /** Null until it has been read. */
  permission: LocationPermission | null;
  reading: OwnFix | null;
  /** True when `reading` came from the watch that is still running. */
  isLive: boolean;
}

export function canReadLocation({ access, isServiceEnabled }: LocationPermission): boolean {
  return isServiceEnabled && (access === 'whileInUse' || access === 'always');
}

/** The phone's position for the screens. It stays on the phone, and is independent of tracking. */
export class OwnPositionService {
  readonly store = createStore<OwnPositionState>(() => ({
    permission: null,
    reading: null,
    isLive: false,
  }));
  private readonly subscribers = new Set<symbol>();
  private stopWatch: Unsubscribe | null = null;

  constructor(private readonly context: ServiceContext) {
    const { platform, session } = context;
    const unsubscribe = platform.appState.onForegroundChange(() => void this.refreshPermission());
    session.addLifecycle({
      erase: () => this.store.setState({ reading: null, isLive: false }),
      dispose: () => {
        unsubscribe();
        this.subscribers.clear();
        this.updateWatch();
      },
    });
  }

  /** Reads the position, while the app is in the foreground, until every caller has unsubscribed. */
  subscribe(): Unsubscribe {
    const subscriber = Symbol();
    this.subscribers.add(subscriber);
    void this.refreshPermission();
    return () => {
      this.subscribers.delete(subscriber);
      this.updateWatch();
    };
  }

  requestPermission(): Promise<void> {
    return this.storePermission(() => this.context.platform.location.requestForegroundPermission());
  }

  private async refreshPermission(): Promise<void> {
    if (this.subscribers.size > 0) {
      await this.storePermission(() => this.context.platform.location.getPermission());
    }
  }

  private storePermission(getPermission: () => Promise<LocationPermission>): Promise<void> {
    return this.context.tasks.run('ownPosition.getPermission', async () => {
      this.store.setState({ permission: await getPermission() });
      this.updateWatch();
    });
  }

  private updateWatch(): void {
    const { appState, location } = this.context.platform;
    const { permission } = this.store.getState();
    const isNeeded = this.subscribers.size > 0 && appState.isForeground();

    if (isNeeded && permission && canReadLocation(permission)) {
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
