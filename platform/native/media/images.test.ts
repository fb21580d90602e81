import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

import { convertToJpeg, inspectVideo } from './images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('./temporaryFiles', () => ({ describeFile: (uri) => ({ uri, sizeBytes: 9 }) }));

const VIDEO = { uri: 'file:///video.mov', sizeBytes: 1 };

/** The manipulator reports the size after it has applied the orientation. */
function mockDecodedImage(uprightSize) {
  let size = uprightSize;
  const context = {
    resize(nextSize) {
      size = nextSize;
      return context;
    },
    renderAsync: async () => ({
      ...size,
      saveAsync: async ({ format }) => ({ ...size, uri: `file:///output.${format}` }),
      release: jest.fn(),
    }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
}

function mockPlayer(statusEvent) {
  const player = {
    status: 'loading',
    duration: 4.25,
    addListener: (_name, listener) => listener(statusEvent),
    generateThumbnailsAsync: async () => [{ release: jest.fn() }],
    release: jest.fn(),
  };
  createVideoPlayer.mockReturnValue(player);
  return player;
}

it.each(['photo.heic', 'heic-named.jpg'])(
  'encodes %s as JPEG whatever its name and size',
  async (name) => {
    mockDecodedImage({ width: 640, height: 480 });

    expect(await convertToJpeg({ uri: `file:///${name}`, sizeBytes: 1 }, 2048)).toEqual({
      uri: 'file:///output.jpeg',
      sizeBytes: 9,
      widthPx: 640,
      heightPx: 480,
    });
  },
);

it('limits the long side of the upright image', async () => {
  mockDecodedImage({ width: 3024, height: 4032 });

  expect(await convertToJpeg({ uri: 'file:///portrait.jpg', sizeBytes: 1 }, 2048)).toMatchObject({
    widthPx: 1536,
    heightPx: 2048,
  });
});

it('takes a video’s size from its upright first frame', async () => {
  mockPlayer({ status: 'readyToPlay' });
  mockDecodedImage({ width: 720, height: 1280 });

  expect(await inspectVideo(VIDEO)).toMatchObject({
    widthPx: 720,
    heightPx: 1280,
    durationMs: 4250,
  });
});

it('releases the player of a video that fails to load', async () => {
  const player = mockPlayer({ status: 'error', error: { message: 'unknown codec' } });

  await expect(inspectVideo(VIDEO)).rejects.toThrow('unknown codec');

  expect(player.release).toHaveBeenCalled();
});
