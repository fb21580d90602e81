import { createListeners } from '@/platform/listeners';
import type {
  LocalNotification,
  NotificationAck,
  NotificationPermission,
  Notifier,
} from '@/platform/notifications';

export interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  /** What the user answers when asked. */
  permissionAnswer: NotificationPermission;
  /** Every notification raised, repeats included. */
  readonly history: LocalNotification[];
  /** The notifications in the tray, by id. */
  readonly visible: Map<string, LocalNotification>;
  openConversation(conversationId: string): void;
  queueAck(ack: NotificationAck): void;
}

export function createFakeNotifier(): FakeNotifier {
  const openListeners = createListeners<string>();
  const ackListeners = createListeners();
  let pendingAcks: NotificationAck[] = [];

  const notifier: FakeNotifier = {
    permission: 'undetermined',
    permissionAnswer: 'granted',
    history: [],
    visible: new Map(),
    getPermission: async () => notifier.permission,
    async requestPermission() {
      notifier.permission = notifier.permissionAnswer;
      return notifier.permission;
    },
    async showNotification(notification) {
      notifier.history.push(notification);
      notifier.visible.set(notification.id, notification);
    },
    dismissNotification: async (id) => void notifier.visible.delete(id),
    dismissAllNotifications: async () => notifier.visible.clear(),
    onConversationOpen: openListeners.add,
    getPendingAcks: async () => [...pendingAcks],
    async confirmAcks(actionIds) {
      pendingAcks = pendingAcks.filter((ack) => !actionIds.includes(ack.actionId));
    },
    onAcksAvailable: ackListeners.add,
    openConversation: openListeners.emit,
    queueAck(ack) {
      pendingAcks.push(ack);
      ackListeners.emit();
    },
  };
  return notifier;
}
