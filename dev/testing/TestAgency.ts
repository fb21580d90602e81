import type { User } from '@/services/api/schema';

import { createFakeClock, type FakeClock } from '../fakes/clock';
import { InMemoryServer } from '../inMemoryServer/InMemoryServer';

import { TestPhone, type TestPhoneOptions } from './TestPhone';

/** An in-memory server with two responders in one team channel, and phones on its manual clock. */
export class TestAgency {
  readonly clock: FakeClock = createFakeClock();
  readonly server = new InMemoryServer(this.clock);
  readonly dana: User = this.server.addUser('Dana Whitfield');
  readonly marcus: User = this.server.addUser('Marcus Reyes');
  readonly channelId = this.server.messaging.addConversation([this.dana, this.marcus]);
  private readonly phones: TestPhone[] = [];

  /** A started phone on which nobody is signed in. */
  async createPhone(options: TestPhoneOptions = {}): Promise<TestPhone> {
    const phone = new TestPhone(this.server, this.clock, options);
    this.phones.push(phone);
    await phone.start();
    return phone;
  }

  /** A phone that is signed in, has its snapshot and is online. */
  async signInPhone(user: User, options: TestPhoneOptions = {}): Promise<TestPhone> {
    const phone = await this.createPhone(options);
    await phone.signIn(user);
    return phone;
  }

  /**
   * Stops the phones. Throws if a request or response broke the API contract, or if a phone has a
   * crash report that the test did not remove.
   */
  async close(): Promise<void> {
    await Promise.all(this.phones.map((phone) => phone.stop()));
    const [serverError] = this.server.errors;
    if (serverError) throw serverError;
    const [report] = this.phones.flatMap((phone) => phone.platform.crashReporter.reports);
    if (report) {
      const { operation, error } = report;
      throw new Error(`Unexpected crash report from ${operation}: ${String(error)}`, {
        cause: error,
      });
    }
  }
}
