import { flushPromises } from '@/dev/fakes/clock';
import { waitUntil } from '@/dev/server/waitUntil';
import { FakeMediaServer } from '@/dev/testing/FakeMediaServer';
import { createReadings, FakeTrackingServer } from '@/dev/testing/FakeTrackingServer';
import { sharePhoto } from '@/dev/testing/mediaFixtures';
import { TestAgency } from '@/dev/testing/TestAgency';

import { MINUTE_MS } from '../time/durations';

let agency: TestAgency;

beforeEach(() => {
  agency = new TestAgency();
});

afterEach(() => agency.close());

it.each([
  ['before', false],
  ['after', true],
])(
  'stores messages, an acknowledgement, a photo and fixes once when the process ends %s the server has them',
  async (_name, isProcessed) => {
    const { server, channelId, dana, marcus } = agency;
    const trackingServer = new FakeTrackingServer(agency);
    const mediaServer = new FakeMediaServer(agency);
    const phone = await mediaServer.signInPhone(dana);
    const order = server.messaging.addMessage(marcus, channelId, 'Evacuate', { ackRequired: true });
    await flushPromises();
    server.events.shouldDeliverFrame = () => false;
    const restoreRoutes = ['POST /messages', 'POST /acks', 'POST /fixes/batch'].map((route) =>
      server.interceptRequests(route, (_request, respond) => {
        if (isProcessed) respond();
        return new Promise(() => {});
      }),
    );
    mediaServer.bytesPerSecond = isProcessed ? Infinity : 0;
    mediaServer.responseDelayMs = MINUTE_MS;
    await phone.services.messaging.acknowledgeMessage(order.id, 'phone');
    await phone.sendMessage(channelId, 'm1');
    await phone.sendMessage(channelId, 'm2');
    void phone.platform.location.deliverReadings(createReadings(phone, 10));
    const mediaId = await sharePhoto(phone, { conversationId: channelId });
    await waitUntil('the upload starts', () => mediaServer.uploadCount === 1);
    expect(await phone.services.queues.getUnsentCounts()).toMatchObject({
      messages: 2,
      updates: 1,
      fixes: 10,
      media: 1,
    });

    await phone.stop();
    restoreRoutes.forEach((restoreRoute) => restoreRoute());
    mediaServer.bytesPerSecond = Infinity;
    mediaServer.responseDelayMs = 0;
    await phone.start();
    await waitUntil(
      'the queues are empty',
      async () => (await phone.services.queues.getUnsentCounts()).total === 0,
    );

    expect(server.messaging.listMessages(channelId)).toMatchObject([
      { acks: { length: 1 } },
      { body: 'm1' },
      { body: 'm2' },
      { mediaId },
    ]);
    expect([...mediaServer.items.keys()]).toEqual([mediaId]);
    expect(trackingServer.listFixes()).toHaveLength(10);
    expect(await phone.services.media.uploads.listUploads(channelId)).toEqual([]);
  },
);
