import type { Platform } from '@/platform';
import type { RandomSource } from '@/platform/random';

import { createFakeAppState, type FakeAppState } from './appState';
import { createFakeBattery, type FakeBattery } from './battery';
import { createFakeClock, type FakeClock } from './clock';
import { createFakeDatabaseDriver, type FakeDatabaseDriver } from './database';
import { createFakeLocationSource, type FakeLocationSource } from './location';
import { createFakeMediaPlatform, type FakeMediaPlatform } from './media';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakeNotifier, type FakeNotifier } from './notifier';
import {
  createFakeBackgroundConnection,
  createFakeCrashReporter,
  createFakeHaptics,
  createFakeSystemSettings,
  type FakeBackgroundConnection,
  type FakeCrashReporter,
  type FakeHaptics,
  type FakeSystemSettings,
} from './recorders';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './storage';
import { createFakeWatchLink, type FakeWatchLink } from './watchLink';

export interface FakePlatform extends Platform {
  appState: FakeAppState;
  backgroundConnection: FakeBackgroundConnection;
  battery: FakeBattery;
  cacheStore: FakeKeyValueStore;
  clock: FakeClock;
  crashReporter: FakeCrashReporter;
  database: FakeDatabaseDriver;
  haptics: FakeHaptics;
  location: FakeLocationSource;
  media: FakeMediaPlatform;
  network: FakeNetwork;
  notifier: FakeNotifier;
  secureStore: FakeKeyValueStore;
  systemSettings: FakeSystemSettings;
  watchLink: FakeWatchLink;
}

const webCryptoRandom: RandomSource = {
  createUuid: () => crypto.randomUUID(),
  createRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
};

/** One phone. Starting new services on the same platform is a restart of the app. */
export function createFakePlatform(overrides: Partial<FakePlatform> = {}): FakePlatform {
  const network = overrides.network ?? createFakeNetwork();
  return {
    appState: createFakeAppState(),
    backgroundConnection: createFakeBackgroundConnection(),
    battery: createFakeBattery(),
    cacheStore: createFakeKeyValueStore(),
    clock: createFakeClock(),
    crashReporter: createFakeCrashReporter(),
    database: createFakeDatabaseDriver(),
    haptics: createFakeHaptics(),
    location: createFakeLocationSource(),
    media: createFakeMediaPlatform(network.httpAdapter),
    network,
    notifier: createFakeNotifier(),
    random: webCryptoRandom,
    secureStore: createFakeKeyValueStore(),
    systemSettings: createFakeSystemSettings(),
    watchLink: createFakeWatchLink(),
    ...overrides,
  };
}
