import { EMAILS, setLicense } from '@/dev/seed/agency';
import { SCENE_CENTER } from '@/dev/seed/scene';
import { ApiUser } from '@/dev/server/apiUser';

import { expect, test } from '../support/fixtures';
import {
  getButton,
  getText,
  openConversation,
  pairWatch,
  raiseHighHeartRateAlert,
  reportHeartRate,
} from '../support/screenActions';

test('locked tracking and a watch', async ({ openPhone, server }) => {
  const rivera = await ApiUser.signIn(server, 'rivera');
  const cho = await ApiUser.signIn(server, 'cho');
  const phone = await openPhone('rivera');
  const { page } = phone;
  await pairWatch(page);
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Heart rate monitoring' }).click();
  await cho.call('PUT', `/console/users/${rivera.user.id}/tracking-config`, {
    enabled: true,
    intervalSec: 30,
    lockedByConsole: true,
  });
  await expect(getText(page, 'Waiting for a position')).toBeVisible();
  await phone.setPosition(SCENE_CENTER);
  await reportHeartRate(page, 94);
  await expect(getText(page, 'Last sent')).toBeVisible();
  await phone.takeScreenshots('settings');

  await getButton(page, 'Sign out').scrollIntoViewIfNeeded();
  await phone.takeScreenshots('settings-account');

  await getButton(page, 'Back').click();
  await raiseHighHeartRateAlert(phone);
  await phone.takeScreenshots('heart-rate-alert');
});

test('limited permissions, offline', async ({ openPhone, server }) => {
  await setLicense(server, 'HARBOR', { type: 'annual', status: 'active', daysLeft: 0.5 });
  const phone = await openPhone('rivera', {
    configurePlatform: ({ battery, location, notifier }) => {
      location.permission = { ...location.permission, access: 'whileInUse', isPrecise: false };
      location.grantedAccess = 'whileInUse';
      notifier.permission = 'denied';
      battery.isOptimized = true;
    },
  });
  const { page } = phone;
  await phone.takeScreenshots('messages-license-last-day');
  await phone.setConnected(false);
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Share my location' }).click();
  await phone.takeScreenshots('settings-location-explanation');

  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: '15 s' }).click();
  await expect(getText(page, 'drain the battery')).toBeVisible();
  await phone.takeScreenshots('settings-limited');

  await getButton(page, 'Sign out').click();
  await expect(getText(page, 'will be lost')).toBeVisible();
  await phone.takeScreenshots('sign-out');
  await getButton(page, 'Stay signed in').click();

  await page.evaluate(() =>
    window.readback.platform.battery.setStatus({ levelPct: 12, isCharging: false }),
  );
  await expect(getText(page, 'Battery below')).toBeVisible();
  await phone.takeScreenshots('low-battery');
});

test('location denied on an iPhone', async ({ openPhone }) => {
  const phone = await openPhone('rivera', {
    configurePlatform: ({ backgroundConnection, location }) => {
      backgroundConnection.isSupported = false;
      location.permission = { ...location.permission, access: 'denied', canAskAgain: false };
    },
  });
  await pairWatch(phone.page, { platform: 'watchA', hasHrSensor: false, isAppInstalled: false });
  await getButton(phone.page, 'Settings').click();
  await phone.takeScreenshots('settings-location-denied');
});

test('an acknowledgement that the server refuses', async ({ openPhone, server }) => {
  const cho = await ApiUser.signIn(server, 'cho');
  const channel = await cho.getConversation('Engine 7');
  await cho.sendMessage(channel.id, 'Switch to channel 4', { ackRequired: true });
  const phone = await openPhone('rivera');
  const { page } = phone;
  await openConversation(page, 'Engine 7');
  await phone.setConnected(false);
  await getButton(page, 'Acknowledge').click();
  await getButton(page, 'Back').click();
  await server.runCli(
    `team remove-member --agency HARBOR --email ${EMAILS.rivera} --team`,
    'Engine 7',
  );
  await phone.setConnected(true);
  await expect(getText(page, 'did not reach command')).toBeVisible();
  await phone.takeScreenshots('messages-failed-updates');

  await getButton(page, 'Review').click();
  await expect(getText(page, 'The server refused')).toBeVisible();
  await phone.takeScreenshots('settings-failed-updates');
});
