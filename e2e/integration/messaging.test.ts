import { EMAILS } from '@/dev/seed/agency';
import { waitUntil } from '@/dev/server/waitUntil';

import { getConversationId, listMessages, waitForMessages } from '../support/messagingChecks';
import type { NodePhone } from '../support/NodePhone';
import { TestDeployment } from '../support/TestDeployment';

let deployment: TestDeployment;
let sender: NodePhone;
let receiver: NodePhone;
let channelId: string;

beforeEach(async () => {
  deployment = await TestDeployment.start();
  [sender, receiver] = await Promise.all([
    deployment.signInPhone('rivera'),
    deployment.signInPhone('okafor'),
  ]);
  channelId = await getConversationId(sender, 'Engine 7');
});

afterEach(() => deployment.stop());

function sendMessage(
  body: string,
  { ackRequired = false, conversationId = channelId } = {},
): Promise<string> {
  return sender.services.messaging.sendMessage({ conversationId, body, ackRequired });
}

it('acceptance check 2: message sends', async () => {
  await sendMessage('Staging at north gate');

  expect(await waitForMessages(receiver, channelId, 1, 3_000)).toMatchObject([
    { body: 'Staging at north gate', senderName: 'Alex Rivera' },
  ]);
  const [sentMessage] = await waitForMessages(sender, channelId, 1);
  expect(['sent', 'delivered']).toContain(sentMessage?.deliveryState);
});

it('acceptance check 3: acknowledgement is recorded once', async () => {
  const commander = await deployment.signInApiUser('cho');
  const messageId = await sendMessage('Evacuate', { ackRequired: true });
  await waitForMessages(receiver, channelId, 1);

  await receiver.services.messaging.acknowledgeMessage(messageId, 'phone');
  await receiver.services.messaging.acknowledgeMessage(messageId, 'phone');

  await waitUntil('the sender sees one acknowledgement', async () => {
    return (await sender.services.messaging.getMessage(messageId))?.acks.length === 1;
  });
  expect(await commander.listMessages(channelId)).toMatchObject([
    { acks: [{ userId: receiver.services.session.getUser().id, source: 'phone' }] },
  ]);
});

it('acceptance check 5: offline queue', async () => {
  sender.platform.network.setConnected(false);
  await sendMessage('m1');
  await sendMessage('m2');
  expect(await listMessages(sender, channelId)).toMatchObject([
    { body: 'm1', deliveryState: 'pending' },
    { body: 'm2', deliveryState: 'pending' },
  ]);

  sender.platform.network.setConnected(true);

  const expectedMessages = [
    { body: 'm1', sequence: 1 },
    { body: 'm2', sequence: 2 },
  ];
  expect(await waitForMessages(sender, channelId, 2)).toMatchObject(expectedMessages);
  expect(await waitForMessages(receiver, channelId, 2)).toMatchObject(expectedMessages);
});

it('shows the sender who has the message and who has read it', async () => {
  const messageId = await sendMessage('Roll call', { ackRequired: true });

  receiver.services.messaging.showConversation(channelId);

  const details = await waitUntil('the last recipient has read the message', async () => {
    const ackDetails = await sender.services.messaging.getAckDetails(messageId);
    return ackDetails?.recipients.at(-1)?.state === 'read' ? ackDetails : null;
  });
  expect(details.message.deliveryState).toBe('delivered');
  expect(details.recipients.filter(({ state }) => state === 'notDelivered')).toHaveLength(4);
});

it('delivers 2,000 emoji in a new direct thread', async () => {
  const body = '🚒'.repeat(2_000);
  const conversationId = await sender.services.messaging.openDirectConversation(
    receiver.services.session.getUser().id,
  );

  await sendMessage(body, { conversationId });

  expect(await getConversationId(receiver, 'Alex Rivera')).toBe(conversationId);
  expect(await waitForMessages(receiver, conversationId, 1)).toMatchObject([{ body }]);
});

it('gives a new team member the history, with nothing unread', async () => {
  const newMember = await deployment.signInPhone('munoz');
  await sendMessage('Before joining');
  await waitForMessages(sender, channelId, 1);

  await deployment.server.runCli(
    `user update --agency HARBOR --email ${EMAILS.munoz} --teams`,
    'Engine 7',
  );

  expect(await waitForMessages(newMember, channelId, 1)).toMatchObject([
    { body: 'Before joining' },
  ]);
  await waitUntil('only the new team is listed', async () => {
    return (await newMember.services.messaging.listConversations()).length === 1;
  });
  expect(await newMember.services.messaging.getConversation(channelId)).toMatchObject({
    unreadCount: 0,
  });
});

it('fails a message to a team that the user has left, and sends the next', async () => {
  const shiftChannelId = await getConversationId(sender, 'B Shift');
  sender.platform.network.setConnected(false);
  await sendMessage('m1');
  await sendMessage('m2', { conversationId: shiftChannelId });
  await deployment.server.runCli(
    `user update --agency HARBOR --email ${EMAILS.rivera} --teams`,
    'B Shift',
  );

  sender.platform.network.setConnected(true);

  expect(await waitForMessages(receiver, shiftChannelId, 1)).toMatchObject([{ body: 'm2' }]);
  expect(await listMessages(sender, channelId)).toMatchObject([
    { body: 'm1', failureCode: 'not_found' },
  ]);
  expect(sender.services.session.isActive()).toBe(true);
});

it('takes a new snapshot after an epoch rotation, and keeps unsent items', async () => {
  const snapshotUserIds: string[] = [];
  for (const phone of [sender, receiver]) {
    phone.services.sync.onSnapshot(
      async (_transaction, { user }) => void snapshotUserIds.push(user.id),
    );
  }
  await sendMessage('m1');
  await waitForMessages(sender, channelId, 1);
  sender.platform.network.setConnected(false);
  await sendMessage('m2');

  await deployment.server.runCli('epoch rotate');
  sender.platform.network.setConnected(true);

  await waitUntil('both phones have a new snapshot', () => new Set(snapshotUserIds).size === 2);
  expect(await waitForMessages(sender, channelId, 2)).toMatchObject([
    { body: 'm1' },
    { body: 'm2' },
  ]);
  expect(await waitForMessages(receiver, channelId, 2)).toMatchObject([
    { body: 'm1' },
    { body: 'm2' },
  ]);
});
