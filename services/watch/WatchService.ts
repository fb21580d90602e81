import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type {
  PairedWatch,
  WatchAlert,
  WatchEvent,
  WatchMessage,
  WatchState,
} from '@/platform/watchLink';

import { getAlertText } from '../alerts/notificationContent';
import type { ServiceContext } from '../context';
import { NativeInbox } from '../device/NativeInbox';
import type { Sample } from '../heartRate/detector';
import type { MessagingService } from '../messaging/MessagingService';
import { CONVERSATIONS_TOPIC } from '../messaging/topics';
import type { MessageView } from '../messaging/types';
import { SerialTask } from '../support/SerialTask';

import { WatchDeviceReporter } from './WatchDeviceReporter';

const SIGNED_OUT_STATE: WatchState = {
  isSignedIn: false,
  message: null,
  pendingAckCount: 0,
  isHeartRateEnabled: false,
  alert: null,
};

export interface WatchStatus {
  pairedWatch: PairedWatch | null;
  /** When the watch was last in range, since the app started. */
  lastSeenAtMs: number | null;
}

export interface HeartRateConsumer {
  isMonitoringEnabled(): Promise<boolean>;
  /** Gets samples oldest first, on the server's clock, and must commit them. */
  storeSamples(samples: Sample[]): Promise<void>;
}

/** Keeps the wrist's display current, and stores what the wearer and the sensor send back. */
export class WatchService {
  readonly store = createStore<WatchStatus>(() => ({ pairedWatch: null, lastSeenAtMs: null }));
  private readonly inbox: NativeInbox<WatchEvent>;
  private readonly reporter: WatchDeviceReporter;
  private readonly pairingTask = new SerialTask(() => this.refreshPairing());
  private readonly sendTask = new SerialTask(() => this.sendCurrentState());
  private heartRateConsumer: HeartRateConsumer | null = null;
  private isHeartRateEnabled = false;
  private alert: WatchAlert | null = null;
  private sentStateJson: string | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly messaging: MessagingService,
  ) {
    const { database, platform, session, tasks } = context;
    const { watchLink } = platform;
    const refreshPairing = (): Promise<void> =>
      tasks.run('watch.refreshPairing', () => this.pairingTask.run());
    this.reporter = new WatchDeviceReporter(context);

    const unsubscribe = watchLink.onPairedWatchChange(() => void refreshPairing());
    session.onRetryOpportunity(refreshPairing);
    database.onChange((topics) => (topics.has(CONVERSATIONS_TOPIC) ? this.sendState() : undefined));
    session.addLifecycle({
      // Not awaited: the system can take seconds to answer, and nothing else depends on it.
      activate: () => void refreshPairing(),
      pause: () => {
        this.alert = null;
        this.isHeartRateEnabled = false;
        void this.sendState();
      },
      dispose: unsubscribe,
    });
    this.inbox = new NativeInbox<WatchEvent>(context, {
      name: 'watchEvents',
      getPendingItems: () => watchLink.getPendingEvents(),
      confirmItems: (events) => watchLink.confirmEvents(events.map(({ eventId }) => eventId)),
      onItemsAvailable: (listener) => watchLink.onEventsAvailable(listener),
      storeItems: (events) => this.storeEvents(events),
    });
  }

  /** Vibrates the wrist, unless the session has ended meanwhile. Never rejects. */
  raiseAlert(kind: WatchAlert['kind']): Promise<void> {
    if (!this.context.session.isActive()) return Promise.resolve();
    const { clock, random } = this.context.platform;
    this.alert = { id: random.createUuid(), kind, raisedAtMs: clock.getTimeMs() };
    return this.sendState();
  }

  clearHeartRateAlert(): Promise<void> {
    if (this.alert?.kind.startsWith('hr')) this.alert = null;
    return this.sendState();
  }

  setHeartRateEnabled(isEnabled: boolean): Promise<void> {
    this.isHeartRateEnabled = isEnabled;
    return this.sendState();
  }

  setHeartRateConsumer(consumer: HeartRateConsumer): void {
    this.heartRateConsumer = consumer;
  }

  /** Stores whatever the watch has sent and the app has not read yet. Never rejects. */
  processEvents(): Promise<void> {
    return this.inbox.processItems();
  }

  private async refreshPairing(): Promise<void> {
    const { clock, platform, session } = this.context;
    const pairedWatch =
      (await platform.watchLink.getPairedWatch()) ?? (await this.getMonitoredWatch());
    const previousWatch = this.store.getState().pairedWatch;
    if (pairedWatch?.isReachable || previousWatch?.isReachable) {
      this.store.setState({ lastSeenAtMs: clock.getTimeMs() });
    }
    // The report is queued first: the server enables heart rate only for a watch that it knows.
    if (session.isActive()) await this.reporter.reportWatch(pairedWatch);
    if (!shallow(pairedWatch, previousWatch)) {
      this.store.setState({ pairedWatch });
      this.sentStateJson = null;
    }
    await this.sendState();
  }

  /**
   * The system also reports no watch while its watch service is unavailable. Unpairing would turn
   * monitoring off silently, so a monitored watch counts as out of range, which raises `noSignal`.
   */
  private async getMonitoredWatch(): Promise<PairedWatch | null> {
    if (!this.context.session.isActive()) return null;
    const reportedWatch = await this.reporter.getReportedWatch();
    const isMonitored =
      reportedWatch?.hasHrSensor && (await this.heartRateConsumer?.isMonitoringEnabled());
    return isMonitored
      ? { platform: 'watchB', hasHrSensor: true, isAppInstalled: true, isReachable: false }
      : null;
  }

  private async storeEvents(events: WatchEvent[]): Promise<void> {
    const { clock } = this.context;
    const samples: Sample[] = [];
    for (const event of events) {
      if (event.type === 'ack') {
        await this.messaging.acknowledgeMessage(event.messageId, 'watch', event.timestampMs);
      } else {
        samples.push({ bpm: event.bpm, recordedAtMs: clock.toServerTimeMs(event.timestampMs) });
      }
    }
    if (samples.length > 0) await this.heartRateConsumer?.storeSamples(samples);
    this.store.setState({ lastSeenAtMs: clock.getTimeMs() });
  }

  private sendState(): Promise<void> {
    return this.context.tasks.run('watch.sendState', () => this.sendTask.run());
  }

  private async sendCurrentState(): Promise<void> {
    const { platform, session } = this.context;
    const { status } = session.getState();
    // Until storage has been read, the user may well be signed in: the watch keeps what it shows.
    if (status === 'starting' || status === 'storageError') return;
    if (status === 'active' && !this.store.getState().pairedWatch) return;
    const state = status === 'active' ? await this.readSignedInState() : SIGNED_OUT_STATE;
    const stateJson = JSON.stringify(state);
    if (stateJson === this.sentStateJson) return;
    await platform.watchLink.sendState(state);
    this.sentStateJson = stateJson;
  }

  /** A message that awaits acknowledgement stays ahead of later ordinary messages. */
  private async readSignedInState(): Promise<WatchState> {
    const awaitingMessages = await this.messaging.listMessagesAwaitingAck();
    const message = awaitingMessages.at(-1) ?? (await this.messaging.getLatestReceivedMessage());
    return {
      isSignedIn: true,
      message: message && (await this.toWatchMessage(message)),
      pendingAckCount: awaitingMessages.length,
      isHeartRateEnabled: this.isHeartRateEnabled,
      alert: this.alert,
    };
  }

  private async toWatchMessage(message: MessageView): Promise<WatchMessage> {
    const conversation = await this.messaging.getConversation(message.conversationId);
    const settledAckState = message.ownAck ? 'acknowledged' : 'notRequired';
    return {
      id: message.id,
      senderName: message.senderName,
      conversationTitle: conversation?.title ?? '',
      body: getAlertText(message),
      sentAtMs: this.context.clock.toDeviceTimeMs(Date.parse(message.createdAt)),
      ackState: message.isAwaitingAck ? 'pending' : settledAckState,
    };
  }
}
