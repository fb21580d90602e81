import type { ConversationView } from '../messaging/types';

/**
 * Returns the conversation `chosenId` while the user is a member of it. Without a choice, returns
 * the first channel of `conversations`: a direct conversation is never a default.
 */
export function selectShareTarget(
  conversations: readonly ConversationView[],
  chosenId: string | undefined,
): ConversationView | undefined {
  return conversations.find(
    ({ id, kind, isMember }) =>
      isMember && (chosenId === undefined ? kind !== 'direct' : id === chosenId),
  );
}
