import { createProblemResponse } from '@/dev/inMemoryServer/http';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { TestPhone } from '@/dev/testing/TestPhone';

import { MINUTE_MS } from '../time/durations';

let agency: TestAgency;
let channelId: string;
let sender: TestPhone;
let receiver: TestPhone;

beforeEach(async () => {
  agency = new TestAgency();
  channelId = agency.channelId;
  sender = await agency.signInPhone(agency.dana);
  receiver = await agency.signInPhone(agency.marcus);
});

afterEach(() => agency.close());

describe('delivery state', () => {
  it('is pending while offline', async () => {
    await sender.setConnected(false);
    await sender.sendMessage(channelId, 'Staging');

    expect(await sender.listMessages(channelId)).toMatchObject([{ deliveryState: 'pending' }]);
  });

  it('is sent while no recipient has the message', async () => {
    await receiver.setConnected(false);
    await sender.sendMessage(channelId, 'Staging');

    expect(await sender.listMessages(channelId)).toMatchObject([{ deliveryState: 'sent' }]);
  });

  it('is delivered once a recipient has stored the message', async () => {
    await sender.sendMessage(channelId, 'Staging');

    expect(await sender.listMessages(channelId)).toMatchObject([{ deliveryState: 'delivered' }]);
  });

  it('stays sent when a new member joins', async () => {
    const { server, dana, marcus } = agency;
    await receiver.setConnected(false);
    await sender.sendMessage(channelId, 'Staging');

    server.messaging.setMembers(channelId, [dana, marcus, server.addUser('Priya Nair')]);

    expect(await sender.listMessages(channelId)).toMatchObject([{ deliveryState: 'sent' }]);
  });
});

it('keeps a pending message after a restart', async () => {
  await sender.setConnected(false);
  await sender.sendMessage(channelId, 'Staging');

  await sender.restart();
  await sender.setConnected(true);

  expect(await receiver.listMessages(channelId)).toMatchObject([{ body: 'Staging' }]);
});

it('gives one row, one bubble and one alert when the response is lost', async () => {
  const { server, clock, dana } = agency;
  server.events.shouldDeliverFrame = (_frame, userId) => userId !== dana.id;
  const stopLosingResponses = server.interceptRequests('POST /messages', (_request, respond) => {
    stopLosingResponses();
    respond();
    throw new Error('connection reset');
  });

  await sender.sendMessage(channelId, 'Staging');
  await clock.advanceTime(1_000);

  expect(server.listRequests('POST /messages')).toHaveLength(2);
  expect(server.messaging.listMessages(channelId)).toHaveLength(1);
  expect(await sender.listMessages(channelId)).toMatchObject([{ sequence: 1 }]);
  expect(receiver.receivedMessages).toHaveLength(1);
});

it('shows one bubble when the event arrives before the response', async () => {
  agency.server.interceptRequests('POST /messages', (_request, respond) => {
    respond();
    return new Promise(() => {});
  });

  await sender.sendMessage(channelId, 'Staging');

  expect(await sender.listMessages(channelId)).toMatchObject([{ sequence: 1 }]);
});

it('keeps the order on both phones when the first request takes 5 s', async () => {
  const { server, clock } = agency;
  const stopDelaying = server.interceptRequests('POST /messages', async (_request, respond) => {
    stopDelaying();
    await new Promise<void>((resolve) => clock.setTimer(resolve, 5_000));
    return respond();
  });

  await sender.sendMessage(channelId, 'm1');
  await sender.sendMessage(channelId, 'm2');
  await clock.advanceTime(5_000);

  const expectedMessages = [
    { body: 'm1', sequence: 1 },
    { body: 'm2', sequence: 2 },
  ];
  expect(await sender.listMessages(channelId)).toMatchObject(expectedMessages);
  expect(await receiver.listMessages(channelId)).toMatchObject(expectedMessages);
});

it.each([
  ['slow', -10 * MINUTE_MS],
  ['fast', 10 * MINUTE_MS],
])(
  'orders and dates a reply correctly when the phone is 10 minutes %s',
  async (_name, offsetMs) => {
    const phone = await agency.createPhone();
    await phone.stop();
    phone.platform.clock.shiftWallClock(offsetMs);
    await phone.start();
    await phone.signIn(agency.marcus);

    await sender.sendMessage(channelId, 'Question');
    await phone.sendMessage(channelId, 'Reply');

    const createdAt = new Date(agency.clock.getTimeMs()).toISOString();
    expect(await sender.listMessages(channelId)).toMatchObject([
      { body: 'Question' },
      { body: 'Reply', createdAt, isDelayed: false },
    ]);
  },
);

it.each([
  [2 * MINUTE_MS, false],
  [2 * MINUTE_MS + 1, true],
])('after %i ms in the queue, isDelayed is %s', async (offlineMs, isDelayed) => {
  await sender.setConnected(false);
  await sender.sendMessage(channelId, 'Staging');
  await agency.clock.advanceTime(offlineMs);
  await sender.setConnected(true);

  expect(await receiver.listMessages(channelId)).toMatchObject([{ isDelayed }]);
});

describe('body', () => {
  it('may have 2,000 emoji', async () => {
    const body = '🚒'.repeat(2_000);
    await sender.sendMessage(channelId, body);

    expect(await receiver.listMessages(channelId)).toMatchObject([{ body }]);
  });

  it('is refused with 2,001 emoji, and the draft is kept', async () => {
    const draft = { body: '🚒'.repeat(2_001), ackRequired: false };
    await sender.services.messaging.saveDraft(channelId, draft);

    await expect(sender.sendMessage(channelId, draft.body)).rejects.toThrow(
      'body must have at most 2000 characters; got 2001',
    );
    expect(await sender.services.messaging.getDraft(channelId)).toEqual(draft);
  });

  it('is refused when blank', async () => {
    await expect(sender.sendMessage(channelId, ' \n')).rejects.toThrow('must not be blank');
  });
});

describe('a refused message', () => {
  it('fails with a reason after the user has left, and the next message is sent', async () => {
    const { server, dana, marcus } = agency;
    const otherChannelId = server.messaging.addConversation([dana, marcus]);
    await sender.listMessages(otherChannelId);
    await sender.setConnected(false);
    await sender.sendMessage(channelId, 'm1');
    await sender.sendMessage(otherChannelId, 'm2');
    server.messaging.setMembers(channelId, [marcus]);

    await sender.setConnected(true);

    expect(await sender.listMessages(channelId)).toMatchObject([
      { body: 'm1', deliveryState: 'failed', failureCode: 'not_found' },
    ]);
    expect(await receiver.listMessages(otherChannelId)).toMatchObject([{ body: 'm2' }]);
    expect(sender.getStatus()).toBe('active');
  });

  it('keeps a former conversation listed until it is deleted', async () => {
    const { messaging } = sender.services;
    await sender.setConnected(false);
    const messageId = await sender.sendMessage(channelId, 'm1');
    agency.server.messaging.setMembers(channelId, [agency.marcus]);
    await sender.setConnected(true);
    expect(await messaging.listConversations()).toMatchObject([
      { isMember: false, failedMessageCount: 1 },
    ]);

    await messaging.deleteMessage(messageId);

    expect(await messaging.getConversation(channelId)).toBeNull();
  });

  it('is sent by Retry', async () => {
    const stopRefusing = agency.server.interceptRequests('POST /messages', () =>
      createProblemResponse(403, 'forbidden'),
    );
    const messageId = await sender.sendMessage(channelId, 'Staging');
    stopRefusing();

    await sender.services.messaging.retryMessage(messageId);

    expect(await receiver.listMessages(channelId)).toMatchObject([{ id: messageId }]);
  });
});

describe('draft', () => {
  const draft = { body: 'Hydrant on 5th is', ackRequired: true };

  beforeEach(() => sender.services.messaging.saveDraft(channelId, draft));

  it('survives a restart', async () => {
    await sender.restart();

    expect(await sender.services.messaging.getDraft(channelId)).toEqual(draft);
  });

  it('is cleared by sending', async () => {
    await sender.sendMessage(channelId, 'Hydrant on 5th is dry');

    expect(await sender.services.messaging.getDraft(channelId)).toBeNull();
  });

  it('is kept by a quick reply', async () => {
    const reply = { conversationId: channelId, body: 'Copy', ackRequired: false };
    await sender.services.messaging.sendMessage(reply, { keepDraft: true });

    expect(await sender.services.messaging.getDraft(channelId)).toEqual(draft);
  });
});
