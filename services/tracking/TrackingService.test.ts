import { flushPromises } from '@/dev/fakes/clock';
import { createJsonResponse } from '@/dev/inMemoryServer/http';
import { createReading, createReadings } from '@/dev/testing/FakeTrackingServer';
import { TestAgency } from '@/dev/testing/TestAgency';

let agency, phone, location, serverConfig;

beforeEach(async () => {
  agency = new TestAgency();
  serverConfig = {
    userId: agency.dana.id,
    enabled: true,
    intervalSec: 30,
    lockedByConsole: false,
    updatedBy: agency.dana.id,
    updatedAt: new Date(0).toISOString(),
    version: 1,
    appliedVersion: 1,
  };
  agency.server.getSnapshotFields = () => ({ trackingConfig: serverConfig });
  agency.server.setRoute('POST /fixes/batch', ({ body }) =>
    createJsonResponse({
      acceptedCount: body.fixes.length,
      rejectedFixes: [],
      trackingConfig: serverConfig,
    }),
  );
  agency.server.setRoute('PUT /tracking-config', ({ body: { enabled, intervalSec } }) => {
    const version = serverConfig.version + 1;
    serverConfig = { ...serverConfig, enabled, intervalSec, version, appliedVersion: version };
    return createJsonResponse(serverConfig);
  });
  phone = await agency.createPhone();
  location = phone.platform.location;
  location.permission.access = 'always';
  await phone.signIn(agency.dana);
});
afterEach(() => agency.close());

function listBatches() {
  return agency.server.listRequests('POST /fixes/batch').map(({ body }) => body.fixes);
}

function changeOnConsole(change) {
  serverConfig = {
    ...serverConfig,
    ...change,
    updatedBy: agency.marcus.id,
    version: serverConfig.version + 1,
  };
}

async function sendConfigEvent(data = serverConfig) {
  agency.server.events.appendEvent({ type: 'tracking_config.updated', data }, [agency.dana.id]);
  await flushPromises();
}

async function setPermission(permission) {
  location.permission = { ...location.permission, ...permission };
  await phone.setForeground(true);
}

function getStatus() {
  return phone.services.tracking.store.getState().status;
}

describe('fixes', () => {
  it('keeps the own time of each of ten fixes that arrive in one callback', async () => {
    const readings = createReadings(phone, 10);

    await location.deliverReadings(readings);

    const sentTimesMs = listBatches()[0].map((fix) => Date.parse(fix.recordedAt));
    expect(sentTimesMs).toEqual(readings.map((reading) => reading.timestampMs));
  });

  it('keeps sending while the responder does not move for 15 minutes', async () => {
    for (let fixIndex = 0; fixIndex < 30; fixIndex += 1) {
      await location.deliverReadings([createReading(phone)]);
      await agency.clock.advanceTime(30_000);
    }

    expect(listBatches().map((fixes) => fixes.length)).toEqual(Array(30).fill(1));
  });

  it('sends the newest of 1,200 queued fixes in the first request, and all of them in three', async () => {
    await phone.setConnected(false);
    await location.deliverReadings(createReadings(phone, 1200));

    await phone.setConnected(true);

    const batches = listBatches();
    expect(Date.parse(batches[0].at(-1).recordedAt)).toBe(agency.clock.getTimeMs());
    expect(batches.map((fixes) => fixes.length)).toEqual([500, 500, 200]);
  });

  it('sends all of 1,200 queued fixes on a link that carries 20 a second', async () => {
    agency.server.interceptRequests('POST /fixes/batch', async ({ body }, respond) => {
      await new Promise((resolve) => agency.clock.setTimer(resolve, body.fixes.length * 50));
      return respond();
    });
    void location.deliverReadings(createReadings(phone, 1200));

    await agency.clock.advanceTime(120_000);

    expect(await phone.services.queues.getUnsentCounts()).toMatchObject({ fixes: 0 });
    expect(new Set(listBatches().flatMap((fixes) => fixes.map((fix) => fix.recordedAt))).size).toBe(
      1200,
    );
  });

  it.each([
    ['slow', 'satellite', -600_000],
    ['fast', 'satellite', 600_000],
    ['slow', 'phone', -600_000],
    ['fast', 'phone', 600_000],
  ])(
    'keeps the true times on a %s phone whose readings carry %s time',
    async (_name, source, offsetMs) => {
      const satelliteReadings = createReadings(phone, 3);
      phone.platform.clock.shiftWallClock(offsetMs);
      await phone.services.license.checkLicense();

      await location.deliverReadings(
        source === 'satellite' ? satelliteReadings : createReadings(phone, 3),
      );

      const sentTimesMs = listBatches()[0].map((fix) => Date.parse(fix.recordedAt));
      expect(sentTimesMs).toEqual(satelliteReadings.map((reading) => reading.timestampMs));
    },
  );

  it('sends a reading dated next year with the current time', async () => {
    await location.deliverReadings([createReading(phone, -365 * 86_400)]);

    expect(Date.parse(listBatches()[0][0].recordedAt)).toBe(agency.clock.getTimeMs());
  });

  it('keeps queued fixes across a restart', async () => {
    await phone.setConnected(false);
    await location.deliverReadings([createReading(phone)]);

    await phone.restart();
    await phone.setConnected(true);

    expect(listBatches().flat()).toHaveLength(1);
  });

  it('stores a fix when the system starts the app only for the location task', async () => {
    await phone.stop();
    const starting = phone.start();

    await location.deliverReadings([createReading(phone)]);
    await starting;

    expect(listBatches().flat()).toHaveLength(1);
  });

  it('keeps the session and its key when secure storage throws during a background fix', async () => {
    const { crashReporter, secureStore } = phone.platform;
    const secureItems = new Map(secureStore.items);
    secureStore.failure = new Error('User interaction is not allowed');
    await phone.restart();
    await location.deliverReadings([createReading(phone, 30)]);

    secureStore.failure = null;
    await location.deliverReadings([createReading(phone)]);

    crashReporter.reports.splice(0);
    expect(secureStore.items).toEqual(secureItems);
    expect(listBatches().flat()).toHaveLength(1);
  });

  it('stores nothing from a callback that arrives after sign-out', async () => {
    await phone.services.session.signOut();

    await location.deliverReadings([createReading(phone)]);

    expect(phone.platform.database.exportDatabase()).toBeNull();
    expect(listBatches()).toEqual([]);
  });
});

describe('configuration', () => {
  it('applies a local change at once while offline', async () => {
    await phone.setConnected(false);

    await phone.services.tracking.setIntervalSec(300);

    expect(location.activeIntervalSec).toBe(300);
  });

  it('sends only the last of several offline changes', async () => {
    await phone.setConnected(false);
    await phone.services.tracking.setIntervalSec(300);
    await phone.services.tracking.setEnabled(false);

    await phone.setConnected(true);

    const bodies = agency.server.listRequests('PUT /tracking-config').map(({ body }) => body);
    expect(bodies).toEqual([{ enabled: false, intervalSec: 300, baseVersion: 1 }]);
  });

  it('stops when a batch response says that the console turned tracking off', async () => {
    changeOnConsole({ enabled: false });

    await location.deliverReadings([createReading(phone)]);
    await flushPromises();

    expect(location.activeIntervalSec).toBeNull();
  });

  it('ignores a local change while the console lock is on', async () => {
    changeOnConsole({ lockedByConsole: true });
    await sendConfigEvent();

    await phone.services.tracking.setEnabled(false);

    expect(location.activeIntervalSec).toBe(30);
  });

  it('ignores an older version', async () => {
    await sendConfigEvent({ ...serverConfig, enabled: false, version: 0 });

    expect(location.activeIntervalSec).toBe(30);
  });

  it('does not confirm a console change that a missing permission keeps from working', async () => {
    await setPermission({ access: 'denied' });
    changeOnConsole({ intervalSec: 15 });

    await sendConfigEvent();

    expect(getStatus()).toBe('needsPermission');
    expect(agency.server.listRequests('POST /tracking-config/applied')).toEqual([]);
  });

  it('starts when permission is granted in system settings', async () => {
    await setPermission({ access: 'denied' });

    await setPermission({ access: 'always' });

    expect(location.activeIntervalSec).toBe(30);
  });

  it('reports that location is switched off for the whole phone', async () => {
    await setPermission({ isServiceEnabled: false });

    expect(getStatus()).toBe('locationServiceOff');
  });

  it('notifies the user when a console change cannot start tracking in the background', async () => {
    await phone.setForeground(false);
    location.startUpdates = () => Promise.reject(new Error('not allowed in the background'));
    changeOnConsole({ intervalSec: 15 });

    await sendConfigEvent();

    phone.platform.crashReporter.reports.splice(0);
    expect(phone.platform.notifier.history).toMatchObject([
      { title: 'Your team cannot see your location' },
    ]);
  });
});

describe('session', () => {
  it('runs the foreground service while signed in with tracking off', async () => {
    await phone.services.tracking.setEnabled(false);

    expect(phone.platform.backgroundConnection.runningService).toEqual({ isTracking: false });
  });

  it('stops updates and the foreground service at sign-out', async () => {
    await phone.services.session.signOut();

    expect(location.activeIntervalSec).toBeNull();
    expect(phone.platform.backgroundConnection.runningService).toBeNull();
  });

  it('stops at license expiry while offline, and resumes after renewal', async () => {
    const getDateIn = (durationMs) => new Date(agency.clock.getTimeMs() + durationMs).toISOString();
    agency.server.setLicense({ expiresAt: getDateIn(10_000) });
    await flushPromises();
    await phone.setConnected(false);

    await agency.clock.advanceTime(10_000);
    expect(location.activeIntervalSec).toBeNull();

    agency.server.setLicense({ expiresAt: getDateIn(86_400_000) });
    await phone.setConnected(true);
    expect(location.activeIntervalSec).toBe(30);
  });
});

describe('low battery', () => {
  function setBattery(levelPct, isCharging = false) {
    phone.platform.battery.setStatus({ levelPct, isCharging });
    return phone.services.lowBattery.store.getState().suggestedIntervalSec;
  }

  it('suggests a longer interval below 15% and not at 15%', () => {
    expect([setBattery(15), setBattery(14)]).toEqual([null, 300]);
  });

  it('does not change the interval by itself', async () => {
    setBattery(5);
    await flushPromises();

    expect(location.activeIntervalSec).toBe(30);
  });

  it('changes the interval when the user accepts', async () => {
    setBattery(5);

    await phone.services.lowBattery.acceptSuggestion();

    expect(location.activeIntervalSec).toBe(300);
  });

  it('suggests again only after the phone has been charged', () => {
    setBattery(14);
    phone.services.lowBattery.dismissSuggestion();

    expect([setBattery(10), setBattery(10, true), setBattery(10)]).toEqual([null, null, 300]);
  });
});
