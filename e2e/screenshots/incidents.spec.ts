import { EMAILS } from '@/dev/seed/agency';
import { offsetFromScene, SCENE_CENTER } from '@/dev/seed/scene';

import { type Call, FieldScene, getPastTimestamp, STRUCTURE_FIRE } from '../support/FieldScene';
import { expect, test } from '../support/fixtures';
import type { PreviewPhone } from '../support/PreviewPhone';

function listCalls(): Call[] {
  return [
    {
      ...STRUCTURE_FIRE,
      reportedAt: getPastTimestamp(6),
      units: [
        { name: 'BC1', status: 'onScene' },
        { name: 'E7', status: 'enRoute' },
        { name: 'L3', status: 'enRoute' },
      ],
      notes: [
        { text: 'Smoke from second floor, side C.', createdAt: getPastTimestamp(6) },
        { text: 'All occupants reported out.', createdAt: getPastTimestamp(3) },
      ],
    },
    {
      externalId: 'M27-01877',
      title: 'Vehicle collision',
      priority: 'high',
      address: 'Route 9 at Mill Rd',
      ...offsetFromScene(150, -3400),
      reportedAt: getPastTimestamp(18),
      units: [{ name: 'M12', status: 'onScene' }],
    },
    {
      externalId: 'F27-00409',
      title: 'Wires down',
      priority: 'low',
      address: '77 Alder Ct',
      reportedAt: getPastTimestamp(52),
    },
  ];
}

async function openIncidents(phone: PreviewPhone): Promise<void> {
  await phone.setPosition({ ...SCENE_CENTER, heading: 10 });
  await phone.page.getByRole('tab', { name: 'Incidents' }).click();
}

async function openIncident({ page }: PreviewPhone, title: string): Promise<void> {
  await page.getByRole('button', { name: title }).click();
  await expect(page.getByText('Dispatch notes')).toBeVisible();
}

test('active calls', async ({ server, openPhone }) => {
  const scene = new FieldScene(server);
  const phone = await openPhone('rivera');
  const { page } = phone;
  await openIncidents(phone);
  await expect(page.getByText('No active incidents')).toBeVisible();
  await phone.takeScreenshots('incidents-empty');

  for (const call of listCalls()) await scene.postCall(call);
  await scene.placeVehicle('E7', 180, -360);
  await scene.placeVehicle('L3', 240, 1800);
  await expect(page.getByText('Wires down')).toBeVisible();
  await phone.takeScreenshots('incidents');

  await openIncident(phone, 'Wires down');
  await phone.takeScreenshots('incident-without-coordinates');
  await page.getByRole('button', { name: 'Back' }).click();
  await openIncident(phone, 'Structure fire');
  await phone.takeScreenshots('incident');
  await page.getByText('Number').scrollIntoViewIfNeeded();
  await phone.takeScreenshots('incident-notes');
  await page.getByRole('button', { name: 'Back' }).click();

  await phone.setConnected(false);
  await page.getByRole('button', { name: 'Mark on scene' }).click();
  await expect(page.getByRole('button', { name: 'Mark clear' })).toBeEnabled();
  await phone.takeScreenshots('incidents-offline');
  await openIncident(phone, 'Structure fire');
  await phone.takeScreenshots('incident-offline');

  await scene.importRoster(`${EMAILS.rivera},Alex Rivera,responder,R1,Engine 7`);
  await phone.setConnected(true);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await phone.takeScreenshots('incident-status-failed');
  await page.getByRole('button', { name: 'Back' }).click();
  await phone.takeScreenshots('incidents-status-failed');
});

test('an exercise with long text, and a cancelled call', async ({ server, openPhone }) => {
  const scene = new FieldScene(server);
  const center = offsetFromScene(900, 700);
  await scene.postCall({
    externalId: 'urn:oid:2.49.0.1.840.0.7c1e44b09a5d4f6e.001.1',
    title: 'Hazardous materials release with shelter-in-place order for the north waterfront',
    priority: 'high',
    address:
      'North Harbor Industrial Park; Cannery District; Piers 40 through 52; Alder Creek Elementary School',
    ...center,
    area: { polygons: [], circles: [{ ...center, radiusM: 800 }] },
    isExercise: true,
    units: ['E7', 'Regional Hazardous Materials Response Team 2', 'L3', 'M12'],
    notes: [
      'Approach from the south only. The plume is moving northeast at about 10 km/h, and decontamination is being set up in the ferry terminal car park.',
    ],
  });
  await scene.postCall(STRUCTURE_FIRE);
  await scene.postCall({ ...STRUCTURE_FIRE, status: 'cancelled' });
  const phone = await openPhone('rivera');
  await openIncidents(phone);
  await expect(phone.page.getByText('Recently closed')).toBeVisible();
  await phone.takeScreenshots('incidents-long-text');

  await openIncident(phone, 'Hazardous materials');
  await phone.takeScreenshots('incident-long-text');
  await phone.page.getByRole('button', { name: 'Back' }).click();
  await openIncident(phone, 'Structure fire');
  await phone.takeScreenshots('incident-cancelled');
});

test('an incident that is not on the phone', async ({ openPhone }) => {
  const phone = await openPhone('rivera');
  const { page } = phone;
  const incidentId = crypto.randomUUID();
  const requestUrl = `**/incidents/${incidentId}`;

  await page.route(requestUrl, () => undefined);
  await phone.launch(`/incident/${incidentId}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.takeScreenshots('incident-loading');

  await expect(page.getByText('Could not load this incident')).toBeVisible();
  await phone.takeScreenshots('incident-error');

  await page.unroute(requestUrl);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Incident not found')).toBeVisible();
  await phone.takeScreenshots('incident-not-found');
});

test('incidents before the first synchronization', async ({ openPhone }) => {
  const phone = await openPhone(null);
  const { page } = phone;
  await page.route('**/snapshot', () => undefined);
  const signedIn = phone.signIn('rivera');

  await page.getByRole('tab', { name: 'Incidents' }).click();
  await phone.takeScreenshots('incidents-loading');
  await phone.setConnected(false);
  await expect(page.getByText('Readback loads incidents')).toBeVisible();
  await phone.takeScreenshots('incidents-never-loaded');

  await page.getByRole('tab', { name: 'Messages' }).click();
  await page.unroute('**/snapshot');
  await phone.setConnected(true);
  await signedIn;
});
