import WebSocket from 'ws';

import { createFakeClock } from '@/dev/fakes/clock';
import { createFakePlatform, type FakePlatform } from '@/dev/fakes/createFakePlatform';
import { createHttpTransport } from '@/dev/fakes/httpTransport';
import { createFakeNetwork } from '@/dev/fakes/network';
import { EMAILS, HARBOR_AGENCY, type Person } from '@/dev/seed/agency';
import { captureCode } from '@/dev/server/apiUser';
import { waitUntil } from '@/dev/server/waitUntil';
import { createServices, type Services } from '@/services/createServices';

import type { TestServer } from './testServer';

/** The app's real services on Node, connected to the real server. Permissions are granted. */
export class NodePhone {
  readonly platform: FakePlatform;
  /** Replaced by `restart`. */
  services: Services;

  constructor(private readonly server: TestServer) {
    const transport = createHttpTransport(
      server.url,
      WebSocket as unknown as typeof globalThis.WebSocket,
    );
    this.platform = createFakePlatform({
      clock: createFakeClock({ isRunning: true }),
      network: createFakeNetwork(transport),
    });
    this.platform.location.permission.access = 'always';
    this.platform.notifier.permission = 'granted';
    this.services = createServices(this.platform);
  }

  /** Resolves when the phone is online, or blocked by the license. */
  async signIn(person: Person, agencyCode = HARBOR_AGENCY.code): Promise<void> {
    const { session, signIn, sync } = this.services;
    const address = { agencyCode, email: EMAILS[person] };
    await this.services.start();
    await signIn.verifyCode(
      address,
      await captureCode(this.server, address.email, () => signIn.requestCode(address)),
    );
    await waitUntil(
      'the phone is online',
      () => !session.isActive() || sync.store.getState().status === 'online',
    );
  }

  async restart(): Promise<void> {
    await this.services.stop();
    this.services = createServices(this.platform);
    await this.services.start();
  }

  /** Moves the clocks of the server and of this phone forward together. */
  async advanceTime(durationMs: number): Promise<void> {
    await this.server.advanceTime(durationMs);
    this.platform.clock.skipTime(durationMs);
    await this.platform.clock.advanceTime(0);
  }
}
