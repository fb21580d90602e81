import type { Conversation, EventPage, Message, Snapshot } from '@/services/api/schema';

import type { ApiUser } from '../server/apiUser';

import { repeatTask } from './repeatTask';

const REPLIES = ['Copy', 'Copy, on my way', 'Understood', 'Copy, standing by'];

interface ReplyOptions {
  /** Also how long this teammate takes to react. */
  pollIntervalMs: number;
  /** Everyone answers a direct message; only one teammate should answer in a channel. */
  repliesInChannels: boolean;
  /** The simulated users, who do not answer each other. */
  simulatedUserIds: ReadonlySet<string>;
}

/** Makes `teammate` read, acknowledge and answer what arrives from now on. */
export async function startReplying(teammate: ApiUser, options: ReplyOptions): Promise<void> {
  let { cursor } = await teammate.call<Snapshot>('GET', '/snapshot');

  async function handleMessage({
    id,
    conversationId,
    sequence,
    ...message
  }: Message): Promise<void> {
    const receipts = [{ conversationId, deliveredSequence: sequence, readSequence: sequence }];
    await teammate.call('POST', '/receipts', { receipts });
    if (message.recipientIds?.includes(teammate.user.id)) {
      await teammate.acknowledgeMessage(id, sequence % 2 === 0 ? 'watch' : 'phone');
      return;
    }
    if (message.senderKind !== 'user' || options.simulatedUserIds.has(message.senderId)) return;

    const { items } = await teammate.call<{ items: Conversation[] }>('GET', '/conversations');
    const isDirect = items.find((item) => item.id === conversationId)?.kind === 'direct';
    if (isDirect || options.repliesInChannels) {
      await teammate.sendMessage(conversationId, REPLIES[sequence % REPLIES.length] ?? 'Copy');
    }
  }

  repeatTask(`replies of ${teammate.user.displayName}`, options.pollIntervalMs, async () => {
    const page = await teammate.call<EventPage>('GET', `/events?cursor=${cursor}`);
    cursor = page.nextCursor;
    for (const event of page.items) {
      if (event.type === 'message.created') await handleMessage(event.data);
    }
  });
}

/** Writes the shift's first messages, unless an earlier run has. */
export async function seedMessages(
  crew: Record<'cho' | 'okafor' | 'novak', ApiUser>,
): Promise<void> {
  const engine = await crew.cho.getConversation('Engine 7');
  if (engine.lastSequence > 0) return;

  const shift = await crew.cho.getConversation('B Shift');
  await crew.novak.sendMessage(
    shift.id,
    'Hydrant at Elm and 4th is out of service until Thursday.',
  );
  await crew.okafor.sendMessage(engine.id, 'Staging at north gate');
  const order = await crew.cho.sendMessage(engine.id, 'All crews, switch to channel 4.', {
    ackRequired: true,
  });
  await crew.okafor.acknowledgeMessage(order.id, 'watch');
  await crew.novak.acknowledgeMessage(order.id);
}
