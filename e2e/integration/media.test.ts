import { waitUntil } from '@/dev/server/waitUntil';
import {
  createVideoBytes,
  hashBytes,
  shareVideo,
  stubImageDecoding,
  THUMBNAIL_BYTES,
} from '@/dev/testing/mediaFixtures';
import { BYTES_PER_MB } from '@/services/media/limits';

import { TestDeployment } from '../support/TestDeployment';

let deployment, author, recipient, conversationId;

beforeEach(async () => {
  deployment = await TestDeployment.start();
  author = await deployment.signInPhone('rivera');
  recipient = await deployment.signInPhone('okafor');
  stubImageDecoding(author.platform.media);
  const conversations = await author.services.messaging.listConversations();
  conversationId = conversations.find(({ title }) => title === 'Engine 7').id;
});
afterEach(() => deployment.stop());

async function listReceivedMessages() {
  return (await recipient.services.messaging.getMessagePage(conversationId)).messages;
}

it('delivers a video once, byte for byte, after a restart in the middle of its upload', async () => {
  const bytes = createVideoBytes(5 * BYTES_PER_MB + 17);
  const uploadStarted = new Promise((resolve) => author.services.media.uploads.onProgress(resolve));
  await shareVideo(author, bytes, { conversationId, caption: 'Roof, side C' });

  await uploadStarted;
  await author.restart();
  await waitUntil('the message arrives', async () => (await listReceivedMessages()).length > 0);

  const [message, ...otherMessages] = await listReceivedMessages();
  const { downloads } = recipient.services.media;
  const blob = recipient.platform.media.files.getBlob(await downloads.openFile(message.media));
  expect(otherMessages).toEqual([]);
  expect(hashBytes(new Uint8Array(await blob.arrayBuffer()))).toBe(hashBytes(bytes));
  expect(await downloads.loadThumbnailUri(message.media)).toContain(
    Buffer.from(THUMBNAIL_BYTES).toString('base64'),
  );
  expect(await recipient.services.media.listPins()).toEqual([message.media]);
});

it('marks an item that the server refuses as failed, and sends the next one', async () => {
  await shareVideo(author, new Uint8Array(8 * BYTES_PER_MB), { conversationId });
  const validId = await shareVideo(author, createVideoBytes(1000), { conversationId });

  await waitUntil('the message arrives', async () => (await listReceivedMessages()).length > 0);

  expect(await listReceivedMessages()).toMatchObject([{ mediaId: validId }]);
  expect(await author.services.media.uploads.listUploads(conversationId)).toMatchObject([
    { failureCode: 'unsupported_media_type' },
  ]);
});
