import { flushPromises } from '@/dev/fakes/clock';
import { FakeMediaServer } from '@/dev/testing/FakeMediaServer';
import { createVideoBytes, shareVideo } from '@/dev/testing/mediaFixtures';
import { TestAgency } from '@/dev/testing/TestAgency';

import { DAY_MS } from '../time/durations';

let agency, mediaServer, phone;

beforeEach(async () => {
  agency = new TestAgency();
  mediaServer = new FakeMediaServer(agency);
  phone = await mediaServer.signInPhone(agency.dana);
});
afterEach(() => agency.close());

async function publishItem(fields) {
  const item = mediaServer.addItem(agency.marcus, fields);
  agency.server.events.appendEvent({ type: 'media.created', data: item });
  await agency.clock.advanceTime(1000);
  return item;
}

async function setMembers(conversationId, ...members) {
  agency.server.messaging.setMembers(conversationId, members);
  await flushPromises();
}

it('shows a pin for each new item with a position, newest first', async () => {
  const first = await publishItem();
  await publishItem({ lat: null, lon: null });
  const last = await publishItem();

  expect(await phone.services.media.listPins()).toEqual([last, first]);
});

it('takes its pins from the snapshot', async () => {
  const item = mediaServer.addItem(agency.dana);
  agency.server.getSnapshotFields = () => ({ mediaPins: [item] });

  const newPhone = await mediaServer.signInPhone(agency.marcus);

  expect(await newPhone.services.media.listPins()).toEqual([item]);
});

it('drops a pin after 24 hours unless it is asked for', async () => {
  const item = await publishItem();

  agency.clock.skipTime(DAY_MS);

  expect(await phone.services.media.listPins()).toEqual([]);
  expect(await phone.services.media.listPins(item.id)).toEqual([item]);
});

it('fetches the existing pins of a conversation that the user joins', async () => {
  const conversationId = agency.server.messaging.addConversation([agency.marcus]);
  const item = mediaServer.addItem(agency.marcus, { conversationId });

  await setMembers(conversationId, agency.marcus, agency.dana);

  expect(await phone.services.media.listPins()).toEqual([item]);
});

it('deletes the pins and bytes of a conversation that the user leaves', async () => {
  await phone.services.media.downloads.openFile(await publishItem());

  await setMembers(agency.channelId, agency.marcus);

  expect(await phone.services.media.listPins()).toEqual([]);
  expect(await phone.services.database.selectRows('SELECT 1 FROM media_chunks')).toEqual([]);
});

it('keeps an unsent item of a conversation that the user leaves', async () => {
  mediaServer.bytesPerSecond = 0;
  const id = await shareVideo(phone, createVideoBytes(1000), { conversationId: agency.channelId });

  await setMembers(agency.channelId, agency.marcus);

  expect(await phone.services.media.uploads.listUploads(agency.channelId)).toMatchObject([
    { item: { id } },
  ]);
});
