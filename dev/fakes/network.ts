import { createListeners } from '@/platform/listeners';
import type { Network } from '@/platform/network';
import { AxiosError } from 'axios';

/** The way to a server: the in-memory one, or a real one over HTTP and WebSocket. */
export type Transport = Pick<Network, 'serverUrl' | 'httpAdapter' | 'openSocket'>;

export interface FakeNetwork extends Network {
  /** False is airplane mode: requests fail, sockets close, and listeners are told. */
  setConnected(isConnected: boolean): void;
  /** False fails requests and closes sockets while the system still reports a connection. */
  setReachable(isReachable: boolean): void;
  isReachable(): boolean;
}

const ABNORMAL_CLOSE_CODE = 1006;

const unreachableTransport: Transport = {
  serverUrl: 'https://readback.invalid',
  httpAdapter: (config) => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config)),
  openSocket(_url, _token, handlers) {
    let isClosed = false;
    void Promise.resolve().then(() => isClosed || handlers.onClose(ABNORMAL_CLOSE_CODE));
    return { close: () => void (isClosed = true) };
  },
};

export function createFakeNetwork(transport: Transport = unreachableTransport): FakeNetwork {
  const connectivityListeners = createListeners<boolean>();
  const outageListeners = createListeners();
  let isReachable = true;

  function getTransport(): Transport {
    return isReachable ? transport : unreachableTransport;
  }

  function setReachable(nextIsReachable: boolean): void {
    isReachable = nextIsReachable;
    if (!isReachable) outageListeners.emit();
  }

  return {
    serverUrl: transport.serverUrl,
    httpAdapter: (config) => getTransport().httpAdapter(config),
    openSocket(url, token, handlers) {
      const unsubscribe = outageListeners.add(() => {
        close();
        handlers.onClose(ABNORMAL_CLOSE_CODE);
      });
      const socket = getTransport().openSocket(url, token, {
        onMessage: (text) => handlers.onMessage(text),
        onClose(code) {
          unsubscribe();
          handlers.onClose(code);
        },
      });
      function close(): void {
        unsubscribe();
        socket.close();
      }
      return { close };
    },
    onConnectivityChange: connectivityListeners.add,
    setConnected(isConnected) {
      setReachable(isConnected);
      connectivityListeners.emit(isConnected);
    },
    setReachable,
    isReachable: () => isReachable,
  };
}
