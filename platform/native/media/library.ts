import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
} from 'expo-image-picker';

import type { LibraryItem } from '@/platform/media';

import { deletePickerFilesExcept, describeFile } from './temporaryFiles';

type ExifTags = Record<string, unknown>;

/** iOS reports a magnitude and a hemisphere. Android reports a signed value and the hemisphere. */
function readCoordinate(value: unknown, isNegativeHemisphere: boolean): number | null {
  if (typeof value !== 'number' || !Number.isFinite(value)) return null;
  return isNegativeHemisphere ? -Math.abs(value) : value;
}

function readPosition(exif: ExifTags): LibraryItem['position'] {
  const lat = readCoordinate(exif.GPSLatitude, exif.GPSLatitudeRef === 'S');
  const lon = readCoordinate(exif.GPSLongitude, exif.GPSLongitudeRef === 'W');
  if (lat === null || lon === null || Math.abs(lat) > 90 || Math.abs(lon) > 180) return null;
  // Android writes zeros over the position when it withholds it from the app.
  return lat === 0 && lon === 0 ? null : { lat, lon };
}

/** EXIF has `2027:01:11 06:30:00`. Without an offset tag it is read in the phone's time zone. */
function readRecordedAtMs(exif: ExifTags): number | null {
  if (typeof exif.DateTimeOriginal !== 'string') return null;
  const localTime = exif.DateTimeOriginal.replace(/^(\d{4}):(\d{2}):(\d{2}) /, '$1-$2-$3T');
  const offset = typeof exif.OffsetTimeOriginal === 'string' ? exif.OffsetTimeOriginal : '';
  const timeMs = Date.parse(localTime + offset);
  return Number.isNaN(timeMs) ? null : timeMs;
}

async function pickAsset(): Promise<ImagePickerAsset | undefined> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    exif: true,
    // The default on iOS asks for access to the whole library and returns the original, often 4K
    // HEVC, which is over the size limit and which some Android phones cannot play.
    videoExportPreset: VideoExportPreset.H264_1280x720,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return result.assets?.[0];
}

export async function pickFromLibrary(): Promise<LibraryItem | null> {
  let asset: ImagePickerAsset | undefined;
  try {
    asset = await pickAsset();
  } finally {
    deletePickerFilesExcept(asset?.uri);
  }
  if (!asset) return null;
  const exif = asset.exif ?? {};
  return {
    type: asset.type === 'video' ? 'video' : 'photo',
    file: describeFile(asset.uri),
    position: readPosition(exif),
    recordedAtMs: readRecordedAtMs(exif),
  };
}
