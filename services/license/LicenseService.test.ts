import { flushPromises } from '@/dev/fakes/clock';
import { createProblemResponse } from '@/dev/inMemoryServer/http';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { TestPhone } from '@/dev/testing/TestPhone';

import { SESSION_NOTIFICATION_ID } from '../session/LifecycleRunner';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';

let agency: TestAgency;

beforeEach(() => {
  agency = new TestAgency();
});

afterEach(() => agency.close());

function signInWithTimeLeft(remainingMs: number): Promise<TestPhone> {
  agency.server.setLicense({
    expiresAt: new Date(agency.clock.getTimeMs() + remainingMs).toISOString(),
  });
  return agency.signInPhone(agency.dana);
}

async function signInAndSuspend(): Promise<TestPhone> {
  const phone = await agency.signInPhone(agency.dana);
  agency.server.setLicense({ status: 'suspended' });
  await flushPromises();
  return phone;
}

function countChecks(): number {
  return agency.server.listRequests('GET /license').length;
}

function countNotifications(phone: TestPhone): number {
  return phone.platform.notifier.history.filter(({ id }) => id === SESSION_NOTIFICATION_ID).length;
}

describe('sign-in', () => {
  it.each([
    ['expired', { expiresAt: '2020-01-01T00:00:00Z' }],
    ['suspended', { status: 'suspended' }],
    ['missing', null],
  ] as const)('is blocked, and loads nothing, when the license is %s', async (_name, fields) => {
    agency.server.setLicense(fields);

    const phone = await agency.signInPhone(agency.dana);

    expect(phone.services.session.getState()).toMatchObject({
      status: 'licenseBlocked',
      license: fields,
    });
    expect(agency.server.listRequests('GET /snapshot')).toEqual([]);
    expect(countNotifications(phone)).toBe(0);
  });

  it.each(['annual', 'pilot'] as const)('succeeds with an active %s license', async (type) => {
    agency.server.setLicense({ type });

    expect((await agency.signInPhone(agency.dana)).getStatus()).toBe('active');
  });
});

describe('a check', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await agency.signInPhone(agency.dana);
    agency.server.requests.length = 0;
  });

  it('runs at launch', async () => {
    await phone.restart();

    expect(countChecks()).toBe(1);
  });

  it('runs after exactly 12 hours, and refreshes the token', async () => {
    const token = phone.services.api.getToken();
    await agency.clock.advanceTime(12 * HOUR_MS - 1);
    expect(countChecks()).toBe(0);

    await agency.clock.advanceTime(1);

    expect(countChecks()).toBe(1);
    expect(phone.services.api.getToken()).not.toBe(token);
    expect([...phone.platform.secureStore.items.values()]).toContain(phone.services.api.getToken());
  });

  it.each([
    [11, 0],
    [12, 1],
  ])(
    'on return to the foreground after %i hours runs %i times',
    async (hourCount, expectedCount) => {
      await phone.setForeground(false);
      agency.clock.skipTime(hourCount * HOUR_MS);

      await phone.setForeground(true);

      expect(countChecks()).toBe(expectedCount);
    },
  );

  it('runs on a license event', async () => {
    agency.server.setLicense({ type: 'pilot' });
    await flushPromises();

    expect(countChecks()).toBe(1);
    expect(phone.services.session.getAccount()?.license?.type).toBe('pilot');
  });

  it('keeps the last known license when the network fails', async () => {
    await phone.setConnected(false);
    await phone.restart();

    expect(await phone.services.license.checkLicense()).toBe('unreachable');
    expect(phone.getStatus()).toBe('active');
  });

  it("does not take a proxy's 404 for a missing license", async () => {
    agency.server.interceptRequests('GET /license', () => ({ status: 404, body: 'Not Found' }));

    expect(await phone.services.license.checkLicense()).toBe('unreachable');
    expect(phone.getStatus()).toBe('active');
    expect(phone.platform.crashReporter.reports.splice(0)).toHaveLength(1);
  });
});

describe('expiry', () => {
  it('blocks at exactly expiresAt while offline, with one notification', async () => {
    const phone = await signInWithTimeLeft(90_500);
    await phone.setConnected(false);
    await agency.clock.advanceTime(90_499);
    expect(phone.getStatus()).toBe('active');

    await agency.clock.advanceTime(1);
    expect(phone.getStatus()).toBe('licenseBlocked');

    await phone.restart();
    expect(countNotifications(phone)).toBe(1);
  });

  it('pauses the features when a background task runs after timers have stopped', async () => {
    const phone = await signInWithTimeLeft(HOUR_MS);
    const pause = jest.fn();
    phone.services.session.addLifecycle({ pause });
    await phone.setConnected(false);
    agency.clock.skipTime(HOUR_MS);

    expect((await phone.services.session.whenReady()).status).toBe('licenseBlocked');
    expect(pause.mock.calls).toEqual([['license']]);
  });

  it('notifies at a launch that finds the license expired', async () => {
    const phone = await signInWithTimeLeft(HOUR_MS);
    await phone.setConnected(false);
    await phone.stop();
    agency.clock.skipTime(HOUR_MS);

    await phone.start();

    expect(countNotifications(phone)).toBe(1);
  });

  it('follows a license event that shortens the term', async () => {
    const phone = await agency.signInPhone(agency.dana);
    agency.server.setLicense({
      expiresAt: new Date(agency.clock.getTimeMs() + 5_000).toISOString(),
    });
    await flushPromises();
    await phone.setConnected(false);

    await agency.clock.advanceTime(5_000);

    expect(phone.getStatus()).toBe('licenseBlocked');
  });
});

describe("the phone's clock", () => {
  it('does not extend the license when set back while the app runs', async () => {
    const phone = await signInWithTimeLeft(HOUR_MS);
    await phone.setConnected(false);

    phone.platform.clock.shiftWallClock(-30 * DAY_MS);
    await agency.clock.advanceTime(HOUR_MS);

    expect(phone.getStatus()).toBe('licenseBlocked');
  });

  it('does not extend the license when set back between launches', async () => {
    const phone = await signInWithTimeLeft(HOUR_MS);
    await phone.setConnected(false);
    await agency.clock.advanceTime(30 * MINUTE_MS);
    await phone.stop();

    phone.platform.clock.shiftWallClock(-30 * DAY_MS);
    await phone.start();
    await agency.clock.advanceTime(30 * MINUTE_MS);

    expect(phone.getStatus()).toBe('licenseBlocked');
  });

  it('does not extend the license by the time that the app was closed', async () => {
    const phone = await signInWithTimeLeft(HOUR_MS);
    await phone.setConnected(false);
    await phone.stop();
    agency.clock.skipTime(HOUR_MS);

    phone.platform.clock.shiftWallClock(-30 * DAY_MS);
    await phone.start();

    expect(phone.getStatus()).toBe('licenseBlocked');
  });

  it('does not block an offline phone when set forward while the app runs', async () => {
    const phone = await signInWithTimeLeft(DAY_MS);
    await phone.setConnected(false);

    phone.platform.clock.shiftWallClock(1_000 * DAY_MS);
    await agency.clock.advanceTime(MINUTE_MS);
    await phone.restart();

    expect(phone.getStatus()).toBe('active');
  });

  it('does not block an offline phone when a setback is corrected between launches', async () => {
    const phone = await signInWithTimeLeft(DAY_MS);
    await phone.setConnected(false);
    phone.platform.clock.shiftWallClock(-1_000 * DAY_MS);
    await phone.restart();
    await phone.stop();

    phone.platform.clock.shiftWallClock(1_000 * DAY_MS);
    await phone.start();

    expect(phone.getStatus()).toBe('active');
  });

  it('does not lift a block when set back between launches', async () => {
    const phone = await signInWithTimeLeft(10_000);
    await phone.setConnected(false);
    await agency.clock.advanceTime(10_000);
    await phone.stop();

    phone.platform.clock.shiftWallClock(-30 * DAY_MS);
    await phone.start();

    expect(phone.getStatus()).toBe('licenseBlocked');
  });

  it('does not lock the agency out when years ahead, once the server is reached', async () => {
    const phone = await signInWithTimeLeft(DAY_MS);
    await phone.stop();
    phone.platform.clock.shiftWallClock(1_000 * DAY_MS);

    await phone.start();
    expect(phone.getStatus()).toBe('active');

    await phone.setConnected(false);
    await phone.restart();
    expect(phone.getStatus()).toBe('active');
  });
});

describe('while blocked', () => {
  it('shows the suspension that closed the socket', async () => {
    const phone = await signInAndSuspend();

    expect(phone.services.session.getState()).toMatchObject({
      status: 'licenseBlocked',
      license: { status: 'suspended' },
    });
    expect(countNotifications(phone)).toBe(1);
  });

  it('checks once a minute and makes no other request', async () => {
    await signInAndSuspend();
    await agency.clock.advanceTime(10_000);
    agency.server.requests.length = 0;

    await agency.clock.advanceTime(5 * MINUTE_MS);

    expect(agency.server.requests.map(({ route }) => route)).toEqual(Array(5).fill('GET /license'));
  });

  it('checks on each return to the foreground', async () => {
    const phone = await signInAndSuspend();
    await phone.setForeground(false);
    agency.server.setLicense({});

    await phone.setForeground(true);

    expect(phone.getStatus()).toBe('active');
  });

  it('gives Retry its result', async () => {
    const { license } = (await signInAndSuspend()).services;
    expect(await license.checkLicense()).toBe('invalid');

    agency.server.setLicense({});

    expect(await license.checkLicense()).toBe('valid');
  });

  it('stays blocked offline after a refusal, also across a restart', async () => {
    const phone = await agency.signInPhone(agency.dana);
    agency.server.interceptRequests('GET /license', () => Promise.reject(new Error('no route')));
    agency.server.setLicense({ status: 'suspended' });
    await flushPromises();

    await phone.restart();

    expect(phone.getStatus()).toBe('licenseBlocked');
  });

  it('keeps queued messages, and sends them in order after renewal', async () => {
    const phone = await agency.signInPhone(agency.dana);
    await phone.setConnected(false);
    await phone.sendMessage(agency.channelId, 'm1');
    await phone.sendMessage(agency.channelId, 'm2');
    agency.server.setLicense({ status: 'expired' });
    await phone.setConnected(true);
    expect(phone.getStatus()).toBe('licenseBlocked');

    agency.server.setLicense({});
    await agency.clock.advanceTime(MINUTE_MS);

    expect(agency.server.messaging.listMessages(agency.channelId)).toMatchObject([
      { body: 'm1' },
      { body: 'm2' },
    ]);
    expect(phone.platform.notifier.visible.has(SESSION_NOTIFICATION_ID)).toBe(false);
  });

  it('does not loop when the server refuses requests but returns a valid license', async () => {
    const phone = await agency.signInPhone(agency.dana);
    agency.server.interceptRequests('POST /messages', () =>
      createProblemResponse(403, 'license_inactive'),
    );

    await phone.sendMessage(agency.channelId, 'm1');
    await agency.clock.advanceTime(MINUTE_MS);

    expect(countChecks()).toBeLessThan(30);
  });
});
