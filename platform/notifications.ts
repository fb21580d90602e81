import type { Unsubscribe } from './subscription';

export type NotificationPermission = 'undetermined' | 'denied' | 'granted';

/** `urgent` is for ack-required messages and heart rate; `status` is for the session and tracking. */
export type NotificationChannel = 'urgent' | 'message' | 'status';

export interface LocalNotification {
  /** Showing an id again replaces the earlier notification and alerts again. */
  id: string;
  channel: NotificationChannel;
  title: string;
  /** Hidden on the lock screen. */
  body: string;
  /** The conversation that a tap opens. */
  conversationId?: string;
  /** Adds the Acknowledge action for this message. */
  ackMessageId?: string;
}

/** An Acknowledge action that the user took on a notification. */
export interface NotificationAck {
  actionId: string;
  messageId: string;
  source: 'phone' | 'watch';
  /** Unix milliseconds on the phone's clock. */
  timestampMs: number;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotification(id: string): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /** Also reports the tap that launched the app, once, to the first listener. */
  onConversationOpen(listener: (conversationId: string) => void): Unsubscribe;
  /** Actions stay in a native queue, across restarts, until `confirmAcks` removes them. */
  getPendingAcks(): Promise<NotificationAck[]>;
  confirmAcks(actionIds: string[]): Promise<void>;
  onAcksAvailable(listener: () => void): Unsubscribe;
}
