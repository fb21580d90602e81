import type { AlertsModule, ConnectionModule, WatchLinkModule } from '@/modules/readback';

type FunctionName = Exclude<
  keyof (AlertsModule & ConnectionModule & WatchLinkModule),
  'addListener'
>;

export interface NativeModuleMock extends Record<FunctionName, jest.Mock> {
  addListener(eventName: string, listener: () => void): { remove(): void };
  emitEvent(eventName: string): void;
}

/** Stands in for the asynchronous modules under modules/readback, which share no function name. */
export function createNativeModuleMock(): NativeModuleMock {
  const listeners = new Set<{ eventName: string; listener: () => void }>();
  const createAsyncMock = (result?: unknown): jest.Mock => jest.fn(async () => result);
  return {
    getPermission: createAsyncMock('granted'),
    requestPermission: createAsyncMock('granted'),
    showNotification: createAsyncMock(),
    dismissNotification: createAsyncMock(),
    dismissAllNotifications: createAsyncMock(),
    takeOpenedConversationId: createAsyncMock(null),
    getPendingAcks: createAsyncMock([]),
    confirmAcks: createAsyncMock(),
    getPairedWatch: createAsyncMock(null),
    sendState: createAsyncMock(),
    getPendingEvents: createAsyncMock([]),
    confirmEvents: createAsyncMock(),
    startService: createAsyncMock(),
    stopService: createAsyncMock(),
    addListener(eventName: string, listener: () => void) {
      const entry = { eventName, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emitEvent(eventName: string) {
      for (const entry of listeners) if (entry.eventName === eventName) entry.listener();
    },
  };
}
