import { createListeners } from '@/platform/listeners';
import type {
  LocationPermission,
  LocationReading,
  LocationReadingsHandler,
  LocationSource,
} from '@/platform/location';

export interface FakeLocationSource extends LocationSource {
  permission: LocationPermission;
  /** The most that the user grants when asked. */
  grantedAccess: 'denied' | 'whileInUse' | 'always';
  /** The interval of the running background updates, or null when they are stopped. */
  activeIntervalSec: number | null;
  /** Calls the background task, even after `stopUpdates`, as the system can. */
  deliverReadings(readings: LocationReading[]): Promise<void>;
  /** Moves the phone: watchers get `reading`, and so does the background task while it runs. */
  setPosition(reading: LocationReading): Promise<void>;
}

export function createFakeLocationSource(): FakeLocationSource {
  const watchers = createListeners<LocationReading>();
  let readingsHandler: LocationReadingsHandler | null = null;
  let position: LocationReading | null = null;

  function isGranted(): boolean {
    return source.permission.access === 'whileInUse' || source.permission.access === 'always';
  }

  function answerRequest(access: LocationPermission['access']): LocationPermission {
    source.permission = { ...source.permission, access, canAskAgain: access !== 'denied' };
    return source.permission;
  }

  const source: FakeLocationSource = {
    permission: {
      access: 'undetermined',
      isPrecise: true,
      canAskAgain: true,
      isServiceEnabled: true,
    },
    grantedAccess: 'always',
    activeIntervalSec: null,
    getPermission: async () => source.permission,
    async requestForegroundPermission() {
      if (isGranted()) return source.permission;
      return answerRequest(source.grantedAccess === 'denied' ? 'denied' : 'whileInUse');
    },
    requestBackgroundPermission: async () => answerRequest(source.grantedAccess),
    async startUpdates(intervalSec) {
      if (!isGranted()) throw new Error('location permission is not granted');
      source.activeIntervalSec = intervalSec;
    },
    async stopUpdates() {
      source.activeIntervalSec = null;
    },
    setReadingsHandler(handler) {
      readingsHandler = handler;
    },
    watchPosition(listener) {
      if (position && isGranted()) listener(position);
      return watchers.add(listener);
    },
    deliverReadings: async (readings) => readingsHandler?.(readings),
    async setPosition(reading) {
      position = reading;
      if (!isGranted()) return;
      watchers.emit(reading);
      if (source.activeIntervalSec !== null) await source.deliverReadings([reading]);
    },
  };
  return source;
}
