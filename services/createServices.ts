import type { Platform } from '@/platform';

import { AlertService } from './alerts/AlertService';
import type { PushGateway } from './alerts/pushGateway';
import { SocketPushGateway } from './alerts/SocketPushGateway';
import { ApiClient } from './api/ApiClient';
import type { CoreContext, ServiceContext } from './context';
import { Database } from './database/Database';
import { DeviceStatusService } from './device/DeviceStatusService';
import { DirectoryService } from './directory/DirectoryService';
import { notifyOfTeamAlerts } from './heartRate/commandAlerts';
import { HeartRateService } from './heartRate/HeartRateService';
import { ApiDispatchFeed } from './incidents/ApiDispatchFeed';
import type { DispatchFeed } from './incidents/dispatchFeed';
import { LicenseService } from './license/LicenseService';
import { MediaService } from './media/MediaService';
import { MessagingService } from './messaging/MessagingService';
import { OwnPositionService } from './positions/OwnPositionService';
import { PositionService } from './positions/PositionService';
import { QueueService } from './queue/QueueService';
import { SessionService } from './session/SessionService';
import { SignInService } from './session/SignInService';
import { TaskRunner } from './support/TaskRunner';
import { SyncService } from './sync/SyncService';
import { ServerClock } from './time/ServerClock';
import { LowBatteryAdvisor } from './tracking/LowBatteryAdvisor';
import { TrackingService } from './tracking/TrackingService';
import { WatchService } from './watch/WatchService';

/** Replacements for the implementations that use the Readback server. */
export interface ServiceOverrides {
  pushGateway?: PushGateway;
  dispatchFeed?: DispatchFeed;
}

export interface Services extends ServiceContext {
  signIn: SignInService;
  license: LicenseService;
  directory: DirectoryService;
  messaging: MessagingService;
  device: DeviceStatusService;
  tracking: TrackingService;
  lowBattery: LowBatteryAdvisor;
  watch: WatchService;
  alerts: AlertService;
  heartRate: HeartRateService;
  positions: PositionService;
  ownPosition: OwnPositionService;
  incidents: DispatchFeed;
  media: MediaService;
  /** Loads the stored session. A failure shows as the session's `storageError` state. */
  start(): Promise<void>;
  /** Releases timers, sockets and the database, and deletes nothing. It cannot be undone. */
  stop(): Promise<void>;
}

/** Synchronous, so that background handlers exist before the entry module has been evaluated. */
export function createServices(platform: Platform, overrides: ServiceOverrides = {}): Services {
  const context = createServiceContext(platform);
  const license = new LicenseService(context);
  const directory = new DirectoryService(context);
  const messaging = new MessagingService(context, directory);
  const device = new DeviceStatusService(context);
  const tracking = new TrackingService(context, device);
  const watch = new WatchService(context, messaging);
  const pushGateway = overrides.pushGateway ?? new SocketPushGateway(context, messaging);
  notifyOfTeamAlerts(context, directory, watch);
  return {
    ...context,
    signIn: new SignInService(context),
    license,
    directory,
    messaging,
    device,
    tracking,
    lowBattery: new LowBatteryAdvisor(context, device, tracking),
    watch,
    alerts: new AlertService(context, messaging, watch, pushGateway),
    heartRate: new HeartRateService(context, watch),
    positions: new PositionService(context),
    ownPosition: new OwnPositionService(context, device),
    incidents: overrides.dispatchFeed ?? new ApiDispatchFeed(context),
    media: new MediaService(context, messaging),
    start: async () => {
      await context.session.whenReady();
    },
    stop: () => context.session.dispose(),
  };
}

function createServiceContext(platform: Platform): ServiceContext {
  const tasks = new TaskRunner(platform.crashReporter);
  const clock = new ServerClock(platform.clock);
  const api = new ApiClient(platform, clock, tasks);
  const database = new Database(platform.database, tasks);
  const core: CoreContext = { platform, tasks, clock, api, database };
  const session = new SessionService(core);
  const sync = new SyncService(core, session);
  return { ...core, session, sync, queues: new QueueService(core, session, sync) };
}
