import type { Socket } from '@/platform/network';

import { REQUEST_TIMEOUT_MS } from '../api/ApiClient';
import type { Frame } from '../api/schema';
import type { CoreContext } from '../context';
import { SECOND_MS } from '../time/durations';
import { Timer } from '../time/Timer';

/** The server sends a frame at least every 15 s. This allows one to be lost. */
export const HEARTBEAT_TIMEOUT_MS = 35 * SECOND_MS;
const ACCESS_ENDED_CLOSE_CODES = [4401, 4403];

/** One WebSocket connection, which closes itself when the server stays silent for too long. */
export class FrameReader {
  /** True when the server closed the socket because of the token or the license. */
  hasAccessEnded = false;
  private readonly socket: Socket;
  private readonly timeoutTimer: Timer;
  private frames: Frame[] = [];
  private isClosed = false;
  private lastFrameTimeMs: number;
  private resumeReader: (() => void) | null = null;

  constructor(private readonly context: CoreContext) {
    const { api, clock, platform, tasks } = context;
    const url = `${platform.network.serverUrl.replace(/^http/, 'ws')}/ws`;
    this.lastFrameTimeMs = clock.getTimeMs();
    this.timeoutTimer = new Timer(platform.clock, () => this.close());
    this.socket = platform.network.openSocket(url, api.getToken(), {
      onMessage: (text) => void tasks.run('sync.receiveFrame', () => this.receiveFrame(text)),
      onClose: (code) => {
        this.hasAccessEnded = ACCESS_ENDED_CLOSE_CODES.includes(code);
        this.close();
      },
    });
    this.timeoutTimer.start(REQUEST_TIMEOUT_MS);
  }

  /** Waits for frames and returns all that have arrived. Returns none once the socket is closed. */
  async readFrames(): Promise<Frame[]> {
    if (this.frames.length === 0 && !this.isClosed) {
      await new Promise<void>((resolve) => (this.resumeReader = resolve));
    }
    const { frames } = this;
    this.frames = [];
    return frames;
  }

  /** Compares the deadline itself, because the timer does not run while the app is suspended. */
  hasTimedOut(): boolean {
    return this.context.clock.getTimeMs() - this.lastFrameTimeMs > HEARTBEAT_TIMEOUT_MS;
  }

  close(): void {
    if (!this.isClosed) {
      this.isClosed = true;
      this.timeoutTimer.cancel();
      this.socket.close();
      this.resumeReader?.();
    }
  }

  private receiveFrame(text: string): void {
    if (this.isClosed) {
      return;
    }
    if (this.hasTimedOut()) {
      // The frame waited in the system's buffer during a suspension, so its time can be hours old.
      return this.close();
    }
    const { clock } = this.context;
    const frame = JSON.parse(text) as Frame;
    if (frame.type === 'heartbeat') {
      clock.observeServerTime(Date.parse(frame.serverTime), HEARTBEAT_TIMEOUT_MS);
    }
    this.lastFrameTimeMs = clock.getTimeMs();
    this.timeoutTimer.start(HEARTBEAT_TIMEOUT_MS);
    this.frames.push(frame);
    this.resumeReader?.();
  }
}
