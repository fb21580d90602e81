import { flushPromises } from '@/dev/fakes/clock';
import { createNativeModuleMock } from '@/dev/testing/nativeModules';
import { getAlertsModule } from '@/modules/readback';

import { createNotifier } from './notifier';

jest.mock('@/modules/readback');

const ACK = { actionId: 'a1', messageId: 'm1', source: 'watch', timestampMs: 1_000 };

function setUp() {
  const nativeModule = createNativeModuleMock();
  jest.mocked(getAlertsModule).mockReturnValue(nativeModule);
  const reportError = jest.fn();
  return { nativeModule, reportError, notifier: createNotifier({ reportError }) };
}

it('reports the tap that launched the app to the first listener only', async () => {
  const { nativeModule, notifier } = setUp();
  nativeModule.takeOpenedConversationId.mockResolvedValueOnce('c1');
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];

  notifier.onConversationOpen(firstListener);
  notifier.onConversationOpen(secondListener);
  await flushPromises();

  expect(firstListener.mock.calls).toEqual([['c1']]);
  expect(secondListener).not.toHaveBeenCalled();
});

it('reports a tap while the app is running', async () => {
  const { nativeModule, notifier } = setUp();
  const listener = jest.fn();
  notifier.onConversationOpen(listener);

  nativeModule.takeOpenedConversationId.mockResolvedValueOnce('c2');
  nativeModule.emitEvent('onConversationOpen');
  await flushPromises();

  expect(listener.mock.calls).toEqual([['c2']]);
});

it('reads acknowledgements without removing them from the native queue', async () => {
  const { nativeModule, notifier } = setUp();
  nativeModule.getPendingAcks.mockResolvedValue([JSON.stringify(ACK)]);

  expect(await notifier.getPendingAcks()).toEqual([ACK]);
  expect(nativeModule.confirmAcks).not.toHaveBeenCalled();
});

it('reports a corrupt record and returns the others', async () => {
  const { nativeModule, notifier, reportError } = setUp();
  nativeModule.getPendingAcks.mockResolvedValue(['{"actionId', JSON.stringify(ACK)]);

  expect(await notifier.getPendingAcks()).toEqual([ACK]);
  expect(reportError).toHaveBeenCalledTimes(1);
});

it('signals new acknowledgements until unsubscribed', () => {
  const { nativeModule, notifier } = setUp();
  const listener = jest.fn();
  const unsubscribe = notifier.onAcksAvailable(listener);

  nativeModule.emitEvent('onAcksAvailable');
  unsubscribe();
  nativeModule.emitEvent('onAcksAvailable');

  expect(listener).toHaveBeenCalledTimes(1);
});
