import { setLicense } from '@/dev/seed/agency';

import { expect, test } from './support/fixtures';
import {
  createSeedAgency,
  enterCode,
  getButton,
  getComposer,
  getText,
  openConversation,
  requestCode,
} from './support/screenActions';

const ANY_ID = '3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b';
const SIGNED_IN_ROUTES = [
  '/',
  '/map',
  '/roster',
  '/incidents',
  '/settings',
  '/capture',
  '/annotate',
  `/conversation/${ANY_ID}`,
  `/incident/${ANY_ID}`,
  `/media/${ANY_ID}`,
];

test('acceptance check 1: license blocks access', async ({ openPhone, server }) => {
  await createSeedAgency(server, 'EXPIRED');
  const { page } = await openPhone(null);

  await enterCode(page, await requestCode(page, server, 'rivera', 'EXPIRED'));

  await expect(page.getByRole('heading', { name: 'License expired' })).toBeVisible();
  await expect(getText(page, 'Contact your administrator')).toBeVisible();
  await expect(page.getByRole('tab', { includeHidden: true })).toHaveCount(0);
});

test('no deep link gets past License Blocked', async ({ openPhone, server }) => {
  await createSeedAgency(server, 'SUSPENDED');
  const phone = await openPhone('rivera', { agencyCode: 'SUSPENDED' });

  for (const route of SIGNED_IN_ROUTES) {
    await phone.launch(route);
    await expect(getText(phone.page, 'License suspended'), route).toBeVisible();
  }
});

test('a suspension closes the open screen, and neither history nor a notification reopens it', async ({
  openPhone,
  server,
}) => {
  const { page } = await openPhone('rivera');
  await openConversation(page, 'Engine 7');
  const conversationId = page.url().split('/').at(-1) ?? '';

  await setLicense(server, 'HARBOR', { type: 'annual', status: 'suspended', daysLeft: 100 });
  await expect(getText(page, 'License suspended')).toBeVisible();
  await page.evaluate(
    (id) => window.readback.platform.notifier.openConversation(id),
    conversationId,
  );
  // The conversation is now the next entry in the browser's history.
  await page.goForward();

  await expect(getText(page, 'License suspended')).toBeVisible();
  await expect(getComposer(page)).toHaveCount(0);
});

test('Retry reports an unchanged license, then opens Messages after a renewal', async ({
  openPhone,
  server,
}) => {
  await createSeedAgency(server, 'UNLICENSED');
  const { page } = await openPhone('rivera', { agencyCode: 'UNLICENSED' });

  await getButton(page, 'Retry').click();
  await expect(getText(page, /^No change at/)).toBeVisible();
  await setLicense(server, 'UNLICENSED', { type: 'pilot', status: 'active', daysLeft: 9 });
  await getButton(page, 'Retry').click();

  await expect(getText(page, 'Pilot license ends in 9 days')).toBeVisible();
});

test('a change to a valid license leaves the open screen as it is', async ({
  openPhone,
  server,
}) => {
  const { page } = await openPhone('rivera');
  await getButton(page, 'New message').click();
  await page.getByRole('searchbox').fill('Ward');

  await setLicense(server, 'HARBOR', { type: 'annual', status: 'active', daysLeft: 5 });

  await expect(getText(page, 'Annual license expires in 5 days')).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('Ward');
});

test('Retry and its result both stay in view on a small phone', async ({ openPhone, server }) => {
  await createSeedAgency(server, 'EXPIRED');
  const { page } = await openPhone('rivera', { agencyCode: 'EXPIRED' });
  await page.setViewportSize({ width: 320, height: 568 });

  await getButton(page, 'Retry').click();

  await expect(getText(page, /^No change at/)).toBeInViewport();
  await expect(getButton(page, 'Retry')).toBeInViewport({ ratio: 1 });
});
