import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/platform/subscription';

import { ApiError, hasErrorCode } from '../api/ApiError';
import type { Event, Frame, PositionsFrame } from '../api/schema';
import type { CoreContext } from '../context';
import type { SessionService } from '../session/SessionService';
import { getRetryDelayMs } from '../support/backoff';
import { type Listener, Listeners } from '../support/Listeners';
import { Timer } from '../time/Timer';

import {
  EventApplier,
  type EventHandler,
  type EventOfType,
  type EventType,
  type SnapshotHandler,
} from './EventApplier';
import { FrameReader } from './FrameReader';

export interface ConnectionState {
  /** `connecting` is only the first attempt. The status stays `offline` during retries. */
  status: 'connecting' | 'online' | 'offline';
}

export type SyncSource = 'live' | 'catchUp';

/** Keeps the database current: a snapshot or catch-up over REST, then the WebSocket. */
export class SyncService {
  readonly store = createStore<ConnectionState>(() => ({ status: 'connecting' }));
  private readonly applier: EventApplier;
  private readonly connectListeners: Listeners;
  private readonly positionsListeners: Listeners<PositionsFrame>;
  private readonly syncedListeners: Listeners<SyncSource>;
  private readonly retryTimer: Timer;
  private isActive = false;
  private failureCount = 0;
  /** Null while waiting to reconnect. */
  private attempt: AbortController | null = null;
  private reader: FrameReader | null = null;

  constructor(
    private readonly context: CoreContext,
    session: SessionService,
  ) {
    const { platform, tasks } = context;
    this.applier = new EventApplier(context);
    this.connectListeners = new Listeners(tasks, 'sync.notifyConnect');
    this.positionsListeners = new Listeners(tasks, 'sync.notifyPositions');
    this.syncedListeners = new Listeners(tasks, 'sync.notifySynced');
    this.retryTimer = new Timer(platform.clock, () => void this.connect());

    const unsubscribe = platform.network.onConnectivityChange((isConnected) => {
      if (!isConnected && this.attempt) {
        this.scheduleReconnect();
      }
    });
    session.onRetryOpportunity(() => this.reconnectIfNeeded());
    session.addLifecycle({
      activate: () => this.activate(),
      pause: () => this.pause(),
      dispose: () => {
        unsubscribe();
        this.pause();
      },
    });
  }

  /** `handler` replaces the feature's server state, and keeps what is queued or drafted. */
  onSnapshot(handler: SnapshotHandler): void {
    this.applier.snapshotHandlers.push(handler);
  }

  /** `handler` gets each batch's events of `types`, in order, in the cursor's transaction. */
  onEvents<Type extends EventType>(types: readonly Type[], handler: EventHandler<Type>): void {
    const isHandled = (event: Event): event is EventOfType<Type> =>
      types.includes(event.type as Type);
    this.applier.eventHandlers.push(async (transaction, events) => {
      const handledEvents = events.filter(isHandled) as EventOfType<Type>[];
      if (handledEvents.length > 0) {
        await handler(transaction, handledEvents);
      }
    });
  }

  onPositions(listener: Listener<PositionsFrame>): Unsubscribe {
    return this.positionsListeners.add(listener);
  }

  /** Reports each connection, the first included, once the database has caught up. */
  onConnect(listener: Listener<void>): Unsubscribe {
    return this.connectListeners.add(listener);
  }

  /** Reports, after the commit, a group of live frames or a whole catch-up or snapshot. */
  onSynced(listener: Listener<SyncSource>): Unsubscribe {
    return this.syncedListeners.add(listener);
  }

  /** False until the first snapshot: empty tables then mean "loading", not "nothing". */
  async hasSnapshot(): Promise<boolean> {
    return (await this.applier.getCursor()) !== null;
  }

  /** Connects now if the app is waiting to retry, or if the socket has been silent for too long. */
  reconnectIfNeeded(): void {
    if (this.isActive && (!this.attempt || this.reader?.hasTimedOut())) {
      this.failureCount = 0;
      void this.connect();
    }
  }

  private activate(): void {
    this.isActive = true;
    this.failureCount = 0;
    this.setStatus('connecting');
    void this.connect();
  }

  private pause(): void {
    this.isActive = false;
    this.disconnect();
    this.setStatus('offline');
  }

  private disconnect(): void {
    this.retryTimer.cancel();
    this.attempt?.abort();
    this.attempt = null;
    this.reader?.close();
    this.reader = null;
  }

  private scheduleReconnect(minDelayMs = 0): void {
    this.disconnect();
    this.setStatus('offline');
    this.failureCount += 1;
    const backoffMs = getRetryDelayMs(this.failureCount, this.context.platform.random);
    this.retryTimer.start(Math.max(backoffMs, minDelayMs));
  }

  /** REST comes first, because a refused WebSocket handshake does not reveal its status. */
  private async connect(): Promise<void> {
    this.disconnect();
    if (this.store.getState().status === 'online') {
      this.setStatus('connecting');
    }
    this.attempt = new AbortController();
    const { signal } = this.attempt;
    let retryAfterMs = 0;
    try {
      await this.catchUp(signal);
      if (!signal.aborted) {
        await this.readSocket(signal);
      }
    } catch (error) {
      this.context.tasks.reportError(error, 'sync.connect');
      retryAfterMs = (error instanceof ApiError && error.retryAfterMs) || 0;
    }
    if (signal.aborted) {
      return;
    }
    if (this.reader?.hasAccessEnded && this.failureCount === 0) {
      // The next response says whether the token was ended or revoked, or the license refused.
      this.failureCount = 1;
      return this.connect();
    }
    this.scheduleReconnect(retryAfterMs);
  }

  private async readSocket(signal: AbortSignal): Promise<void> {
    const reader = new FrameReader(this.context);
    this.reader = reader;
    for (let isFirstRead = true; ; isFirstRead = false) {
      const frames = await reader.readFrames();
      if (frames.length === 0 || signal.aborted) {
        return;
      }
      await this.applyFrames(frames, signal);
      if (isFirstRead && !signal.aborted) {
        this.failureCount = 0;
        this.setStatus('online');
        this.connectListeners.emit();
      }
    }
  }

  /** Applies frames that arrived together in one pass, or catches up if they leave a gap. */
  private async applyFrames(frames: Frame[], signal: AbortSignal): Promise<void> {
    const storedCursor = (await this.applier.getCursor()) ?? '';
    const events: Event[] = [];
    let cursor = storedCursor;
    let hasGap = false;
    for (const frame of frames) {
      if (frame.type === 'positions') {
        this.positionsListeners.emit(frame);
      } else if (frame.fromCursor > cursor) {
        hasGap = true;
      } else if (frame.toCursor > cursor) {
        const items = frame.type === 'events' ? frame.items : [];
        events.push(...items.filter((event) => event.cursor > cursor));
        cursor = frame.toCursor;
      }
    }
    if (hasGap) {
      await this.catchUp(signal);
    } else if (cursor > storedCursor && !signal.aborted) {
      await this.applier.applyEvents(events, cursor);
      this.syncedListeners.emit('live');
    }
  }

  private async catchUp(signal: AbortSignal): Promise<void> {
    try {
      const cursor = await this.applier.getCursor();
      await (cursor === null ? this.loadSnapshot(signal) : this.loadEvents(cursor, signal));
    } catch (error) {
      if (!hasErrorCode(error, 'cursor_expired')) {
        throw error;
      }
      await this.loadSnapshot(signal);
    } finally {
      // Also after a failure: messages from the pages that were stored must still alert.
      this.syncedListeners.emit('catchUp');
    }
  }

  private async loadSnapshot(signal: AbortSignal): Promise<void> {
    await this.applier.applySnapshot(await this.context.api.get('/snapshot', { signal }));
  }

  private async loadEvents(firstCursor: string, signal: AbortSignal): Promise<void> {
    for (let cursor = firstCursor, hasMore = true; hasMore;) {
      const page = await this.context.api.get('/events', { query: { cursor }, signal });
      await this.applier.applyEvents(page.items, page.nextCursor);
      cursor = page.nextCursor;
      hasMore = page.hasMore;
    }
  }

  private setStatus(status: ConnectionState['status']): void {
    if (this.store.getState().status !== status) {
      this.store.setState({ status });
    }
  }
}
