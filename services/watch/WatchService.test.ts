import { flushPromises } from '@/dev/fakes/clock';
import { pairWatch } from '@/dev/testing/pairWatch';
import { TestAgency } from '@/dev/testing/TestAgency';

let agency, phone, watchLink, order;

beforeEach(async () => {
  agency = new TestAgency();
  phone = await agency.signInPhone(agency.dana);
  watchLink = phone.platform.watchLink;
  await pairWatch(agency, phone);
  order = await receiveMessage('Evacuate', { ackRequired: true });
});
afterEach(() => agency.close());

async function receiveMessage(body, fields = {}) {
  const message = agency.server.messaging.addMessage(agency.marcus, agency.channelId, body, fields);
  await flushPromises();
  return message;
}

function acknowledgeOnWrist(messageId, timestampMs = agency.clock.getTimeMs()) {
  watchLink.queueEvents([{ eventId: 'e1', type: 'ack', messageId, timestampMs }]);
  return flushPromises();
}

function listSentAcks() {
  return agency.server.listRequests('POST /acks').map(({ body }) => body);
}

it('keeps a message that awaits acknowledgement ahead of a later ordinary one', async () => {
  await receiveMessage('Hydrant is good');

  expect(watchLink.state).toMatchObject({
    pendingAckCount: 1,
    message: { id: order.id, ackState: 'pending' },
  });
});

it('shows the message as acknowledged after a wrist acknowledgement', async () => {
  await acknowledgeOnWrist(order.id);

  expect(watchLink.state).toMatchObject({
    pendingAckCount: 0,
    message: { ackState: 'acknowledged' },
  });
});

it('acknowledges the message that the wrist names, not a newer one', async () => {
  await receiveMessage('Return to staging', { ackRequired: true });

  await acknowledgeOnWrist(order.id);

  expect(listSentAcks()).toMatchObject([{ messageId: order.id, source: 'watch' }]);
});

it('sends a wrist acknowledgement made offline after a restart', async () => {
  await phone.setConnected(false);
  await acknowledgeOnWrist(order.id);

  await phone.restart();
  await phone.setConnected(true);

  expect(listSentAcks()).toHaveLength(1);
});

it('leaves an acknowledgement in the native queue while storage is locked', async () => {
  phone.platform.secureStore.failure = new Error('locked');
  await phone.restart();
  await acknowledgeOnWrist(order.id);

  phone.platform.secureStore.failure = null;
  await phone.setForeground(true);

  phone.platform.crashReporter.reports.splice(0);
  expect(listSentAcks()).toHaveLength(1);
});

it('sends an acknowledgement that the watch delivers twice only once', async () => {
  await acknowledgeOnWrist(order.id);
  await acknowledgeOnWrist(order.id);

  expect(listSentAcks()).toHaveLength(1);
});

it('is not blocked by an acknowledgement of an unknown message', async () => {
  await acknowledgeOnWrist(crypto.randomUUID());

  expect(await watchLink.getPendingEvents()).toEqual([]);
});

it('drops an acknowledgement that was made before the current sign-in', async () => {
  const tapTimeMs = agency.clock.getTimeMs();
  await phone.services.session.signOut();
  await agency.clock.advanceTime(60_000);
  await phone.signIn(agency.dana);

  await acknowledgeOnWrist(order.id, tapTimeMs);

  expect(listSentAcks()).toEqual([]);
});

it('clears the watch at sign-out', async () => {
  await phone.services.session.signOut();
  await flushPromises();

  expect(watchLink.state).toMatchObject({ isSignedIn: false, message: null, alert: null });
});

it('keeps the message on the watch while storage is locked', async () => {
  phone.platform.secureStore.failure = new Error('locked');
  await phone.restart();

  await pairWatch(agency, phone);

  phone.platform.crashReporter.reports.splice(0);
  expect(watchLink.state.message.id).toBe(order.id);
});

it('reports a watch to the server once, whatever its range', async () => {
  await pairWatch(agency, phone, { isReachable: false });
  await phone.restart();

  expect(agency.server.listRequests('PUT /watch-device')).toHaveLength(1);
});

it('reports a removed watch as unpaired', async () => {
  watchLink.setPairedWatch(null);
  await flushPromises();

  expect(agency.server.listRequests('PUT /watch-device').at(-1).body.paired).toBe(false);
});

it('reports the watch again to the session that follows an expired one', async () => {
  agency.server.endSessions(agency.dana, 'unauthorized');
  await flushPromises();

  await phone.signIn(agency.dana);

  expect(agency.server.listRequests('PUT /watch-device')).toHaveLength(2);
});

it('does not pass an alert raised after sign-out on to the next user', async () => {
  await phone.services.session.signOut();
  await phone.services.watch.raiseAlert('hrHigh');

  await phone.signIn(agency.marcus);

  expect(watchLink.state).toMatchObject({ isSignedIn: true, alert: null });
});
