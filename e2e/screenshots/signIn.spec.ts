import { expect, test } from '../support/fixtures';
import {
  createSeedAgency,
  enterCode,
  getButton,
  getText,
  openConversation,
  requestCode,
  sendMessage,
} from '../support/screenActions';

test('sign-in', async ({ openPhone, server }) => {
  const phone = await openPhone(null, {
    configurePlatform: ({ location, notifier }) => {
      location.permission = { ...location.permission, access: 'undetermined' };
      notifier.permission = 'undetermined';
    },
  });
  const { page } = phone;
  await getButton(page, 'Send my code').click();
  await phone.takeScreenshots('sign-in-invalid');
  await page.getByLabel('Agency code').fill('HARBOR');
  await page.getByLabel('Work e-mail').fill('a.rivera@harbor.example');
  await phone.takeScreenshots('sign-in');

  await phone.setConnected(false);
  await getButton(page, 'Send my code').click();
  await expect(getText(page, 'Can’t reach the server')).toBeVisible();
  await phone.takeScreenshots('sign-in-offline');
  await phone.setConnected(true);

  const code = await requestCode(page, server, 'rivera');
  await enterCode(page, '482');
  await phone.takeScreenshots('code-entry');
  await phone.advanceTime(30_000);
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await expect(getText(page, 'That code is wrong')).toBeVisible();
  await phone.takeScreenshots('code-entry-wrong');

  await enterCode(page, code);
  await expect(getButton(page, 'Turn on alerts')).toBeVisible();
  await phone.takeScreenshots('setup');
});

test('ended session', async ({ openPhone, server }) => {
  const phone = await openPhone('rivera');
  const { page } = phone;
  await openConversation(page, 'Engine 7');
  await phone.setConnected(false);
  await sendMessage(page, 'Line charged');
  await phone.advanceTime(31 * 24 * 60 * 60 * 1000);
  await phone.setConnected(true);
  await expect(getText(page, 'Your session ended')).toBeVisible();
  await phone.takeScreenshots('sign-in-session-ended');

  await enterCode(page, await requestCode(page, server, 'okafor'));
  await expect(getButton(page, 'Keep them')).toBeVisible();
  await phone.takeScreenshots('sign-in-other-user');
});

for (const agencyCode of ['EXPIRED', 'SUSPENDED', 'UNLICENSED']) {
  test(`license ${agencyCode}`, async ({ openPhone, server }) => {
    await createSeedAgency(server, agencyCode);
    const phone = await openPhone('rivera', { agencyCode });
    await expect(getButton(phone.page, 'Retry')).toBeVisible();
    await phone.takeScreenshots(`license-${agencyCode.toLowerCase()}`);
  });
}

test('license that expires offline with unsent messages', async ({ openPhone, server }) => {
  await createSeedAgency(server, 'PILOT');
  const phone = await openPhone('rivera', { agencyCode: 'PILOT' });
  await openConversation(phone.page, 'Engine 7');
  await phone.setConnected(false);
  await sendMessage(phone.page, 'Line charged');
  await phone.advanceTime(10 * 24 * 60 * 60 * 1000);
  await getButton(phone.page, 'Retry').click();
  await expect(getText(phone.page, 'Can’t reach the server')).toBeVisible();
  await phone.takeScreenshots('license-offline');
});

test('unknown link', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await phone.launch('/no-such-screen');
  await expect(getButton(phone.page, 'Open Readback')).toBeVisible();
  await phone.takeScreenshots('not-found');
});

test('locked storage', async ({ openPhone }) => {
  const phone = await openPhone(null, {
    configurePlatform: ({ secureStore }) => void (secureStore.failure = new Error('locked')),
  });
  await expect(getButton(phone.page, 'Start over')).toBeVisible();
  await phone.takeScreenshots('storage-error');
});

test('render error', async ({ openPhone }) => {
  const phone = await openPhone('rivera');
  await phone.page.evaluate(() => {
    window.readback.services.messaging.showConversation = () => {
      throw new Error('render failure');
    };
  });
  await getButton(phone.page, /^Engine 7,/).click();
  await expect(getButton(phone.page, 'Reopen Readback')).toBeVisible();
  await phone.takeScreenshots('recovery');

  await getButton(phone.page, 'Reopen Readback').click();
  await expect(getButton(phone.page, 'New message')).toBeVisible();
});
