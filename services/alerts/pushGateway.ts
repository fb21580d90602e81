import type { Unsubscribe } from '@/platform/subscription';

import type { Message } from '../api/schema';

export type PushedMessage = Pick<
  Message,
  'id' | 'conversationId' | 'senderName' | 'body' | 'mediaId'
> & {
  /** True when this user has yet to acknowledge it. */
  isAwaitingAck: boolean;
};

/** Messages that arrived together, oldest first. They make one alert. */
export interface PushEvent {
  messages: PushedMessage[];
}

/** The source of every message alert, on the phone and on the watch. */
export interface PushGateway {
  /** Called with the session's token each time the session becomes active. */
  register(token: string): void;
  onMessage(handler: (event: PushEvent) => void): Unsubscribe;
}
