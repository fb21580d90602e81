import type { Unsubscribe } from '@/platform/subscription';
import type { Incident } from '@/services/api/schema';
import type { FailureCode } from '@/services/queue/types';

import type { ResponderStatus } from './units';

/** The user's latest status change, until the server has accepted it. */
export interface UnsentStatus {
  status: ResponderStatus;
  /** Null while it is waiting to be sent. */
  failureCode: FailureCode | null;
}

/** An incident whose `units` already show a status change that is waiting to be sent. */
export interface FeedIncident extends Incident {
  unsentStatus: UnsentStatus | null;
}

/** The agency's incidents, and the way back to dispatch for the user's own unit. */
export interface DispatchFeed {
  /** Active and recently ended incidents, or null until they have been loaded once. */
  listIncidents(): Promise<FeedIncident[] | null>;
  /** Null when no incident has `incidentId`. */
  getIncident(incidentId: string): Promise<FeedIncident | null>;
  /** Resolves once the change is stored, also offline. Rejects unless the user's unit is assigned. */
  setUnitStatus(incidentId: string, status: ResponderStatus): Promise<void>;
  /** Sends a failed change again, with the time of the original tap. */
  retryUnitStatus(incidentId: string): Promise<void>;
  discardUnitStatus(incidentId: string): Promise<void>;
  onChange(listener: () => void): Unsubscribe;
}
