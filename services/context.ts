import type { Platform } from '@/platform';

import type { ApiClient } from './api/ApiClient';
import type { Database } from './database/Database';
import type { QueueService } from './queue/QueueService';
import type { SessionService } from './session/SessionService';
import type { TaskRunner } from './support/TaskRunner';
import type { SyncService } from './sync/SyncService';
import type { ServerClock } from './time/ServerClock';

/** What the session, the queues and synchronization are built on. */
export interface CoreContext {
  platform: Platform;
  api: ApiClient;
  clock: ServerClock;
  database: Database;
  tasks: TaskRunner;
}

/** What every feature is built on. A feature registers its handlers in its constructor. */
export interface ServiceContext extends CoreContext {
  session: SessionService;
  sync: SyncService;
  queues: QueueService;
}
