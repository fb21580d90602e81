import { test as baseTest, expect } from '@playwright/test';

import type { FakePlatform } from '@/dev/fakes/createFakePlatform';
import type { Person } from '@/dev/seed/agency';

import { servePreview } from './previewBuild';
import { PreviewPhone } from './PreviewPhone';
import { startTestServer, type TestServer } from './testServer';

interface PhoneOptions {
  agencyCode?: string;
  /**
   * Runs in the browser before each launch, so it cannot use variables of the test. Location and
   * notification permissions are granted until it changes them.
   */
  configurePlatform?: (platform: FakePlatform) => void;
}

interface TestFixtures {
  /** The real server on a database of its own, with the HARBOR agency of dev/seed. */
  server: TestServer;
  /** Opens the app on a new phone, signed in as `person`, or signed out for null. */
  openPhone(person: Person | null, options?: PhoneOptions): Promise<PreviewPhone>;
}

function grantPermissions({ location, notifier }: FakePlatform): void {
  location.permission = { ...location.permission, access: 'always' };
  notifier.permission = 'granted';
}

export const test = baseTest.extend<TestFixtures, { previewUrl: string }>({
  previewUrl: [
    async ({ browserName: _browserName }, provide) => {
      const preview = await servePreview();
      await provide(preview.url);
      preview.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  server: async ({ previewUrl: _previewUrl }, provide, testInfo) => {
    const server = await startTestServer();
    await provide(server);
    await server.stop();
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: server.logLines.join('\n') });
    }
  },

  openPhone: async ({ context, server }, provide) => {
    const errors: string[] = [];
    await provide(async (person, { agencyCode, configurePlatform = (): void => {} } = {}) => {
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      await page.addInitScript(`window.readbackOptions = {
        serverUrl: ${JSON.stringify(server.url)},
        configurePlatform(platform) { (${grantPermissions})(platform); (${configurePlatform})(platform); },
      }`);
      const phone = new PreviewPhone(page, await context.newCDPSession(page), server);
      await phone.launch();
      if (person) await phone.signIn(person, agencyCode);
      return phone;
    });
    expect(errors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
