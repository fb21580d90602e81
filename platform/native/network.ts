import NetInfo from '@react-native-community/netinfo';
import { getAdapter, type AxiosAdapter } from 'axios';

import type { Network, Socket, SocketHandlers } from '../network';

const ABNORMAL_CLOSE_CODE = 1006;

/** React Native's WebSocket takes request headers, which the DOM's type does not declare. */
type WebSocketWithHeaders = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

function parseServerUrl(serverUrl: string | undefined): string {
  const expectedPattern = __DEV__ ? /^https?:\/\/./ : /^https:\/\/./;
  if (!serverUrl || !expectedPattern.test(serverUrl)) {
    const expectedScheme = __DEV__ ? 'http or https' : 'https';
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an ${expectedScheme} URL; got "${serverUrl}"`);
  }
  return serverUrl.replace(/\/+$/, '');
}

const sendRequest: AxiosAdapter = (config) => {
  // Without this header, React Native's HTTP client can write a response to its plaintext cache.
  config.headers.set('Cache-Control', 'no-store');
  return getAdapter('xhr')(config);
};

function openSocket(url: string, token: string, handlers: SocketHandlers): Socket {
  const socket = new (WebSocket as unknown as WebSocketWithHeaders)(url, null, {
    headers: { Authorization: `Bearer ${token}` },
  });
  socket.onmessage = ({ data }) => {
    if (typeof data === 'string') handlers.onMessage(data);
  };
  // React Native follows every `error` event with a `close` event.
  socket.onclose = ({ code }) => handlers.onClose(code || ABNORMAL_CLOSE_CODE);
  return {
    close() {
      socket.onmessage = null;
      socket.onclose = null;
      // Android ignores `close` during the handshake, and the connection would stay open.
      socket.onopen = () => socket.close();
      socket.close();
    },
  };
}

export function createNetwork(serverUrl: string | undefined): Network {
  // NetInfo's reachability test calls a Google address. Our own requests answer that question.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    serverUrl: parseServerUrl(serverUrl),
    httpAdapter: sendRequest,
    openSocket,
    onConnectivityChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
