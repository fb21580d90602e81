import { flushPromises } from '@/dev/fakes/clock';
import { createJsonResponse } from '@/dev/inMemoryServer/http';
import { pairWatch } from '@/dev/testing/pairWatch';
import { TestAgency } from '@/dev/testing/TestAgency';

import { MINUTE_MS } from '../time/durations';

const OPEN_STATE = { state: 'open', acknowledgedBy: null, acknowledgedAt: null };

let agency, phone, watchLink;

beforeEach(async () => {
  agency = new TestAgency();
  const { server } = agency;
  server.setRoute('PUT /hr/settings', ({ body }, user) =>
    createJsonResponse({ ...body, userId: user.id }),
  );
  server.setRoute('POST /hr/alerts', ({ body }, user) =>
    createJsonResponse({ ...body, ...OPEN_STATE, userId: user.id }),
  );
  server.setRoute('POST /hr/samples', ({ body }) =>
    createJsonResponse({ acceptedCount: body.samples.length, rejectedSamples: [] }),
  );
  phone = await agency.signInPhone(agency.dana);
  watchLink = phone.platform.watchLink;
  await pairWatch(agency, phone);
  await phone.services.heartRate.changeSettings({ enabled: true });
  await flushPromises();
});
afterEach(() => agency.close());

async function feedSamples(bpmValues) {
  for (const bpm of bpmValues) {
    await agency.clock.advanceTime(10_000);
    watchLink.queueEvents([
      {
        eventId: crypto.randomUUID(),
        type: 'heartRate',
        bpm,
        timestampMs: agency.clock.getTimeMs(),
      },
    ]);
    await flushPromises();
  }
}

function listSentAlertKinds() {
  return agency.server.listRequests('POST /hr/alerts').map(({ body }) => body.kind);
}

function getState() {
  return phone.services.heartRate.store.getState();
}

it.each([
  ['a Wear OS watch without a sensor', { hasHrSensor: false }],
  ['an Apple Watch', { platform: 'watchA' }],
])('is not supported on %s', async (_name, fields) => {
  await pairWatch(agency, phone, fields);

  expect(getState().isSupported).toBe(false);
  expect(watchLink.state.isHeartRateEnabled).toBe(false);
});

it('refuses a threshold out of range and keeps the old one', async () => {
  await expect(phone.services.heartRate.changeSettings({ highBpm: 99 })).rejects.toThrow(
    'highBpm must be an integer from 100 to 220; got 99',
  );

  expect(getState().settings.highBpm).toBe(160);
});

it('uploads samples once a minute', async () => {
  await feedSamples(Array(13).fill(90));

  const batchSizes = agency.server
    .listRequests('POST /hr/samples')
    .map(({ body }) => body.samples.length);
  expect(batchSizes).toHaveLength(3);
  expect(Math.max(...batchSizes)).toBe(6);
});

it('alerts the wrist, the phone and the server at the third high sample', async () => {
  await feedSamples([170, 170, 170]);

  expect(watchLink.state.alert.kind).toBe('hrHigh');
  expect(phone.platform.notifier.history).toMatchObject([{ title: 'High heart rate' }]);
  expect(listSentAlertKinds()).toEqual(['high']);
});

it('uses the thresholds that the user chose', async () => {
  await phone.services.heartRate.changeSettings({ highBpm: 180 });

  await feedSamples([170, 170, 170]);

  expect(listSentAlertKinds()).toEqual([]);
});

it('clears the alert when the heart rate is normal again', async () => {
  await feedSamples([170, 170, 170, 120]);

  expect(getState().activeAlert).toBeNull();
  expect(watchLink.state.alert).toBeNull();
});

it('does not alert twice for an episode that spans a restart', async () => {
  await feedSamples([170, 170, 170]);

  await phone.restart();
  await feedSamples([170, 170, 170]);

  expect(listSentAlertKinds()).toEqual(['high']);
});

it('raises noSignal once, 2 minutes after the last sample', async () => {
  await feedSamples([90]);

  await agency.clock.advanceTime(2 * MINUTE_MS);
  expect(listSentAlertKinds()).toEqual(['noSignal']);

  await agency.clock.advanceTime(10 * MINUTE_MS);
  expect(listSentAlertKinds()).toEqual(['noSignal']);
});

describe('when the system stops reporting a monitored watch', () => {
  beforeEach(async () => {
    await feedSamples([90]);
    watchLink.setPairedWatch(null);
    await phone.restart();
  });

  it('raises noSignal and does not unpair it', async () => {
    await agency.clock.advanceTime(2 * MINUTE_MS);

    expect(listSentAlertKinds()).toEqual(['noSignal']);
    expect(agency.server.listRequests('PUT /watch-device')).toMatchObject([
      { body: { paired: true } },
    ]);
  });

  it('unpairs it once monitoring is turned off', async () => {
    await phone.services.heartRate.changeSettings({ enabled: false });

    await phone.restart();

    expect(agency.server.listRequests('PUT /watch-device').at(-1).body.paired).toBe(false);
  });
});

it('notifies the phone while the watch link does not answer', async () => {
  await feedSamples([170, 170]);
  watchLink.sendState = () => new Promise(() => undefined);

  await feedSamples([170]);

  expect(phone.platform.notifier.history).toMatchObject([{ title: 'High heart rate' }]);
});

it('raises nothing after monitoring is turned off', async () => {
  await phone.services.heartRate.changeSettings({ enabled: false });

  await agency.clock.advanceTime(5 * MINUTE_MS);

  expect(listSentAlertKinds()).toEqual([]);
});

it('does not count a license block as a gap', async () => {
  agency.server.setLicense({ status: 'suspended' });
  await agency.clock.advanceTime(5 * MINUTE_MS);

  agency.server.setLicense({ status: 'active' });
  await agency.clock.advanceTime(MINUTE_MS);

  expect(phone.getStatus()).toBe('active');
  expect(listSentAlertKinds()).toEqual([]);
});

it('notifies a commander’s phone and watch of a responder’s alert', async () => {
  const alert = {
    id: crypto.randomUUID(),
    userId: agency.marcus.id,
    kind: 'low',
    bpm: 38,
    raisedAt: new Date().toISOString(),
  };

  agency.server.events.appendEvent({ type: 'hr_alert.raised', data: { ...alert, ...OPEN_STATE } });
  await flushPromises();

  expect(phone.platform.notifier.history).toMatchObject([
    { body: 'Marcus Reyes: 38 bpm for 30 seconds.' },
  ]);
  expect(watchLink.state.alert.kind).toBe('checkPhone');
});
