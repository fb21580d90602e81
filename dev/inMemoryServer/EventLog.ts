import type { DeviceClock } from '@/platform/clock';
import type { Socket, SocketHandlers } from '@/platform/network';
import type { Event, EventPage, Frame } from '@/services/api/schema';

import { assertValidFrame } from './contract';

const HEARTBEAT_INTERVAL_MS = 15_000;
const ABNORMAL_CLOSE_CODE = 1006;

/** An event without its cursor. */
export type NewEvent<Variant = Event> = Variant extends Event ? Omit<Variant, 'cursor'> : never;

interface Connection {
  userId: string;
  token: string;
  handlers: SocketHandlers;
  cursor: string;
  cancelHeartbeat?: () => void;
}

/** The event log and the WebSockets that follow it. */
export class EventLog {
  pageSize = 500;
  /** Returning false drops the frame, as a broken connection does. */
  shouldDeliverFrame: (frame: Frame, userId: string) => boolean = () => true;
  private readonly connections = new Set<Connection>();
  private entries: { event: Event; userIds: readonly string[] | undefined }[] = [];
  private epoch = 1;

  constructor(private readonly clock: DeviceClock) {}

  getCursor(position = this.entries.length): string {
    return `${String(this.epoch).padStart(4, '0')}.${String(position).padStart(12, '0')}`;
  }

  /** Without `userIds` the event goes to everyone. */
  appendEvent(newEvent: NewEvent, userIds?: readonly string[]): void {
    const cursor = this.getCursor(this.entries.length + 1);
    const event = { ...newEvent, cursor } as Event;
    this.entries.push({ event, userIds });
    for (const connection of this.connections) {
      if (userIds?.includes(connection.userId) ?? true) {
        const fromCursor = connection.cursor;
        connection.cursor = cursor;
        this.sendFrame(connection, {
          type: 'events',
          fromCursor,
          toCursor: cursor,
          items: [event],
        });
      }
    }
  }

  /** Null when `cursor` belongs to another epoch. */
  listEvents(userId: string, cursor: string): EventPage | null {
    if (cursor < this.getCursor(0) || cursor > this.getCursor()) return null;
    const events = this.entries
      .filter(({ event, userIds }) => event.cursor > cursor && (userIds?.includes(userId) ?? true))
      .map(({ event }) => event);
    const items = events.slice(0, this.pageSize);
    const hasMore = events.length > items.length;
    return { items, hasMore, nextCursor: (hasMore && items.at(-1)?.cursor) || this.getCursor() };
  }

  rotateEpoch(): void {
    this.epoch += 1;
    this.entries = [];
    this.closeSockets(ABNORMAL_CLOSE_CODE);
  }

  broadcastFrame(frame: Frame): void {
    this.connections.forEach((connection) => this.sendFrame(connection, frame));
  }

  /** A null `userId` refuses the handshake. */
  openSocket(userId: string | null, token: string, handlers: SocketHandlers): Socket {
    const connection = { userId: userId ?? '', token, handlers, cursor: this.getCursor() };
    this.connections.add(connection);
    if (userId === null) {
      queueMicrotask(() => this.closeSocket(connection, ABNORMAL_CLOSE_CODE));
    } else {
      this.sendHeartbeat(connection);
    }
    return { close: () => void this.removeConnection(connection) };
  }

  closeSockets(code: number, isAffected = (_token: string): boolean => true): void {
    for (const connection of [...this.connections]) {
      if (isAffected(connection.token)) this.closeSocket(connection, code);
    }
  }

  private closeSocket(connection: Connection, code: number): void {
    if (this.removeConnection(connection)) connection.handlers.onClose(code);
  }

  private removeConnection(connection: Connection): boolean {
    connection.cancelHeartbeat?.();
    return this.connections.delete(connection);
  }

  private sendHeartbeat(connection: Connection): void {
    const fromCursor = connection.cursor;
    const serverTime = new Date(this.clock.getTimeMs()).toISOString();
    connection.cursor = this.getCursor();
    connection.cancelHeartbeat = this.clock.setTimer(
      () => this.sendHeartbeat(connection),
      HEARTBEAT_INTERVAL_MS,
    );
    this.sendFrame(connection, {
      type: 'heartbeat',
      fromCursor,
      toCursor: connection.cursor,
      serverTime,
    });
  }

  private sendFrame(connection: Connection, frame: Frame): void {
    assertValidFrame(frame);
    if (!this.shouldDeliverFrame(frame, connection.userId)) return;
    const text = JSON.stringify(frame);
    queueMicrotask(() => this.connections.has(connection) && connection.handlers.onMessage(text));
  }
}
