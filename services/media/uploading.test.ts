import { waitUntil } from '@/dev/server/waitUntil';
import { FakeMediaServer } from '@/dev/testing/FakeMediaServer';
import { createVideoBytes, hashBytes, shareVideo } from '@/dev/testing/mediaFixtures';
import { TestAgency } from '@/dev/testing/TestAgency';

import { BYTES_PER_MB, MediaTooLargeError } from './limits';

let agency, mediaServer, phone;

beforeEach(async () => {
  agency = new TestAgency();
  mediaServer = new FakeMediaServer(agency);
  phone = await mediaServer.signInPhone(agency.dana);
});
afterEach(() => agency.close());

function share(sizeBytes = 1000, request = {}) {
  return shareVideo(phone, createVideoBytes(sizeBytes), {
    conversationId: agency.channelId,
    ...request,
  });
}

const listUploads = () => phone.services.media.uploads.listUploads(agency.channelId);
const listSentMessages = () => agency.server.messaging.listMessages(agency.channelId);
const listChunks = () =>
  phone.services.database.selectRows(
    'SELECT part, length(bytes) AS size FROM media_chunks ORDER BY part, chunk_index',
  );
const waitForUploadCount = (count) =>
  waitUntil(`upload ${count} starts`, () => mediaServer.uploadCount === count);
const waitForMessageCount = (count) =>
  waitUntil(`message ${count} arrives`, () => listSentMessages().length === count);
const waitForFailure = () =>
  waitUntil('the upload fails', async () => Boolean((await listUploads())[0]?.failureCode));

it('uploads the exact bytes, then sends the caption as the message', async () => {
  const bytes = createVideoBytes(2.5 * BYTES_PER_MB);

  const id = await shareVideo(phone, bytes, {
    conversationId: agency.channelId,
    caption: ' Side C 🔥 ',
    ackRequired: true,
  });
  await waitForMessageCount(1);

  expect(hashBytes(mediaServer.contents.get(`/media/${id}/file`))).toBe(hashBytes(bytes));
  expect(listSentMessages()).toMatchObject([{ mediaId: id, body: 'Side C 🔥', ackRequired: true }]);
  expect(await listUploads()).toEqual([]);
});

it('stores a queued item in rows of 1 MiB', async () => {
  await phone.setConnected(false);

  await share(2 * BYTES_PER_MB + 5);

  expect((await listChunks()).map(({ size }) => size)).toEqual([BYTES_PER_MB, BYTES_PER_MB, 5, 4]);
});

it('finishes a 5 MB upload at 50 kB/s once after a cut, without delaying a text', async () => {
  mediaServer.bytesPerSecond = 50_000;
  const id = await share(5 * BYTES_PER_MB);
  await waitForUploadCount(1);
  await agency.clock.advanceTime(40_000);

  await phone.sendMessage(agency.channelId, 'Evacuate');
  expect(listSentMessages()).toMatchObject([{ body: 'Evacuate' }]);
  expect(phone.services.media.uploads.getProgress(id)).toBeCloseTo(0.38);
  await phone.setConnected(false);
  await agency.clock.advanceTime(2000);
  await phone.setConnected(true);
  await waitForUploadCount(2);
  await agency.clock.advanceTime(106_000);

  expect(listSentMessages().map(({ mediaId }) => mediaId)).toEqual([null, id]);
  expect(mediaServer.uploadCount).toBe(2);
});

it('abandons an attempt after 10 s without progress', async () => {
  mediaServer.bytesPerSecond = 0;
  await share();
  await waitForUploadCount(1);
  const countBodyFiles = () => phone.platform.media.files.getFileCount();

  await agency.clock.advanceTime(9_999);
  expect(countBodyFiles()).toBe(1);
  await agency.clock.advanceTime(1);

  expect(countBodyFiles()).toBe(0);
  expect(await listUploads()).toMatchObject([{ failureCode: null }]);
});

it('abandons an attempt that has sent bytes only after 60 s without progress', async () => {
  let uploadSignal;
  phone.platform.media.uploadFile = ({ signal, onProgress }) =>
    new Promise((_resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('upload was aborted')));
      onProgress(1);
      uploadSignal ??= signal;
    });
  await share();
  await waitUntil('the upload has started', () => uploadSignal !== undefined);

  await agency.clock.advanceTime(59_999);
  expect(uploadSignal.aborted).toBe(false);
  await agency.clock.advanceTime(1);

  expect(uploadSignal.aborted).toBe(true);
});

it('waits longer for the response while the last bytes leave the send buffer', async () => {
  mediaServer.responseDelayMs = 45_000;
  const id = await share();
  await waitForUploadCount(1);

  await agency.clock.advanceTime(44_000);

  expect(phone.services.media.uploads.getProgress(id)).toBe(1);
});

it('does not upload again when the process ended before the response', async () => {
  mediaServer.responseDelayMs = 5000;
  await share();
  await waitUntil('the server has the item', () => mediaServer.items.size === 1);

  await phone.restart();
  await waitForMessageCount(1);

  expect(mediaServer.uploadCount).toBe(1);
  expect(await listUploads()).toEqual([]);
});

it('sends an item that was queued offline after a restart', async () => {
  await phone.setConnected(false);
  const id = await share();

  await phone.restart();
  expect(await listUploads()).toMatchObject([{ item: { id }, failureCode: null }]);
  await phone.setConnected(true);

  await waitForMessageCount(1);
});

it('marks a refused item as failed, and sends it on retry', async () => {
  mediaServer.refusal = { status: 413, code: 'payload_too_large' };
  const id = await share();
  await waitForFailure();
  expect(listSentMessages()).toEqual([]);

  mediaServer.refusal = null;
  await phone.services.media.uploads.retryUpload(id);

  await waitForMessageCount(1);
});

it('keeps an item pending while the server’s storage is full', async () => {
  mediaServer.refusal = { status: 507, code: 'storage_full' };
  await share();
  await waitForUploadCount(1);

  await agency.clock.advanceTime(0);

  expect(await listUploads()).toMatchObject([{ failureCode: null }]);
});

it('sends no message and keeps no bytes for an upload that is deleted in flight', async () => {
  mediaServer.responseDelayMs = 5000;
  const id = await share();
  await waitForUploadCount(1);

  await phone.services.media.uploads.deleteUpload(id);
  await agency.clock.advanceTime(10_000);

  expect(listSentMessages()).toEqual([]);
  expect(await listChunks()).toEqual([]);
});

it('refuses a photo over 15 MB before storing it', async () => {
  const { drafts, uploads } = phone.services.media;
  const origin = { position: null, capturedAt: phone.services.clock.getTimestamp() };
  const draft = await drafts.createDraft('photo', { uri: 'photo', sizeBytes: 1 }, origin);
  const flattenedPhoto = { uri: 'flattened', sizeBytes: 15 * BYTES_PER_MB + 1 };

  const sharing = uploads.shareDraft(draft, {
    conversationId: agency.channelId,
    caption: '',
    shapes: [],
    flattenedPhoto,
  });

  await expect(sharing).rejects.toThrow(MediaTooLargeError);
  expect(await listChunks()).toEqual([]);
});

it('counts a caption in code points', async () => {
  await share(1000, { caption: '🔥'.repeat(280) });

  await expect(share(1000, { caption: '🔥'.repeat(281) })).rejects.toThrow(
    'caption must have at most 280 characters; got 281',
  );
  await waitForMessageCount(1);
});

it('leaves no temporary file after an upload', async () => {
  await share();
  await waitForMessageCount(1);

  expect(phone.platform.media.files.getFileCount()).toBe(0);
});
