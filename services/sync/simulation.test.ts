import fc from 'fast-check';

import { flushPromises } from '@/dev/fakes/clock';
import { createProblemResponse } from '@/dev/inMemoryServer/http';
import { createReading, FakeTrackingServer } from '@/dev/testing/FakeTrackingServer';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { TestPhone } from '@/dev/testing/TestPhone';

import type { Message } from '../api/schema';
import type { MessageView } from '../messaging/types';
import { MINUTE_MS } from '../time/durations';

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 20);
const PHONE_COUNT = 3;

const ACTIONS = [
  ...['send', 'send', 'send', 'sendAckRequired', 'acknowledge', 'acknowledge', 'read'],
  ...['recordFix', 'recordFix', 'recordFix'],
  ...['toggleNetwork', 'restart', 'closeSockets', 'toggleMembership', 'rotateEpoch'],
] as const;
const FAULTS = [
  'none',
  'none',
  'none',
  'dropRequest',
  'dropResponse',
  'delayRequest',
  'delayResponse',
  'unavailable',
] as const;

interface Step {
  action: (typeof ACTIONS)[number];
  phoneIndex: number;
  channelIndex: number;
  pauseMs: number;
}

interface Faults {
  requests: Iterator<{ fault: (typeof FAULTS)[number]; delayMs: number }>;
  frameLosses: Iterator<boolean>;
}

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  action: fc.constantFrom(...ACTIONS),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  channelIndex: fc.nat(1),
  pauseMs: fc.constantFrom(0, 0, 200, 3_000, 20_000),
});

const faultsArbitrary: fc.Arbitrary<Faults> = fc.record({
  // A delay over 10 s lets the server process a request after the phone has given up on it.
  requests: fc.infiniteStream(
    fc.record({ fault: fc.constantFrom(...FAULTS), delayMs: fc.nat(15_000) }),
  ),
  frameLosses: fc.infiniteStream(fc.constantFrom(false, false, false, true)),
});

/** Dana has one phone and Marcus has two. Marcus leaves and joins the second channel. */
class Simulation {
  readonly agency = new TestAgency();
  readonly trackingServer = new FakeTrackingServer(this.agency);
  readonly channelIds = [
    this.agency.channelId,
    this.agency.server.messaging.addConversation([this.agency.dana, this.agency.marcus]),
  ];
  readonly phones: TestPhone[] = [];
  readonly sentMessages: { id: string; phone: TestPhone }[] = [];
  readonly acks: { messageId: string; phone: TestPhone }[] = [];
  /** In the order of recording. */
  readonly fixes: { userId: string; lat: number }[] = [];

  async run(steps: Step[], faults: Faults): Promise<void> {
    const { server, clock, dana, marcus } = this.agency;
    // Constant bytes take the randomness out of the backoff, so that a seed repeats exactly.
    const random = {
      createUuid: () => crypto.randomUUID(),
      createRandomBytes: (byteCount: number) => new Uint8Array(byteCount).fill(128),
    };
    for (const user of [dana, marcus, marcus]) {
      this.phones.push(await this.agency.signInPhone(user, { platform: { random } }));
    }
    server.events.pageSize = 4;
    const stopFaults = this.injectFaults(faults);
    for (const step of steps) {
      await this.performAction(step);
      await clock.advanceTime(step.pauseMs);
    }
    stopFaults();
    this.phones.forEach((phone) => phone.platform.network.setReachable(true));
    await clock.advanceTime(3 * MINUTE_MS);
  }

  private injectFaults({ requests, frameLosses }: Faults): () => void {
    const { server, clock } = this.agency;
    server.events.shouldDeliverFrame = () => !frameLosses.next().value;
    const stopIntercepting = server.interceptRequests('*', async (_request, respond) => {
      const { fault, delayMs } = requests.next().value;
      const waitForDelay = () => new Promise<void>((resolve) => clock.setTimer(resolve, delayMs));
      if (fault === 'dropRequest') throw new Error('request lost');
      if (fault === 'unavailable') return createProblemResponse(503, 'unavailable');
      if (fault === 'delayRequest') await waitForDelay();
      const response = respond();
      if (fault === 'dropResponse') throw new Error('response lost');
      if (fault === 'delayResponse') await waitForDelay();
      return response;
    });
    return () => {
      stopIntercepting();
      server.events.shouldDeliverFrame = () => true;
    };
  }

  private async performAction({ action, phoneIndex, channelIndex }: Step): Promise<void> {
    const { server, dana, marcus } = this.agency;
    const phone = this.phones[phoneIndex]!;
    const channelId = this.channelIds[channelIndex]!;
    const { messaging } = phone.services;
    switch (action) {
      case 'send':
      case 'sendAckRequired': {
        if (!(await messaging.getConversation(channelId))?.isMember) return;
        const id = await phone.sendMessage(channelId, `m${this.sentMessages.length}`, {
          ackRequired: action !== 'send',
        });
        this.sentMessages.push({ id, phone });
        return;
      }
      case 'acknowledge': {
        const [message] = await messaging.listMessagesAwaitingAck();
        if (!message) return;
        this.acks.push({ messageId: message.id, phone });
        return messaging.acknowledgeMessage(message.id, 'phone');
      }
      case 'read':
        messaging.showConversation(channelId)();
        return flushPromises();
      case 'recordFix':
        return this.recordFix(phone);
      case 'toggleNetwork':
        return phone.platform.network.setReachable(!phone.platform.network.isReachable());
      case 'restart':
        return phone.restart();
      case 'closeSockets':
        return server.events.closeSockets(1006);
      case 'toggleMembership': {
        const isMember = server.messaging.findReceipt(marcus, this.channelIds[1]!) !== undefined;
        return server.messaging.setMembers(this.channelIds[1]!, isMember ? [dana] : [dana, marcus]);
      }
      case 'rotateEpoch':
        return server.events.rotateEpoch();
    }
  }

  /** Lets one tracking interval pass first, so that the phone keeps the reading. */
  private async recordFix(phone: TestPhone): Promise<void> {
    await this.agency.clock.advanceTime(15_000);
    const lat = 1 + this.fixes.length;
    this.fixes.push({ userId: phone.services.session.getUser().id, lat });
    void phone.platform.location.deliverReadings([{ ...createReading(phone), lat }]);
    await flushPromises();
  }
}

function summarizeMessage({ id, sequence, body, acks }: Message | MessageView): object {
  return { id, sequence, body, ackUserIds: acks.map(({ userId }) => userId).sort() };
}

async function expectSameStateAsServer(
  { agency, channelIds }: Simulation,
  phone: TestPhone,
): Promise<void> {
  const { messaging, session, sync } = phone.services;
  const serverConversations = agency.server.messaging.listConversations(session.getUser());
  expect(sync.store.getState().status).toBe('online');
  for (const channelId of channelIds) {
    const expected = serverConversations.find(({ id }) => id === channelId);
    const conversation = await messaging.getConversation(channelId);
    const messages = (await phone.listMessages(channelId)).filter(
      ({ sequence }) => sequence !== null,
    );
    const expectedMessages = expected ? agency.server.messaging.listMessages(channelId) : [];
    expect(messages.map(summarizeMessage)).toEqual(expectedMessages.map(summarizeMessage));
    expect(conversation?.isMember ?? false).toBe(expected !== undefined);
    expect(conversation?.unreadCount ?? 0).toBe(expected?.unreadCount ?? 0);
    expect(conversation?.pendingAckCount ?? 0).toBe(expected?.pendingAckCount ?? 0);
  }
}

/** Every message is stored in the order of sending, unless it was refused for non-membership. */
async function expectNothingLost(simulation: Simulation, phone: TestPhone): Promise<void> {
  const serverMessages = simulation.agency.server.messaging.messages;
  const failedItems = await phone.services.queues.listFailedItems();
  const sentIds = simulation.sentMessages
    .filter((sent) => sent.phone === phone)
    .map(({ id }) => id);
  expect([...serverMessages.keys()].filter((id) => sentIds.includes(id))).toEqual(
    sentIds.filter((id) => !failedItems.some((item) => item.id === id)),
  );
  expect(failedItems.filter(({ failureCode }) => failureCode !== 'not_found')).toEqual([]);
  expect((await phone.services.queues.getUnsentCounts()).total).toBe(failedItems.length);
  for (const { messageId } of simulation.acks.filter((ack) => ack.phone === phone)) {
    expect(serverMessages.get(messageId)?.acks).toMatchObject([
      { userId: phone.services.session.getUser().id },
    ]);
  }
}

function expectEachFixStoredOnce({ trackingServer, fixes }: Simulation): void {
  const storedFixes = trackingServer.listFixes();
  storedFixes.sort((first, second) => first.recordedAt.localeCompare(second.recordedAt));
  expect(storedFixes).toMatchObject(fixes);
}

/** Leaving deletes a message, so one that awaits acknowledgement can be new again after joining. */
function expectNoRepeatedAlert({ channelIds }: Simulation, phone: TestPhone): void {
  const reportedIds = phone.receivedMessages
    .flatMap(({ messages }) => messages)
    .filter(({ conversationId, ackRequired }) => conversationId === channelIds[0] || !ackRequired)
    .map(({ id }) => id);
  expect(reportedIds).toEqual([...new Set(reportedIds)]);
}

it('converges on the server after lost requests, responses and frames, and restarts', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, faultsArbitrary, async (steps, faults) => {
    const simulation = new Simulation();
    await simulation.run(steps, faults);
    for (const phone of simulation.phones) {
      await expectSameStateAsServer(simulation, phone);
      await expectNothingLost(simulation, phone);
      expectNoRepeatedAlert(simulation, phone);
    }
    expectEachFixStoredOnce(simulation);
    await simulation.agency.close();
  });

  await fc.assert(property, {
    seed: SEED,
    numRuns: RUN_COUNT,
    includeErrorInReport: true,
    endOnFailure: !process.env.SIMULATION_SHRINK,
  });
}, 600_000);
