import { registerRootComponent } from 'expo';
import * as TaskManager from 'expo-task-manager';
import { AppRegistry, Platform } from 'react-native';

import * as appRegistration from './registerApp';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('@/modules/readback', () => {
  const { createNativeModuleMock } = require('@/dev/testing/nativeModules');
  return {
    ...jest.requireActual('@/modules/readback'),
    getAlertsModule: createNativeModuleMock,
    getClockModule: () => ({ getTimeSinceBootMs: () => performance.now() }),
    getConnectionModule: createNativeModuleMock,
    getWatchLinkModule: createNativeModuleMock,
  };
});
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  addBatteryStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-location');
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => null,
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/data/SQLite' }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-video', () => ({}));
jest.mock('react-native-maps', () => ({}));

const registerApp = jest.spyOn(appRegistration, 'registerApp');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
// A debug build prints each error that the app reports.
const warn = jest.spyOn(console, 'warn');

function getServices(): ReturnType<typeof appRegistration.registerApp> {
  return registerApp.mock.results[0].value;
}

beforeAll(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://readback.example.org';
  require('./index');
});
afterAll(() => getServices().stop());

describe('the production entry', () => {
  it('registers the root component', () => {
    expect(registerRootComponent).toHaveBeenCalledTimes(1);
  });

  it('defines both background tasks without mounting a component', () => {
    expect(TaskManager.defineTask).toHaveBeenCalledWith('readback-location', expect.any(Function));
    expect(registerHeadlessTask).toHaveBeenCalledWith(
      'ReadbackConnectionTask',
      expect.any(Function),
    );
  });

  it('reaches the signed-out state on a new phone without an error', async () => {
    const state = await getServices().session.whenReady();
    await jest.advanceTimersByTimeAsync(0);

    expect(state.status).toBe('signedOut');
    expect(warn).not.toHaveBeenCalled();
  });
});
