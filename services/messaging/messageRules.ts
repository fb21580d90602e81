import { DAY_MS, MINUTE_MS } from '../time/durations';

import type { ConversationView } from './types';

export const MAX_MESSAGE_LENGTH = 2_000;
const DELAY_THRESHOLD_MS = 2 * MINUTE_MS;
const INCIDENT_LISTING_PERIOD_MS = DAY_MS;

/** Counts Unicode code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Throws a `RangeError` if the server would refuse `body`. */
export function validateMessageBody(body: string, hasMedia: boolean): void {
  const length = countCharacters(body);
  if (length > MAX_MESSAGE_LENGTH) {
    throw new RangeError(`body must have at most ${MAX_MESSAGE_LENGTH} characters; got ${length}`);
  }
  if (body.trim() === '' && !hasMedia) {
    throw new RangeError('body must not be blank unless the message has a mediaId');
  }
}

export function isMessageDelayed(createdAt: string, receivedAt: string): boolean {
  return Date.parse(receivedAt) - Date.parse(createdAt) > DELAY_THRESHOLD_MS;
}

/** A conversation that is not listed stays readable by its id. */
export function isConversationListed(conversation: ConversationView, nowMs: number): boolean {
  const { kind, isMember, lastMessage, lastMessageAt, pendingAckCount, draft } = conversation;
  const hasQueuedMessage = lastMessage?.sequence === null;
  if (hasQueuedMessage || pendingAckCount > 0) {
    return true;
  }
  if (!isMember) {
    return false;
  }
  if (lastMessageAt === null) {
    return kind !== 'direct' || draft !== null;
  }
  return kind !== 'incident' || nowMs - Date.parse(lastMessageAt) < INCIDENT_LISTING_PERIOD_MS;
}
