import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { AppContext } from '@/contexts/AppContext';
import { createQueryClient } from '@/contexts/createQueryClient';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { PlatformViews } from '@/platform/views';

import { useCapture } from './useCapture';

const ORIGINAL = { uri: 'file:///original.heic', sizeBytes: 9 };
const CONVERTED = { uri: 'file:///converted.jpg', sizeBytes: 9, widthPx: 3, heightPx: 4 };

let agency: TestAgency;
let queryClient: QueryClient;

async function renderCapture() {
  const { platform, services } = await agency.signInPhone(agency.dana);
  queryClient = createQueryClient(services, platform);
  const hook = renderHook(() => useCapture(jest.fn(), jest.fn()), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>
        <AppContext value={{ platform, services, views: {} as PlatformViews }}>
          {children}
        </AppContext>
      </QueryClientProvider>
    ),
  });
  return { ...hook, platform, services };
}

beforeEach(() => {
  agency = new TestAgency();
});

afterEach(() => {
  // A mutation's garbage collection timer would keep the process running.
  for (const mutation of queryClient.getMutationCache().getAll()) mutation.destroy();
  return agency.close();
});

it('limits a recording to 60 s', async () => {
  const { result, unmount } = await renderCapture();
  const recordVideo = jest.fn(() => new Promise<never>(() => undefined));
  result.current.cameraRef.current = {
    recordVideo,
    takePhoto: jest.fn(),
    stopRecording: jest.fn(),
  };

  act(() => result.current.start('video'));

  await waitFor(() => expect(result.current.recordingStartedAtMs).not.toBeNull());
  expect(recordVideo).toHaveBeenCalledWith(expect.objectContaining({ maxDurationSec: 60 }));
  unmount();
});

it('deletes a draft that is ready only after its screen has closed', async () => {
  const { platform, services, result, unmount } = await renderCapture();
  const deleteFile = jest.spyOn(platform.media.files, 'deleteFile').mockResolvedValue();
  platform.media.convertToJpeg = async () => CONVERTED;
  platform.media.pickFromLibrary = async () => ({
    type: 'photo',
    file: ORIGINAL,
    position: null,
    recordedAtMs: null,
  });

  act(() => result.current.start('library'));
  unmount();

  await waitFor(() => expect(deleteFile).toHaveBeenCalledWith(CONVERTED));
  expect(services.media.drafts.getDraft()).toBeNull();
});
