import { AppRegistry, Platform } from 'react-native';

import { CONNECTION_TASK_NAME, getConnectionModule } from '@/modules/readback';

import type { BackgroundConnection } from '../backgroundConnection';

const UNSUPPORTED_CONNECTION: BackgroundConnection = {
  isSupported: false,
  startService: () => Promise.resolve(),
  stopService: () => Promise.resolve(),
};

/** Call it while the entry module is evaluated: after a reboot the service starts the app. */
export function createBackgroundConnection(): BackgroundConnection {
  if (Platform.OS !== 'android') return UNSUPPORTED_CONNECTION;

  const connectionModule = getConnectionModule();
  const taskResolvers: (() => void)[] = [];
  // The task does no work. React Native runs timers in the background while it is unresolved.
  AppRegistry.registerHeadlessTask(
    CONNECTION_TASK_NAME,
    () => () => new Promise<void>((resolve) => taskResolvers.push(resolve)),
  );

  return {
    isSupported: true,
    startService: ({ isTracking }) => connectionModule.startService(isTracking),
    async stopService() {
      await connectionModule.stopService();
      taskResolvers.splice(0).forEach((resolve) => resolve());
    },
  };
}
