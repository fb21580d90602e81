import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { CrashReporter } from '../crashReporter';

import { filterCrashEvent } from './crashEventFilter';

function startSentry(dsn: string): void {
  Sentry.init({
    dsn,
    release: `readback@${Constants.expoConfig?.version}`,
    initialScope: { tags: { system: `${Platform.OS} ${Platform.Version}` } },
    // The native SDKs send events of their own, which would not pass through `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: (event, hint) => filterCrashEvent(event, hint.originalException),
  });
}

/** Without `dsn`, Sentry is never started and nothing leaves the phone. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) startSentry(dsn);
  return {
    reportError(error, operation) {
      if (__DEV__) console.warn(`${operation} failed:`, error);
      if (dsn) Sentry.captureException(error, { tags: { operation } });
    },
  };
}
