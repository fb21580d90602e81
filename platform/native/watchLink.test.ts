import { Platform } from 'react-native';

import { createNativeModuleMock } from '@/dev/testing/nativeModules';
import { getWatchLinkModule } from '@/modules/readback';

import { createWatchLink } from './watchLink';

jest.mock('@/modules/readback');

function setUp() {
  const nativeModule = createNativeModuleMock();
  jest.mocked(getWatchLinkModule).mockReturnValue(nativeModule);
  return { nativeModule, link: createWatchLink({ reportError: jest.fn() }) };
}

it.each([
  ['ios', 'watchA'],
  ['android', 'watchB'],
] as const)('names the watch family on %s', async (system, platform) => {
  jest.replaceProperty(Platform, 'OS', system);
  const { nativeModule, link } = setUp();
  const watch = { hasHrSensor: false, isAppInstalled: true, isReachable: true };
  nativeModule.getPairedWatch.mockResolvedValue(watch);

  expect(await link.getPairedWatch()).toEqual({ ...watch, platform });
});

it('returns null without a watch', async () => {
  expect(await setUp().link.getPairedWatch()).toBeNull();
});

it('sends the state as JSON', async () => {
  const { nativeModule, link } = setUp();
  const state = {
    isSignedIn: false,
    message: null,
    pendingAckCount: 0,
    isHeartRateEnabled: false,
    alert: null,
  };

  await link.sendState(state);

  expect(JSON.parse(nativeModule.sendState.mock.lastCall[0])).toEqual(state);
});

it('returns events oldest first, since the native queues have no order', async () => {
  const { nativeModule, link } = setUp();
  const sample = { eventId: 'e1', type: 'heartRate', bpm: 92, timestampMs: 1_000 };
  const ack = { eventId: 'e2', type: 'ack', messageId: 'm1', timestampMs: 2_000 };
  nativeModule.getPendingEvents.mockResolvedValue([JSON.stringify(ack), JSON.stringify(sample)]);

  expect(await link.getPendingEvents()).toEqual([sample, ack]);
});
