import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { BatteryStatus } from '@/platform/battery';
import type { LocationPermission } from '@/platform/location';
import type { NotificationPermission } from '@/platform/notifications';

import type { ServiceContext } from '../context';

/** Each field is null until it has been read. */
export interface DeviceStatus {
  locationPermission: LocationPermission | null;
  notificationPermission: NotificationPermission | null;
  battery: BatteryStatus | null;
  isBatteryOptimized: boolean | null;
}

export function hasLocationAccess(permission: LocationPermission | null): boolean {
  return permission?.access === 'whileInUse' || permission?.access === 'always';
}

/** Permissions and battery state. Read again on each return from system settings. */
export class DeviceStatusService {
  readonly store = createStore<DeviceStatus>(() => ({
    locationPermission: null,
    notificationPermission: null,
    battery: null,
    isBatteryOptimized: null,
  }));

  constructor(private readonly context: ServiceContext) {
    const { platform, session, tasks } = context;
    const subscriptions = [
      platform.battery.onStatusChange((battery) => this.setField('battery', battery)),
      platform.appState.onForegroundChange((isForeground) => {
        if (isForeground) void tasks.run('device.refreshStatus', () => this.refreshStatus());
      }),
    ];
    session.addLifecycle({
      activate: () => this.refreshStatus(),
      dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
    });
  }

  /** Never rejects: a field that cannot be read keeps its value. */
  async refreshStatus(): Promise<void> {
    const { battery, location, notifier } = this.context.platform;
    await Promise.all([
      this.readField('locationPermission', () => location.getPermission()),
      this.readField('notificationPermission', () => notifier.getPermission()),
      this.readField('isBatteryOptimized', () => battery.isOptimizationEnabled()),
      this.readBattery(),
    ]);
  }

  /** Android reports few battery changes by itself, so each fix reads the level again. */
  async readBattery(): Promise<BatteryStatus | null> {
    await this.readField('battery', () => this.context.platform.battery.getStatus());
    return this.store.getState().battery;
  }

  requestForegroundLocation(): Promise<void> {
    const { location } = this.context.platform;
    return this.readField('locationPermission', () => location.requestForegroundPermission());
  }

  /** Both systems offer "all the time" only after "while in use" has been granted. */
  async requestBackgroundLocation(): Promise<void> {
    const { location } = this.context.platform;
    await this.requestForegroundLocation();
    if (this.store.getState().locationPermission?.access === 'whileInUse') {
      await this.readField('locationPermission', () => location.requestBackgroundPermission());
    }
  }

  requestNotifications(): Promise<void> {
    const { notifier } = this.context.platform;
    return this.readField('notificationPermission', () => notifier.requestPermission());
  }

  private readField<Name extends keyof DeviceStatus>(
    name: Name,
    readValue: () => Promise<DeviceStatus[Name]>,
  ): Promise<void> {
    return this.context.tasks.run(`device.read.${name}`, async () =>
      this.setField(name, await readValue()),
    );
  }

  private setField<Name extends keyof DeviceStatus>(name: Name, value: DeviceStatus[Name]): void {
    if (!shallow(this.store.getState()[name], value)) this.store.setState({ [name]: value });
  }
}
