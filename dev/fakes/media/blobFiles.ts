import type { TemporaryFile, TemporaryFiles } from '@/platform/media';

export interface FakeTemporaryFiles extends TemporaryFiles {
  addBlob(blob: Blob): TemporaryFile;
  getBlob(file: TemporaryFile): Blob;
  getFileCount(): number;
}

/** Keeps files in memory under object URLs, which a browser can display. */
export function createBlobFiles(): FakeTemporaryFiles {
  const blobsByUri = new Map<string, Blob>();

  function addBlob(blob: Blob): TemporaryFile {
    const uri = URL.createObjectURL(blob);
    blobsByUri.set(uri, blob);
    return { uri, sizeBytes: blob.size };
  }

  function getBlob(file: TemporaryFile): Blob {
    const blob = blobsByUri.get(file.uri);
    if (!blob) throw new Error(`temporary file ${file.uri} does not exist`);
    return blob;
  }

  function deleteBlob(uri: string): void {
    blobsByUri.delete(uri);
    URL.revokeObjectURL(uri);
  }

  return {
    addBlob,
    getBlob,
    getFileCount: () => blobsByUri.size,
    async writeFile(_extension, produce) {
      const chunks: Uint8Array<ArrayBuffer>[] = [];
      await produce((bytes) => chunks.push(new Uint8Array(bytes)));
      return addBlob(new Blob(chunks));
    },
    async readChunk(file, offset, maxBytes) {
      const chunk = getBlob(file).slice(offset, offset + maxBytes);
      return new Uint8Array(await chunk.arrayBuffer());
    },
    deleteFile: async (file) => deleteBlob(file.uri),
    deleteAllFiles: async () => [...blobsByUri.keys()].forEach(deleteBlob),
  };
}

/** The browser preview has one phone per page, whose views and capabilities share these files. */
export const previewFiles = createBlobFiles();
