import { EMAILS } from '@/dev/seed/agency';
import { offsetFromScene, SCENE_CENTER } from '@/dev/seed/scene';
import { MINUTE_MS } from '@/services/time/durations';

import { FieldScene, getPastTimestamp, STRUCTURE_FIRE } from '../support/FieldScene';
import { expect, test } from '../support/fixtures';

async function placeCrew(scene: FieldScene): Promise<void> {
  await Promise.all([
    scene.placeMember('mehta', {
      northM: 150,
      eastM: -150,
      ageMs: 7 * MINUTE_MS,
      accuracyM: 48,
      batteryPct: 9,
    }),
    scene.placeMember('okafor', { northM: 100, eastM: 110, intervalSec: 300 }),
    scene.placeMember('brandt', { northM: 380, eastM: -170, intervalSec: 300 }),
    scene.placeMember('ward', { northM: 381, eastM: -172, intervalSec: 300, ageMs: 15_000 }),
    scene.placeMember('kato', { northM: 379, eastM: -171, ageMs: 4 * MINUTE_MS }),
    scene.placeMember('cho', { northM: -190, eastM: 60, intervalSec: 300, accuracyM: 120 }),
    scene.placeVehicle('E7', -30, -140),
    scene.postCall({ ...STRUCTURE_FIRE, reportedAt: getPastTimestamp(6) }),
  ]);
}

test('map', async ({ server, openPhone }) => {
  await placeCrew(new FieldScene(server));
  const phone = await openPhone('rivera');
  const { page } = phone;
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  await phone.setPosition({ ...SCENE_CENTER, heading: 40 });
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByRole('button', { name: 'Priya Mehta' })).toBeVisible();
  await phone.takeScreenshots('map');

  for (const [marker, name] of [
    ['Priya Mehta', 'map-member'],
    ['Vehicle E7', 'map-vehicle'],
    ['Incident, Structure fire', 'map-incident'],
  ] as const) {
    await pressButton(marker);
    await phone.takeScreenshots(name);
    await pressButton('Close card');
    await pressButton('Show the whole team');
  }

  await pressButton('Group of 3 markers');
  await phone.takeScreenshots('map-same-spot');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();

  await page.getByRole('checkbox', { name: 'Vehicles' }).click();
  await phone.setConnected(false);
  await phone.takeScreenshots('map-offline');
});

test('roster', async ({ server, openPhone }) => {
  await placeCrew(new FieldScene(server));
  const phone = await openPhone('rivera');
  const { page } = phone;
  await phone.setPosition(SCENE_CENTER);
  await page.getByRole('tab', { name: 'Roster' }).click();
  await expect(page.getByText('Priya Mehta').first()).toBeVisible();
  await phone.takeScreenshots('roster');

  for (const [member, name] of [
    [/^Priya Mehta/, 'roster-member'],
    [/^Lee Novak/, 'roster-member-without-position'],
  ] as const) {
    await page.getByRole('button', { name: member }).first().click();
    await phone.takeScreenshots(name);
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
  }

  await phone.setConnected(false);
  await phone.takeScreenshots('roster-offline');
  await phone.setConnected(true);
  await page.getByRole('searchbox').fill('Ladder 9');
  await phone.takeScreenshots('roster-no-match');
});

test('long names and an incident area', async ({ server, openPhone }) => {
  const scene = new FieldScene(server);
  const name = 'Maria de los Ángeles Featherstonehaugh-Wojciechowska';
  await scene.importRoster(`${EMAILS.mehta},${name},responder,Technical Rescue Squad 12,Engine 7`);
  await scene.placeMember('mehta', {
    northM: 2000,
    eastM: 0,
    accuracyM: 2200,
    batteryPct: 4,
    ageMs: 40 * MINUTE_MS,
  });
  const vertices = [
    offsetFromScene(-900, -2000),
    offsetFromScene(-400, 300),
    offsetFromScene(-2200, 900),
    offsetFromScene(-2600, -1500),
  ];
  await scene.postCall({
    ...STRUCTURE_FIRE,
    ...offsetFromScene(-1500, -600),
    units: [],
    area: { polygons: [vertices], circles: [] },
  });
  const phone = await openPhone('rivera');
  const { page } = phone;
  await phone.setPosition(SCENE_CENTER);

  await page.getByRole('tab', { name: 'Roster' }).click();
  await expect(page.getByText(name)).toBeVisible();
  await phone.takeScreenshots('roster-long-text');
  await page.getByRole('button', { name: `Locate ${name}` }).click();
  await phone.takeScreenshots('map-long-text');
  await page.getByRole('button', { name: 'Close card' }).click();
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 120);
  await phone.takeScreenshots('map-areas');
});

test('location permission', async ({ server, openPhone }) => {
  await placeCrew(new FieldScene(server));
  const phone = await openPhone('rivera', {
    configurePlatform: ({ location }) => {
      location.permission = { ...location.permission, access: 'undetermined' };
      location.grantedAccess = 'denied';
    },
  });
  await phone.page.getByRole('tab', { name: 'Map' }).click();
  await phone.takeScreenshots('map-permission-request');

  await phone.page.getByRole('button', { name: 'Allow' }).click();
  await expect(phone.page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await phone.takeScreenshots('map-permission-denied');
});

test('no teammates', async ({ server, openPhone }) => {
  await new FieldScene(server).importRoster(`${EMAILS.rivera},Alex Rivera,responder,E7,Recruits`);
  const phone = await openPhone('rivera');
  await phone.setPosition(SCENE_CENTER);

  await phone.page.getByRole('tab', { name: 'Map' }).click();
  await expect(phone.page.getByText('Teammates appear here')).toBeVisible();
  await phone.takeScreenshots('map-empty');
  await phone.page.getByRole('tab', { name: 'Roster' }).click();
  await expect(phone.page.getByText('No teammates yet')).toBeVisible();
  await phone.takeScreenshots('roster-empty');
});

for (const state of ['loading', 'error'] as const) {
  test(`positions ${state}`, async ({ openPhone }) => {
    const phone = await openPhone(null);
    const { page } = phone;
    await page.route('**/tracking-states', (route) =>
      state === 'error' ? route.abort() : undefined,
    );
    await phone.signIn('rivera');

    await page.getByRole('tab', { name: 'Roster' }).click();
    await phone.takeScreenshots(`roster-${state}`);
    await page.getByRole('tab', { name: 'Map' }).click();
    await phone.takeScreenshots(`map-${state}`);
  });
}
