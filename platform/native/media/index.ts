import type { MediaPlatform } from '@/platform/media';

import { convertToJpeg, inspectVideo } from './images';
import { pickFromLibrary } from './library';
import { getPermission, requestPermission } from './permissions';
import { temporaryFiles } from './temporaryFiles';
import { uploadFile } from './upload';

export function createNativeMediaPlatform(): MediaPlatform {
  return {
    files: temporaryFiles,
    getPermission,
    requestPermission,
    pickFromLibrary,
    convertToJpeg,
    inspectVideo,
    uploadFile,
  };
}
