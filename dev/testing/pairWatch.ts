import type { PairedWatch } from '@/platform/watchLink';
import type { WatchDeviceRequest } from '@/services/api/schema';

import { flushPromises } from '../fakes/clock';
import { createJsonResponse } from '../inMemoryServer/http';

import type { TestAgency } from './TestAgency';
import type { TestPhone } from './TestPhone';

/** Pairs a Wear OS watch that has a heart rate sensor, unless `fields` says otherwise. */
export async function pairWatch(
  agency: TestAgency,
  phone: TestPhone,
  fields: Partial<PairedWatch> = {},
): Promise<void> {
  agency.server.setRoute<WatchDeviceRequest>('PUT /watch-device', ({ body }, user) =>
    createJsonResponse({
      ...body,
      userId: user.id,
      lastSeenAt: new Date(agency.clock.getTimeMs()).toISOString(),
    }),
  );
  phone.platform.watchLink.setPairedWatch({
    platform: 'watchB',
    hasHrSensor: true,
    isAppInstalled: true,
    isReachable: true,
    ...fields,
  });
  await flushPromises();
}
