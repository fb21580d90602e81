import type { Unsubscribe } from '@/platform/subscription';
import { hasErrorCode } from '@/services/api/ApiError';
import type { Incident } from '@/services/api/schema';
import type { ServiceContext } from '@/services/context';
import type { SqlReader } from '@/services/database/SqlReader';
import type { Transaction } from '@/services/database/Transaction';
import type { QueueWriter } from '@/services/queue/QueueWriter';
import type { QueueItem } from '@/services/queue/types';

import type { DispatchFeed, FeedIncident } from './dispatchFeed';
import { CLOSED_RETENTION_MS } from './grouping';
import {
  deleteIncidentsClosedBefore,
  INCIDENTS_TOPIC,
  replaceIncidents,
  selectIncident,
  selectIncidents,
  storeIncident,
} from './incidentStore';
import { applyQueuedChanges, type StatusChange } from './statusChanges';
import { findUnit, type ResponderStatus } from './units';

const STATUS_CHANGE_KIND = 'unitStatus';

/** Keeps incidents in the local database, and sends status changes through the updates queue. */
export class ApiDispatchFeed implements DispatchFeed {
  private readonly statusChanges: QueueWriter<StatusChange>;

  constructor(private readonly context: ServiceContext) {
    const { api, clock, queues, session, sync } = context;
    sync.onSnapshot((transaction, { incidents }) => replaceIncidents(transaction, incidents));
    sync.onEvents(['incident.updated'], async (transaction, events) => {
      for (const { data } of events) await storeIncident(transaction, data, session.getUser().unit);
      await deleteIncidentsClosedBefore(transaction, clock.getTimeMs() - CLOSED_RETENTION_MS);
    });

    this.statusChanges = queues.registerKind<StatusChange, Incident>({
      queue: 'updates',
      kind: STATUS_CHANGE_KIND,
      getTopics: () => [INCIDENTS_TOPIC],
      send: ({ incidentId, ...body }, signal) =>
        api.put('/incidents/{id}/unit-status', { path: { id: incidentId }, body, signal }),
      onSent: async (transaction, incident, change) => {
        await storeIncident(transaction, incident, session.getUser().unit);
        await this.removeSupersededFailures(transaction, change);
      },
    });
  }

  async listIncidents(): Promise<FeedIncident[] | null> {
    const { database, sync } = this.context;
    if (!(await sync.hasSnapshot())) return null;
    // One transaction, or a change that is sent between the two reads would be in neither.
    return database.runTransaction(async (transaction) => {
      const queuedItems = await this.statusChanges.listItems(transaction);
      const incidents = await selectIncidents(transaction);
      return incidents.map((incident) => applyQueuedChanges(incident, queuedItems));
    });
  }

  /** Asks the server for an incident that ended too long ago to be stored. Its channel links to it. */
  async getIncident(incidentId: string): Promise<FeedIncident | null> {
    const { api, database } = this.context;
    const storedIncident = await database.runTransaction((transaction) =>
      this.readIncident(transaction, incidentId),
    );
    if (storedIncident) return storedIncident;

    try {
      return {
        ...(await api.get('/incidents/{id}', { path: { id: incidentId } })),
        unsentStatus: null,
      };
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) return null;
      throw error;
    }
  }

  async setUnitStatus(incidentId: string, status: ResponderStatus): Promise<void> {
    const { clock, database, platform, session } = this.context;
    const tapTimeMs = clock.getTimeMs();
    const unitName = session.getUser().unit;

    await database.runTransaction(async (transaction) => {
      const incident = await this.readIncident(transaction, incidentId);
      const unit = incident?.status === 'active' && findUnit(incident, unitName);
      if (!unit) {
        throw new Error(
          `incident ${incidentId} is not active, or the user's unit is not assigned to it`,
        );
      }
      if (unit.status === status) return;

      // The tap follows the status on screen, even when another phone's clock is slightly ahead.
      const changedAt = new Date(Math.max(tapTimeMs, Date.parse(unit.changedAt) + 1)).toISOString();
      const change = { incidentId, unit: unitName, status, changedAt };
      await this.removeSupersededFailures(transaction, change);
      await this.statusChanges.enqueue(transaction, platform.random.createUuid(), change);
    });
  }

  async retryUnitStatus(incidentId: string): Promise<void> {
    for (const { id } of await this.listFailures(this.context.database, incidentId)) {
      await this.context.queues.retryItem(STATUS_CHANGE_KIND, id);
    }
  }

  async discardUnitStatus(incidentId: string): Promise<void> {
    for (const { id } of await this.listFailures(this.context.database, incidentId)) {
      await this.context.queues.deleteItem(STATUS_CHANGE_KIND, id);
    }
  }

  onChange(listener: () => void): Unsubscribe {
    return this.context.database.onChange((topics) => {
      if (topics.has(INCIDENTS_TOPIC)) listener();
    });
  }

  private async readIncident(
    transaction: Transaction,
    incidentId: string,
  ): Promise<FeedIncident | null> {
    const incident = await selectIncident(transaction, incidentId);
    return (
      incident && applyQueuedChanges(incident, await this.statusChanges.listItems(transaction))
    );
  }

  private async listFailures(
    reader: SqlReader,
    incidentId: string,
  ): Promise<QueueItem<StatusChange>[]> {
    const items = await this.statusChanges.listItems(reader);
    return items.filter(
      ({ payload, failureCode }) => payload.incidentId === incidentId && failureCode !== null,
    );
  }

  /** The server would ignore these failed changes after `change`, so a retry could not send them. */
  private async removeSupersededFailures(
    transaction: Transaction,
    change: StatusChange,
  ): Promise<void> {
    const failures = await this.listFailures(transaction, change.incidentId);
    const supersededFailures = failures.filter(
      ({ payload }) => payload.changedAt <= change.changedAt,
    );
    await this.statusChanges.removeItems(
      transaction,
      supersededFailures.map(({ id }) => id),
    );
  }
}
