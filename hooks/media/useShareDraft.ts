import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { usePlatform, useServices } from '@/contexts/AppContext';
import type { PhotoFlattenerProps, TemporaryFile } from '@/platform/media';
import type { Unsubscribe } from '@/platform/subscription';
import type { AnnotationShape } from '@/services/api/schema';
import { describeMediaError } from '@/services/media/mediaText';
import type { MediaDraft, ShareRequest } from '@/services/media/types';
import { SECOND_MS } from '@/services/time/durations';

const FAILURE_TEXT = 'Not shared. Check that the phone has free space, and try again.';
/** The screen cannot be left during a share, so a view that never reports must not hold it. */
const FLATTENING_TIMEOUT_MS = 20 * SECOND_MS;

export type ShareOptions = Omit<ShareRequest, 'flattenedPhoto'>;

export interface FlatteningJob extends Pick<PhotoFlattenerProps, 'onFlatten' | 'onError'> {
  shapes: AnnotationShape[];
}

export interface ShareControl {
  share(options: ShareOptions): void;
  isBusy: boolean;
  /** Set once the item is queued. */
  sharedConversationId: string | null;
  errorText: string | null;
  /** While it is set, the screen must render a `PhotoFlattener` for it. */
  flatteningJob: FlatteningJob | null;
}

export function useShareDraft(draft: MediaDraft): ShareControl {
  const { media } = useServices();
  const platform = usePlatform();
  const [flatteningJob, setFlatteningJob] = useState<FlatteningJob | null>(null);

  function flattenPhoto(shapes: AnnotationShape[]): Promise<TemporaryFile> {
    let cancelTimeout: Unsubscribe;
    return new Promise<TemporaryFile>((onFlatten, onError) => {
      const timeoutError = new Error(`photo was not flattened within ${FLATTENING_TIMEOUT_MS} ms`);
      cancelTimeout = platform.clock.setTimer(() => onError(timeoutError), FLATTENING_TIMEOUT_MS);
      setFlatteningJob({ shapes, onFlatten, onError });
    }).finally(() => {
      cancelTimeout();
      setFlatteningJob(null);
    });
  }

  const mutation = useMutation({
    async mutationFn(options: ShareOptions) {
      const needsFlattening = !draft.video && options.shapes.length > 0;
      const flattenedPhoto = needsFlattening ? await flattenPhoto(options.shapes) : null;
      try {
        await media.uploads.shareDraft(draft, { ...options, flattenedPhoto });
      } finally {
        if (flattenedPhoto) await platform.media.files.deleteFile(flattenedPhoto);
      }
    },
    onSuccess: () => platform.haptics.playFeedback('send'),
    onError: () => platform.haptics.playFeedback('error'),
  });

  return {
    share: mutation.mutate,
    isBusy: mutation.isPending || mutation.isSuccess,
    sharedConversationId: mutation.isSuccess ? mutation.variables.conversationId : null,
    errorText: mutation.isError ? describeMediaError(mutation.error, FAILURE_TEXT) : null,
    flatteningJob,
  };
}
