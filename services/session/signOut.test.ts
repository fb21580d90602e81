import type { QueryClient } from '@tanstack/react-query';

import { createQueryClient, TEAMS_QUERY_KEY } from '@/contexts/createQueryClient';
import { flushPromises } from '@/dev/fakes/clock';
import { waitUntil } from '@/dev/server/waitUntil';
import { FakeMediaServer } from '@/dev/testing/FakeMediaServer';
import { createReadings, FakeTrackingServer } from '@/dev/testing/FakeTrackingServer';
import { sharePhoto } from '@/dev/testing/mediaFixtures';
import { pairWatch } from '@/dev/testing/pairWatch';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { TestPhone } from '@/dev/testing/TestPhone';

import { MINUTE_MS } from '../time/durations';

/** Every text of the first user contains it. */
const MARKER = 'Private';
const RESPONSE_DELAY_MS = 5_000;

let agency: TestAgency;
let phone: TestPhone;
let queryClient: QueryClient;
let trackingServer: FakeTrackingServer;

beforeEach(() => {
  agency = new TestAgency();
});

afterEach(() => agency.close());

/** Leaves a message, fixes and an upload waiting for their responses. */
async function fillStoresAsFirstUser(): Promise<void> {
  const { server, clock, dana } = agency;
  const commander = server.addUser('Lee Novak');
  const conversationId = server.messaging.addConversation([dana, commander]);
  const mediaServer = new FakeMediaServer(agency);
  trackingServer = new FakeTrackingServer(agency);
  phone = await mediaServer.signInPhone(dana);
  queryClient = createQueryClient(phone.services, phone.platform);
  await pairWatch(agency, phone);
  await phone.setForeground(false);
  server.messaging.addMessage(commander, conversationId, `${MARKER} order`, { ackRequired: true });
  await flushPromises();

  mediaServer.responseDelayMs = RESPONSE_DELAY_MS;
  for (const route of ['POST /messages', 'POST /fixes/batch']) {
    server.interceptRequests(route, async (_request, respond) => {
      const response = respond();
      await new Promise<void>((resolve) => clock.setTimer(resolve, RESPONSE_DELAY_MS));
      return response;
    });
  }
  await phone.sendMessage(conversationId, `${MARKER} message`);
  await phone.services.messaging.saveDraft(conversationId, { body: MARKER, ackRequired: false });
  void phone.platform.location.deliverReadings(createReadings(phone, 3));
  await sharePhoto(phone, { conversationId, caption: `${MARKER} photo` });
  phone.platform.media.files.addBlob(new Blob(['video that is being viewed']));
  queryClient.setQueryData(TEAMS_QUERY_KEY, [`${MARKER} team`]);
  await waitUntil('the upload starts', () => mediaServer.uploadCount === 1);
  await waitUntil('the cache is persisted', () => inspectStores().persistedCache);
}

/** True for each store that holds something of the first user. */
function inspectStores(): Record<string, boolean> {
  const { cacheStore, database, media, notifier, watchLink } = phone.platform;
  const hasMarker = (value: unknown): boolean => JSON.stringify(value).includes(MARKER);
  return {
    database: Buffer.from(database.exportDatabase() ?? []).includes(MARKER),
    mediaFiles: media.files.getFileCount() > 0,
    watch: hasMarker(watchLink.state),
    notifications: hasMarker([...notifier.visible.values()]),
    queryCache: hasMarker(queryClient.getQueriesData({})),
    persistedCache: hasMarker([...cacheStore.items.values()]),
  };
}

it('leaves nothing of the first user in any store after late responses', async () => {
  await fillStoresAsFirstUser();
  expect(Object.entries(inspectStores()).filter(([, hasData]) => !hasData)).toEqual([]);
  const secrets = [...phone.platform.secureStore.items.values()];

  await phone.services.session.signOut();
  await phone.signIn(agency.marcus);
  await agency.clock.advanceTime(10 * MINUTE_MS);

  expect(Object.entries(inspectStores()).filter(([, hasData]) => hasData)).toEqual([]);
  const storedSecrets = [...phone.platform.secureStore.items.values()].join();
  expect(secrets.filter((secret) => storedSecrets.includes(secret))).toEqual([]);
  expect(await phone.services.tracking.getLastFix()).toBeNull();
  expect(trackingServer.listFixes().filter((fix) => fix.userId !== agency.dana.id)).toEqual([]);
});
