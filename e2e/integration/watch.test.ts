import { waitUntil } from '@/dev/server/waitUntil';

import { TestDeployment } from '../support/TestDeployment';

const WEAR_OS_WATCH = {
  platform: 'watchB',
  hasHrSensor: true,
  isAppInstalled: true,
  isReachable: true,
};

let deployment, phone, commander, watchLink;

beforeEach(async () => {
  deployment = await TestDeployment.start();
  phone = await deployment.signInPhone('rivera');
  commander = await deployment.signInApiUser('cho');
  watchLink = phone.platform.watchLink;
  watchLink.setPairedWatch(WEAR_OS_WATCH);
  await waitUntil('the watch is signed in', () => watchLink.state?.isSignedIn);
});
afterEach(() => deployment.stop());

function sendWatchEvent(event) {
  watchLink.queueEvents([
    { eventId: crypto.randomUUID(), timestampMs: phone.platform.clock.getTimeMs(), ...event },
  ]);
  return phone.services.watch.processEvents();
}

async function enableMonitoring() {
  await phone.services.heartRate.changeSettings({ enabled: true, highBpm: 160 });
  await waitUntil('the sensor is on', () => watchLink.state.isHeartRateEnabled);
  await phone.services.queues.flushQueue('updates');
}

async function listAlerts() {
  await phone.services.queues.flushQueue('updates');
  return (await commander.call('GET', '/console/hr-alerts')).items;
}

it('acceptance check 4: watch acknowledgement', async () => {
  const channel = await commander.getConversation('Engine 7');
  const { id } = await commander.sendMessage(channel.id, 'Evacuate side C', { ackRequired: true });
  await waitUntil('the wrist shows the message', () => watchLink.state.message?.id === id);

  await sendWatchEvent({ type: 'ack', messageId: id });
  await phone.services.queues.flushQueue('updates');

  const { ownAck } = await phone.services.messaging.getMessage(id);
  expect(ownAck).toMatchObject({ source: 'watch', deliveryState: 'sent' });
  const [storedMessage] = await commander.listMessages(channel.id);
  expect(storedMessage.acks).toMatchObject([{ source: 'watch' }]);
});

it('acceptance check 11: high heart rate alert', async () => {
  await enableMonitoring();

  for (const delayMs of [10_000, 10_000, 10_000, 5_000]) {
    await sendWatchEvent({ type: 'heartRate', bpm: 170 });
    await phone.advanceTime(delayMs);
  }

  expect(await listAlerts()).toMatchObject([{ kind: 'high', bpm: 170, state: 'open' }]);
});

it('makes one alert of a gap that both the server and the offline phone notice', async () => {
  await enableMonitoring();
  phone.platform.network.setConnected(false);
  await phone.advanceTime(4 * 60_000);
  await waitUntil(
    'the phone raises its alert',
    () => phone.services.heartRate.store.getState().activeAlert,
  );
  await waitUntil('the server raises its alert', async () => (await listAlerts()).length > 0);

  phone.platform.network.setConnected(true);
  await waitUntil(
    'the queue is empty',
    async () => (await phone.services.queues.getUnsentCounts()).total === 0,
  );

  expect(await listAlerts()).toMatchObject([{ kind: 'noSignal' }]);
});
