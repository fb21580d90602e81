import type { AppState } from './appState';
import type { BackgroundConnection } from './backgroundConnection';
import type { Battery } from './battery';
import type { DeviceClock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { DatabaseDriver } from './database';
import type { Haptics } from './haptics';
import type { LocationSource } from './location';
import type { MediaPlatform } from './media';
import type { Network } from './network';
import type { Notifier } from './notifications';
import type { RandomSource } from './random';
import type { KeyValueStore } from './storage';
import type { SystemSettings } from './system';
import type { WatchLink } from './watchLink';

/** Every device capability that the app uses. An entry point supplies one adapter for each. */
export interface Platform {
  appState: AppState;
  backgroundConnection: BackgroundConnection;
  battery: Battery;
  /** Unencrypted. Holds only the persisted query cache. */
  cacheStore: KeyValueStore;
  clock: DeviceClock;
  crashReporter: CrashReporter;
  database: DatabaseDriver;
  haptics: Haptics;
  location: LocationSource;
  media: MediaPlatform;
  network: Network;
  notifier: Notifier;
  random: RandomSource;
  /** The keychain or keystore. Keep each value under 2 KB. */
  secureStore: KeyValueStore;
  systemSettings: SystemSettings;
  watchLink: WatchLink;
}
