import { flushPromises } from '@/dev/fakes/clock';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { TestPhone } from '@/dev/testing/TestPhone';

import type { Message } from '../api/schema';
import { DAY_MS } from '../time/durations';

import { getMessagesTopic } from './topics';
import type { ConversationView } from './types';

let agency: TestAgency;
let phone: TestPhone;

beforeEach(async () => {
  agency = new TestAgency();
  phone = await agency.signInPhone(agency.marcus);
});

afterEach(() => agency.close());

function postMessages(
  count: number,
  conversationId = agency.channelId,
  fields: Partial<Message> = {},
): Message[] {
  return Array.from({ length: count }, (_, index) =>
    agency.server.messaging.addMessage(agency.dana, conversationId, `m${index + 1}`, fields),
  );
}

async function getChannel(device = phone): Promise<ConversationView | null> {
  await flushPromises();
  return device.services.messaging.getConversation(agency.channelId);
}

async function listTitles(): Promise<string[]> {
  await flushPromises();
  return (await phone.services.messaging.listConversations()).map(({ title }) => title);
}

describe('catch-up', () => {
  it('brings more than two pages, and the badge counts the first message', async () => {
    agency.server.events.pageSize = 10;
    await phone.setConnected(false);
    postMessages(1, agency.channelId, { ackRequired: true });
    postMessages(29);

    await phone.setConnected(true);

    expect(await phone.listMessages(agency.channelId)).toHaveLength(30);
    expect(await getChannel()).toMatchObject({ unreadCount: 30, pendingAckCount: 1 });
  });

  it('is reported to listeners once, whatever the number of pages', async () => {
    agency.server.events.pageSize = 10;
    await phone.setConnected(false);
    postMessages(30);

    await phone.setConnected(true);

    expect(phone.receivedMessages).toMatchObject([{ isCatchUp: true, messages: { length: 30 } }]);
  });

  it('does not report what was read on another device meanwhile', async () => {
    await phone.setConnected(false);
    postMessages(3);
    const report = { conversationId: agency.channelId, deliveredSequence: 2, readSequence: 2 };
    agency.server.messaging.reportReceipt(agency.marcus, report);

    await phone.setConnected(true);

    expect(phone.receivedMessages).toMatchObject([{ messages: [{ body: 'm3' }] }]);
  });
});

it('changes only the topics of the conversation that got a message', async () => {
  agency.server.messaging.addConversation([agency.dana, agency.marcus]);
  await flushPromises();
  const topics = new Set<string>();
  phone.services.database.onChange((changed) => changed.forEach((topic) => topics.add(topic)));

  const [message] = postMessages(1);
  await flushPromises();

  expect(topics).toEqual(
    new Set(['conversations', getMessagesTopic(agency.channelId), `message:${message?.id}`]),
  );
});

describe('unread count', () => {
  it('is 4, 0, 1 when four messages are read on a second device and one more arrives', async () => {
    const secondPhone = await agency.signInPhone(agency.marcus);
    postMessages(4);
    expect((await getChannel())?.unreadCount).toBe(4);

    const hideConversation = secondPhone.services.messaging.showConversation(agency.channelId);
    await agency.clock.advanceTime(1_000);
    hideConversation();
    expect((await getChannel())?.unreadCount).toBe(0);

    postMessages(1);
    expect((await getChannel())?.unreadCount).toBe(1);
  });

  it('leaves out own messages', async () => {
    await phone.sendMessage(agency.channelId, 'Copy');

    expect((await getChannel())?.unreadCount).toBe(0);
    expect(phone.receivedMessages).toEqual([]);
  });

  it('covers messages that a new phone has not fetched', async () => {
    postMessages(120);
    const newPhone = await agency.signInPhone(agency.marcus);
    postMessages(1);

    expect((await getChannel(newPhone))?.unreadCount).toBe(121);
  });

  it('leaves out own messages when part of a snapshot is read on another device', async () => {
    const { channelId, marcus, server } = agency;
    postMessages(3);
    server.messaging.addMessage(marcus, channelId, 'Copy');
    const newPhone = await agency.signInPhone(marcus);

    server.messaging.reportReceipt(marcus, {
      conversationId: channelId,
      deliveredSequence: 2,
      readSequence: 2,
    });

    expect((await getChannel(newPhone))?.unreadCount).toBe(1);
  });

  it('stays 0, with no report, while the conversation is on screen', async () => {
    phone.services.messaging.showConversation(agency.channelId);
    postMessages(2);

    expect((await getChannel())?.unreadCount).toBe(0);
    expect(phone.receivedMessages).toEqual([]);
  });

  it('rises while the open conversation is in the background, and clears on return', async () => {
    phone.services.messaging.showConversation(agency.channelId);
    await phone.setForeground(false);
    postMessages(2);
    expect((await getChannel())?.unreadCount).toBe(2);

    await phone.setForeground(true);

    expect((await getChannel())?.unreadCount).toBe(0);
  });
});

describe('receipts', () => {
  it('are reported at most once a second, and end at the newest message', async () => {
    for (let index = 0; index < 20; index += 1) {
      postMessages(1);
      await agency.clock.advanceTime(100);
    }
    await agency.clock.advanceTime(5_000);

    expect(agency.server.listRequests('POST /receipts')).toHaveLength(3);
    expect(agency.server.messaging.findReceipt(agency.marcus, agency.channelId)).toMatchObject({
      deliveredSequence: 20,
      readSequence: 0,
    });
  });

  it('report reading that was done offline, after a restart', async () => {
    postMessages(2);
    await flushPromises();
    await phone.setConnected(false);
    phone.services.messaging.showConversation(agency.channelId);
    await flushPromises();

    await phone.restart();
    await phone.setConnected(true);

    expect(agency.server.messaging.findReceipt(agency.marcus, agency.channelId)?.readSequence).toBe(
      2,
    );
  });
});

describe('history', () => {
  it('is fetched on joining, and is neither unread nor reported', async () => {
    const conversationId = agency.server.messaging.addConversation([agency.dana]);
    postMessages(3, conversationId);

    agency.server.messaging.setMembers(conversationId, [agency.dana, agency.marcus]);

    expect(await phone.listMessages(conversationId)).toHaveLength(3);
    expect((await phone.services.messaging.getConversation(conversationId))?.unreadCount).toBe(0);
    expect(phone.receivedMessages).toEqual([]);
  });

  it('is deleted from the phone on leaving', async () => {
    postMessages(3);
    await flushPromises();

    agency.server.messaging.setMembers(agency.channelId, [agency.dana]);

    expect(await getChannel()).toBeNull();
    expect(await phone.services.database.selectRows('SELECT id FROM messages')).toEqual([]);
  });

  it('is restored after leaving and joining again while offline', async () => {
    const { messaging } = agency.server;
    postMessages(2);
    await phone.setConnected(false);
    messaging.setMembers(agency.channelId, [agency.dana]);
    postMessages(1);
    messaging.setMembers(agency.channelId, [agency.dana, agency.marcus]);
    postMessages(1);

    await phone.setConnected(true);

    expect(await phone.listMessages(agency.channelId)).toHaveLength(4);
  });

  it('pages to the first message, filling the gap above an old pending acknowledgement', async () => {
    postMessages(1, agency.channelId, { ackRequired: true });
    postMessages(129);
    const { messaging } = (await agency.signInPhone(agency.marcus)).services;

    const sequences: (number | null)[] = [];
    for (let beforeSequence: number | undefined | null; beforeSequence !== null;) {
      const page = await messaging.getMessagePage(agency.channelId, { beforeSequence });
      sequences.push(...page.messages.map(({ sequence }) => sequence));
      beforeSequence = page.nextBeforeSequence;
      if (page.hasGap) await messaging.loadHistory(agency.channelId, beforeSequence ?? undefined);
    }

    expect(sequences).toEqual(Array.from({ length: 130 }, (_, index) => 130 - index));
  });

  it('stays whole when an own message overtakes the event before it', async () => {
    postMessages(2);
    await flushPromises();
    agency.server.events.shouldDeliverFrame = () => false;
    postMessages(1);

    await phone.sendMessage(agency.channelId, 'Copy');

    expect(await phone.services.messaging.getMessagePage(agency.channelId)).toMatchObject({
      messages: [{ sequence: 4 }, { sequence: 2 }, { sequence: 1 }],
      hasGap: false,
    });
  });
});

describe('conversation list', () => {
  function addIncidentChannel(): string {
    const fields = { kind: 'incident', title: 'Dock fire' } as const;
    return agency.server.messaging.addConversation([agency.dana, agency.marcus], fields);
  }

  it('puts the most recent message first', async () => {
    postMessages(1);
    await agency.clock.advanceTime(1_000);
    postMessages(1, addIncidentChannel());

    expect(await listTitles()).toEqual(['Dock fire', 'Engine 7']);
  });

  it('titles a direct thread with the other user, once it has a message', async () => {
    const conversationId = await phone.services.messaging.openDirectConversation(agency.dana.id);
    expect(await listTitles()).toEqual(['Engine 7']);

    await phone.sendMessage(conversationId, 'Copy');

    expect(await listTitles()).toEqual(['Dana Whitfield', 'Engine 7']);
  });

  it('opens an existing direct thread offline', async () => {
    const { messaging } = phone.services;
    const conversationId = await messaging.openDirectConversation(agency.dana.id);
    await phone.setConnected(false);

    expect(await messaging.openDirectConversation(agency.dana.id)).toBe(conversationId);
  });

  it('drops an incident channel 24 hours after its last message, and keeps it readable', async () => {
    const conversationId = addIncidentChannel();
    postMessages(1, conversationId);
    await flushPromises();
    agency.clock.skipTime(DAY_MS - 1);
    expect(await listTitles()).toContain('Dock fire');

    agency.clock.skipTime(1);

    expect(await listTitles()).not.toContain('Dock fire');
    expect(await phone.listMessages(conversationId)).toHaveLength(1);
  });

  it('adds a channel that the snapshot left out when it gets a message', async () => {
    const conversationId = addIncidentChannel();
    postMessages(2, conversationId);
    agency.server.getSnapshotFields = () => ({ conversations: [] });
    phone = await agency.signInPhone(agency.marcus);

    postMessages(1, conversationId);

    expect(await listTitles()).toEqual(['Dock fire']);
    expect(await phone.listMessages(conversationId)).toHaveLength(3);
    expect(phone.receivedMessages).toMatchObject([{ messages: [{ sequence: 3 }] }]);
  });

  it('keeps an old incident channel while an acknowledgement is pending', async () => {
    postMessages(1, addIncidentChannel(), { ackRequired: true });
    await flushPromises();
    agency.clock.skipTime(2 * DAY_MS);

    expect(await listTitles()).toContain('Dock fire');
  });
});
