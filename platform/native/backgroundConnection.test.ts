import { AppRegistry, Platform } from 'react-native';

import { flushPromises } from '@/dev/fakes/clock';
import { createNativeModuleMock } from '@/dev/testing/nativeModules';
import { getConnectionModule } from '@/modules/readback';

import { createBackgroundConnection } from './backgroundConnection';

jest.mock('@/modules/readback');

function setUp(system: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', system);
  const nativeModule = createNativeModuleMock();
  jest.mocked(getConnectionModule).mockReturnValue(nativeModule);
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  return { nativeModule, registerTask, connection: createBackgroundConnection() };
}

afterEach(() => jest.restoreAllMocks());

it('starts the Android service with the tracking state', async () => {
  const { connection, nativeModule } = setUp('android');

  await connection.startService({ isTracking: true });

  expect(nativeModule.startService).toHaveBeenCalledWith(true);
});

it('keeps the headless task running until the service stops', async () => {
  const { connection, registerTask } = setUp('android');
  const onTaskFinish = jest.fn();
  void registerTask.mock.calls[0][1]()({}).then(onTaskFinish);
  await flushPromises();
  expect(onTaskFinish).not.toHaveBeenCalled();

  await connection.stopService();
  await flushPromises();

  expect(onTaskFinish).toHaveBeenCalled();
});

it('does nothing on iOS, which has no such module', async () => {
  const { connection, nativeModule } = setUp('ios');

  await connection.startService({ isTracking: true });

  expect(connection.isSupported).toBe(false);
  expect(nativeModule.startService).not.toHaveBeenCalled();
});
