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
}
