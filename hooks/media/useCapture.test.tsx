import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { AppContext } from '@/contexts/AppContext';
import { createQueryClient } from '@/contexts/createQueryClient';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { PlatformViews } from '@/platform/views';

import { useCapture } from './useCapture';

const ORIGINAL = { uri: 'file:///original.heic', sizeBytes: 9 };
const CONVERTED = { uri: 'file:///converted.jpg', sizeBytes: 9, widthPx: 3, heightPx: 4 };

let agency: TestAgency;

beforeEach(() => {
  agency = new TestAgency();
});
afterEach(() => agency.close());

it('deletes a draft that is ready only after its screen has closed', async () => {
  const { platform, services } = await agency.signInPhone(agency.dana);
  const deleteFile = jest.spyOn(platform.media.files, 'deleteFile').mockResolvedValue();
  const queryClient = createQueryClient(services, platform);
  const { result, unmount } = renderHook(() => useCapture(jest.fn(), jest.fn()), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>
        <AppContext value={{ platform, services, views: {} as PlatformViews }}>
          {children}
        </AppContext>
      </QueryClientProvider>
    ),
  });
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
  queryClient
    .getMutationCache()
    .getAll()
    .forEach((mutation) => mutation.destroy());
});
