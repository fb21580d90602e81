import type { User } from '@/services/api/schema';
import { createServices, type ServiceOverrides, type Services } from '@/services/createServices';
import type { MessageView, ReceivedMessages } from '@/services/messaging/types';
import type { SignInResult } from '@/services/session/SignInService';

import { type FakeClock, flushPromises } from '../fakes/clock';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { createFakeNetwork } from '../fakes/network';
import type { InMemoryServer } from '../inMemoryServer/InMemoryServer';

export interface TestPhoneOptions {
  platform?: Partial<FakePlatform>;
  overrides?: ServiceOverrides;
  /** Runs before each start, to register handlers or listeners on the new services. */
  onCreate?: (services: Services) => void;
}

/** The app's real services on a fake device. */
export class TestPhone {
  readonly platform: FakePlatform;
  /** Every report of new messages, across restarts. */
  readonly receivedMessages: ReceivedMessages[] = [];
  /** Replaced by `start`, so do not keep it across a restart. */
  services: Services;
  private isStopped = false;

  constructor(
    private readonly server: InMemoryServer,
    sharedClock: FakeClock,
    private readonly options: TestPhoneOptions,
  ) {
    this.platform = createFakePlatform({
      clock: createPhoneClock(sharedClock),
      network: createFakeNetwork(server),
      ...options.platform,
    });
    this.services = this.createServices();
  }

  async start(): Promise<void> {
    if (this.isStopped) this.services = this.createServices();
    this.isStopped = false;
    await this.services.start();
    await flushPromises();
  }

  /** Ends the process. Requests in flight get no response, and stored data stays. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.services.stop();
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }

  async signIn(user: User): Promise<SignInResult> {
    const address = { agencyCode: this.server.agency.code, email: this.server.getEmail(user) };
    await this.services.signIn.requestCode(address);
    const code = this.server.codes.get(address.email) ?? '';
    const result = await this.services.signIn.verifyCode(address, code);
    await flushPromises();
    return result;
  }

  /** Airplane mode off or on. Resolves when the phone has done all that needs no timer. */
  async setConnected(isConnected: boolean): Promise<void> {
    this.platform.network.setConnected(isConnected);
    await flushPromises();
  }

  async setForeground(isForeground: boolean): Promise<void> {
    this.platform.appState.setForeground(isForeground);
    await flushPromises();
  }

  async sendMessage(
    conversationId: string,
    body: string,
    { ackRequired = false } = {},
  ): Promise<string> {
    const messageId = await this.services.messaging.sendMessage({
      conversationId,
      body,
      ackRequired,
    });
    await flushPromises();
    return messageId;
  }

  /** The newest run of consecutive messages on the phone, oldest first. */
  async listMessages(conversationId: string): Promise<MessageView[]> {
    await flushPromises();
    const page = await this.services.messaging.getMessagePage(conversationId, { limit: 10_000 });
    return page.messages.reverse();
  }

  getStatus(): string {
    return this.services.session.getState().status;
  }

  private createServices(): Services {
    const services = createServices(this.platform, this.options.overrides);
    services.messaging.onMessagesReceived((report) => void this.receivedMessages.push(report));
    this.options.onCreate?.(services);
    return services;
  }
}

/** Time passes for every phone and the server together, but each phone has its own wall clock. */
function createPhoneClock(sharedClock: FakeClock): FakeClock {
  let wallOffsetMs = 0;
  return {
    ...sharedClock,
    getTimeMs: () => sharedClock.getTimeMs() + wallOffsetMs,
    shiftWallClock(offsetMs) {
      wallOffsetMs += offsetMs;
    },
  };
}
