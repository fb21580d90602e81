import type { User } from '@/services/api/schema';
import { countCalendarDays, formatRole, getShortName, joinDetails } from '@/services/format';
import type { MessageView } from '@/services/messaging/types';

/** Everything that one row shows, so that a row renders again only when this changes. */
export interface MessageRow {
  id: string;
  message: MessageView;
  /** Set on the first message of each day. */
  dayTimestamp: string | null;
  senderLabel: string;
  /** The short names of those who have acknowledged, without the user's own. */
  ackNames: string[];
}

function describeSender(message: MessageView, sender: User | undefined): string {
  const position = sender?.role === 'commander' ? formatRole(sender.role) : sender?.unit;
  return joinDetails(message.senderName, position);
}

/** `messages` is oldest first. */
export function createMessageRows(
  messages: readonly MessageView[],
  usersById: ReadonlyMap<string, User>,
): MessageRow[] {
  return messages.map((message, index) => {
    const previous = messages[index - 1];
    const isNewDay =
      !previous || countCalendarDays(getListTime(previous), getListTime(message)) > 0;
    return {
      id: message.id,
      message,
      dayTimestamp: isNewDay ? getListTime(message) : null,
      senderLabel: describeSender(message, usersById.get(message.senderId)),
      ackNames: message.acks
        .filter(({ userId }) => userId !== message.ownAck?.userId)
        .map(({ userId }) => getShortName(usersById.get(userId)?.displayName ?? 'Teammate')),
    };
  });
}

/** The list is in the server's order, so its days follow the server's time. */
function getListTime(message: MessageView): string {
  return message.receivedAt ?? message.createdAt;
}
