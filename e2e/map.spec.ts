import { SCENE_CENTER } from '@/dev/seed/scene';
import { DAY_MS, MINUTE_MS } from '@/services/time/durations';

import { FieldScene, STRUCTURE_FIRE } from './support/FieldScene';
import { expect, test } from './support/fixtures';
import type { PreviewPhone } from './support/PreviewPhone';

let scene: FieldScene;

test.beforeEach(({ server }) => {
  scene = new FieldScene(server);
});

async function openTab({ page }: PreviewPhone, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

test('acceptance check 8: stale marker', async ({ openPhone }) => {
  await scene.placeMember('mehta', {
    northM: 150,
    eastM: -150,
    intervalSec: 60,
    ageMs: 3 * MINUTE_MS,
  });
  await scene.placeMember('okafor', {
    northM: -100,
    eastM: 100,
    intervalSec: 300,
    ageMs: 3 * MINUTE_MS,
  });
  const phone = await openPhone('rivera');

  await openTab(phone, 'Map');

  await expect(phone.page.getByRole('button', { name: 'Priya Mehta, stale' })).toContainText(
    /Mehta.*3 min/,
  );
  await expect(phone.page.getByRole('button', { name: 'Sam Okafor', exact: true })).toBeVisible();
});

test('acceptance check 12: location permission denied', async ({ openPhone }) => {
  await scene.placeMember('okafor', { northM: 100, eastM: 100 });
  const phone = await openPhone('rivera', {
    configurePlatform: ({ location }) => {
      location.permission = { ...location.permission, access: 'denied', canAskAgain: false };
    },
  });
  const { page } = phone;

  await openTab(phone, 'Map');
  await expect(page.getByRole('alert')).toContainText('Location access is off');
  await page.getByRole('button', { name: 'Open settings' }).click();

  expect(await page.evaluate(() => window.readback.platform.systemSettings.openedPages)).toEqual([
    'app',
  ]);
  await page.getByRole('button', { name: 'Sam Okafor' }).click();
  await expect(page.getByRole('region', { name: 'Sam Okafor' })).toContainText(
    '47.60286, -122.33738',
  );
});

test('a marker turns stale and then disappears without new data', async ({ openPhone }) => {
  await scene.placeMember('okafor', { northM: 100, eastM: 100 });
  const phone = await openPhone('rivera');
  await openTab(phone, 'Map');
  const marker = phone.page.getByRole('button', { name: 'Sam Okafor' });
  await expect(marker).toHaveAccessibleName('Sam Okafor');
  await phone.setConnected(false);

  await phone.advanceTime(2 * MINUTE_MS);
  await expect(marker).toHaveAccessibleName(/stale/);
  await phone.advanceTime(DAY_MS);

  await expect(marker).toHaveCount(0);
});

test('an inaccurate fix after an accurate one shows as approximate, with its radius', async ({
  openPhone,
}) => {
  await scene.placeMember('okafor', { northM: 0, eastM: 0, accuracyM: 8, ageMs: 5000 });
  const phone = await openPhone('rivera');
  const { page } = phone;
  await openTab(phone, 'Map');
  await expect(page.getByRole('button', { name: 'Sam Okafor', exact: true })).toBeVisible();

  await scene.placeMember('okafor', { northM: 2000, eastM: 0, accuracyM: 2200 });

  await expect(page.getByTestId('map-circle-2200')).toBeAttached();
  await page.getByRole('button', { name: 'Show the whole team' }).click();
  await page.getByRole('button', { name: 'Sam Okafor, approximate' }).click();
  await expect(page.getByRole('region', { name: 'Sam Okafor' })).toContainText('Approx.± 2.2 km');
});

test('members on both sides of the antimeridian form one cluster that zooms in', async ({
  openPhone,
}) => {
  await scene.placeMember('okafor', { northM: 0, eastM: 0, lat: -16.8, lon: 179.99 });
  await scene.placeMember('mehta', { northM: 0, eastM: 0, lat: -16.8, lon: -179.99 });
  await scene.placeMember('brandt', { northM: 0, eastM: 0, lat: -17.5, lon: 179 });
  const phone = await openPhone('rivera');
  await openTab(phone, 'Map');

  await phone.page.getByRole('button', { name: 'Group of 2 markers' }).click();

  await expect(phone.page.getByRole('button', { name: 'Sam Okafor' })).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Priya Mehta' })).toBeVisible();
});

test('people at the same spot can be picked from a list and messaged', async ({ openPhone }) => {
  await scene.placeMember('okafor', { northM: 100, eastM: 100 });
  await scene.placeMember('mehta', { northM: 100, eastM: 101, ageMs: 5 * MINUTE_MS });
  const phone = await openPhone('rivera');
  const { page } = phone;
  await openTab(phone, 'Map');

  await page.getByRole('button', { name: 'Group of 2 markers, 1 stale' }).click();
  await page.getByRole('button', { name: 'Priya Mehta' }).click();
  await page.getByRole('button', { name: 'Message', exact: true }).click();

  await expect(page).toHaveURL(/conversation/);
  await expect(page.getByRole('heading', { name: 'Priya Mehta' })).toBeVisible();
});

test('a layer can be switched off', async ({ openPhone }) => {
  await scene.placeVehicle('E7', -200, 0);
  await scene.postCall(STRUCTURE_FIRE);
  const phone = await openPhone('rivera');
  const { page } = phone;
  await openTab(phone, 'Map');
  await expect(page.getByRole('button', { name: 'Vehicle E7' })).toBeVisible();

  await page.getByRole('checkbox', { name: 'Vehicles' }).click();

  await expect(page.getByRole('button', { name: 'Vehicle E7' })).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Incident, Structure fire' })).toBeVisible();
});

test('Locate opens the member’s card, each time, and is disabled without a position', async ({
  openPhone,
}) => {
  await scene.placeMember('okafor', { northM: 3000, eastM: 3000 });
  const phone = await openPhone('rivera');
  const { page } = phone;
  await phone.setPosition(SCENE_CENTER);

  for (let count = 0; count < 2; count++) {
    await openTab(phone, 'Roster');
    await expect(page.getByRole('button', { name: 'Locate Lee Novak' }).first()).toBeDisabled();
    await page.getByRole('button', { name: 'Locate Sam Okafor' }).first().click();

    await expect(page.getByRole('region', { name: 'Sam Okafor' })).toContainText('4.2 km NE');
    await expect(page.getByRole('button', { name: 'Sam Okafor', exact: true })).toBeInViewport();
    await page.getByRole('button', { name: 'Close card' }).click();
    await page.getByRole('button', { name: 'Center on my position' }).click();
  }
});

test('another crew is on the roster only while it shares an incident', async ({ openPhone }) => {
  await scene.placeMember('munoz', { northM: 500, eastM: 0 });
  const phone = await openPhone('rivera');
  const { page } = phone;
  await openTab(phone, 'Roster');
  await page.getByRole('searchbox').fill('jose munoz');
  await expect(page.getByText('No one found')).toBeVisible();

  await scene.postCall({ ...STRUCTURE_FIRE, units: ['E7', 'L3'] });
  await expect(page.getByRole('button', { name: 'Locate José Muñoz' })).toBeEnabled();
  await scene.postCall({ ...STRUCTURE_FIRE, units: ['E7', 'L3'], status: 'closed' });

  await expect(page.getByText('No one found')).toBeVisible();
});
