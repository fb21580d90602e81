import type { CoreContext } from '../context';

import type { PauseReason, SessionLifecycle } from './types';

export const SESSION_NOTIFICATION_ID = 'session';
/** Stored, so that a launch can tell whether it is the one that interrupts a working session. */
const WAS_ACTIVE_KEY = 'session.wasActive';

const NOTIFICATION_TEXTS = {
  unauthorized: {
    title: 'Sign in to Readback again',
    body: 'Location tracking and messages have stopped. Anything unsent is saved on this phone.',
  },
  license: {
    title: 'Your agency’s license is not active',
    body: 'Location tracking and messages have stopped. Contact your administrator.',
  },
  revoked: {
    title: 'You were signed out by your administrator',
    body: 'Location tracking and messages have stopped, and Readback’s data on this phone was erased.',
  },
};

/** Calls the features' hooks when the session changes, and tells the user when it stops working. */
export class LifecycleRunner {
  readonly lifecycles: SessionLifecycle[] = [];
  private phase: 'initial' | 'active' | PauseReason = 'initial';

  constructor(private readonly context: CoreContext) {}

  async activate(): Promise<void> {
    if (this.phase === 'active') {
      return;
    }
    const { database, platform, tasks } = this.context;
    this.phase = 'active';
    await this.runHooks('activate', (lifecycle) => lifecycle.activate?.());
    await tasks.run('session.recordActivation', async () => {
      await database.runTransaction((transaction) => transaction.setValue(WAS_ACTIVE_KEY, true));
      await platform.notifier.dismissNotification(SESSION_NOTIFICATION_ID);
    });
  }

  async pause(reason: 'unauthorized' | 'license'): Promise<void> {
    if (this.phase === reason) {
      return;
    }
    const { database, tasks } = this.context;
    this.phase = reason;
    await this.runHooks('pause', (lifecycle) => lifecycle.pause?.(reason));
    await tasks.run('session.recordPause', async () => {
      if (await database.getValue<boolean>(WAS_ACTIVE_KEY)) {
        await this.showNotification(reason);
        await database.runTransaction((transaction) => transaction.setValue(WAS_ACTIVE_KEY, false));
      }
    });
  }

  async erase({ isRevoked }: { isRevoked: boolean }): Promise<void> {
    const { platform, tasks } = this.context;
    this.phase = 'signOut';
    await this.runHooks('pause', (lifecycle) => lifecycle.pause?.('signOut'));
    await this.runHooks('erase', (lifecycle) => lifecycle.erase?.());
    await tasks.run('session.dismissNotifications', () =>
      platform.notifier.dismissAllNotifications(),
    );
    if (isRevoked) {
      await tasks.run('session.notifyRevocation', () => this.showNotification('revoked'));
    }
  }

  dispose(): Promise<void> {
    return this.runHooks('dispose', (lifecycle) => lifecycle.dispose?.());
  }

  private showNotification(reason: keyof typeof NOTIFICATION_TEXTS): Promise<void> {
    return this.context.platform.notifier.showNotification({
      id: SESSION_NOTIFICATION_ID,
      channel: 'status',
      ...NOTIFICATION_TEXTS[reason],
    });
  }

  /** A hook that fails is reported, and the remaining features still get their turn. */
  private async runHooks(
    name: keyof SessionLifecycle,
    callHook: (lifecycle: SessionLifecycle) => unknown,
  ): Promise<void> {
    for (const lifecycle of this.lifecycles) {
      await this.context.tasks.run(`session.${name}`, () => callHook(lifecycle));
    }
  }
}
