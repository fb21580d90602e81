import type { Services } from '@/services/createServices';

import { createMessageRows, type MessageRow } from './messageRows';
import { reuseUnchangedItems } from './reuseUnchangedItems';

const PAGE_SIZE = 50;

export interface MessageHistory {
  /** Oldest first. */
  rows: MessageRow[];
  hasOlderMessages: boolean;
}

/** The loaded part of a conversation. New messages add to it and never push older ones out. */
export class MessageWindow {
  private oldestRequestedSequence = Infinity;
  private nextBeforeSequence: number | null = null;
  private rows: MessageRow[] = [];

  constructor(
    private readonly services: Pick<Services, 'directory' | 'messaging'>,
    private readonly conversationId: string,
  ) {}

  async readHistory(): Promise<MessageHistory> {
    const { directory, messaging } = this.services;
    let page = await messaging.getMessagePage(this.conversationId, { limit: PAGE_SIZE });
    const messages = [...page.messages];
    while (!page.hasGap && page.nextBeforeSequence !== null) {
      const beforeSequence = page.nextBeforeSequence;
      const limit = beforeSequence - this.oldestRequestedSequence;
      if (limit <= 0) break;
      page = await messaging.getMessagePage(this.conversationId, { beforeSequence, limit });
      messages.push(...page.messages);
    }
    this.nextBeforeSequence = page.nextBeforeSequence;
    this.requestSequence(page.nextBeforeSequence ?? 1);

    const userIds = messages.flatMap(({ senderId, acks }) => [
      senderId,
      ...acks.map((ack) => ack.userId),
    ]);
    const usersById = await directory.getUsersById([...new Set(userIds)]);
    this.rows = reuseUnchangedItems(this.rows, createMessageRows(messages.reverse(), usersById));
    return { rows: this.rows, hasOlderMessages: page.nextBeforeSequence !== null };
  }

  /** Makes the next `readHistory` go one page further back, and downloads that page if needed. */
  async extendWindow(): Promise<void> {
    const { messaging } = this.services;
    const beforeSequence = this.nextBeforeSequence;
    if (beforeSequence === null) return;
    const page = await messaging.getMessagePage(this.conversationId, { beforeSequence, limit: 1 });
    if (page.messages.length === 0)
      await messaging.loadHistory(this.conversationId, beforeSequence);
    this.requestSequence(beforeSequence - PAGE_SIZE);
  }

  private requestSequence(sequence: number): void {
    this.oldestRequestedSequence = Math.min(this.oldestRequestedSequence, sequence);
  }
}
