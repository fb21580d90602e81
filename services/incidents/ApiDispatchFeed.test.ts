import { flushPromises } from '@/dev/fakes/clock';
import { createJsonResponse, createProblemResponse } from '@/dev/inMemoryServer/http';
import { createIncident, createUnit, INCIDENT_ID, toTimestamp } from '@/dev/testing/mapFixtures';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { TestPhone } from '@/dev/testing/TestPhone';
import type { Incident, UnitStatusRequest } from '@/services/api/schema';
import { DAY_MS, MINUTE_MS } from '@/services/time/durations';

import type { FeedIncident } from './dispatchFeed';
import type { ResponderStatus } from './units';

const STATUS_ROUTE = 'PUT /incidents/{id}/unit-status';
const OTHER_INCIDENT_ID = '00000000-0000-4000-8000-0000000000ff';

let agency: TestAgency;
let phone: TestPhone;
let serverIncident: Incident;

async function updateIncident(fields: Partial<Incident>): Promise<void> {
  serverIncident = { ...serverIncident, version: serverIncident.version + 1, ...fields };
  agency.server.events.appendEvent({ type: 'incident.updated', data: serverIncident });
  await flushPromises();
}

async function tapStatus(status: ResponderStatus): Promise<void> {
  await phone.services.incidents.setUnitStatus(INCIDENT_ID, status);
  await flushPromises();
}

async function getIncident(): Promise<FeedIncident | null> {
  await flushPromises();
  return phone.services.incidents.getIncident(INCIDENT_ID);
}

function listSentChanges(): UnitStatusRequest[] {
  return agency.server.listRequests<UnitStatusRequest>(STATUS_ROUTE).map(({ body }) => body);
}

function refuseChanges(): () => void {
  return agency.server.interceptRequests(STATUS_ROUTE, () =>
    createProblemResponse(403, 'unit_not_assigned'),
  );
}

beforeEach(async () => {
  agency = new TestAgency();
  const reportedAtMs = agency.clock.getTimeMs() - MINUTE_MS;
  serverIncident = createIncident(reportedAtMs, {
    units: [
      createUnit('E7', 'dispatched', reportedAtMs),
      createUnit('L3', 'dispatched', reportedAtMs),
    ],
  });
  agency.server.getSnapshotFields = () => ({ incidents: [serverIncident] });
  agency.server.setRoute<UnitStatusRequest>(STATUS_ROUTE, ({ body: { status, changedAt } }) => {
    const units = [{ name: 'E7', status, changedAt }, ...serverIncident.units.slice(1)];
    serverIncident = { ...serverIncident, units, version: serverIncident.version + 1 };
    return createJsonResponse(serverIncident);
  });
  phone = await agency.signInPhone(agency.dana);
});

afterEach(() => agency.close());

describe('incidents', () => {
  it('applies an update and tells its listeners', async () => {
    const listener = jest.fn();
    phone.services.incidents.onChange(listener);

    await updateIncident({ address: '64 Cannery Row' });

    expect(await getIncident()).toMatchObject({ address: '64 Cannery Row' });
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores an older version', async () => {
    await updateIncident({ version: 5, address: 'Corrected' });
    await updateIncident({ version: 4, address: 'Outdated' });

    expect(await getIncident()).toMatchObject({ address: 'Corrected' });
  });

  it('lists them after a restart without a connection', async () => {
    await phone.setConnected(false);
    await phone.restart();

    expect(await phone.services.incidents.listIncidents()).toMatchObject([{ id: INCIDENT_ID }]);
  });

  it('deletes one that ended over 24 hours ago', async () => {
    await updateIncident({
      status: 'closed',
      closedAt: toTimestamp(agency.clock.getTimeMs() - DAY_MS - 1),
    });

    expect(await phone.services.incidents.listIncidents()).toEqual([]);
  });

  it('asks the server for one that is not stored', async () => {
    agency.server.setRoute('GET /incidents/{id}', ({ id }) =>
      createJsonResponse({ ...serverIncident, id }),
    );

    expect(await phone.services.incidents.getIncident(OTHER_INCIDENT_ID)).toMatchObject({
      id: OTHER_INCIDENT_ID,
    });
  });

  it('gives null for one that the server does not know', async () => {
    agency.server.setRoute('GET /incidents/{id}', () => createProblemResponse(404, 'not_found'));

    expect(await phone.services.incidents.getIncident(OTHER_INCIDENT_ID)).toBeNull();
  });
});

describe('a unit status', () => {
  it('shows at once while offline, on the user’s unit only', async () => {
    await phone.setConnected(false);

    await tapStatus('enRoute');

    expect(await getIncident()).toMatchObject({
      units: [{ status: 'enRoute' }, { status: 'dispatched' }],
      unsentStatus: { status: 'enRoute', failureCode: null },
    });
  });

  it('is sent in order with the time of each tap, after a restart', async () => {
    await phone.setConnected(false);
    const firstTapMs = agency.clock.getTimeMs();
    await tapStatus('enRoute');
    await agency.clock.advanceTime(4 * MINUTE_MS);
    await tapStatus('onScene');
    await phone.restart();
    await agency.clock.advanceTime(6 * MINUTE_MS);

    await phone.setConnected(true);

    expect(listSentChanges()).toEqual([
      { unit: 'E7', status: 'enRoute', changedAt: toTimestamp(firstTapMs) },
      { unit: 'E7', status: 'onScene', changedAt: toTimestamp(firstTapMs + 4 * MINUTE_MS) },
    ]);
    expect(await getIncident()).toMatchObject({
      units: [{ status: 'onScene' }, {}],
      unsentStatus: null,
    });
  });

  it('is sent once after a double tap', async () => {
    await Promise.all([tapStatus('enRoute'), tapStatus('enRoute')]);

    expect(listSentChanges()).toHaveLength(1);
  });

  it('takes effect when the previous status has a time slightly in the future', async () => {
    const previousChangeMs = agency.clock.getTimeMs() + 800;
    await updateIncident({ units: [createUnit('E7', 'enRoute', previousChangeMs)] });

    await tapStatus('onScene');

    expect(listSentChanges()).toMatchObject([{ changedAt: toTimestamp(previousChangeMs + 1) }]);
  });

  it('gives way to a crewmate’s later status while it is unsent', async () => {
    agency.server.interceptRequests(STATUS_ROUTE, () => createProblemResponse(503, 'unavailable'));
    await tapStatus('enRoute');

    await updateIncident({ units: [createUnit('E7', 'onScene', agency.clock.getTimeMs() + 1)] });

    expect(await getIncident()).toMatchObject({ units: [{ status: 'onScene' }] });
  });

  it('is rejected when the user’s unit is not assigned', async () => {
    await updateIncident({ units: serverIncident.units.slice(1) });

    await expect(tapStatus('enRoute')).rejects.toThrow('unit is not assigned');
  });

  it('is rejected when the incident has ended', async () => {
    await updateIncident({ status: 'cancelled' });

    await expect(tapStatus('enRoute')).rejects.toThrow('is not active');
  });
});

describe('a refused unit status', () => {
  let stopRefusing: () => void;

  beforeEach(async () => {
    stopRefusing = refuseChanges();
    await tapStatus('enRoute');
  });

  it('shows as failed, with the status that dispatch has', async () => {
    expect(await getIncident()).toMatchObject({
      units: [{ status: 'dispatched' }, {}],
      unsentStatus: { status: 'enRoute', failureCode: 'unit_not_assigned' },
    });
  });

  it('can be retried with the time of the original tap', async () => {
    stopRefusing();
    await agency.clock.advanceTime(MINUTE_MS);

    await phone.services.incidents.retryUnitStatus(INCIDENT_ID);

    expect(await getIncident()).toMatchObject({
      units: [{ status: 'enRoute', changedAt: listSentChanges()[0]?.changedAt }, {}],
      unsentStatus: null,
    });
  });

  it('can be deleted', async () => {
    await phone.services.incidents.discardUnitStatus(INCIDENT_ID);

    expect(await getIncident()).toMatchObject({ unsentStatus: null });
  });

  it('is replaced by the next tap', async () => {
    stopRefusing();

    await tapStatus('onScene');

    expect(await phone.services.queues.listFailedItems()).toEqual([]);
  });
});
