import { flushPromises } from '@/dev/fakes/clock';
import { createProblemResponse, type ServerResponse } from '@/dev/inMemoryServer/http';
import { createReadings, FakeTrackingServer } from '@/dev/testing/FakeTrackingServer';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { TestPhone } from '@/dev/testing/TestPhone';

import { MINUTE_MS } from '../time/durations';

import { SESSION_NOTIFICATION_ID } from './LifecycleRunner';
import { SessionEndedError } from './SessionEndedError';

const DRAFT = { body: 'Private draft', ackRequired: false };

let agency: TestAgency;
let phone: TestPhone;

beforeEach(async () => {
  agency = new TestAgency();
  phone = await agency.signInPhone(agency.dana);
});

afterEach(() => agency.close());

function readDatabaseFile(): string {
  return Buffer.from(phone.platform.database.exportDatabase() ?? []).toString('latin1');
}

function listServerBodies(): string[] {
  return agency.server.messaging.listMessages(agency.channelId).map(({ body }) => body);
}

describe('sign-in', () => {
  it('normalizes the address and a pasted code', async () => {
    const newPhone = await agency.createPhone();
    const email = agency.server.getEmail(agency.marcus);
    const address = { agencyCode: ' harbor ', email: `${email.toUpperCase()} ` };
    await newPhone.services.signIn.requestCode(address);
    const code = agency.server.codes.get(email) ?? '';

    await newPhone.services.signIn.verifyCode(
      address,
      ` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`,
    );

    expect(newPhone.getStatus()).toBe('active');
  });

  it('rejects a wrong code with invalid_code', async () => {
    const { signIn } = (await agency.createPhone()).services;
    const address = { agencyCode: 'HARBOR', email: agency.server.getEmail(agency.marcus) };

    await expect(signIn.verifyCode(address, '000000')).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });
});

it('leaves no timer running after a stop with requests in flight', async () => {
  agency.server.interceptRequests('*', () => new Promise(() => {}));
  await phone.sendMessage(agency.channelId, 'm1');
  void phone.services.positions.refresh();
  await flushPromises();
  await phone.stop();
  await flushPromises();
  const setTimer = jest.spyOn(phone.platform.clock, 'setTimer');

  await agency.clock.advanceTime(10 * MINUTE_MS);

  expect(phone.services.session.isActive()).toBe(false);
  expect(setTimer).not.toHaveBeenCalled();
});

describe('launch', () => {
  it('opens the stored data offline', async () => {
    await phone.sendMessage(agency.channelId, 'm1');
    await phone.setConnected(false);

    await phone.restart();

    expect(phone.getStatus()).toBe('active');
    expect(await phone.listMessages(agency.channelId)).toMatchObject([{ body: 'm1' }]);
  });

  it('takes a secure storage error for neither a sign-out nor a missing key', async () => {
    const { secureStore, crashReporter } = phone.platform;
    await phone.services.messaging.saveDraft(agency.channelId, DRAFT);
    const storedItems = new Map(secureStore.items);
    secureStore.failure = new Error('keychain is locked');
    await phone.restart();
    expect(phone.getStatus()).toBe('storageError');

    secureStore.failure = null;

    expect((await phone.services.session.whenReady()).status).toBe('active');
    expect(secureStore.items).toEqual(storedItems);
    expect(await phone.services.messaging.getDraft(agency.channelId)).toEqual(DRAFT);
    expect(crashReporter.reports.splice(0)).toMatchObject([{ operation: 'session.load' }]);
  });

  it('recovers from an unreadable database by signing out, which revokes the token', async () => {
    phone.platform.secureStore.items.set('databaseKey', 'ff'.repeat(32));
    await phone.restart();
    expect(phone.getStatus()).toBe('storageError');
    phone.platform.crashReporter.reports.splice(0);

    await phone.services.session.signOut();
    await phone.signIn(agency.marcus);

    expect(phone.getStatus()).toBe('active');
    expect(agency.server.hasOpenSession(agency.dana)).toBe(false);
  });

  it('is signed out after a reinstall that kept the keychain', async () => {
    await phone.stop();
    await phone.platform.database.deleteDatabase();

    await phone.start();

    expect(phone.getStatus()).toBe('signedOut');
    expect(phone.platform.secureStore.items.size).toBe(0);
  });

  it('finishes a sign-out that was interrupted after the revocation was stored', async () => {
    const { items } = phone.platform.secureStore;
    await phone.stop();
    items.set('pendingRevocations', JSON.stringify([items.get('sessionToken')]));

    await phone.start();

    expect(phone.services.session.getState()).toMatchObject({
      status: 'signedOut',
      reason: 'none',
    });
    expect(phone.platform.database.exportDatabase()).toBeNull();
  });

  it('finishes a sign-out that was interrupted after the key was removed', async () => {
    await phone.stop();
    phone.platform.secureStore.items.delete('databaseKey');

    await phone.start();

    expect(phone.getStatus()).toBe('signedOut');
    expect(phone.platform.database.exportDatabase()).toBeNull();
  });
});

describe('a 401 with a draft, two queued messages and ten fixes', () => {
  let trackingServer: FakeTrackingServer;

  beforeEach(async () => {
    trackingServer = new FakeTrackingServer(agency);
    phone = await agency.signInPhone(agency.dana);
    await phone.setConnected(false);
    await phone.platform.location.deliverReadings(createReadings(phone, 10));
    await phone.sendMessage(agency.channelId, 'Private m1');
    await phone.sendMessage(agency.channelId, 'Private m2');
    await phone.services.messaging.saveDraft(agency.channelId, DRAFT);
    agency.server.endSessions(agency.dana, 'unauthorized');
    await phone.setConnected(true);
  });

  it('returns to sign-in with the unsent counts and a notification, also after a restart', async () => {
    await phone.restart();

    expect(phone.services.session.getState()).toMatchObject({
      status: 'signedOut',
      reason: 'expired',
      previousAccount: { displayName: 'Dana Whitfield', unsentCounts: { messages: 2, fixes: 10 } },
    });
    expect(phone.platform.notifier.history).toMatchObject([{ id: SESSION_NOTIFICATION_ID }]);
  });

  it('gives them back to the same user', async () => {
    expect(await phone.signIn(agency.dana)).toEqual({ status: 'signedIn' });

    expect(listServerBodies()).toEqual(['Private m1', 'Private m2']);
    expect(trackingServer.listFixes()).toHaveLength(10);
    expect(await phone.services.messaging.getDraft(agency.channelId)).toEqual(DRAFT);
  });

  it('warns another user, who then sees and sends none', async () => {
    expect(await phone.signIn(agency.marcus)).toMatchObject({
      status: 'confirmationRequired',
      previousUserName: 'Dana Whitfield',
      unsentCounts: { messages: 2, fixes: 10 },
    });

    await phone.services.signIn.confirmAccountSwitch();
    await agency.clock.advanceTime(MINUTE_MS);

    expect(phone.services.session.getUser().id).toBe(agency.marcus.id);
    expect(listServerBodies()).toEqual([]);
    expect(trackingServer.listFixes()).toEqual([]);
    expect(readDatabaseFile()).not.toContain('Private');
  });

  it('keeps them, and revokes the new token, when the other user cancels', async () => {
    await phone.signIn(agency.marcus);

    await phone.services.signIn.cancelAccountSwitch();
    await flushPromises();

    expect(agency.server.hasOpenSession(agency.marcus)).toBe(false);
    expect((await phone.services.queues.getUnsentCounts()).messages).toBe(2);
  });
});

it('erases the phone and says why when an administrator revokes it', async () => {
  agency.server.endSessions(agency.dana, 'token_revoked');
  await flushPromises();

  expect(phone.services.session.getState()).toMatchObject({
    status: 'signedOut',
    reason: 'revoked',
  });
  expect(phone.platform.database.exportDatabase()).toBeNull();
  expect([...phone.platform.notifier.visible.keys()]).toEqual([SESSION_NOTIFICATION_ID]);
});

it('erases a phone that is revoked while the license blocks it', async () => {
  agency.server.setLicense({ status: 'suspended' });
  await flushPromises();

  agency.server.endSessions(agency.dana, 'token_revoked');
  await agency.clock.advanceTime(MINUTE_MS);

  expect(phone.platform.database.exportDatabase()).toBeNull();
});

describe('sign-out', () => {
  it('ends the session on the server and leaves nothing on the phone', async () => {
    await phone.services.session.signOut();
    await flushPromises();

    expect(agency.server.hasOpenSession(agency.dana)).toBe(false);
    expect(phone.platform.secureStore.items.size).toBe(0);
    expect(phone.platform.database.exportDatabase()).toBeNull();
  });

  it('offline keeps only a revocation, which is sent after a restart', async () => {
    await phone.setConnected(false);
    await phone.services.session.signOut();
    expect([...phone.platform.secureStore.items.keys()]).toEqual(['pendingRevocations']);

    await phone.restart();
    phone.platform.network.setReachable(true);
    await agency.clock.advanceTime(MINUTE_MS);

    expect(agency.server.hasOpenSession(agency.dana)).toBe(false);
    expect(phone.platform.secureStore.items.size).toBe(0);
  });

  it('erases the other features when one hook throws', async () => {
    const erase = jest.fn();
    phone.services.session.addLifecycle({ erase: () => Promise.reject(new Error('no watch')) });
    phone.services.session.addLifecycle({ erase });

    await phone.services.session.signOut();

    expect(erase).toHaveBeenCalledTimes(1);
    expect(phone.platform.crashReporter.reports.splice(0)).toHaveLength(1);
  });

  it('receives no further message', async () => {
    await phone.services.session.signOut();

    agency.server.messaging.addMessage(agency.marcus, agency.channelId, 'm1', {
      ackRequired: true,
    });
    await agency.clock.advanceTime(MINUTE_MS);

    expect(phone.receivedMessages).toEqual([]);
    expect(phone.platform.notifier.history).toEqual([]);
  });

  it('discards the response to a request in flight when another user has signed in', async () => {
    const privateId = agency.server.messaging.addConversation([agency.dana]);
    let releaseResponse = (): void => {};
    agency.server.interceptRequests('POST /messages', (_request, respond) => {
      const response = respond();
      return new Promise<ServerResponse>((resolve) => (releaseResponse = () => resolve(response)));
    });
    await phone.sendMessage(privateId, 'Private m1');

    await phone.services.session.signOut();
    await phone.signIn(agency.marcus);
    releaseResponse();
    await flushPromises();

    expect(readDatabaseFile()).toContain('Marcus Reyes');
    expect(readDatabaseFile()).not.toContain('Private');
  });

  it('keeps the next user signed in when a transfer that ignored the abort gets a 401', async () => {
    let finishTransfer = (_response: { status: number; data: unknown }): void => {};
    const transfer = phone.services.api.runTransfer(
      '/media',
      () => new Promise((resolve) => (finishTransfer = resolve)),
    );
    await phone.services.session.signOut();
    await phone.signIn(agency.marcus);

    finishTransfer({ status: 401, data: createProblemResponse(401, 'token_revoked').body });

    await expect(transfer).rejects.toThrow(SessionEndedError);
    expect(phone.getStatus()).toBe('active');
  });

  it('rejects a late write', async () => {
    await phone.services.session.signOut();

    await expect(phone.services.messaging.saveDraft(agency.channelId, DRAFT)).rejects.toThrow(
      SessionEndedError,
    );
    expect(phone.platform.database.exportDatabase()).toBeNull();
  });

  it("trips a guard from the previous user's session", async () => {
    const requireSameSession = phone.services.database.createSessionGuard();

    await phone.services.session.signOut();
    await phone.signIn(agency.marcus);

    expect(requireSameSession).toThrow(SessionEndedError);
  });
});
