import type { Person } from '@/dev/seed/agency';
import { ApiUser } from '@/dev/server/apiUser';

import { NodePhone } from './NodePhone';
import { startTestServer, type TestServer } from './testServer';

/** A real server and the phones that an integration test signs in to it. */
export class TestDeployment {
  private readonly phones: NodePhone[] = [];

  private constructor(readonly server: TestServer) {}

  static async start(): Promise<TestDeployment> {
    return new TestDeployment(await startTestServer());
  }

  async signInPhone(person: Person, agencyCode?: string): Promise<NodePhone> {
    const phone = new NodePhone(this.server);
    this.phones.push(phone);
    await phone.signIn(person, agencyCode);
    return phone;
  }

  signInApiUser(person: Person): Promise<ApiUser> {
    return ApiUser.signIn(this.server, person);
  }

  /** Rejects if a phone has reported an unexpected error, or has left a timer that keeps Node alive. */
  async stop(): Promise<void> {
    await Promise.all(this.phones.map((phone) => phone.services.stop()));
    await this.server.stop();
    const [report] = this.phones.flatMap((phone) => phone.platform.crashReporter.reports);
    if (report)
      throw new Error(`unexpected crash report from ${report.operation}: ${String(report.error)}`);
    const timerCounts = this.phones.map((phone) => phone.platform.clock.getTimerCount());
    if (timerCounts.some((count) => count > 0)) {
      throw new Error(`stopped phones must have no timers; got ${timerCounts.join(', ')}`);
    }
  }
}
