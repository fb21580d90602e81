import { EMAILS } from '@/dev/seed/agency';
import { ApiUser } from '@/dev/server/apiUser';

import { expect, test } from './support/fixtures';
import {
  getButton,
  getComposer,
  getMessage,
  getText,
  openConversation,
  sendMessage,
} from './support/screenActions';

test('acceptance check 2: message sends', async ({ openPhone }) => {
  const sender = await openPhone('rivera');
  const receiver = await openPhone('okafor');
  await openConversation(sender.page, 'Engine 7');
  await openConversation(receiver.page, 'Engine 7');
  await getComposer(sender.page).fill('Staging at north gate');

  await Promise.all([
    getButton(sender.page, 'Send').click(),
    expect(getMessage(receiver.page, 'Staging at north gate')).toBeVisible({ timeout: 3000 }),
  ]);

  await expect(getMessage(receiver.page, 'Staging at north gate')).toContainText(
    'Alex Rivera · E7',
  );
  await expect(getMessage(sender.page, 'Staging at north gate')).toContainText('Delivered');
});

test('acceptance check 3: acknowledgement is recorded once', async ({ openPhone, server }) => {
  const sender = await openPhone('cho');
  const receiver = await openPhone('rivera');
  await openConversation(sender.page, 'Engine 7');
  await sender.page.getByRole('checkbox', { name: 'Ack required' }).click();
  await sendMessage(sender.page, 'Evacuate now');
  await expect(getButton(sender.page, '0 of 5 acknowledged')).toBeVisible();
  await openConversation(receiver.page, 'Engine 7');

  await getButton(receiver.page, 'Acknowledge').dblclick();

  await expect(getButton(sender.page, '1 of 5 acknowledged')).toBeVisible();
  const okafor = await ApiUser.signIn(server, 'okafor');
  const [message] = await okafor.listMessages((await okafor.getConversation('Engine 7')).id);
  expect(message?.acks).toMatchObject([{ source: 'phone' }]);
});

test('acceptance check 5: offline queue', async ({ openPhone, server }) => {
  const phone = await openPhone('rivera');
  const { page } = phone;
  await openConversation(page, 'Engine 7');
  await phone.setConnected(false);

  await sendMessage(page, 'First line');
  await sendMessage(page, 'Second line');
  await expect(getText(page.getByTestId('message'), 'Pending')).toHaveCount(2);
  await phone.setConnected(true);

  await expect(getText(page.getByTestId('message'), /· Sent$/)).toHaveCount(2);
  const okafor = await ApiUser.signIn(server, 'okafor');
  const messages = await okafor.listMessages((await okafor.getConversation('Engine 7')).id);
  expect(messages.map(({ body }) => body)).toEqual(['First line', 'Second line']);
});

test('a user without conversations sees the empty state', async ({ openPhone }) => {
  const { page } = await openPhone('osei');

  await expect(page.getByRole('heading', { name: 'No messages yet' })).toBeVisible();
});

test('a direct conversation starts from a search', async ({ openPhone }) => {
  const { page } = await openPhone('rivera');

  await getButton(page, 'New message').click();
  await page.getByRole('searchbox').fill('munoz');
  await getButton(page, /^José Muñoz/).click();
  await sendMessage(page, 'Need a ladder on side B');
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^José Muñoz, You: Need a ladder/)).toBeVisible();
});

test('a tapped notification opens its conversation and closes an open sheet', async ({
  openPhone,
  server,
}) => {
  const { page } = await openPhone('rivera');
  const cho = await ApiUser.signIn(server, 'cho');
  const channel = await cho.getConversation('B Shift');
  await cho.sendMessage(channel.id, 'Rehab is at the corner');
  await getButton(page, 'New message').click();

  await page.evaluate((id) => window.readback.platform.notifier.openConversation(id), channel.id);

  await expect(getMessage(page, 'Rehab is at the corner')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('scrolling up loads history back to the first message', async ({ openPhone, server }) => {
  const cho = await ApiUser.signIn(server, 'cho');
  const channel = await cho.getConversation('Engine 7');
  for (let index = 1; index <= 130; index++) await cho.sendMessage(channel.id, `Report ${index}.`);
  const { page } = await openPhone('rivera');
  await openConversation(page, 'Engine 7');
  await expect(getMessage(page, 'Report 130.')).toBeInViewport();

  await page.getByTestId('message-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getMessage(page, 'Report 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await getButton(page, 'Go to the newest message').click();

  await expect(getMessage(page, 'Report 130.')).toBeInViewport();
});

test('an order older than the stored history can be acknowledged offline', async ({
  openPhone,
  server,
}) => {
  const cho = await ApiUser.signIn(server, 'cho');
  const channel = await cho.getConversation('Engine 7');
  await cho.sendMessage(channel.id, 'Switch to channel 4', { ackRequired: true });
  for (let index = 1; index <= 70; index++) await cho.sendMessage(channel.id, `Report ${index}.`);
  const phone = await openPhone('rivera');
  const { page } = phone;
  await openConversation(page, 'Engine 7');
  await phone.setConnected(false);

  await getButton(page, /^1 to acknowledge/).click();
  await getButton(page, 'Acknowledge').click();
  await expect(getText(page, 'Waiting to send')).toBeVisible();
  await phone.setConnected(true);

  await expect(getText(page, 'from phone')).toBeVisible();
});

test('a draft survives a restart', async ({ openPhone }) => {
  const phone = await openPhone('rivera');
  await openConversation(phone.page, 'Engine 7');
  await getComposer(phone.page).fill('Water supply is');
  await getButton(phone.page, 'Back').click();
  await expect(getButton(phone.page, /Draft: Water supply is/)).toBeVisible();

  await phone.launch();
  await openConversation(phone.page, 'Engine 7');

  await expect(getComposer(phone.page)).toHaveValue('Water supply is');
});

test('a message to a team that the user has left fails with its reason', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('rivera');
  const { page } = phone;
  await openConversation(page, 'Engine 7');
  await phone.setConnected(false);
  await sendMessage(page, 'On my way');
  await server.runCli(
    `team remove-member --agency HARBOR --email ${EMAILS.rivera} --team`,
    'Engine 7',
  );

  await phone.setConnected(true);
  await expect(getMessage(page, 'On my way')).toContainText('no longer in this conversation');
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete message').click();

  await expect(getText(page, 'Conversation not available')).toBeVisible();
});
