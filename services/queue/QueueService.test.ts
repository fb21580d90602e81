import { flushPromises } from '@/dev/fakes/clock';
import { createProblemResponse } from '@/dev/inMemoryServer/http';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { TestPhone } from '@/dev/testing/TestPhone';

import { REQUEST_TIMEOUT_MS } from '../api/ApiClient';
import { ApiError } from '../api/ApiError';
import { MINUTE_MS } from '../time/durations';

import { QueueService } from './QueueService';
import type { QueueWriter } from './QueueWriter';
import type { BatchKind } from './types';

let agency: TestAgency;
let phone: TestPhone;

beforeEach(async () => {
  agency = new TestAgency();
  phone = await agency.signInPhone(agency.dana);
});

afterEach(() => agency.close());

async function listStates(): Promise<string[]> {
  return (await phone.listMessages(agency.channelId)).map(({ deliveryState }) => deliveryState);
}

function countSendRequests(): number {
  return agency.server.listRequests('POST /messages').length;
}

describe('retries', () => {
  it('resume by themselves after 60 s of failures with no connectivity event', async () => {
    phone.platform.network.setReachable(false);
    await phone.sendMessage(agency.channelId, 'm1');
    await agency.clock.advanceTime(MINUTE_MS);

    phone.platform.network.setReachable(true);
    await agency.clock.advanceTime(30_000);

    expect(await listStates()).toEqual(['sent']);
  });

  it('follow a 10 s timeout', async () => {
    const stopHanging = agency.server.interceptRequests(
      'POST /messages',
      () => new Promise(() => {}),
    );
    await phone.sendMessage(agency.channelId, 'm1');
    stopHanging();
    await agency.clock.advanceTime(10_000);
    expect(await listStates()).toEqual(['pending']);

    await agency.clock.advanceTime(1_000);

    expect(await listStates()).toEqual(['sent']);
  });

  it('wait for Retry-After, also when another item is added', async () => {
    const stopLimiting = agency.server.interceptRequests('POST /messages', () => ({
      ...createProblemResponse(429, 'rate_limited'),
      headers: { 'retry-after': '20' },
    }));
    await phone.sendMessage(agency.channelId, 'm1');
    stopLimiting();
    await phone.sendMessage(agency.channelId, 'm2');
    await agency.clock.advanceTime(19_999);
    expect(countSendRequests()).toBe(1);

    await agency.clock.advanceTime(1);

    expect(await listStates()).toEqual(['sent', 'sent']);
  });

  it('never give up on 503 responses', async () => {
    agency.server.interceptRequests('POST /messages', () =>
      createProblemResponse(503, 'unavailable'),
    );
    await phone.sendMessage(agency.channelId, 'm1');

    await agency.clock.advanceTime(10 * MINUTE_MS);

    expect(await listStates()).toEqual(['pending']);
  });
});

describe('five 500 responses in a row', () => {
  let stopFailing: () => void;

  beforeEach(async () => {
    stopFailing = agency.server.interceptRequests('POST /messages', (request, respond) =>
      JSON.stringify(request.body).includes('poison')
        ? createProblemResponse(500, 'internal')
        : respond(),
    );
    await phone.sendMessage(agency.channelId, 'poison');
    await phone.sendMessage(agency.channelId, 'm2');
    await agency.clock.advanceTime(MINUTE_MS);
  });

  it('fail the item, and the queue continues', async () => {
    expect(countSendRequests()).toBe(6);
    expect(await listStates()).toEqual(['sent', 'failed']);
    expect(await phone.services.queues.getUnsentCounts()).toMatchObject({ messages: 1, failed: 1 });
  });

  it('are retried after the next reconnect', async () => {
    stopFailing();

    await phone.setConnected(false);
    await phone.setConnected(true);

    expect(await listStates()).toEqual(['sent', 'sent']);
  });
});

it('sends nothing from a transaction that rolls back', async () => {
  const { database, messaging } = phone.services;
  const message = { conversationId: agency.channelId, body: 'm1', ackRequired: false };

  const result = database.runTransaction(async (transaction) => {
    await messaging.enqueueMessage(transaction, message);
    throw new Error('later step failed');
  });

  await expect(result).rejects.toThrow('later step failed');
  expect(await listStates()).toEqual([]);
  expect(countSendRequests()).toBe(0);
});

describe('a batch kind', () => {
  const send = jest.fn<Promise<void>, [number[], AbortSignal]>();
  let queues: QueueService;
  let writer: QueueWriter<number>;

  async function registerKind(fields: Partial<BatchKind<number, void>> = {}): Promise<void> {
    send.mockReset();
    phone = await agency.signInPhone(agency.dana, {
      onCreate(services) {
        // Its own service, because the app's queues already have their kinds.
        queues = new QueueService(services, services.session, services.sync);
        writer = queues.registerBatchKind({
          queue: 'test' as 'fixes',
          kind: 'number',
          batchSize: 500,
          send,
          ...fields,
        });
      },
    });
  }

  async function enqueueNumbers(numbers: number[]): Promise<void> {
    const items = numbers.map((payload) => ({ id: String(payload), payload }));
    await phone.services.database.runTransaction((transaction) =>
      writer.enqueueAll(transaction, items),
    );
    await flushPromises();
  }

  function createRange(first: number, last: number): number[] {
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  }

  function listBatches(): number[][] {
    return send.mock.calls.map(([payloads]) => payloads);
  }

  it('sends the 499 oldest and the newest first, then the rest in order', async () => {
    await registerKind();

    await enqueueNumbers(createRange(1, 1_200));

    expect(listBatches()).toEqual([
      [...createRange(1, 499), 1_200],
      createRange(500, 999),
      createRange(1_000, 1_199),
    ]);
  });

  it('returns to full batches when the link is fast again after a timeout', async () => {
    await registerKind();
    send.mockImplementationOnce(async () => {
      agency.clock.skipTime(REQUEST_TIMEOUT_MS);
      throw new ApiError('network');
    });
    await enqueueNumbers(createRange(1, 875));

    await agency.clock.advanceTime(1_000);

    expect(listBatches().map((batch) => batch.length)).toEqual([500, 125, 250, 500]);
  });

  it('sends an item that is added during a backlog in the next batch', async () => {
    await registerKind();
    send.mockImplementationOnce(() => enqueueNumbers([1_201]));

    await enqueueNumbers(createRange(1, 1_200));
    await flushPromises();

    expect(listBatches()[1]).toEqual([...createRange(500, 998), 1_201]);
  });

  it('holds items for the upload interval', async () => {
    await registerKind({ minUploadIntervalMs: MINUTE_MS });

    for (const sample of createRange(0, 12)) {
      await enqueueNumbers([sample]);
      await agency.clock.advanceTime(10_000);
    }

    expect(listBatches()).toEqual([[0], createRange(1, 5), createRange(6, 11)]);
  });

  it('sends held items on request', async () => {
    await registerKind({ minUploadIntervalMs: MINUTE_MS });
    await enqueueNumbers([1]);
    await enqueueNumbers([2]);

    await queues.flushQueue('test' as 'fixes', { includeHeldItems: true });

    expect(listBatches()).toEqual([[1], [2]]);
  });

  it('makes one attempt for a background task that adds an item and flushes offline', async () => {
    await registerKind();
    send.mockRejectedValue(new ApiError('network'));

    await enqueueNumbers([1]);
    await queues.flushQueue('test' as 'fixes');

    expect(send).toHaveBeenCalledTimes(1);
  });

  it('does not delay messages while its request hangs', async () => {
    await registerKind();
    send.mockReturnValue(new Promise(() => {}));
    await enqueueNumbers([1]);

    await phone.sendMessage(agency.channelId, 'Evacuate');

    expect(await listStates()).toEqual(['sent']);
  });

  it('aborts the request of an item that is deleted', async () => {
    await registerKind();
    send.mockReturnValue(new Promise(() => {}));
    await enqueueNumbers([1]);

    await queues.deleteItem('number', '1');

    expect(send.mock.calls[0]?.[1].aborted).toBe(true);
  });
});
