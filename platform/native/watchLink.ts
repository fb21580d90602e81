import { Platform } from 'react-native';

import { getWatchLinkModule } from '@/modules/readback';

import type { CrashReporter } from '../crashReporter';
import type { WatchEvent, WatchLink } from '../watchLink';

import { parseQueuedRecords } from './queuedRecords';
import { createUnsubscribe } from './subscriptions';

export function createWatchLink(crashReporter: CrashReporter): WatchLink {
  const link = getWatchLinkModule();
  return {
    async getPairedWatch() {
      const watch = await link.getPairedWatch();
      if (!watch) return null;
      return { ...watch, platform: Platform.OS === 'ios' ? 'watchA' : 'watchB' };
    },
    onPairedWatchChange: (listener) =>
      createUnsubscribe(link.addListener('onPairedWatchChange', listener)),
    sendState: (state) => link.sendState(JSON.stringify(state)),
    getPendingEvents: async () =>
      parseQueuedRecords<WatchEvent>(await link.getPendingEvents(), crashReporter),
    confirmEvents: (eventIds) => link.confirmEvents(eventIds),
    onEventsAvailable: (listener) =>
      createUnsubscribe(link.addListener('onEventsAvailable', listener)),
  };
}
