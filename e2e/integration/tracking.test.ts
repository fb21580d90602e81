import { SCENE_CENTER } from '@/dev/seed/scene';
import { waitUntil } from '@/dev/server/waitUntil';

import { TestDeployment } from '../support/TestDeployment';

let deployment, phone, commander, userId;

beforeEach(async () => {
  deployment = await TestDeployment.start();
  phone = await deployment.signInPhone('rivera');
  commander = await deployment.signInApiUser('cho');
  userId = phone.services.session.getUser().id;
});
afterEach(() => deployment.stop());

function reportPosition() {
  const timestampMs = phone.platform.clock.getTimeMs();
  return phone.platform.location.setPosition({
    ...SCENE_CENTER,
    accuracyM: 6,
    heading: null,
    timestampMs,
  });
}

async function listStoredFixes() {
  const range = 'from=2000-01-01T00:00:00Z&to=2100-01-01T00:00:00Z';
  return (await commander.call('GET', `/console/users/${userId}/fixes?${range}`)).items;
}

function setConsoleConfig(config) {
  return commander.call('PUT', `/console/users/${userId}/tracking-config`, config);
}

it('acceptance check 6: background tracking', async () => {
  await phone.services.tracking.setIntervalSec(30);
  await phone.services.tracking.setEnabled(true);
  phone.platform.appState.setForeground(false);

  for (let elapsedSec = 0; elapsedSec < 290; elapsedSec += 10) {
    await reportPosition();
    await phone.advanceTime(10_000);
  }

  const fixCount = (await listStoredFixes()).length;
  expect(fixCount).toBeGreaterThanOrEqual(10);
  expect(fixCount).toBeLessThanOrEqual(11);
});

it('acceptance check 7: console lock', async () => {
  await phone.services.tracking.setEnabled(true);
  await phone.services.queues.flushQueue('updates');

  await setConsoleConfig({ enabled: false, intervalSec: 60, lockedByConsole: true });

  await waitUntil(
    'tracking stops',
    () => phone.platform.location.activeIntervalSec === null,
    30_000,
  );
  expect(phone.services.tracking.store.getState().config.lockedByConsole).toBe(true);
});

it('shows the console that the phone has applied its change', async () => {
  const { version } = await setConsoleConfig({
    enabled: true,
    intervalSec: 15,
    lockedByConsole: false,
  });

  await waitUntil('the version is confirmed', async () => {
    const config = await commander.call('GET', `/console/users/${userId}/tracking-config`);
    return config.appliedVersion === version;
  });
  expect(phone.platform.location.activeIntervalSec).toBe(15);
});

it('lets a console change win over a change made offline', async () => {
  phone.platform.network.setConnected(false);
  await phone.services.tracking.setEnabled(true);
  await setConsoleConfig({ enabled: false, intervalSec: 300, lockedByConsole: false });

  phone.platform.network.setConnected(true);

  await waitUntil('tracking stops', () => phone.platform.location.activeIntervalSec === null);
  await phone.services.queues.flushQueue('updates');
  const config = await commander.call('GET', `/console/users/${userId}/tracking-config`);
  expect(config).toMatchObject({ enabled: false, intervalSec: 300 });
});

it.each([
  ['slow', -600_000],
  ['fast', 600_000],
])('stores the true time of a fix from a phone that is 10 minutes %s', async (_name, offsetMs) => {
  phone.platform.clock.shiftWallClock(offsetMs);
  await phone.services.license.checkLicense();
  await phone.services.tracking.setEnabled(true);

  await reportPosition();

  const [fix] = await listStoredFixes();
  expect(Math.abs(Date.parse(fix.recordedAt) - Date.now())).toBeLessThan(60_000);
});
