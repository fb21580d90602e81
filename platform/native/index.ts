import type { Platform } from '..';

import { createAppState } from './appState';
import { createBackgroundConnection } from './backgroundConnection';
import { createBattery } from './battery';
import { createClock } from './clock';
import { createCrashReporter } from './crashReporter';
import { createDatabaseDriver } from './database';
import { createHaptics } from './haptics';
import { createLocationSource } from './location';
import { createNativeMediaPlatform } from './media';
import { createNetwork } from './network';
import { createNotifier } from './notifier';
import { createRandomSource } from './random';
import { createCacheStore, createSecureStore } from './storage';
import { createSystemSettings } from './systemSettings';
import { createWatchLink } from './watchLink';

export function createNativePlatform(): Platform {
  const crashReporter = createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
  return {
    appState: createAppState(),
    backgroundConnection: createBackgroundConnection(),
    battery: createBattery(crashReporter),
    cacheStore: createCacheStore(),
    clock: createClock(),
    crashReporter,
    database: createDatabaseDriver(),
    haptics: createHaptics(crashReporter),
    location: createLocationSource(crashReporter),
    media: createNativeMediaPlatform(),
    network: createNetwork(process.env.EXPO_PUBLIC_SERVER_URL),
    notifier: createNotifier(crashReporter),
    random: createRandomSource(),
    secureStore: createSecureStore(),
    systemSettings: createSystemSettings(),
    watchLink: createWatchLink(crashReporter),
  };
}
