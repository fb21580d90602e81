import type {
  CaptureDevice,
  CapturePermission,
  LibraryItem,
  MediaPlatform,
} from '@/platform/media';
import axios, { type AxiosAdapter } from 'axios';

import { createBlobFiles, type FakeTemporaryFiles, previewFiles } from './blobFiles';
import { convertBlobToJpeg, inspectVideoElement } from './canvasImages';

type RecordedMetadata = Pick<LibraryItem, 'position' | 'recordedAtMs'>;

export interface FakeMediaPlatform extends MediaPlatform {
  files: FakeTemporaryFiles;
  setPermission(device: CaptureDevice, permission: CapturePermission): void;
  /** What the user answers when the system asks. The default is `granted`. */
  setPermissionAnswer(device: CaptureDevice, permission: CapturePermission): void;
  /** The metadata that library items report. The default is none. */
  setLibraryMetadata(metadata: RecordedMetadata): void;
}

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/**
 * Files and uploads also work on Node; the picker and image decoding need a browser. Pass the fake
 * network's `httpAdapter`, so that uploads reach the same server and fail when it is offline.
 */
export function createFakeMediaPlatform(httpAdapter?: AxiosAdapter): FakeMediaPlatform {
  const files = typeof document === 'undefined' ? createBlobFiles() : previewFiles;
  type Permissions = Record<CaptureDevice, CapturePermission>;
  const permissions: Permissions = { camera: 'undetermined', microphone: 'undetermined' };
  const answers: Permissions = { camera: 'granted', microphone: 'granted' };
  let libraryMetadata: RecordedMetadata = { position: null, recordedAtMs: null };

  return {
    files,
    setPermission(device, permission) {
      permissions[device] = permission;
    },
    setPermissionAnswer(device, permission) {
      answers[device] = permission;
    },
    setLibraryMetadata(metadata) {
      libraryMetadata = metadata;
    },
    getPermission: async (device) => permissions[device],
    async requestPermission(device) {
      if (permissions[device] === 'undetermined') permissions[device] = answers[device];
      return permissions[device];
    },
    async pickFromLibrary() {
      const file = await chooseFile();
      if (!file) return null;
      const type = file.type.startsWith('video/') ? 'video' : 'photo';
      return { type, file: files.addBlob(file), ...libraryMetadata };
    },
    convertToJpeg: async (source, maxLongSidePx) =>
      convertBlobToJpeg(files.getBlob(source), maxLongSidePx, files),
    inspectVideo: (video) => inspectVideoElement(video.uri, files),
    async uploadFile({ url, headers, body, signal, onProgress }) {
      const response = await axios.post<unknown>(url, await files.getBlob(body).arrayBuffer(), {
        ...(httpAdapter && { adapter: httpAdapter }),
        headers,
        signal,
        maxRedirects: 0,
        validateStatus: null,
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      });
      return {
        status: response.status,
        headers: Object.fromEntries(Object.entries(response.headers)),
        bodyText: JSON.stringify(response.data),
      };
    },
  };
}
