import type { AxiosAdapter } from 'axios';

import type { Unsubscribe } from './subscription';

export interface SocketHandlers {
  onMessage(text: string): void;
  /** Called once, also when the connection never opened. Not called after `close`. */
  onClose(code: number): void;
}

export interface Socket {
  close(): void;
}

export interface Network {
  /** The server's origin, without a trailing slash. */
  readonly serverUrl: string;
  readonly httpAdapter: AxiosAdapter;
  openSocket(url: string, token: string, handlers: SocketHandlers): Socket;
  /** The operating system's opinion. It is a hint: requests can fail while it reports true. */
  onConnectivityChange(listener: (isConnected: boolean) => void): Unsubscribe;
}
