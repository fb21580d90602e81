import { EMAILS } from '@/dev/seed/agency';
import { ApiUser } from '@/dev/server/apiUser';

import { expect, test } from './support/fixtures';
import {
  enterCode,
  getButton,
  getMessage,
  getText,
  openConversation,
  requestCode,
  sendMessage,
} from './support/screenActions';

test('a first sign-in offers alerts and location, then shows Messages', async ({
  openPhone,
  server,
}) => {
  const { page } = await openPhone(null, {
    configurePlatform: ({ location, notifier }) => {
      location.permission = { ...location.permission, access: 'undetermined' };
      notifier.permission = 'undetermined';
    },
  });

  await enterCode(page, await requestCode(page, server, 'rivera'));
  await getButton(page, 'Turn on alerts').click();
  await getButton(page, 'Share my location').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /^Engine 7,/)).toBeVisible();
  await expect(getButton(page, 'Location sharing: every 60 s')).toBeVisible();
});

test('a wrong code is explained, and a pasted code with a space is accepted', async ({
  openPhone,
  server,
}) => {
  const { page } = await openPhone(null);
  const code = await requestCode(page, server, 'rivera');

  await enterCode(page, code === '000000' ? '111111' : '000000');
  await expect(getText(page, 'That code is wrong or has expired')).toBeVisible();
  await enterCode(page, ` ${code.slice(0, 3)} ${code.slice(3)} `);

  await expect(getText(page, 'Get ready for duty')).toBeVisible();
});

test('a deep link opens sign-in while signed out', async ({ openPhone }) => {
  const phone = await openPhone(null);

  for (const route of ['/settings', '/map', '/license-blocked', '/code-entry']) {
    await phone.launch(route);
    await expect(getButton(phone.page, 'Send my code')).toBeVisible();
  }
});

test('sign-out says how many unsent items would be lost', async ({ openPhone }) => {
  const phone = await openPhone('rivera');
  const { page } = phone;
  await openConversation(page, 'Engine 7');
  await phone.setConnected(false);
  await sendMessage(page, 'Line charged');
  await sendMessage(page, 'Going in');
  await getButton(page, 'Back').click();

  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await expect(getText(page, 'Unsent items will be lost: 2 messages.')).toBeVisible();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect(getButton(page, 'Send my code')).toBeVisible();
});

test('another user is warned of unsent items, which their owner can still send', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('rivera');
  const { page } = phone;
  await openConversation(page, 'Engine 7');
  await phone.setConnected(false);
  await sendMessage(page, 'Line charged');
  await phone.advanceTime(31 * 24 * 60 * 60 * 1000);
  await phone.setConnected(true);
  await expect(getText(page, 'Sign in again to send 1 message.')).toBeVisible();

  await enterCode(page, await requestCode(page, server, 'okafor'));
  await expect(getText(page, 'Erase Alex Rivera’s unsent items?')).toBeVisible();
  await getButton(page, 'Keep them').click();
  await enterCode(page, await requestCode(page, server, 'rivera'));

  await openConversation(page, 'Engine 7');
  await expect(getMessage(page, 'Line charged')).toContainText('Sent');
  const okafor = await ApiUser.signIn(server, 'okafor');
  const channel = await okafor.getConversation('Engine 7');
  expect(await okafor.listMessages(channel.id)).toMatchObject([{ senderName: 'Alex Rivera' }]);
});

test('a revoked phone says that an administrator erased it', async ({ openPhone, server }) => {
  const { page } = await openPhone('rivera');

  await server.runCli(`user revoke-tokens --agency HARBOR --email ${EMAILS.rivera}`);

  await expect(getText(page, 'An administrator signed this phone out')).toBeVisible();
});
