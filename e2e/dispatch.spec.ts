import { Webhook } from 'standardwebhooks';

import { EMAILS, HARBOR_AGENCY } from '@/dev/seed/agency';
import { SCENE_CENTER } from '@/dev/seed/scene';
import type { Incident } from '@/services/api/schema';
import { MINUTE_MS } from '@/services/time/durations';

import { FieldScene, STRUCTURE_FIRE } from './support/FieldScene';
import { expect, test } from './support/fixtures';
import { startWebhookReceiver, type WebhookReceiver } from './support/webhookReceiver';

let scene: FieldScene;
let receiver: WebhookReceiver;

test.beforeEach(async ({ server }) => {
  scene = new FieldScene(server);
  receiver = await startWebhookReceiver();
});

test.afterEach(() => receiver.close());

test('a call reaches the crew within 3 s, and dispatch hears the acknowledgement and En route', async ({
  server,
  openPhone,
}) => {
  await scene.getKey('dispatch');
  const output = await server.runCli(
    `webhook add --agency ${HARBOR_AGENCY.code} --name CAD --url ${receiver.url} --allow-network 127.0.0.1/32 --json`,
  );
  const verifier = new Webhook((JSON.parse(output) as { secret: string }).secret);
  const { page } = await openPhone('rivera');
  await page.getByRole('tab', { name: 'Incidents' }).click();
  await expect(page.getByText('No active incidents')).toBeVisible();
  const card = page.getByRole('button', { name: /Priority 1.*Structure fire/ });

  await Promise.all([scene.postCall(STRUCTURE_FIRE), expect(card).toBeVisible({ timeout: 3000 })]);
  await card.click();
  await page.getByRole('button', { name: 'Acknowledge in channel' }).click();
  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: 'En route' }).click();

  await expect.poll(() => receiver.requests.length).toBe(2);
  const sender = { externalId: STRUCTURE_FIRE.externalId, unit: 'E7', userName: 'Alex Rivera' };
  expect(
    receiver.requests.map(({ body, headers }) => verifier.verify(body, headers)),
  ).toMatchObject([
    { type: 'dispatch.acknowledged', data: { ...sender, source: 'phone' } },
    { type: 'unit.status_changed', data: { ...sender, status: 'enRoute' } },
  ]);
});

test('a status set offline shows at once and reaches the server with the time of the tap', async ({
  openPhone,
}) => {
  const incidentId = await scene.postCall(STRUCTURE_FIRE);
  const commander = await scene.getUser('cho');
  const getUnit = async () =>
    (await commander.call<Incident>('GET', `/incidents/${incidentId}`)).units[0];
  const phone = await openPhone('rivera');
  const { page } = phone;
  await page.getByRole('tab', { name: 'Incidents' }).click();
  await phone.setConnected(false);

  await page.getByRole('button', { name: 'Mark en route' }).click();
  await expect(page.getByText('E7 · En route')).toBeVisible();
  await expect(page.getByText('“En route” is saved')).toBeVisible();
  const tapTimeMs = Date.now();
  await phone.advanceTime(10 * MINUTE_MS);
  await phone.setConnected(true);

  await expect.poll(getUnit).toMatchObject({ status: 'enRoute' });
  expect(Math.abs(Date.parse((await getUnit())!.changedAt) - tapTimeMs)).toBeLessThan(MINUTE_MS);
  await expect(page.getByText('“En route”')).toHaveCount(0);
});

test('a double tap sets one status', async ({ openPhone }) => {
  await scene.postCall(STRUCTURE_FIRE);
  const { page } = await openPhone('rivera');
  await page.getByRole('tab', { name: 'Incidents' }).click();

  await page.getByRole('button', { name: 'Mark en route' }).dblclick({ delay: 100 });

  await expect(page.getByRole('button', { name: 'Mark on scene' })).toBeEnabled();
  await expect(page.getByText('E7 · En route')).toBeVisible();
});

test('a status for a call that the unit was taken off shows as not sent', async ({ openPhone }) => {
  await scene.postCall(STRUCTURE_FIRE);
  const phone = await openPhone('rivera');
  const { page } = phone;
  await page.getByRole('tab', { name: 'Incidents' }).click();
  await phone.setConnected(false);
  await page.getByRole('button', { name: 'Mark en route' }).click();

  await scene.importRoster(`${EMAILS.rivera},Alex Rivera,responder,M12,Medic 12`);
  await phone.setConnected(true);

  await expect(
    page.getByText('Dispatch did not get “En route”. Your unit is no longer on this call.'),
  ).toBeVisible();
});

test('the incident screen shows distances and leads to the map', async ({ openPhone }) => {
  await scene.postCall({ ...STRUCTURE_FIRE, units: ['E7', 'L3'] });
  await scene.placeVehicle('L3', 240, 1800);
  const phone = await openPhone('rivera');
  const { page } = phone;
  await phone.setPosition(SCENE_CENTER);
  await page.getByRole('tab', { name: 'Incidents' }).click();

  await page.getByRole('button', { name: /Priority 1.*Structure fire/ }).click();
  await expect(page.getByText('47.60412, -122.33871 · 240 m N')).toBeVisible();
  await expect(page.getByText('1.8 km away')).toBeVisible();
  await page.getByRole('button', { name: 'Show on map' }).click();

  await expect(page.getByRole('region', { name: 'Structure fire' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Map', includeHidden: true })).toHaveCount(1);
});
