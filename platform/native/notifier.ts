import { getAlertsModule } from '@/modules/readback';

import type { CrashReporter } from '../crashReporter';
import type { NotificationAck, Notifier } from '../notifications';

import { parseQueuedRecords } from './queuedRecords';
import { createUnsubscribe } from './subscriptions';

export function createNotifier(crashReporter: CrashReporter): Notifier {
  const alerts = getAlertsModule();
  return {
    getPermission: () => alerts.getPermission(),
    requestPermission: () => alerts.requestPermission(),
    showNotification: (notification) => alerts.showNotification(notification),
    dismissNotification: (id) => alerts.dismissNotification(id),
    dismissAllNotifications: () => alerts.dismissAllNotifications(),
    onConversationOpen(listener) {
      const publishOpenedConversation = (): void => {
        alerts
          .takeOpenedConversationId()
          .then((conversationId) => conversationId && listener(conversationId))
          .catch((error: unknown) => crashReporter.reportError(error, 'notifier.openConversation'));
      };
      const subscription = alerts.addListener('onConversationOpen', publishOpenedConversation);
      publishOpenedConversation();
      return createUnsubscribe(subscription);
    },
    getPendingAcks: async () =>
      parseQueuedRecords<NotificationAck>(await alerts.getPendingAcks(), crashReporter),
    confirmAcks: (actionIds) => alerts.confirmAcks(actionIds),
    onAcksAvailable: (listener) =>
      createUnsubscribe(alerts.addListener('onAcksAvailable', listener)),
  };
}
