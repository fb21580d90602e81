// Fakes for capabilities that only have an effect outside the app. Each records its calls.
import type { BackgroundConnection } from '@/platform/backgroundConnection';
import type { CrashReporter } from '@/platform/crashReporter';
import type { HapticFeedback, Haptics } from '@/platform/haptics';
import type { SystemSettings } from '@/platform/system';

export interface FakeBackgroundConnection extends BackgroundConnection {
  /** False behaves like an iPhone. */
  isSupported: boolean;
  runningService: { isTracking: boolean } | null;
}

export function createFakeBackgroundConnection(): FakeBackgroundConnection {
  const connection: FakeBackgroundConnection = {
    isSupported: true,
    runningService: null,
    async startService(options) {
      connection.runningService = options;
    },
    async stopService() {
      connection.runningService = null;
    },
  };
  return connection;
}

export interface FakeCrashReporter extends CrashReporter {
  readonly reports: { error: unknown; operation: string }[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reports: FakeCrashReporter['reports'] = [];
  return { reports, reportError: (error, operation) => void reports.push({ error, operation }) };
}

export interface FakeHaptics extends Haptics {
  readonly history: HapticFeedback[];
}

export function createFakeHaptics(): FakeHaptics {
  const history: HapticFeedback[] = [];
  return { history, playFeedback: (feedback) => void history.push(feedback) };
}

export interface FakeSystemSettings extends SystemSettings {
  measurementSystem: SystemSettings['measurementSystem'];
  readonly openedPages: ('app' | 'location' | 'batteryOptimization')[];
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const openedPages: FakeSystemSettings['openedPages'] = [];
  return {
    measurementSystem: 'metric',
    openedPages,
    openAppSettings: async () => void openedPages.push('app'),
    openLocationSettings: async () => void openedPages.push('location'),
    openBatteryOptimizationSettings: async () => void openedPages.push('batteryOptimization'),
  };
}
