import type { Unsubscribe } from './subscription';

export interface LocationReading {
  lat: number;
  lon: number;
  accuracyM: number;
  /** Degrees from north, or null when unknown. */
  heading: number | null;
  /** Whole Unix milliseconds on the phone's clock. */
  timestampMs: number;
}

export interface LocationPermission {
  access: 'undetermined' | 'denied' | 'whileInUse' | 'always';
  /** False when the user granted approximate location only. */
  isPrecise: boolean;
  /** False when only system settings can grant more access. */
  canAskAgain: boolean;
  /** False when location is switched off for the whole phone. */
  isServiceEnabled: boolean;
}

export type LocationReadingsHandler = (readings: LocationReading[]) => Promise<void>;

export interface LocationSource {
  getPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<LocationPermission>;
  requestBackgroundPermission(): Promise<LocationPermission>;
  /**
   * Starts background updates or changes their interval. They outlive the process, and readings
   * can arrive more often than `intervalSec`.
   */
  startUpdates(intervalSec: number): Promise<void>;
  /** Does nothing when updates are not running. */
  stopUpdates(): Promise<void>;
  /** Set it while the entry module is evaluated: the system can start the app only to call it. */
  setReadingsHandler(handler: LocationReadingsHandler): void;
  /** Foreground readings for a screen, independent of tracking. Needs foreground permission. */
  watchPosition(listener: (reading: LocationReading) => void): Unsubscribe;
}
