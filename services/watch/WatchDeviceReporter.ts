import { shallow } from 'zustand/vanilla/shallow';

import type { PairedWatch } from '@/platform/watchLink';

import type { WatchDeviceRequest } from '../api/schema';
import type { ServiceContext } from '../context';
import type { QueueWriter } from '../queue/QueueWriter';

const REPORTED_DEVICE_KEY = 'watch.reportedDevice';

/** Tells the server when this phone's watch changes. */
export class WatchDeviceReporter {
  private readonly reports: QueueWriter<WatchDeviceRequest>;

  constructor(private readonly context: ServiceContext) {
    this.reports = context.queues.registerKind<WatchDeviceRequest, unknown>({
      queue: 'updates',
      kind: 'watchDevice',
      isCounted: false,
      send: (body, signal) => context.api.put('/watch-device', { body, signal }),
    });
    // The server ties a watch to a session, so the next session must report it again.
    context.session.addLifecycle({
      pause: (reason) => (reason === 'unauthorized' ? this.clearReportedDevice() : undefined),
    });
  }

  /** The watch that the server has as paired with this phone, if any. */
  async getReportedWatch(): Promise<WatchDeviceRequest | null> {
    const device = await this.context.database.getValue<WatchDeviceRequest>(REPORTED_DEVICE_KEY);
    return device?.paired ? device : null;
  }

  /** A phone that never had a watch reports nothing, so it cannot unpair another phone's watch. */
  reportWatch(watch: PairedWatch | null): Promise<void> {
    const { database, platform } = this.context;
    return database.runTransaction(async (transaction) => {
      const reportedDevice = await transaction.getValue<WatchDeviceRequest>(REPORTED_DEVICE_KEY);
      const device = watch
        ? { platform: watch.platform, hasHrSensor: watch.hasHrSensor, paired: true }
        : reportedDevice && { ...reportedDevice, paired: false };
      if (!device || shallow(device, reportedDevice)) return;
      await transaction.setValue(REPORTED_DEVICE_KEY, device);
      await this.reports.enqueue(transaction, platform.random.createUuid(), device);
    });
  }

  private clearReportedDevice(): Promise<void> {
    return this.context.database.runTransaction((transaction) =>
      transaction.setValue(REPORTED_DEVICE_KEY, null),
    );
  }
}
