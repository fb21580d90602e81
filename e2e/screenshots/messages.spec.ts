import { EMAILS, setLicense } from '@/dev/seed/agency';
import { offsetFromScene, SCENE_CENTER } from '@/dev/seed/scene';
import { ApiUser } from '@/dev/server/apiUser';

import { expect, test } from '../support/fixtures';
import {
  enterCode,
  getButton,
  getComposer,
  getMessage,
  getText,
  openConversation,
  requestCode,
  sendMessage,
} from '../support/screenActions';

const LONG_TEAM_NAME = 'Northern Waterfront Technical Rescue and Hazardous Materials Task Force';

function getPastTimestamp(minuteCount: number): string {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}

test('a working shift', async ({ openPhone, server }) => {
  await setLicense(server, 'HARBOR', { type: 'pilot', status: 'active', daysLeft: 9 });
  const people = ['rivera', 'okafor', 'novak', 'cho', 'mehta', 'brandt'] as const;
  const [rivera, okafor, novak, cho, mehta, brandt] = await Promise.all(
    people.map((person) => ApiUser.signIn(server, person)),
  );
  const phone = await openPhone('rivera');
  const { page } = phone;
  await rivera.call('PUT', '/tracking-config', { enabled: true, intervalSec: 30 });
  await mehta.sendFix({ ...offsetFromScene(150, -150), recordedAt: getPastTimestamp(7) });
  await brandt.sendFix(offsetFromScene(85, 85));
  await phone.setPosition(SCENE_CENTER);

  await novak.sendMessage((await novak.openDirectConversation(rivera.user.id)).id, 'Copy, thanks');
  await novak.sendMessage((await novak.getConversation('B Shift')).id, 'Rehab is set up on Elm');
  await rivera.sendMessage(
    (await rivera.openDirectConversation(okafor.user.id)).id,
    'Hydrant on Elm is good',
  );
  const channelId = (await cho.getConversation('Engine 7')).id;
  await okafor.sendMessage(channelId, 'Staging at north gate');
  const request = await rivera.sendMessage(channelId, 'All crews, switch to channel 4.', {
    ackRequired: true,
  });
  await okafor.acknowledgeMessage(request.id, 'watch');
  await novak.acknowledgeMessage(request.id);
  await cho.acknowledgeMessage(request.id);
  await brandt.call('POST', '/receipts', {
    receipts: [{ conversationId: channelId, deliveredSequence: request.sequence, readSequence: 0 }],
  });
  const order = await cho.sendMessage(channelId, 'Evacuate side C now. Roof is sagging.', {
    ackRequired: true,
  });
  await okafor.acknowledgeMessage(order.id);
  await novak.acknowledgeMessage(order.id);
  await expect(getText(page, '1 to acknowledge')).toBeVisible();
  await phone.takeScreenshots('messages');

  await openConversation(page, 'Engine 7');
  await sendMessage(page, 'Moving out by side A');
  await expect(getButton(page, /^Okafor, Novak acknowledged/)).toBeVisible();
  await phone.takeScreenshots('conversation');

  await getButton(page, '3 of 5 acknowledged').click();
  await expect(getButton(page, 'Locate Priya Mehta')).toBeEnabled();
  await phone.takeScreenshots('acknowledgements');
  await getButton(page, 'Close').click();

  await getButton(page, 'Acknowledge').click();
  await expect(getText(page, 'from phone')).toBeVisible();
  await phone.setConnected(false);
  await sendMessage(page, 'All out, PAR of four');
  await page.getByRole('checkbox', { name: 'Ack required' }).click();
  await getComposer(page).fill('Report your air');
  await phone.takeScreenshots('conversation-offline');
  await getButton(page, 'Back').click();
  await phone.takeScreenshots('messages-offline');
});

test('no conversations', async ({ openPhone }) => {
  const phone = await openPhone('osei');
  const { page } = phone;
  await expect(getText(page, 'No messages yet')).toBeVisible();
  await phone.takeScreenshots('messages-empty');

  await getButton(page, 'Message a teammate').click();
  await expect(getButton(page, /^Dana Cho/)).toBeVisible();
  await phone.takeScreenshots('new-message');
  await page.getByRole('searchbox').fill('Truck 9');
  await phone.takeScreenshots('new-message-no-match');

  await getButton(page, 'Clear search').click();
  await getButton(page, /^Dana Cho/).click();
  await expect(getText(page, 'Turn on Ack required')).toBeVisible();
  await phone.takeScreenshots('conversation-empty');

  await phone.launch('/conversation/unknown');
  await expect(getText(page, 'Conversation not available')).toBeVisible();
  await phone.takeScreenshots('conversation-unavailable');
});

test('long content', async ({ openPhone, server }) => {
  await server.runCli(
    'team rename --agency HARBOR --team',
    'Engine 7',
    '--new-name',
    LONG_TEAM_NAME,
  );
  await server.runCli(
    `user update --agency HARBOR --email ${EMAILS.cho} --name`,
    'Danielle Alexandra Cho-Vandenberghe III',
  );
  const cho = await ApiUser.signIn(server, 'cho');
  const { id } = await cho.getConversation(LONG_TEAM_NAME);
  await cho.sendMessage(id, 'Report your crew count and air.', { ackRequired: true });
  for (let index = 1; index <= 105; index++) await cho.sendMessage(id, `Sector ${index} is clear.`);
  await cho.sendMessage(id, `Placard reads ${'UN1017'.repeat(12)}. Stay upwind and uphill.`, {
    createdAt: getPastTimestamp(25),
  });
  const phone = await openPhone('rivera', {
    configurePlatform: ({ notifier }) => void (notifier.permission = 'denied'),
  });
  const { page } = phone;
  await expect(getText(page, '99+')).toBeVisible();
  await phone.takeScreenshots('messages-long');

  await openConversation(page, LONG_TEAM_NAME);
  await getComposer(page).fill('Overhaul continues on the second floor. '.repeat(51));
  await expect(getMessage(page, 'Placard')).toContainText('delayed');
  await phone.takeScreenshots('conversation-long');
  await getButton(page, /^1 to acknowledge/).click();
  await phone.takeScreenshots('conversation-pending-acknowledgements');
});

test('failed message', async ({ openPhone, server }) => {
  const phone = await openPhone('rivera');
  await openConversation(phone.page, 'Engine 7');
  await phone.setConnected(false);
  await sendMessage(phone.page, 'On my way');
  await server.runCli(
    `team remove-member --agency HARBOR --email ${EMAILS.rivera} --team`,
    'Engine 7',
  );
  await phone.setConnected(true);
  await expect(getButton(phone.page, 'Retry')).toBeVisible();
  await phone.takeScreenshots('conversation-failed');
});

test('conversation that is loading or unreadable', async ({ openPhone }) => {
  const phone = await openPhone('rivera');
  const { page } = phone;
  await page.evaluate(() => {
    window.readback.services.messaging.getMessagePage = () =>
      new Promise((_, reject) => window.addEventListener('failRead', reject));
  });
  await openConversation(page, 'Engine 7');
  await phone.takeScreenshots('conversation-loading');

  await page.evaluate(() => window.dispatchEvent(new Event('failRead')));
  await expect(getButton(page, 'Try again')).toBeVisible();
  await phone.takeScreenshots('conversation-error');
});

test('first download that is slow, then fails', async ({ openPhone, server }) => {
  const phone = await openPhone(null);
  const { page } = phone;
  await page.route('**/snapshot', () => undefined);
  await enterCode(page, await requestCode(page, server, 'rivera'));
  await expect(page.getByRole('progressbar', { name: /^Loading/ })).toBeVisible();
  await phone.takeScreenshots('messages-loading');

  await phone.setConnected(false);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await phone.takeScreenshots('messages-never-loaded');
});
