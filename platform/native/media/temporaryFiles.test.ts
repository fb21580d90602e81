import { deletePickerFilesExcept, temporaryFiles } from './temporaryFiles';

const mockFiles = new Map<string, number[]>();

jest.mock('expo-crypto', () => ({ randomUUID: () => 'id' }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    listUris() {
      return [...mockFiles.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    }
    list() {
      return this.listUris().map((uri) => new Entry(uri));
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return this.listUris().length > 0;
    }
    get size() {
      return mockFiles.get(this.uri).length;
    }
    create() {
      mockFiles.set(this.uri, []);
    }
    delete() {
      if (!this.exists) throw new Error('path does not exist');
      this.listUris().forEach((uri) => mockFiles.delete(uri));
    }
    open() {
      const content = mockFiles.get(this.uri);
      const handle = {
        offset: 0,
        writeBytes: (bytes) => content.push(...bytes),
        readBytes: (length) =>
          Uint8Array.from(content.slice(handle.offset, handle.offset + length)),
        close: () => undefined,
      };
      return handle;
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

beforeEach(() => mockFiles.clear());

it('reads back from an offset what was appended', async () => {
  const file = await temporaryFiles.writeFile('mp4', async (append) => {
    append(Uint8Array.of(1, 2));
    append(Uint8Array.of(3));
  });

  expect(file).toEqual({ uri: 'cache/Media/id.mp4', sizeBytes: 3 });
  expect(await temporaryFiles.readChunk(file, 1, 10)).toEqual(Uint8Array.of(2, 3));
});

it('leaves no file when writing fails', async () => {
  await expect(
    temporaryFiles.writeFile('mp4', () => Promise.reject(new Error('disk full'))),
  ).rejects.toThrow('disk full');

  expect(mockFiles.size).toBe(0);
});

it('ignores the deletion of a missing file', async () => {
  await expect(
    temporaryFiles.deleteFile({ uri: 'cache/gone', sizeBytes: 0 }),
  ).resolves.toBeUndefined();
});

it('deletes what the camera, the picker and the manipulator left, and nothing else', async () => {
  for (const name of ['Media', 'Camera', 'ImagePicker', 'ImageManipulator', 'Fonts'])
    mockFiles.set(`cache/${name}/file`, []);

  await temporaryFiles.deleteAllFiles();

  expect([...mockFiles.keys()]).toEqual(['cache/Fonts/file']);
});

it('deletes the picker’s copy of a video and keeps the converted one', () => {
  mockFiles.set('cache/ImagePicker/original.mov', [1]).set('cache/ImagePicker/converted.mp4', [2]);

  deletePickerFilesExcept('cache/ImagePicker/converted.mp4');

  expect([...mockFiles.keys()]).toEqual(['cache/ImagePicker/converted.mp4']);
});
