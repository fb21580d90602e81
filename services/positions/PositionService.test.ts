import { flushPromises } from '@/dev/fakes/clock';
import { createJsonResponse, createProblemResponse } from '@/dev/inMemoryServer/http';
import {
  createIncident,
  createTrackingState,
  createUnit,
  createVehicle,
} from '@/dev/testing/mapFixtures';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { TestPhone } from '@/dev/testing/TestPhone';
import type { Incident, TrackingState, Vehicle } from '@/services/api/schema';
import { MINUTE_MS } from '@/services/time/durations';

const LIST_ROUTE = 'GET /tracking-states';

let agency: TestAgency;
let phone: TestPhone;
let listedStates: TrackingState[];
let listedVehicles: Vehicle[];

function createState(offsetMin: number, lat: number): TrackingState {
  return createTrackingState(agency.marcus.id, agency.clock.getTimeMs() + offsetMin * MINUTE_MS, {
    lat,
  });
}

async function sendFrame(trackingStates: TrackingState[], vehicles: Vehicle[] = []): Promise<void> {
  agency.server.events.broadcastFrame({ type: 'positions', trackingStates, vehicles });
  await flushPromises();
}

async function sendIncident(fields: Partial<Incident>): Promise<void> {
  agency.server.events.appendEvent({
    type: 'incident.updated',
    data: createIncident(agency.clock.getTimeMs(), fields),
  });
  await flushPromises();
}

async function listLatitudes(): Promise<(number | undefined)[] | undefined> {
  return (await phone.services.positions.listTrackingStates())?.map(
    ({ position }) => position?.lat,
  );
}

beforeEach(async () => {
  agency = new TestAgency();
  listedStates = [createState(-10, 10)];
  listedVehicles = [];
  agency.server.setRoute(LIST_ROUTE, () =>
    createJsonResponse({ items: listedStates, nextCursor: null }),
  );
  agency.server.setRoute('GET /vehicles', () =>
    createJsonResponse({ items: listedVehicles, nextCursor: null }),
  );
  phone = await agency.signInPhone(agency.dana);
});

afterEach(() => agency.close());

describe('live positions', () => {
  it('moves a member to a newer fix', async () => {
    await sendFrame([createState(0, 11)]);

    expect(await listLatitudes()).toEqual([11]);
  });

  it('keeps the marker at the newest fix when older ones follow', async () => {
    await sendFrame([createState(0, 11)]);
    await sendFrame([createState(-5, 12)]);
    await sendFrame([createState(-4, 13)]);

    expect(await listLatitudes()).toEqual([11]);
  });

  it('applies a tracking change that comes without a newer fix', async () => {
    await sendFrame([{ ...createState(-10, 10), enabled: false, intervalSec: 300 }]);

    expect(await phone.services.positions.listTrackingStates()).toMatchObject([
      { enabled: false, intervalSec: 300, position: { lat: 10 } },
    ]);
  });

  it('moves a vehicle only to a newer position', async () => {
    await sendFrame([], [createVehicle(2000, { lat: 11 })]);
    await sendFrame([], [createVehicle(1000, { lat: 12 })]);

    expect(await phone.services.positions.listVehicles()).toMatchObject([{ lat: 11 }]);
  });

  it('applies a vehicle’s new unit without a newer position', async () => {
    await sendFrame([], [createVehicle(2000, { unit: '' })]);
    await sendFrame([], [createVehicle(2000, { unit: 'L3' })]);

    expect(await phone.services.positions.listVehicles()).toMatchObject([{ unit: 'L3' }]);
  });

  it('keeps positions across a restart without a connection', async () => {
    await phone.setConnected(false);
    await phone.restart();

    expect(await listLatitudes()).toEqual([10]);
  });
});

describe('refetching', () => {
  it('loads what changed while the phone was offline', async () => {
    await phone.setConnected(false);
    listedStates = [createState(0, 11)];
    listedVehicles = [createVehicle(1000)];
    await phone.setConnected(true);

    expect(await listLatitudes()).toEqual([11]);
    expect(await phone.services.positions.listVehicles()).toHaveLength(1);
  });

  it('keeps a frame that arrives while an older list is loading', async () => {
    agency.server.interceptRequests(LIST_ROUTE, async (_request, respond) => {
      const response = respond();
      await sendFrame([{ ...createState(0, 11), intervalSec: 15 }]);
      return response;
    });

    await phone.services.positions.refresh();

    expect(await phone.services.positions.listTrackingStates()).toMatchObject([
      { intervalSec: 15, position: { lat: 11 } },
    ]);
  });

  it('reports a failure, and retries by itself', async () => {
    const stopFailing = agency.server.interceptRequests(LIST_ROUTE, () =>
      createProblemResponse(503, 'unavailable'),
    );
    await phone.services.positions.refresh();
    expect(phone.services.positions.store.getState().hasRefreshFailed).toBe(true);

    stopFailing();
    listedStates = [createState(0, 11)];
    await agency.clock.advanceTime(MINUTE_MS);

    expect(await listLatitudes()).toEqual([11]);
    expect(phone.services.positions.store.getState().hasRefreshFailed).toBe(false);
  });
});

describe('visibility', () => {
  it('deletes the position of someone who leaves the team', async () => {
    listedStates = [];
    agency.server.events.appendEvent({ type: 'user.updated', data: agency.marcus });
    await flushPromises();

    expect(await listLatitudes()).toEqual([]);
  });

  it('does not bring them back for a late frame', async () => {
    listedStates = [];
    await phone.services.positions.refresh();

    await sendFrame([createState(0, 11)]);

    expect(await listLatitudes()).toEqual([]);
  });

  it('deletes the position of another crew when it clears a shared incident', async () => {
    const ownUnit = createUnit('E7', 'onScene', 0);
    await sendIncident({ units: [ownUnit, createUnit('L3', 'onScene', 0)] });

    listedStates = [];
    await sendIncident({ version: 2, units: [ownUnit, createUnit('L3', 'cleared', 0)] });

    expect(await listLatitudes()).toEqual([]);
  });

  it('does not refetch for an incident of other units', async () => {
    const requestCount = agency.server.listRequests(LIST_ROUTE).length;

    await sendIncident({ units: [createUnit('L3', 'enRoute', 0)] });

    expect(agency.server.listRequests(LIST_ROUTE)).toHaveLength(requestCount);
  });
});
