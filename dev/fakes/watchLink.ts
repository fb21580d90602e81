import { createListeners } from '@/platform/listeners';
import type { PairedWatch, WatchEvent, WatchLink, WatchState } from '@/platform/watchLink';

export interface FakeWatchLink extends WatchLink {
  /** What the wrist shows, or null before the first state. */
  state: WatchState | null;
  /** The id of each alert that the watch has vibrated for, in order. */
  readonly vibrationIds: string[];
  setPairedWatch(watch: PairedWatch | null): void;
  queueEvents(events: WatchEvent[]): void;
}

export function createFakeWatchLink(): FakeWatchLink {
  const pairingListeners = createListeners();
  const eventListeners = createListeners();
  let pairedWatch: PairedWatch | null = null;
  let pendingEvents: WatchEvent[] = [];

  const watchLink: FakeWatchLink = {
    state: null,
    vibrationIds: [],
    getPairedWatch: async () => pairedWatch,
    onPairedWatchChange: pairingListeners.add,
    async sendState(state) {
      if (!pairedWatch) return;
      watchLink.state = state;
      if (state.alert && !watchLink.vibrationIds.includes(state.alert.id)) {
        watchLink.vibrationIds.push(state.alert.id);
      }
    },
    getPendingEvents: async () => [...pendingEvents],
    async confirmEvents(eventIds) {
      pendingEvents = pendingEvents.filter((event) => !eventIds.includes(event.eventId));
    },
    onEventsAvailable: eventListeners.add,
    setPairedWatch(watch) {
      pairedWatch = watch;
      pairingListeners.emit();
    },
    queueEvents(events) {
      pendingEvents.push(...events);
      eventListeners.emit();
    },
  };
  return watchLink;
}
