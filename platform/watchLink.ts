import type { Unsubscribe } from './subscription';

export interface PairedWatch {
  /** `watchA` is Apple Watch, `watchB` Wear OS. Other watches cannot be detected. */
  platform: 'watchA' | 'watchB';
  hasHrSensor: boolean;
  isAppInstalled: boolean;
  /** For an Apple Watch, true only while its app is in the foreground. */
  isReachable: boolean;
}

export interface WatchMessage {
  id: string;
  senderName: string;
  conversationTitle: string;
  body: string;
  sentAtMs: number;
  ackState: 'notRequired' | 'pending' | 'acknowledged';
}

export interface WatchAlert {
  /** The watch vibrates once for each new id. */
  id: string;
  /** `checkPhone` is an urgent alert whose text only the phone has. */
  kind: 'message' | 'ackRequired' | 'checkPhone' | 'hrHigh' | 'hrLow' | 'hrNoSignal';
  /** On the phone's clock. The watch does not vibrate for an alert that is over 2 minutes old. */
  raisedAtMs: number;
}

/** Everything that the watch shows. Each state replaces the previous one. */
export interface WatchState {
  isSignedIn: boolean;
  message: WatchMessage | null;
  pendingAckCount: number;
  isHeartRateEnabled: boolean;
  alert: WatchAlert | null;
}

/** `timestampMs` is on the watch's clock, which follows the phone's. */
export type WatchEvent =
  | { eventId: string; type: 'ack'; messageId: string; timestampMs: number }
  | { eventId: string; type: 'heartRate'; bpm: number; timestampMs: number };

export interface WatchLink {
  getPairedWatch(): Promise<PairedWatch | null>;
  onPairedWatchChange(listener: () => void): Unsubscribe;
  /** Delivered when the watch is next in range. Resolves without effect when none is paired. */
  sendState(state: WatchState): Promise<void>;
  /** Events stay in a native queue, across restarts, until `confirmEvents` removes them. */
  getPendingEvents(): Promise<WatchEvent[]>;
  confirmEvents(eventIds: string[]): Promise<void>;
  onEventsAvailable(listener: () => void): Unsubscribe;
}
