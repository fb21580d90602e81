import type { Unsubscribe } from '@/platform/subscription';

import type { ServiceContext } from '../context';
import type { MessagingService } from '../messaging/MessagingService';
import { Listeners } from '../support/Listeners';

import type { PushEvent, PushGateway } from './pushGateway';

/** Reports what the server's WebSocket, or the catch-up that follows a gap, has delivered. */
export class SocketPushGateway implements PushGateway {
  private readonly handlers: Listeners<PushEvent>;
  private unsubscribe: Unsubscribe | null = null;

  constructor(
    context: ServiceContext,
    private readonly messaging: MessagingService,
  ) {
    this.handlers = new Listeners(context.tasks, 'pushGateway.notifyMessage');
  }

  /** The socket has already authenticated with the session's token, so it needs no other. */
  register(): void {
    this.unsubscribe ??= this.messaging.onMessagesReceived(async (received) => {
      const awaitingMessages = await this.messaging.listMessagesAwaitingAck();
      const awaitingIds = new Set(awaitingMessages.map(({ id }) => id));
      const messages = received.messages
        .filter(({ isSilent }) => !isSilent)
        .map((message) => ({ ...message, isAwaitingAck: awaitingIds.has(message.id) }));
      if (messages.length > 0) this.handlers.emit({ messages });
    });
  }

  onMessage(handler: (event: PushEvent) => void): Unsubscribe {
    return this.handlers.add(handler);
  }
}
