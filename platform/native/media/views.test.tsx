import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { createRef } from 'react';
import { Image, PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { nativeMediaViews } from './views';

const { Camera, PhotoFlattener, VideoPlayer } = nativeMediaViews;
const mockFile = { uri: 'file:///flattened.jpg', write: jest.fn() };
const mockListeners = {};
const mockPlayer = {
  play: jest.fn(),
  pause: jest.fn(),
  addListener(name, listener) {
    mockListeners[name] = listener;
    return { remove: () => undefined };
  },
};

jest.mock('expo-camera', () => ({
  CameraView: class extends require('react').Component {
    recordAsync = jest.fn(async () => ({ uri: 'file:///video.mov' }));
    takePictureAsync = jest.fn(async () => ({ uri: 'file:///photo.jpg' }));
    render = () => null;
  },
}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-video', () => ({ useVideoPlayer: () => mockPlayer, VideoView: () => null }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('./temporaryFiles', () => ({
  describeFile: (uri) => ({ uri, sizeBytes: 9 }),
  createEmptyFile: () => mockFile,
}));

describe('Camera', () => {
  function renderCamera(mode) {
    const ref = createRef();
    render(<Camera ref={ref} mode={mode} facing="back" isFlashOn isMuted={false} />);
    return { handle: ref.current, view: screen.UNSAFE_getByType(CameraView) };
  }

  it('keeps the screen on', () => {
    renderCamera('video');

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('uses the flash for a photo and the torch for a video', () => {
    expect(renderCamera('photo').view.props).toMatchObject({
      mode: 'picture',
      flash: 'on',
      enableTorch: false,
    });
    expect(renderCamera('video').view.props).toMatchObject({
      mode: 'video',
      flash: 'off',
      enableTorch: true,
    });
  });

  it('takes a photo without a shutter sound', async () => {
    const { handle, view } = renderCamera('photo');

    expect(await handle.takePhoto()).toEqual({ uri: 'file:///photo.jpg', sizeBytes: 9 });
    expect(view.instance.takePictureAsync).toHaveBeenCalledWith({ shutterSound: false });
  });

  it('records H.264 within the limits', async () => {
    const { handle, view } = renderCamera('video');

    await handle.recordVideo({ maxDurationSec: 60, maxSizeBytes: 1000 });

    expect(view.instance.recordAsync).toHaveBeenCalledWith({
      maxDuration: 60,
      maxFileSize: 1000,
      codec: 'avc1',
    });
  });
});

describe('VideoPlayer', () => {
  it('plays only when asked', () => {
    render(<VideoPlayer uri="file:///video.mp4" isPlaying={false} />);
    expect(mockPlayer.play).not.toHaveBeenCalled();

    screen.rerender(<VideoPlayer uri="file:///video.mp4" isPlaying />);

    expect(mockPlayer.play).toHaveBeenCalled();
  });

  it('converts positions between milliseconds and seconds', () => {
    const [ref, onProgress] = [createRef(), jest.fn()];
    render(
      <VideoPlayer ref={ref} uri="file:///video.mp4" isPlaying={false} onProgress={onProgress} />,
    );

    ref.current.seekTo(2500);
    mockListeners.timeUpdate({ currentTime: mockPlayer.currentTime });

    expect(mockPlayer.currentTime).toBe(2.5);
    expect(onProgress).toHaveBeenCalledWith(2500);
  });
});

describe('PhotoFlattener', () => {
  const photo = { uri: 'file:///photo.jpg', sizeBytes: 1, widthPx: 1536, heightPx: 2048 };

  it('lays the photo out at one device pixel for each of its pixels', () => {
    render(<PhotoFlattener photo={photo} />);

    const { width, height } = screen.UNSAFE_getByType(Image).props.style;
    expect([width, height].map(PixelRatio.getPixelSizeForLayoutSize)).toEqual([1536, 2048]);
  });

  it('captures once, after the photo has loaded', async () => {
    const onFlatten = jest.fn();
    captureRef.mockResolvedValue('/9j/');
    render(<PhotoFlattener photo={photo} onFlatten={onFlatten} />);
    expect(captureRef).not.toHaveBeenCalled();

    fireEvent(screen.UNSAFE_getByType(Image), 'load');
    fireEvent(screen.UNSAFE_getByType(Image), 'load');

    await waitFor(() =>
      expect(onFlatten).toHaveBeenCalledWith({ uri: mockFile.uri, sizeBytes: 9 }),
    );
    expect(captureRef).toHaveBeenCalledTimes(1);
    expect(mockFile.write).toHaveBeenCalledWith('/9j/', { encoding: 'base64' });
  });
});
