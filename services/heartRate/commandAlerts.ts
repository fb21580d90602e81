import type { HrAlert } from '../api/schema';
import type { ServiceContext } from '../context';
import type { DirectoryService } from '../directory/DirectoryService';
import type { WatchService } from '../watch/WatchService';

import { createCommandNotification, getCommandNotificationId } from './alertContent';

/** Notifies a commander's phone of other people's open alerts. Only commanders receive them. */
export function notifyOfTeamAlerts(
  context: ServiceContext,
  directory: DirectoryService,
  watch: WatchService,
): void {
  const { platform, session, sync } = context;

  async function updateNotification(alert: HrAlert): Promise<void> {
    if (alert.userId === session.getUser().id) return;
    if (alert.state === 'acknowledged') {
      await platform.notifier.dismissNotification(getCommandNotificationId(alert.id));
      return;
    }
    const wearer = await directory.getUser(alert.userId);
    await platform.notifier.showNotification(
      createCommandNotification(alert, wearer?.displayName ?? 'A responder'),
    );
    await watch.raiseAlert('checkPhone');
  }

  sync.onEvents(['hr_alert.raised', 'hr_alert.acknowledged'], async (transaction, events) => {
    for (const { data } of events) transaction.afterCommit(() => updateNotification(data));
  });
}
