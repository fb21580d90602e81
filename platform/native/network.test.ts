import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AxiosHeaders, getAdapter } from 'axios';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('axios', () => ({ ...jest.requireActual('axios'), getAdapter: jest.fn() }));

const SERVER_URL = 'https://readback.example.org';
const SOCKET_URL = 'wss://readback.example.org/ws';

function openSocket() {
  const nativeSocket = { close: jest.fn() } as unknown as WebSocket;
  const constructor = jest.fn(() => nativeSocket);
  Object.assign(global, { WebSocket: constructor });
  const handlers = { onMessage: jest.fn(), onClose: jest.fn() };
  const socket = createNetwork(SERVER_URL).openSocket(SOCKET_URL, 'token-1', handlers);
  return { socket, nativeSocket, constructor, handlers };
}

afterEach(() => Object.assign(global, { __DEV__: true }));

describe('the server address', () => {
  it('loses its trailing slash', () => {
    expect(createNetwork(`${SERVER_URL}/`).serverUrl).toBe(SERVER_URL);
  });

  it('is required', () => {
    expect(() => createNetwork(undefined)).toThrow('EXPO_PUBLIC_SERVER_URL must be');
  });

  it('can be cleartext in a debug build', () => {
    expect(createNetwork('http://192.168.1.5:8080').serverUrl).toBe('http://192.168.1.5:8080');
  });

  it('cannot be cleartext in a release build', () => {
    Object.assign(global, { __DEV__: false });

    expect(() => createNetwork('http://192.168.1.5:8080')).toThrow('must be an https URL');
  });
});

describe('the socket', () => {
  it('sends the token in a header', () => {
    expect(openSocket().constructor).toHaveBeenCalledWith(SOCKET_URL, null, {
      headers: { Authorization: 'Bearer token-1' },
    });
  });

  it('passes on frames and the close code', () => {
    const { nativeSocket, handlers } = openSocket();

    nativeSocket.onmessage?.({ data: '{}' } as MessageEvent);
    nativeSocket.onclose?.({ code: 4401 } as CloseEvent);

    expect(handlers.onMessage).toHaveBeenCalledWith('{}');
    expect(handlers.onClose).toHaveBeenCalledWith(4401);
  });

  it('calls no handler after close', () => {
    const { socket, nativeSocket, handlers } = openSocket();

    socket.close();
    nativeSocket.onmessage?.({ data: '{}' } as MessageEvent);
    nativeSocket.onclose?.({ code: 1000 } as CloseEvent);

    expect(handlers.onMessage).not.toHaveBeenCalled();
    expect(handlers.onClose).not.toHaveBeenCalled();
  });

  it('closes a connection whose handshake ends after close', () => {
    const { socket, nativeSocket } = openSocket();

    socket.close();
    nativeSocket.onopen?.({} as Event);

    expect(nativeSocket.close).toHaveBeenCalledTimes(2);
  });
});

it('forbids caching of responses', async () => {
  jest.mocked(getAdapter).mockReturnValue(jest.fn());
  const headers = new AxiosHeaders();

  await createNetwork(SERVER_URL).httpAdapter({ headers });

  expect(headers.get('Cache-Control')).toBe('no-store');
});

it('treats unknown connectivity as connected', () => {
  const listener = jest.fn();
  createNetwork(SERVER_URL).onConnectivityChange(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  [null, false, true].forEach((isConnected) => emitState({ isConnected } as NetInfoState));

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
