import AxeBuilder from '@axe-core/playwright';
import { expect, type CDPSession, type Page } from '@playwright/test';
import path from 'node:path';

import type {} from '@/dev/preview/previewGlobals';
import { EMAILS, HARBOR_AGENCY, type Person } from '@/dev/seed/agency';
import { captureCode } from '@/dev/server/apiUser';
import { BUILD_DIRECTORY } from '@/dev/server/paths';
import type { Coordinate } from '@/services/api/schema';

import type { TestServer } from './testServer';

const SCREENSHOT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');
const LARGE_SCREEN = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_SCREEN = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

/** The app in one browser tab, with fakes for the phone's hardware. */
export class PreviewPhone {
  constructor(
    readonly page: Page,
    private readonly devTools: CDPSession,
    private readonly server: TestServer,
  ) {}

  /** Starts the app at `route`, as a deep link does. Stored data is kept, as across a restart. */
  async launch(route = '/'): Promise<void> {
    await this.setScreen(LARGE_SCREEN);
    await this.page.goto(route);
    await this.page.evaluate(() => window.readback.services.start());
  }

  /** Signs in through the services. The sign-in screens have tests of their own. */
  async signIn(person: Person, agencyCode = HARBOR_AGENCY.code): Promise<void> {
    const address = { agencyCode, email: EMAILS[person] };
    const code = await captureCode(this.server, address.email, () =>
      this.page.evaluate(
        (address) => window.readback.services.signIn.requestCode(address),
        address,
      ),
    );
    await this.page.evaluate(
      ({ address, code }) => window.readback.services.signIn.verifyCode(address, code),
      { address, code },
    );
    await this.page.waitForFunction(() => {
      const { session, sync } = window.readback.services;
      return !session.isActive() || sync.store.getState().status === 'online';
    });
    if (await this.page.evaluate(() => window.readback.services.session.isActive())) {
      // The offer of tracking and notifications that follows each sign-in.
      await this.page.getByRole('button', { name: 'Close' }).click();
    }
  }

  /** False is airplane mode. */
  setConnected(isConnected: boolean): Promise<void> {
    return this.page.evaluate(
      (value) => window.readback.platform.network.setConnected(value),
      isConnected,
    );
  }

  setPosition(position: Coordinate & { accuracyM?: number; heading?: number }): Promise<void> {
    return this.page.evaluate((position) => {
      const { clock, location } = window.readback.platform;
      return location.setPosition({
        accuracyM: 6,
        heading: null,
        ...position,
        timestampMs: clock.getTimeMs(),
      });
    }, position);
  }

  /** Moves the clocks of the server, this phone and `otherPhones` forward together. */
  async advanceTime(durationMs: number, ...otherPhones: PreviewPhone[]): Promise<void> {
    await this.server.advanceTime(durationMs);
    for (const { page } of [this, ...otherPhones]) {
      await page.evaluate((durationMs) => {
        const { clock } = window.readback.platform;
        clock.skipTime(durationMs);
        return clock.advanceTime(0);
      }, durationMs);
    }
  }

  async expectNoAccessibilityViolations(): Promise<void> {
    const { violations } = await new AxeBuilder({ page: this.page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
      // These apply to web pages, not to a phone's screens.
      .disableRules(['document-title', 'meta-viewport', 'scrollable-region-focusable'])
      .analyze();
    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
    expect(findings).toEqual([]);
  }

  /** Checks accessibility, then writes build/screenshots/<width>/<name>.png for both screen sizes. */
  async takeScreenshots(name: string): Promise<void> {
    for (const screen of [LARGE_SCREEN, SMALL_SCREEN]) {
      await this.setScreen(screen);
      await this.saveSettledScreenshot(
        path.join(SCREENSHOT_DIRECTORY, `${screen.width}`, `${name}.png`),
      );
    }
    await this.setScreen(LARGE_SCREEN);
    await this.expectNoAccessibilityViolations();
  }

  private async setScreen({ width, height, insets }: typeof LARGE_SCREEN): Promise<void> {
    await this.page.setViewportSize({ width, height });
    await this.devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  /** The layout has settled when two pictures in a row are equal. */
  private async saveSettledScreenshot(filePath: string): Promise<void> {
    let previousImage: Buffer | null = null;
    await expect
      .poll(
        async () => {
          const image = await this.page.screenshot({ path: filePath });
          const isSettled = previousImage?.equals(image) ?? false;
          previousImage = image;
          return isSettled;
        },
        { intervals: [150] },
      )
      .toBe(true);
  }
}
