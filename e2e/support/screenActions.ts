import { expect, type Locator, type Page } from '@playwright/test';

import { createAgency, EMAILS, SEED_AGENCIES, type Person } from '@/dev/seed/agency';
import { captureCode } from '@/dev/server/apiUser';
import type { PairedWatch } from '@/platform/watchLink';

import type { PreviewPhone } from './PreviewPhone';
import type { TestServer } from './testServer';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens below the top one stay in the document, so only visible text counts. */
export function getText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

export function getMessage(page: Page, text: string): Locator {
  return page.getByTestId('message').filter({ hasText: text });
}

export async function createSeedAgency(server: TestServer, agencyCode: string): Promise<void> {
  const agency = SEED_AGENCIES.find(({ code }) => code === agencyCode);
  if (!agency) throw new Error(`SEED_AGENCIES has no agency with code ${agencyCode}`);
  await createAgency(server, agency);
}

/** Submits the sign-in form and returns the mailed code. */
export async function requestCode(
  page: Page,
  server: TestServer,
  person: Person,
  agencyCode = 'HARBOR',
): Promise<string> {
  await page.getByLabel('Agency code').fill(agencyCode);
  await page.getByLabel('Work e-mail').fill(EMAILS[person]);
  return captureCode(server, EMAILS[person], () => getButton(page, 'Send my code').click());
}

export function enterCode(page: Page, code: string): Promise<void> {
  return page.getByLabel('6-digit code').fill(code);
}

export async function openConversation(page: Page, title: string): Promise<void> {
  await getButton(page, new RegExp(`^${title},`)).click();
  await expect(getComposer(page)).toBeVisible();
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export async function sendMessage(page: Page, body: string): Promise<void> {
  await getComposer(page).fill(body);
  await getButton(page, 'Send').click();
  await expect(getMessage(page, body)).toBeVisible();
}

export function pairWatch(page: Page, fields: Partial<PairedWatch> = {}): Promise<void> {
  const defaults = { hasHrSensor: true, isAppInstalled: true, isReachable: true };
  const watch: PairedWatch = { platform: 'watchB', ...defaults, ...fields };
  return page.evaluate((watch) => window.readback.platform.watchLink.setPairedWatch(watch), watch);
}

export function reportHeartRate(page: Page, bpm: number): Promise<void> {
  return page.evaluate((bpm) => {
    const { clock, random, watchLink } = window.readback.platform;
    const eventId = random.createUuid();
    watchLink.queueEvents([{ eventId, type: 'heartRate', bpm, timestampMs: clock.getTimeMs() }]);
  }, bpm);
}

/** Heart rate monitoring must be on. */
export async function raiseHighHeartRateAlert(phone: PreviewPhone): Promise<void> {
  for (let sampleCount = 0; sampleCount < 4; sampleCount++) {
    await phone.advanceTime(10_000);
    await reportHeartRate(phone.page, 172);
  }
  await expect(getText(phone.page, 'High heart rate')).toBeVisible();
}
