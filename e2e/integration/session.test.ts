import { createAgency, EMAILS, SEED_AGENCIES, setLicense } from '@/dev/seed/agency';
import { callApi, captureCode } from '@/dev/server/apiUser';
import { waitUntil } from '@/dev/server/waitUntil';
import { getLicenseStatus } from '@/services/license/licenseRules';
import { DAY_MS, MINUTE_MS } from '@/services/time/durations';

import { getConversationId, waitForMessages, waitForStatus } from '../support/messagingChecks';
import type { NodePhone } from '../support/NodePhone';
import { TestDeployment } from '../support/TestDeployment';

let deployment: TestDeployment;

beforeEach(async () => {
  deployment = await TestDeployment.start();
});

afterEach(() => deployment.stop());

async function queueMessagesOffline(phone: NodePhone): Promise<string> {
  const conversationId = await getConversationId(phone, 'Engine 7');
  phone.platform.network.setConnected(false);
  for (const body of ['m1', 'm2']) {
    await phone.services.messaging.sendMessage({ conversationId, body, ackRequired: false });
  }
  return conversationId;
}

describe('acceptance check 1: license blocks access', () => {
  it.each([
    ['expired', 'EXPIRED'],
    ['suspended', 'SUSPENDED'],
    ['missing', 'UNLICENSED'],
  ])('when the license is %s', async (expectedStatus, agencyCode) => {
    await createAgency(
      deployment.server,
      SEED_AGENCIES.find(({ code }) => code === agencyCode)!,
    );

    const { license, messaging, session } = (await deployment.signInPhone('rivera', agencyCode))
      .services;

    expect(await license.checkLicense()).toBe('invalid');
    expect(session.getState().status).toBe('licenseBlocked');
    expect(getLicenseStatus(session.getAccount()!.license, Date.now())).toBe(expectedStatus);
    expect(await messaging.listConversations()).toEqual([]);
  });
});

it('blocks a connected phone when the license is suspended', async () => {
  const phone = await deployment.signInPhone('rivera');

  await setLicense(deployment.server, 'HARBOR', {
    type: 'annual',
    status: 'suspended',
    daysLeft: 100,
  });

  await waitForStatus(phone, 'licenseBlocked');
  expect([...phone.platform.notifier.visible.values()]).toMatchObject([{ channel: 'status' }]);
});

it('sends the messages that were queued before expiry, in order, after renewal', async () => {
  await setLicense(deployment.server, 'HARBOR', { type: 'pilot', status: 'active', daysLeft: 1 });
  const phone = await deployment.signInPhone('rivera');
  const conversationId = await queueMessagesOffline(phone);
  await phone.advanceTime(DAY_MS + MINUTE_MS);
  phone.platform.network.setConnected(true);
  expect(await phone.services.license.checkLicense()).toBe('invalid');
  expect((await phone.services.queues.getUnsentCounts()).messages).toBe(2);

  await setLicense(deployment.server, 'HARBOR', {
    type: 'annual',
    status: 'active',
    daysLeft: 365,
  });
  await phone.advanceTime(MINUTE_MS);

  expect(await waitForMessages(phone, conversationId, 2)).toMatchObject([
    { body: 'm1', isDelayed: true },
    { body: 'm2', isDelayed: true },
  ]);
});

it('erases a connected phone when an administrator revokes its tokens', async () => {
  const phone = await deployment.signInPhone('rivera');

  await deployment.server.runCli(`user revoke-tokens --agency HARBOR --email ${EMAILS.rivera}`);

  expect(await waitForStatus(phone, 'signedOut')).toMatchObject({ reason: 'revoked' });
  expect(phone.platform.database.exportDatabase()).toBeNull();
});

it('keeps queued messages through an expired token, and sends them after sign-in', async () => {
  const phone = await deployment.signInPhone('rivera');
  const conversationId = await queueMessagesOffline(phone);
  await phone.advanceTime(31 * DAY_MS);
  phone.platform.network.setConnected(true);
  expect(await waitForStatus(phone, 'signedOut')).toMatchObject({
    previousAccount: { unsentCounts: { messages: 2 } },
  });

  await phone.signIn('rivera');

  expect(await waitForMessages(phone, conversationId, 2)).toMatchObject([
    { body: 'm1' },
    { body: 'm2' },
  ]);
});

it('revokes the token of an offline sign-out when the network returns', async () => {
  const phone = await deployment.signInPhone('rivera');
  const token = phone.services.api.getToken();
  phone.platform.network.setConnected(false);
  await phone.services.session.signOut();

  phone.platform.network.setConnected(true);

  await waitUntil('the revocation is sent', () => phone.platform.secureStore.items.size === 0);
  await expect(callApi(deployment.server, token, 'GET', '/license')).rejects.toThrow('401');
});

it('accepts the first of two codes at minute 7, pasted with spaces, and consumes both', async () => {
  const phone = await deployment.signInPhone('okafor');
  const { session, signIn } = phone.services;
  await session.signOut();
  const address = { agencyCode: 'harbor', email: 'A.Rivera@harbor.example ' };
  const requestCode = () =>
    captureCode(deployment.server, EMAILS.rivera, () => signIn.requestCode(address));
  const [firstCode, secondCode] = [await requestCode(), await requestCode()];
  await phone.advanceTime(7 * MINUTE_MS);

  await signIn.verifyCode(address, ` ${firstCode.slice(0, 3)} ${firstCode.slice(3)} `);

  expect(session.getUser().displayName).toBe('Alex Rivera');
  await expect(signIn.verifyCode(address, secondCode)).rejects.toMatchObject({
    code: 'invalid_code',
  });
});
