import type {
  Acknowledgement,
  ConversationKind,
  MediaItem,
  Message,
  SenderKind,
  User,
} from '../api/schema';
import type { FailureCode } from '../queue/types';

export type MessageDeliveryState = 'pending' | 'sent' | 'delivered' | 'failed';

/** A stored or queued message, as this phone's user sees it. */
export interface MessageView {
  id: string;
  conversationId: string;
  /** Null until the server has stored the message. */
  sequence: number | null;
  senderId: string;
  senderKind: SenderKind;
  senderName: string;
  isOwn: boolean;
  body: string;
  mediaId: string | null;
  /** Null without media, and while the message is queued. */
  media: MediaItem | null;
  createdAt: string;
  /** Null until the server has stored the message. */
  receivedAt: string | null;
  /** True when the server stored it more than 2 minutes after it was written. */
  isDelayed: boolean;
  deliveryState: MessageDeliveryState;
  /** Why `deliveryState` is `failed`. */
  failureCode: FailureCode | null;
  isSilent: boolean;
  ackRequired: boolean;
  /** Who must acknowledge. Empty while the message is queued. */
  recipientIds: string[];
  /** Oldest first. Includes the user's own while it is still queued. */
  acks: Acknowledgement[];
  ownAck: OwnAck | null;
  /** True when the user is a recipient and has yet to acknowledge. */
  isAwaitingAck: boolean;
  /** Set when the incident ended, after which nobody needs to acknowledge. */
  ackClosedAt: string | null;
}

export interface OwnAck extends Acknowledgement {
  deliveryState: 'pending' | 'sent' | 'failed';
}

export interface MessagePage {
  /** Newest first. The first page starts with the queued messages. */
  messages: MessageView[];
  /** Pass it as `beforeSequence` to read on. Null at the start of the conversation. */
  nextBeforeSequence: number | null;
  /** True when the next older message is not on the phone: `loadHistory` fetches it. */
  hasGap: boolean;
}

export interface ConversationView {
  id: string;
  kind: ConversationKind;
  title: string;
  teamId: string | null;
  incidentId: string | null;
  memberIds: string[];
  /** The other member of a direct conversation. */
  otherUser: User | null;
  /** False once the user has left. It then remains only while it has queued messages. */
  isMember: boolean;
  lastMessage: MessageView | null;
  lastMessageAt: string | null;
  readSequence: number;
  unreadCount: number;
  pendingAckCount: number;
  failedMessageCount: number;
  draft: Draft | null;
}

export interface Draft {
  body: string;
  ackRequired: boolean;
}

export interface NewMessage extends Draft {
  conversationId: string;
}

export interface RecipientAckDetail {
  userId: string;
  /** Null when the directory does not have the user. */
  user: User | null;
  state: 'notDelivered' | 'delivered' | 'read' | 'acknowledged';
  ack: Acknowledgement | null;
}

export interface AckDetails {
  message: MessageView;
  /** Those who have not acknowledged come first. */
  recipients: RecipientAckDetail[];
}

export interface ReceivedMessages {
  /** Oldest first. Only other senders' messages that are unread or await acknowledgement. */
  messages: Message[];
  /** True when the messages are everything that one catch-up or snapshot brought. */
  isCatchUp: boolean;
}
