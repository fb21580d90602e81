import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { TemporaryFile, TemporaryFiles } from '@/platform/media';

const OWN_DIRECTORY_NAME = 'Media';
const PICKER_DIRECTORY_NAME = 'ImagePicker';

/** The other three are where expo-camera, expo-image-picker and expo-image-manipulator write. */
const DIRECTORY_NAMES = [OWN_DIRECTORY_NAME, 'Camera', PICKER_DIRECTORY_NAME, 'ImageManipulator'];

export function createEmptyFile(extension: string): File {
  const file = new File(Paths.cache, OWN_DIRECTORY_NAME, `${randomUUID()}.${extension}`);
  file.create({ intermediates: true });
  return file;
}

export function describeFile(uri: string): TemporaryFile {
  return { uri, sizeBytes: new File(uri).size };
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** iOS keeps its copy of a picked video beside the converted one, also when the conversion fails. */
export function deletePickerFilesExcept(keptUri: string | undefined): void {
  const directory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
  if (!directory.exists) return;
  for (const entry of directory.list()) {
    if (!keptUri?.endsWith(`/${entry.name}`)) entry.delete();
  }
}

export const temporaryFiles: TemporaryFiles = {
  async writeFile(extension, produce) {
    const file = createEmptyFile(extension);
    const handle = file.open();
    try {
      await produce((bytes) => handle.writeBytes(bytes));
    } catch (error) {
      deleteIfPresent(file);
      throw error;
    } finally {
      handle.close();
    }
    return describeFile(file.uri);
  },

  async readChunk(file, offset, maxBytes) {
    const handle = new File(file.uri).open();
    try {
      handle.offset = offset;
      return handle.readBytes(Math.min(maxBytes, file.sizeBytes - offset));
    } finally {
      handle.close();
    }
  },

  async deleteFile(file) {
    deleteIfPresent(new File(file.uri));
  },

  async deleteAllFiles() {
    for (const name of DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
  },
};
