import { createStore } from 'zustand/vanilla';

import type { PositionsFrame, TrackingState, Vehicle } from '@/services/api/schema';
import type { ServiceContext } from '@/services/context';
import type { Transaction } from '@/services/database/Transaction';
import { TEAMS_TOPIC, USERS_TOPIC } from '@/services/directory/DirectoryService';
import { INCIDENT_CREWS_TOPIC } from '@/services/incidents/incidentStore';
import { getRetryDelayMs } from '@/services/support/backoff';
import { SerialTask } from '@/services/support/SerialTask';
import { Timer } from '@/services/time/Timer';

import {
  deleteUnlistedPositions,
  selectStoredUserIds,
  selectTrackingStates,
  selectVehicles,
  storeTrackingStates,
  storeVehicles,
} from './positionStore';

const IS_LOADED_KEY = 'positions.isLoaded';
/** A change to any of these can change whose position the user may see. */
const VISIBILITY_TOPICS = [USERS_TOPIC, TEAMS_TOPIC, INCIDENT_CREWS_TOPIC];

/**
 * The latest positions of members and vehicles. The server's list decides who is visible, and
 * live frames move the members that it names.
 */
export class PositionService {
  readonly store = createStore(() => ({ hasRefreshFailed: false }));
  private readonly refreshTask = new SerialTask(() => this.runRefresh());
  private readonly retryTimer: Timer;
  private failureCount = 0;
  /** The frames that arrived while a list was loading, which can be newer than that list. */
  private concurrentFrames: PositionsFrame[] | null = null;

  constructor(private readonly context: ServiceContext) {
    const { database, platform, session, sync } = context;
    this.retryTimer = new Timer(platform.clock, () => void this.refresh());

    sync.onConnect(() => this.refresh());
    sync.onPositions((frame) => this.receiveFrame(frame));
    database.onChange(async (topics) => {
      if (VISIBILITY_TOPICS.some((topic) => topics.has(topic))) await this.refresh();
    });
    const stopRetrying = (): void => {
      this.retryTimer.cancel();
      this.setFailureCount(0);
    };
    session.addLifecycle({ pause: stopRetrying, dispose: stopRetrying });
  }

  /** Null until the first list has been stored. Includes the signed-in user. */
  async listTrackingStates(): Promise<TrackingState[] | null> {
    const { database } = this.context;
    return (await database.getValue(IS_LOADED_KEY)) ? selectTrackingStates(database) : null;
  }

  listVehicles(): Promise<Vehicle[]> {
    return selectVehicles(this.context.database);
  }

  /** Replaces the stored positions with the server's. Never rejects, and retries after a failure. */
  refresh(): Promise<void> {
    return this.refreshTask.run();
  }

  private async runRefresh(): Promise<void> {
    const { platform, session, tasks } = this.context;
    this.retryTimer.cancel();
    if (!session.isActive()) return;

    try {
      await this.loadPositions();
      this.setFailureCount(0);
    } catch (error) {
      tasks.reportError(error, 'positions.refresh');
      if (!session.isActive()) return;
      this.setFailureCount(this.failureCount + 1);
      this.retryTimer.start(getRetryDelayMs(this.failureCount, platform.random));
    } finally {
      this.concurrentFrames = null;
    }
  }

  private async loadPositions(): Promise<void> {
    const { api, database } = this.context;
    const frames: PositionsFrame[] = [];
    this.concurrentFrames = frames;
    const [states, vehicles] = await Promise.all([
      api.get('/tracking-states'),
      api.get('/vehicles'),
    ]);

    await database.runTransaction(async (transaction) => {
      const userIds = states.items.map(({ userId }) => userId);
      await deleteUnlistedPositions(
        transaction,
        userIds,
        vehicles.items.map(({ id }) => id),
      );
      await storeTrackingStates(transaction, states.items);
      await storeVehicles(transaction, vehicles.items);
      for (const frame of frames) await storeFrame(transaction, frame);
      await transaction.setValue(IS_LOADED_KEY, true);
    });
  }

  private async receiveFrame(frame: PositionsFrame): Promise<void> {
    const isRefreshing = this.concurrentFrames !== null;
    this.concurrentFrames?.push(frame);
    const { hasUnlistedUser } = await this.context.database.runTransaction((transaction) =>
      storeFrame(transaction, frame),
    );
    if (hasUnlistedUser && !isRefreshing && this.failureCount === 0) await this.refresh();
  }

  private setFailureCount(failureCount: number): void {
    this.failureCount = failureCount;
    this.store.setState({ hasRefreshFailed: failureCount > 0 });
  }
}

/** Skips unlisted users: a late frame must not bring back someone who is no longer visible. */
async function storeFrame(
  transaction: Transaction,
  { trackingStates, vehicles }: PositionsFrame,
): Promise<{ hasUnlistedUser: boolean }> {
  const listedIds = await selectStoredUserIds(
    transaction,
    trackingStates.map(({ userId }) => userId),
  );
  const listedStates = trackingStates.filter(({ userId }) => listedIds.has(userId));
  await storeTrackingStates(transaction, listedStates);
  await storeVehicles(transaction, vehicles);
  return { hasUnlistedUser: listedStates.length < trackingStates.length };
}
