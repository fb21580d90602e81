import axios from 'axios';

import type { Transport } from './network';

/** Reaches a real server from a browser or from Node, which passes the `ws` package's class. */
export function createHttpTransport(
  serverUrl: string,
  WebSocketClass: typeof WebSocket,
): Transport {
  return {
    serverUrl,
    httpAdapter: axios.getAdapter(['xhr', 'http']),
    openSocket(url, token, handlers) {
      const socket = new WebSocketClass(url, ['bearer', token]);
      socket.onmessage = (event) => handlers.onMessage(String(event.data));
      socket.onclose = (event) => handlers.onClose(event.code);
      // Every error is followed by a close event.
      socket.onerror = () => undefined;
      return {
        close() {
          socket.onmessage = null;
          socket.onclose = null;
          socket.close();
        },
      };
    },
  };
}
