import { flushPromises } from '@/dev/fakes/clock';
import { createFakePushGateway } from '@/dev/fakes/pushGateway';
import { pairWatch } from '@/dev/testing/pairWatch';
import { TestAgency } from '@/dev/testing/TestAgency';

import { MINUTE_MS } from '../time/durations';

let agency, phone, notifier, watchLink;

beforeEach(async () => {
  agency = new TestAgency();
  phone = await agency.signInPhone(agency.dana);
  ({ notifier, watchLink } = phone.platform);
  await pairWatch(agency, phone);
});
afterEach(() => agency.close());

async function receiveMessage(body, fields = {}) {
  const message = agency.server.messaging.addMessage(agency.marcus, agency.channelId, body, fields);
  await flushPromises();
  return message;
}

function receiveOrder() {
  return receiveMessage('Evacuate', { ackRequired: true });
}

describe('first alert', () => {
  it('notifies the phone and vibrates the watch for a new message', async () => {
    await receiveMessage('Staging at north gate');

    expect(notifier.history).toMatchObject([
      { channel: 'message', body: 'Staging at north gate', conversationId: agency.channelId },
    ]);
    expect(watchLink.vibrationIds).toHaveLength(1);
  });

  it('offers Acknowledge on the notification of an ack-required message', async () => {
    const { id } = await receiveOrder();

    expect(notifier.history).toMatchObject([{ channel: 'urgent', ackMessageId: id }]);
  });

  it('raises no notification while the conversation is on screen', async () => {
    phone.services.messaging.showConversation(agency.channelId);

    await receiveMessage('Copy');

    expect(notifier.history).toEqual([]);
  });

  it('notifies when the conversation is open in a backgrounded app', async () => {
    phone.services.messaging.showConversation(agency.channelId);
    await phone.setForeground(false);

    await receiveMessage('Copy');

    expect(notifier.history).toHaveLength(1);
  });

  it('raises nothing for the user’s own message', async () => {
    await phone.sendMessage(agency.channelId, 'Copy');

    expect(notifier.history).toEqual([]);
  });

  it('dismisses a notification once its conversation is read', async () => {
    await receiveMessage('Copy');

    phone.services.messaging.showConversation(agency.channelId);
    await flushPromises();

    expect(notifier.visible.size).toBe(0);
  });

  it('raises one summary for 30 messages that arrive on reconnect, and keeps both orders pending', async () => {
    await phone.setConnected(false);
    for (let index = 0; index < 30; index += 1)
      await receiveMessage('Update', { ackRequired: index < 2 });

    await phone.setConnected(true);

    expect(notifier.history).toMatchObject([
      { channel: 'urgent', title: '30 messages, 2 to acknowledge' },
    ]);
    expect(watchLink.vibrationIds).toHaveLength(1);
    expect(await phone.services.messaging.listMessagesAwaitingAck()).toHaveLength(2);
  });

  it('offers Acknowledge on a summary for the message that it shows', async () => {
    await phone.setConnected(false);
    const { id } = await receiveOrder();
    for (let index = 0; index < 3; index += 1) await receiveMessage('Update');

    await phone.setConnected(true);

    expect(notifier.history).toMatchObject([{ body: 'Marcus Reyes: Evacuate', ackMessageId: id }]);
  });

  it.each([
    ['online', true],
    ['offline', false],
  ])('raises nothing after an %s sign-out', async (_name, isConnected) => {
    await phone.setConnected(isConnected);
    await phone.services.session.signOut();
    await phone.setConnected(true);

    await receiveOrder();
    await agency.clock.advanceTime(5 * MINUTE_MS);

    expect(notifier.history).toEqual([]);
    expect(watchLink.vibrationIds).toEqual([]);
  });

  it('alerts the phone and the watch for whatever the push gateway delivers', async () => {
    const message = {
      id: 'm1',
      conversationId: 'c1',
      senderName: 'Cho',
      body: 'Scripted',
      isAwaitingAck: false,
    };
    const pushGateway = createFakePushGateway([{ messages: [message] }]);
    const otherPhone = await agency.signInPhone(agency.marcus, { overrides: { pushGateway } });
    await pairWatch(agency, otherPhone);

    pushGateway.emitNextEvent();
    await flushPromises();

    expect(pushGateway.registeredTokens).toHaveLength(1);
    expect(otherPhone.platform.notifier.history).toMatchObject([{ body: 'Scripted' }]);
    expect(otherPhone.platform.watchLink.vibrationIds).toHaveLength(1);
  });
});

describe('repeats', () => {
  it('alerts again after exactly 2 minutes', async () => {
    await receiveOrder();

    await agency.clock.advanceTime(2 * MINUTE_MS - 1);
    expect(watchLink.vibrationIds).toHaveLength(1);

    await agency.clock.advanceTime(1);
    expect(watchLink.vibrationIds).toHaveLength(2);
  });

  it('repeats 5 times, also across a restart', async () => {
    await receiveOrder();
    await agency.clock.advanceTime(5 * MINUTE_MS);

    await phone.restart();
    await agency.clock.advanceTime(20 * MINUTE_MS);

    expect(notifier.history).toHaveLength(6);
    expect(watchLink.vibrationIds).toHaveLength(6);
  });

  it('repeats once, not five times, after the app was suspended for an hour', async () => {
    await receiveOrder();

    agency.clock.skipTime(60 * MINUTE_MS);
    await agency.clock.advanceTime(0);

    expect(notifier.history).toHaveLength(2);
  });

  it('stops when the user acknowledges on another device', async () => {
    const secondPhone = await agency.signInPhone(agency.dana);
    const { id } = await receiveOrder();

    await secondPhone.services.messaging.acknowledgeMessage(id, 'phone');
    await agency.clock.advanceTime(5 * MINUTE_MS);

    expect(notifier.history).toHaveLength(1);
    expect(notifier.visible.size).toBe(0);
  });
});

describe('the Acknowledge action', () => {
  function tapAcknowledge(messageId) {
    notifier.queueAck({
      actionId: 'a1',
      messageId,
      source: 'phone',
      timestampMs: agency.clock.getTimeMs(),
    });
    return flushPromises();
  }

  it('acknowledges while the app stays in the background', async () => {
    await phone.setForeground(false);
    const { id } = await receiveOrder();

    await tapAcknowledge(id);

    expect(agency.server.listRequests('POST /acks')).toMatchObject([{ body: { messageId: id } }]);
    expect(await notifier.getPendingAcks()).toEqual([]);
  });

  it('keeps the time of a tap that happened while the app was not running', async () => {
    const { id } = await receiveOrder();
    await phone.stop();
    const ackedAt = new Date(agency.clock.getTimeMs()).toISOString();
    await tapAcknowledge(id);
    await agency.clock.advanceTime(MINUTE_MS);

    await phone.start();

    expect(agency.server.listRequests('POST /acks')).toMatchObject([{ body: { ackedAt } }]);
  });
});
