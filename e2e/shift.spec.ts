import type { FakePlatform } from '@/dev/fakes/createFakePlatform';
import { setLicense, type Person } from '@/dev/seed/agency';
import { SCENE_CENTER } from '@/dev/seed/scene';
import { MINUTE_MS } from '@/services/time/durations';

import { FieldScene, STRUCTURE_FIRE } from './support/FieldScene';
import { expect, test } from './support/fixtures';
import { openCamera, shareTo, touchPicture } from './support/mediaActions';
import type { PreviewPhone } from './support/PreviewPhone';
import {
  enterCode,
  getButton,
  getMessage,
  getText,
  openConversation,
  requestCode,
  sendMessage,
} from './support/screenActions';
import type { TestServer } from './support/testServer';

const ORDER = 'Attack line to side A';
const CAPTION = 'Fire showing, second floor';
const OFFLINE_REPORT = 'Primary search complete';

function resetPermissions({ location, notifier }: FakePlatform): void {
  location.permission = { ...location.permission, access: 'undetermined' };
  notifier.permission = 'undetermined';
}

async function completeFirstSignIn(
  { page }: PreviewPhone,
  server: TestServer,
  person: Person,
): Promise<void> {
  await enterCode(page, await requestCode(page, server, person));
  await getButton(page, 'Turn on alerts').click();
  await getButton(page, 'Share my location').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Location sharing: every 60 s')).toBeVisible();
}

function selectTab({ page }: PreviewPhone, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

test('a responder and a commander work a whole shift', async ({ openPhone, server }) => {
  test.slow();
  const scene = new FieldScene(server);
  const responder = await openPhone(null, { configurePlatform: resetPermissions });
  const commander = await openPhone(null, { configurePlatform: resetPermissions });
  const { page } = responder;

  await test.step('both sign in and grant permissions', async () => {
    await completeFirstSignIn(responder, server, 'rivera');
    await completeFirstSignIn(commander, server, 'cho');
    await responder.setPosition(SCENE_CENTER);
  });

  await test.step('the responder acknowledges a dispatch and goes en route', async () => {
    await scene.postCall(STRUCTURE_FIRE);
    await expect(getButton(page, /Structure fire.*1 to acknowledge/)).toBeVisible();
    await getButton(page, /Structure fire.*1 to acknowledge/).click();
    await getButton(page, 'Acknowledge').click();
    await getButton(page, 'Open incident').click();
    await page.getByRole('radio', { name: 'En route' }).click();
    await selectTab(commander, 'Incidents');
    await expect(getText(commander.page, 'E7 · En route')).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
  });

  await test.step('the commander sees who has acknowledged an order', async () => {
    await selectTab(commander, 'Messages');
    await openConversation(commander.page, 'Engine 7');
    await commander.page.getByRole('checkbox', { name: 'Ack required' }).click();
    await sendMessage(commander.page, ORDER);
    await openConversation(page, 'Engine 7');
    await getButton(getMessage(page, ORDER), 'Acknowledge').click();
    await getButton(commander.page, '1 of 5 acknowledged').click();
    const sheet = commander.page.getByRole('dialog');
    await expect(sheet).toContainText('Waiting for 4');
    await expect(sheet).toContainText(/Alex Rivera.*from phone/);
    await getButton(sheet, 'Close').click();
    await getButton(page, 'Back').click();
  });

  await test.step('a marked-up photo reaches the commander', async () => {
    await openCamera(page);
    await getButton(page, 'Take photo').click();
    await touchPicture(page, { x: 0.2, y: 0.2 }, { x: 0.6, y: 0.4 });
    await page.getByRole('textbox', { name: 'Caption' }).fill(CAPTION);
    await shareTo(page, 'Engine 7');
    await expect(
      getButton(getMessage(commander.page, CAPTION), /^Photo by Alex Rivera/),
    ).toBeVisible();
  });

  await test.step('both sides catch up after ten minutes offline', async () => {
    await responder.setConnected(false);
    await sendMessage(page, OFFLINE_REPORT);
    await expect(getMessage(page, OFFLINE_REPORT)).toContainText('Pending');
    await sendMessage(commander.page, 'Engine 7, report');
    await responder.advanceTime(10 * MINUTE_MS, commander);
    await responder.setConnected(true);
    await expect(getMessage(page, 'Engine 7, report')).toBeVisible();
    await expect(getMessage(commander.page, OFFLINE_REPORT)).toContainText('delayed');
    await getButton(page, 'Back').click();
  });

  await test.step('the console locks tracking at 30 s', async () => {
    const consoleUser = await scene.getUser('cho');
    const { user } = await scene.getUser('rivera');
    await consoleUser.call('PUT', `/console/users/${user.id}/tracking-config`, {
      enabled: true,
      intervalSec: 30,
      lockedByConsole: true,
    });
    await getButton(page, 'Location sharing: every 30 s, locked').click();
    await expect(getText(page, /^Locked by Dana Cho at/)).toBeVisible();
    await expect(page.getByRole('switch', { name: 'Share my location' })).toBeDisabled();
  });

  await test.step('an expired license blocks both phones', async () => {
    await setLicense(server, 'HARBOR', { type: 'annual', status: 'active', daysLeft: -1 });
    await expect(getText(page, 'License expired')).toBeVisible();
    await expect(getText(commander.page, 'License expired')).toBeVisible();
    await getButton(page, 'Retry').click();
    await expect(getText(page, /^No change at/)).toBeVisible();
  });

  await test.step('a renewal restores messages and tracking', async () => {
    await setLicense(server, 'HARBOR', { type: 'annual', status: 'active', daysLeft: 365 });
    await getButton(page, 'Retry').click();
    await expect(getButton(page, 'Location sharing: every 30 s, locked')).toBeVisible();
    // The commander's phone checks again without a tap.
    await commander.advanceTime(MINUTE_MS, responder);
    await openConversation(commander.page, 'Engine 7');
    await expect(getMessage(commander.page, OFFLINE_REPORT)).toBeVisible();
  });

  await test.step('the responder signs out with nothing unsent', async () => {
    await getButton(page, 'Settings').click();
    await getButton(page, 'Sign out').click();
    const dialog = page.getByRole('dialog');
    await expect(dialog).toContainText('Sign out?');
    await expect(dialog).not.toContainText('will be lost');
    await getButton(dialog, 'Sign out').click();
    await expect(getButton(page, 'Send my code')).toBeVisible();
  });
});
