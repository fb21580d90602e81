import { FakeMediaServer } from '@/dev/testing/FakeMediaServer';
import { createVideoBytes, hashBytes, shareVideo } from '@/dev/testing/mediaFixtures';
import { TestAgency } from '@/dev/testing/TestAgency';

import { ChunkStore } from './ChunkStore';
import { BYTES_PER_MB } from './limits';

let agency, mediaServer, phone, chunks;

beforeEach(async () => {
  agency = new TestAgency();
  mediaServer = new FakeMediaServer(agency);
  phone = await mediaServer.signInPhone(agency.dana);
  chunks = new ChunkStore(phone.services.database, phone.platform.media.files);
});
afterEach(() => agency.close());

async function readFileHash(item, options) {
  const file = await phone.services.media.downloads.openFile(item, options);
  return hashBytes(new Uint8Array(await phone.platform.media.files.getBlob(file).arrayBuffer()));
}

async function cacheItem() {
  const item = mediaServer.addItem(agency.marcus, {}, createVideoBytes(1000));
  await phone.services.media.downloads.loadThumbnailUri(item);
  await readFileHash(item);
  await agency.clock.advanceTime(1000);
  return item;
}

const getFileSizes = (...items) =>
  Promise.all(items.map(({ id }) => chunks.getStoredSize(id, 'file')));

describe('downloads', () => {
  it('opens a file and its thumbnail offline once they have been viewed', async () => {
    const item = await cacheItem();

    await phone.setConnected(false);
    await phone.restart();

    expect(await readFileHash(item)).toBe(hashBytes(mediaServer.contents.get(item.fileUrl)));
    expect(await phone.services.media.downloads.loadThumbnailUri(item)).toBe(
      'data:image/jpeg;base64,/9j/2Q==',
    );
  });

  it('resumes an interrupted download at the next chunk', async () => {
    const bytes = createVideoBytes(2 * BYTES_PER_MB + 10);
    const item = mediaServer.addItem(agency.marcus, {}, bytes);
    const cutLink = () => phone.platform.network.setReachable(false);
    await expect(readFileHash(item, { onProgress: cutLink })).rejects.toMatchObject({
      code: 'network',
    });

    phone.platform.network.setReachable(true);

    expect(await readFileHash(item)).toBe(hashBytes(bytes));
    expect(mediaServer.downloads).toEqual([
      'bytes=0-1048575',
      'bytes=1048576-2097151',
      'bytes=2097152-2097161',
    ]);
  });

  it('does not cache a response that is shorter than its range', async () => {
    const item = mediaServer.addItem(agency.marcus, { sizeBytes: 2000 }, createVideoBytes(1000));

    await expect(readFileHash(item)).rejects.toMatchObject({ code: 'network' });

    expect(await getFileSizes(item)).toEqual([0]);
  });
});

it('keeps no chunk of an earlier import of the same part', async () => {
  const { files } = phone.platform.media;
  await chunks.importFile(
    'id',
    'file',
    files.addBlob(new Blob([new Uint8Array(BYTES_PER_MB + 1)])),
  );

  await chunks.importFile('id', 'file', files.addBlob(new Blob([new Uint8Array(7)])));

  expect(await getFileSizes({ id: 'id' })).toEqual([7]);
});

describe('trimming', () => {
  it('evicts the least recently used file and keeps its thumbnail', async () => {
    const [first, second, third] = [await cacheItem(), await cacheItem(), await cacheItem()];
    await readFileHash(first);

    await chunks.trim(2500);

    expect(await getFileSizes(first, second, third)).toEqual([1000, 0, 1000]);
    expect(await chunks.getStoredSize(second.id, 'thumbnail')).toBe(4);
  });

  it('never evicts an unsent item', async () => {
    await phone.setConnected(false);
    const id = await shareVideo(phone, createVideoBytes(1000), {
      conversationId: agency.channelId,
    });

    await chunks.trim(0);

    expect(await getFileSizes({ id })).toEqual([1000]);
  });

  it('keeps the chunks of an item that is still being stored', async () => {
    await chunks.withLease('new', async () => {
      await chunks.writeChunk('new', 'file', 0, new Uint8Array(7));

      await chunks.trim(0);

      expect(await getFileSizes({ id: 'new' })).toEqual([7]);
    });
  });

  it('deletes at launch the chunks of a share that was interrupted', async () => {
    await chunks.writeChunk('interrupted', 'file', 0, new Uint8Array(7));

    await phone.restart();

    expect(await phone.services.database.selectRows('SELECT 1 FROM media_chunks')).toEqual([]);
  });
});
