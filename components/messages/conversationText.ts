import { getShortName } from '@/services/format';
import type { ConversationView, MessageView } from '@/services/messaging/types';

/** One line for a message: its text, or the kind of its attachment. */
export function summarizeMessage({ body, media, mediaId }: MessageView): string {
  const text = body.replace(/\s+/g, ' ').trim();
  if (text !== '' || mediaId === null) return text;
  if (!media) return 'Attachment';
  return media.type === 'video' ? 'Video' : 'Photo';
}

/** What awaits the user's attention comes before their own draft. */
export function getPreviewText({
  draft,
  kind,
  lastMessage,
  unreadCount,
}: ConversationView): string {
  if (draft?.body.trim() && unreadCount === 0) return `Draft: ${draft.body}`;
  if (!lastMessage) return 'No messages yet';
  const summary = summarizeMessage(lastMessage);
  if (lastMessage.isOwn) return `You: ${summary}`;
  if (kind === 'direct') return summary;
  const { senderKind, senderName } = lastMessage;
  return `${senderKind === 'user' ? getShortName(senderName) : senderName}: ${summary}`;
}
