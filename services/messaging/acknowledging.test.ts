import { flushPromises } from '@/dev/fakes/clock';
import { createProblemResponse } from '@/dev/inMemoryServer/http';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { TestPhone } from '@/dev/testing/TestPhone';

import type { AckSource } from '../api/schema';
import { MINUTE_MS } from '../time/durations';

let agency: TestAgency;
let sender: TestPhone;
let receiver: TestPhone;
let messageId: string;

beforeEach(async () => {
  agency = new TestAgency();
  sender = await agency.signInPhone(agency.dana);
  receiver = await agency.signInPhone(agency.marcus);
  messageId = await sender.sendMessage(agency.channelId, 'Evacuate', { ackRequired: true });
});

afterEach(() => agency.close());

async function acknowledge(
  phone: TestPhone,
  source: AckSource = 'phone',
  timeMs?: number,
): Promise<void> {
  await phone.services.messaging.acknowledgeMessage(messageId, source, timeMs);
  await flushPromises();
}

it('awaits the recipient, not the sender', async () => {
  expect(await receiver.services.messaging.listMessagesAwaitingAck()).toMatchObject([
    { id: messageId },
  ]);
  expect(await sender.services.messaging.listMessagesAwaitingAck()).toEqual([]);
});

it('sends one request, with the first source, for simultaneous taps', async () => {
  await Promise.all([acknowledge(receiver, 'watch'), acknowledge(receiver, 'phone')]);
  await acknowledge(receiver, 'phone');

  expect(agency.server.listRequests('POST /acks')).toHaveLength(1);
  expect((await sender.services.messaging.getMessage(messageId))?.acks).toMatchObject([
    { userId: agency.marcus.id, source: 'watch' },
  ]);
});

it('ignores an acknowledgement by someone who is not a recipient', async () => {
  await acknowledge(sender);

  expect(agency.server.listRequests('POST /acks')).toEqual([]);
});

it('counts at once while offline', async () => {
  const { messaging } = receiver.services;
  await receiver.setConnected(false);

  await acknowledge(receiver);

  expect(await messaging.getMessage(messageId)).toMatchObject({
    isAwaitingAck: false,
    ownAck: { deliveryState: 'pending' },
  });
  expect((await messaging.getConversation(agency.channelId))?.pendingAckCount).toBe(0);
});

it('reaches the sender with the time of the tap after a restart', async () => {
  const tapTimeMs = agency.clock.getTimeMs();
  await receiver.setConnected(false);
  await agency.clock.advanceTime(5 * MINUTE_MS);
  await acknowledge(receiver, 'watch', tapTimeMs);

  await receiver.restart();
  await receiver.setConnected(true);

  expect((await sender.services.messaging.getMessage(messageId))?.acks).toMatchObject([
    { ackedAt: new Date(tapTimeMs).toISOString() },
  ]);
});

it('stops awaiting when the user acknowledges on another device', async () => {
  await acknowledge(await agency.signInPhone(agency.marcus));

  expect(await receiver.services.messaging.listMessagesAwaitingAck()).toEqual([]);
});

it('stops awaiting when the incident ends', async () => {
  const { messaging } = agency.server;
  const ackClosedAt = new Date(agency.clock.getTimeMs()).toISOString();

  messaging.updateMessage(messaging.messages.get(messageId)!, { ackClosedAt });
  await flushPromises();

  expect(await receiver.services.messaging.listMessagesAwaitingAck()).toEqual([]);
});

it('shows a refused acknowledgement as failed, and retries it on the next tap', async () => {
  const { messaging } = receiver.services;
  const stopRefusing = agency.server.interceptRequests('POST /acks', () =>
    createProblemResponse(403, 'forbidden'),
  );
  await acknowledge(receiver);
  expect(await messaging.getMessage(messageId)).toMatchObject({
    acks: [],
    ownAck: { deliveryState: 'failed' },
  });
  stopRefusing();

  await acknowledge(receiver);

  expect((await messaging.getMessage(messageId))?.ownAck?.deliveryState).toBe('sent');
});

it('lists those who have not acknowledged first, each with their state', async () => {
  const { server, channelId, dana, marcus } = agency;
  const [reader, absentee] = [server.addUser('Priya Nair'), server.addUser('Tom Okafor')];
  server.messaging.setMembers(channelId, [dana, marcus, reader, absentee]);
  messageId = await sender.sendMessage(channelId, 'Roll call', { ackRequired: true });
  server.messaging.reportReceipt(reader, {
    conversationId: channelId,
    deliveredSequence: 2,
    readSequence: 2,
  });

  await acknowledge(receiver);

  expect((await sender.services.messaging.getAckDetails(messageId))?.recipients).toMatchObject([
    { user: { displayName: 'Tom Okafor' }, state: 'notDelivered' },
    { user: { displayName: 'Priya Nair' }, state: 'read' },
    { user: { displayName: 'Marcus Reyes' }, state: 'acknowledged', ack: { source: 'phone' } },
  ]);
});
