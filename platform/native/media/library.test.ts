import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickFromLibrary } from './library';
import { deletePickerFilesExcept } from './temporaryFiles';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  VideoExportPreset: { H264_1280x720: 'h264-720p' },
}));
jest.mock('./temporaryFiles', () => ({
  deletePickerFilesExcept: jest.fn(),
  describeFile: (uri) => ({ uri, sizeBytes: 9 }),
}));

function pickAsset(fields) {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ type: 'image', uri: 'file:///item', ...fields }],
  });
  return pickFromLibrary();
}

it.each([
  ['unsigned, from iOS', { GPSLatitude: 33.9, GPSLongitude: 70.6 }],
  ['signed, from Android', { GPSLatitude: -33.9, GPSLongitude: -70.6 }],
])('reads a southern and western position that is %s', async (_name, coordinates) => {
  const item = await pickAsset({
    exif: { ...coordinates, GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' },
  });

  expect(item.position).toEqual({ lat: -33.9, lon: -70.6 });
});

it.each([
  {},
  { GPSLatitude: 0, GPSLongitude: 0 },
  { GPSLatitude: 12 },
  { GPSLatitude: 91, GPSLongitude: 5 },
])('has no position for %j', async (exif) => {
  expect((await pickAsset({ exif })).position).toBeNull();
});

it('reads the recorded time with its offset', async () => {
  const item = await pickAsset({
    exif: { DateTimeOriginal: '2026:06:01 14:30:00', OffsetTimeOriginal: '+02:00' },
  });

  expect(item.recordedAtMs).toBe(Date.UTC(2026, 5, 1, 12, 30));
});

it('has no time when the camera’s clock was unset', async () => {
  expect(
    (await pickAsset({ exif: { DateTimeOriginal: '0000:00:00 00:00:00' } })).recordedAtMs,
  ).toBeNull();
});

it('returns a video, which has no EXIF', async () => {
  expect(await pickAsset({ type: 'video', exif: null })).toEqual({
    type: 'video',
    file: { uri: 'file:///item', sizeBytes: 9 },
    position: null,
    recordedAtMs: null,
  });
});

it('has iOS convert a video to H.264', async () => {
  await pickAsset({ type: 'video' });

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ videoExportPreset: 'h264-720p' }),
  );
});

it('returns null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFromLibrary()).toBeNull();
});

it('keeps only the picked file of those that the picker wrote', async () => {
  await pickAsset({ type: 'video' });

  expect(deletePickerFilesExcept).toHaveBeenLastCalledWith('file:///item');
});

it('keeps none of the picker’s files when it fails', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('transcoding failed'));

  await expect(pickFromLibrary()).rejects.toThrow('transcoding failed');

  expect(deletePickerFilesExcept).toHaveBeenLastCalledWith(undefined);
});
