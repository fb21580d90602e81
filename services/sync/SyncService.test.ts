import { flushPromises } from '@/dev/fakes/clock';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { TestPhone } from '@/dev/testing/TestPhone';

import { HOUR_MS, MINUTE_MS } from '../time/durations';

import { HEARTBEAT_TIMEOUT_MS } from './FrameReader';

let agency: TestAgency;
let phone: TestPhone;

beforeEach(async () => {
  agency = new TestAgency();
  phone = await agency.signInPhone(agency.marcus);
});

afterEach(() => agency.close());

function postMessage(body: string): void {
  agency.server.messaging.addMessage(agency.dana, agency.channelId, body);
}

async function listBodies(): Promise<string[]> {
  return (await phone.listMessages(agency.channelId)).map(({ body }) => body);
}

function listReportedBodies(): string[] {
  return phone.receivedMessages.flatMap(({ messages }) => messages.map(({ body }) => body));
}

function getConnectionStatus(): string {
  return phone.services.sync.store.getState().status;
}

function dropFrames(): () => void {
  agency.server.events.shouldDeliverFrame = () => false;
  return () => void (agency.server.events.shouldDeliverFrame = () => true);
}

it('applies m1 then m2, once each, when live m2 arrives before the catch-up response', async () => {
  const restoreFrames = dropFrames();
  postMessage('m1');
  restoreFrames();
  agency.server.interceptRequests('GET /events', async (_request, respond) => {
    const response = respond();
    await new Promise<void>((resolve) => agency.clock.setTimer(resolve, 2_000));
    return response;
  });
  await agency.clock.advanceTime(15_000);

  postMessage('m2');
  await agency.clock.advanceTime(2_000);

  expect(await listBodies()).toEqual(['m1', 'm2']);
  expect(listReportedBodies()).toEqual(['m1', 'm2']);
});

it('skips a live event that the catch-up has already applied', async () => {
  const restoreFrames = dropFrames();
  postMessage('m1');
  restoreFrames();
  const stopIntercepting = agency.server.interceptRequests('GET /events', (_request, respond) => {
    stopIntercepting();
    postMessage('m3');
    return respond();
  });

  postMessage('m2');

  expect(await listBodies()).toEqual(['m1', 'm2', 'm3']);
  expect(listReportedBodies()).toEqual(['m1', 'm2', 'm3']);
});

it('shows offline, reconnects and catches up when the socket goes silent', async () => {
  const restoreFrames = dropFrames();
  postMessage('m1');
  await agency.clock.advanceTime(HEARTBEAT_TIMEOUT_MS);
  expect(getConnectionStatus()).toBe('offline');

  restoreFrames();
  await agency.clock.advanceTime(1_000);

  expect(getConnectionStatus()).toBe('online');
  expect(await listBodies()).toEqual(['m1']);
});

it('replaces a socket that died during suspension on return to the foreground', async () => {
  await phone.setForeground(false);
  const restoreFrames = dropFrames();
  postMessage('m1');
  agency.clock.skipTime(10 * MINUTE_MS);
  restoreFrames();

  await phone.setForeground(true);

  expect(await listBodies()).toEqual(['m1']);
});

it('keeps its clock when a heartbeat is delivered after hours of suspension', async () => {
  const { events } = agency.server;
  const cursor = events.getCursor();
  const serverTime = new Date(agency.clock.getTimeMs()).toISOString();
  agency.clock.skipTime(5 * HOUR_MS);

  events.broadcastFrame({ type: 'heartbeat', fromCursor: cursor, toCursor: cursor, serverTime });
  await flushPromises();

  expect(phone.services.clock.getTimeMs()).toBe(agency.clock.getTimeMs());
});

describe('a catch-up response that takes 30 s', () => {
  async function reconnectSlowly({ hasProgress }: { hasProgress: boolean }): Promise<void> {
    await phone.setConnected(false);
    postMessage('m1');
    agency.server.interceptRequests('GET /events', async (request, respond) => {
      for (let elapsedMs = 0; elapsedMs < 30_000; elapsedMs += 5_000) {
        await new Promise<void>((resolve) => agency.clock.setTimer(resolve, 5_000));
        if (hasProgress) request.reportProgress();
      }
      return respond();
    });
    await phone.setConnected(true);
  }

  it('is applied while its bytes keep arriving', async () => {
    await reconnectSlowly({ hasProgress: true });

    await agency.clock.advanceTime(30_000);

    expect(await listBodies()).toEqual(['m1']);
  });

  it('is requested again after 10 s without progress', async () => {
    await reconnectSlowly({ hasProgress: false });
    const requestCount = agency.server.listRequests('GET /events').length;

    await agency.clock.advanceTime(11_000);

    expect(agency.server.listRequests('GET /events')).toHaveLength(requestCount + 1);
  });
});

it('makes no request while the connection is idle', async () => {
  const requestCount = agency.server.requests.length;

  await agency.clock.advanceTime(10 * MINUTE_MS);

  expect(agency.server.requests).toHaveLength(requestCount);
});

it('backs off, up to 30 s, while the server is down', async () => {
  const attemptTimesMs: number[] = [];
  agency.server.interceptRequests('GET /events', () => {
    attemptTimesMs.push(agency.clock.getTimeMs());
    throw new Error('connection refused');
  });

  agency.server.events.closeSockets(1006);
  await agency.clock.advanceTime(5 * MINUTE_MS);

  const delaysMs = attemptTimesMs.slice(1).map((timeMs, index) => timeMs - attemptTimesMs[index]!);
  expect(delaysMs[0]).toBeLessThanOrEqual(2_000);
  expect(Math.min(...delaysMs.slice(4))).toBeGreaterThanOrEqual(15_000);
  expect(Math.max(...delaysMs)).toBeLessThanOrEqual(30_000);
});

it('applies a batch again after a handler has failed', async () => {
  const handler = jest.fn().mockRejectedValueOnce(new Error('disk I/O error'));
  phone.services.sync.onEvents(['message.created'], handler);
  postMessage('m1');
  expect(await listBodies()).toEqual([]);

  await agency.clock.advanceTime(1_000);

  expect(listReportedBodies()).toEqual(['m1']);
  expect(phone.platform.crashReporter.reports.splice(0)).toMatchObject([
    { operation: 'sync.connect' },
  ]);
});

it('lets a read through between the batches of a long catch-up', async () => {
  await phone.setConnected(false);
  Array.from({ length: 500 }, (_, index) => postMessage(`m${index}`));
  const storedCounts: (number | undefined)[] = [];
  phone.services.sync.onEvents(['message.created'], async () => {
    void phone.services.messaging
      .getConversation(agency.channelId)
      .then((conversation) => storedCounts.push(conversation?.unreadCount));
  });

  await phone.setConnected(true);

  expect(storedCounts).toEqual([250, 500]);
});

it('passes positions frames to their listeners', async () => {
  const listener = jest.fn();
  const frame = { type: 'positions' as const, trackingStates: [], vehicles: [] };
  phone.services.sync.onPositions(listener);

  agency.server.events.broadcastFrame(frame);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[frame]]);
});

describe('after a restore and a new epoch', () => {
  it('keeps queued messages and drafts', async () => {
    const draft = { body: 'Hydrant', ackRequired: false };
    await phone.setConnected(false);
    await phone.sendMessage(agency.channelId, 'unsent');
    await phone.services.messaging.saveDraft(agency.channelId, draft);
    agency.server.events.rotateEpoch();

    await phone.setConnected(true);

    expect(agency.server.listRequests('GET /snapshot')).toHaveLength(2);
    expect(await listBodies()).toEqual(['unsent']);
    expect(await phone.services.messaging.getDraft(agency.channelId)).toEqual(draft);
  });

  it('replaces a message whose sequence the server has used again', async () => {
    const { messaging, events } = agency.server;
    postMessage('lost');
    await flushPromises();
    await phone.setConnected(false);
    messaging.messages.clear();
    messaging.getConversation(agency.channelId).lastSequence = 0;
    events.rotateEpoch();
    postMessage('new');

    await phone.setConnected(true);

    expect(await listBodies()).toEqual(['new']);
  });
});
