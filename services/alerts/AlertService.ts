import type { NotificationAck } from '@/platform/notifications';

import type { ServiceContext } from '../context';
import { NativeInbox } from '../device/NativeInbox';
import type { MessagingService } from '../messaging/MessagingService';
import { CONVERSATIONS_TOPIC } from '../messaging/topics';
import { SerialTask } from '../support/SerialTask';
import { Timer } from '../time/Timer';
import type { WatchService } from '../watch/WatchService';

import { AckReminders } from './AckReminders';
import {
  createMessageNotification,
  createSummaryNotification,
  getAckNotificationId,
  getConversationNotificationId,
  SUMMARY_NOTIFICATION_ID,
  TEST_NOTIFICATION,
} from './notificationContent';
import type { PushedMessage, PushGateway } from './pushGateway';

/** More messages than this at once make one summary, not a notification each. */
const MAX_SEPARATE_NOTIFICATION_COUNT = 3;

/** Alerts the phone and the watch for new messages, and again until they are acknowledged. */
export class AlertService {
  private readonly reminders: AckReminders;
  private readonly updateTask = new SerialTask(() => this.updateNotifications());
  private readonly reminderTimer: Timer;
  /** The conversations that have an ordinary or summary notification in the tray. */
  private readonly notifiedConversationIds = new Set<string>();

  constructor(
    private readonly context: ServiceContext,
    private readonly messaging: MessagingService,
    private readonly watch: WatchService,
    pushGateway: PushGateway,
  ) {
    const { api, database, platform, session, sync, tasks } = context;
    const update = (): Promise<void> => tasks.run('alerts.update', () => this.updateTask.run());
    this.reminders = new AckReminders(context, messaging);
    this.reminderTimer = new Timer(platform.clock, () => void update());

    const unsubscribe = pushGateway.onMessage(({ messages }) => {
      void tasks.run('alerts.raise', () => this.raiseAlert(messages));
    });
    database.onChange((topics) => (topics.has(CONVERSATIONS_TOPIC) ? update() : undefined));
    // A timer can be late after the phone has slept, so other activity checks the deadlines too.
    sync.onConnect(update);
    session.onRetryOpportunity(update);
    session.addLifecycle({
      activate: () => {
        pushGateway.register(api.getToken());
        return update();
      },
      pause: () => this.reminderTimer.cancel(),
      erase: () => this.notifiedConversationIds.clear(),
      dispose: () => {
        unsubscribe();
        this.reminderTimer.cancel();
      },
    });
    this.receiveNotificationAcks();
  }

  async raiseTestAlert(): Promise<void> {
    await this.context.platform.notifier.showNotification(TEST_NOTIFICATION);
    await this.watch.raiseAlert('checkPhone');
  }

  private receiveNotificationAcks(): void {
    const { notifier } = this.context.platform;
    new NativeInbox<NotificationAck>(this.context, {
      name: 'notificationAcks',
      getPendingItems: () => notifier.getPendingAcks(),
      confirmItems: (acks) => notifier.confirmAcks(acks.map(({ actionId }) => actionId)),
      onItemsAvailable: (listener) => notifier.onAcksAvailable(listener),
      storeItems: async (acks) => {
        for (const { messageId, source, timestampMs } of acks) {
          await this.messaging.acknowledgeMessage(messageId, source, timestampMs);
        }
      },
    });
  }

  /** The wrist always feels an ack-required message, even when its conversation is on screen. */
  private async raiseAlert(messages: PushedMessage[]): Promise<void> {
    if (!this.context.session.isActive()) return;
    const unseenMessages = messages.filter(
      ({ conversationId }) => !this.messaging.isConversationOnScreen(conversationId),
    );
    const isUrgent = messages.some(({ isAwaitingAck }) => isAwaitingAck);
    if (isUrgent || unseenMessages.length > 0) {
      void this.watch.raiseAlert(isUrgent ? 'ackRequired' : 'message');
    }
    await this.showNotifications(unseenMessages);
  }

  private async showNotifications(messages: PushedMessage[]): Promise<void> {
    const { notifier } = this.context.platform;
    for (const { conversationId } of messages) this.notifiedConversationIds.add(conversationId);
    if (messages.length > MAX_SEPARATE_NOTIFICATION_COUNT) {
      await notifier.showNotification(createSummaryNotification(messages));
      return;
    }
    for (const message of messages) {
      const conversation = await this.messaging.getConversation(message.conversationId);
      await notifier.showNotification(
        createMessageNotification(message, conversation?.title ?? null),
      );
    }
  }

  private async updateNotifications(): Promise<void> {
    const { clock, platform, session } = this.context;
    if (!session.isActive()) return;
    const update = await this.reminders.updateReminders();
    if (update.nextDueAtMs === null) {
      this.reminderTimer.cancel();
    } else {
      this.reminderTimer.start(update.nextDueAtMs - clock.getTimeMs());
    }
    for (const messageId of update.resolvedMessageIds) {
      await platform.notifier.dismissNotification(getAckNotificationId(messageId));
    }
    await this.dismissReadNotifications();
    await this.raiseAlert(update.dueMessages);
  }

  private async dismissReadNotifications(): Promise<void> {
    const { notifier } = this.context.platform;
    for (const conversationId of [...this.notifiedConversationIds]) {
      const conversation = await this.messaging.getConversation(conversationId);
      if (conversation && conversation.unreadCount + conversation.pendingAckCount > 0) continue;

      this.notifiedConversationIds.delete(conversationId);
      await notifier.dismissNotification(getConversationNotificationId(conversationId));
      if (this.notifiedConversationIds.size === 0) {
        await notifier.dismissNotification(SUMMARY_NOTIFICATION_ID);
      }
    }
  }
}
