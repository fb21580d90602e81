import { useCallback, useEffect, useState } from 'react';

import { usePlatform, useServices } from '@/contexts/AppContext';
import { hasErrorCode } from '@/services/api/ApiError';

import { useRetryOnReconnect } from './useRetryOnReconnect';

export type MediaFileState =
  | { status: 'loading'; fraction: number }
  | { status: 'ready'; uri: string }
  | { status: 'failed'; isGone: boolean };

const INITIAL_STATE: MediaFileState = { status: 'loading', fraction: 0 };

/** Keeps a plaintext copy of the item's file for as long as the component is mounted. */
export function useMediaFile(id: string): { file: MediaFileState; retry: () => void } {
  const { media, tasks } = useServices();
  const { files } = usePlatform().media;
  const [file, setFile] = useState<MediaFileState>(INITIAL_STATE);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number): void =>
      setFile((state) => (state.status === 'loading' ? { status: 'loading', fraction } : state));
    const opening = media
      .getItem(id)
      .then((item) => media.downloads.openFile(item, { signal, onProgress }))
      .then(
        (openedFile) => {
          if (!signal.aborted) setFile({ status: 'ready', uri: openedFile.uri });
          return openedFile;
        },
        (error: unknown) => {
          tasks.reportError(error, 'media.openFile');
          if (!signal.aborted)
            setFile({ status: 'failed', isGone: hasErrorCode(error, 'not_found') });
          return null;
        },
      );
    return () => {
      controller.abort();
      void tasks.run('media.closeFile', async () => {
        const openedFile = await opening;
        if (openedFile) await files.deleteFile(openedFile);
      });
    };
  }, [attemptCount, files, id, media, tasks]);

  const retry = useCallback(() => {
    setFile(INITIAL_STATE);
    setAttemptCount((count) => count + 1);
  }, []);
  useRetryOnReconnect(file.status === 'failed', retry);

  return { file, retry };
}
