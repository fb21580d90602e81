import { ApiUser } from '@/dev/server/apiUser';
import type { HrSettings } from '@/services/api/schema';

import { expect, test } from './support/fixtures';
import { getButton, getText, pairWatch, raiseHighHeartRateAlert } from './support/screenActions';

test('acceptance check 7: console lock', async ({ openPhone, server }) => {
  const { page } = await openPhone('rivera');
  const toggle = page.getByRole('switch', { name: 'Share my location' });
  const getActiveInterval = () =>
    page.evaluate(() => window.readback.platform.location.activeIntervalSec);
  const rivera = await ApiUser.signIn(server, 'rivera');
  const cho = await ApiUser.signIn(server, 'cho');
  await getButton(page, 'Settings').click();
  await toggle.click();
  await expect.poll(getActiveInterval).toBe(60);

  await cho.call('PUT', `/console/users/${rivera.user.id}/tracking-config`, {
    enabled: false,
    intervalSec: 60,
    lockedByConsole: true,
  });

  await expect(getText(page, /^Locked by Dana Cho at/)).toBeVisible();
  await expect(toggle).toBeDisabled();
  await expect(toggle).not.toBeChecked();
  await expect(page.getByRole('radio', { name: '30 s' })).toBeDisabled();
  await expect.poll(getActiveInterval).toBeNull();
});

test('acceptance check 10: heart rate toggle hidden', async ({ openPhone }) => {
  const { page } = await openPhone('rivera');
  await pairWatch(page, { hasHrSensor: false });

  await getButton(page, 'Settings').click();

  await expect(getText(page, /^Wear OS watch$/)).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Heart rate monitoring' })).toHaveCount(0);
});

test('heart rate settings reach the server', async ({ openPhone, server }) => {
  const { page } = await openPhone('rivera');
  const rivera = await ApiUser.signIn(server, 'rivera');
  await pairWatch(page);
  await getButton(page, 'Settings').click();

  await page.getByRole('switch', { name: 'Heart rate monitoring' }).click();
  await getButton(page, 'Alert above: increase').click();

  await expect
    .poll(() => rivera.call<HrSettings>('GET', '/hr/settings'))
    .toMatchObject({ enabled: true, highBpm: 165, lowBpm: 45 });
});

test('a low battery changes the interval only when the user agrees', async ({ openPhone }) => {
  const { page } = await openPhone('rivera');
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Share my location' }).click();

  await page.evaluate(() =>
    window.readback.platform.battery.setStatus({ levelPct: 14, isCharging: false }),
  );
  await expect(getText(page, 'Battery below 15%')).toBeVisible();
  await expect(page.getByRole('radio', { name: '60 s' })).toBeChecked();
  await getButton(page, 'Use 5 min').click();

  await expect(page.getByRole('radio', { name: '5 min', exact: true })).toBeChecked();
});

test('the header stays usable while a prompt is shown', async ({ openPhone }) => {
  const { page } = await openPhone('rivera');
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Share my location' }).click();
  await page.evaluate(() =>
    window.readback.platform.battery.setStatus({ levelPct: 14, isCharging: false }),
  );
  await expect(getText(page, 'Battery below 15%')).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'New message')).toBeVisible();
});

test('a heart rate alert raised offline says that command may not know', async ({ openPhone }) => {
  const phone = await openPhone('rivera');
  const { page } = phone;
  await pairWatch(page);
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Heart rate monitoring' }).click();
  await phone.setConnected(false);

  await raiseHighHeartRateAlert(phone);

  await expect(getText(page, 'command may not know')).toBeVisible();
});

test('Messages warns while alerts cannot arrive, and leads to the fix', async ({ openPhone }) => {
  const { page } = await openPhone('rivera', {
    configurePlatform: ({ battery }) => void (battery.isOptimized = true),
  });

  await getButton(page, 'Fix').click();
  await getButton(page, 'Open settings').click();

  const openedPages = await page.evaluate(
    () => window.readback.platform.systemSettings.openedPages,
  );
  expect(openedPages).toEqual(['batteryOptimization']);
});
