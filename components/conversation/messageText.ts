import { formatTime, formatTimestamp } from '@/services/format';
import type { MessageView } from '@/services/messaging/types';
import type { FailureCode } from '@/services/queue/types';

const MAX_LISTED_NAME_COUNT = 2;

export function describeMessageTime({ createdAt, receivedAt, isDelayed }: MessageView): string {
  if (!isDelayed || receivedAt === null) return formatTime(createdAt);
  return `Written ${formatTimestamp(createdAt, Date.parse(receivedAt))}, delayed`;
}

export function describeAckCount({ acks, recipientIds }: MessageView): string {
  return `${acks.length} of ${recipientIds.length} acknowledged`;
}

/** "Okafor, Novak +3 acknowledged". */
export function describeAckNames(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const otherCount = names.length - MAX_LISTED_NAME_COUNT;
  return `${listedNames}${otherCount > 0 ? ` +${otherCount}` : ''} acknowledged`;
}

export function describeFailure(failureCode: FailureCode | null): string {
  switch (failureCode) {
    case 'forbidden':
    case 'not_found':
      return 'You are no longer in this conversation.';
    case 'invalid_request':
    case 'payload_too_large':
      return 'The server could not accept its content.';
    case 'internal':
      return 'The server had a problem with it.';
    default:
      return 'The server refused it.';
  }
}
