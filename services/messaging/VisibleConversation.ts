import type { Unsubscribe } from '@/platform/subscription';

import type { ServiceContext } from '../context';
import type { Transaction } from '../database/Transaction';

import { markConversationRead } from './receiptStore';

/** Tracks the conversation that is on screen, and keeps it marked as read. */
export class VisibleConversation {
  /** One entry per screen, because a new screen can open before the previous one has closed. */
  private screens: { conversationId: string }[] = [];

  constructor(private readonly context: ServiceContext) {
    const unsubscribe = context.platform.appState.onForegroundChange(() => this.markReadNow());
    context.session.addLifecycle({
      erase: () => {
        this.screens = [];
      },
      dispose: unsubscribe,
    });
  }

  /** Null while the app is in the background or is not active. */
  getId(): string | null {
    const { platform, session } = this.context;
    const isVisible = platform.appState.isForeground() && session.isActive();
    return isVisible ? (this.screens.at(-1)?.conversationId ?? null) : null;
  }

  show(conversationId: string): Unsubscribe {
    const screen = { conversationId };
    this.screens.push(screen);
    this.markReadNow();
    return () => {
      this.screens = this.screens.filter((openScreen) => openScreen !== screen);
    };
  }

  async markRead(transaction: Transaction, conversationId = this.getId()): Promise<void> {
    if (conversationId !== null) {
      await markConversationRead(transaction, conversationId);
    }
  }

  private markReadNow(): void {
    const { database, tasks } = this.context;
    const conversationId = this.getId();
    if (conversationId !== null) {
      void tasks.run('messaging.markRead', () =>
        database.runTransaction((transaction) => this.markRead(transaction, conversationId)),
      );
    }
  }
}
