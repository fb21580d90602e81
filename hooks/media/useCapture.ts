import { useMutation } from '@tanstack/react-query';
import { type RefObject, useEffect, useRef, useState } from 'react';

import { usePlatform, useServices } from '@/contexts/AppContext';
import type { CameraHandle } from '@/platform/media';
import { BYTES_PER_MB, MAX_SIZE_BYTES, MAX_VIDEO_DURATION_SEC } from '@/services/media/limits';
import { describeMediaError } from '@/services/media/mediaText';
import type { CaptureOrigin, MediaDraft } from '@/services/media/types';

export type CaptureSource = 'photo' | 'video' | 'library';

const RECORDING_LIMITS = {
  maxDurationSec: MAX_VIDEO_DURATION_SEC,
  // The recorder writes the container's index after it reaches its limit.
  maxSizeBytes: MAX_SIZE_BYTES.video - 5 * BYTES_PER_MB,
};

const FAILURE_TEXTS: Record<CaptureSource, string> = {
  photo: 'The photo was not saved. Check that the phone has free space, and try again.',
  video: 'The video was not saved. Check that the phone has free space, and try again.',
  library: 'That item could not be opened. Choose another.',
};

export interface CaptureControl {
  cameraRef: RefObject<CameraHandle | null>;
  /** True from the start of a capture until its draft is ready. */
  isBusy: boolean;
  /** On the server's clock. Null unless a video is being recorded. */
  recordingStartedAtMs: number | null;
  errorText: string | null;
  start(source: CaptureSource): void;
  stopRecording(): void;
}

export function useCapture(getOrigin: () => CaptureOrigin, onDraft: () => void): CaptureControl {
  const { clock, media } = useServices();
  const platform = usePlatform();
  const cameraRef = useRef<CameraHandle>(null);
  const [recordingStartedAtMs, setRecordingStartedAtMs] = useState<number | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function recordVideo(camera: CameraHandle, origin: CaptureOrigin): Promise<MediaDraft> {
    setRecordingStartedAtMs(clock.getTimeMs());
    const file = await camera
      .recordVideo(RECORDING_LIMITS)
      .finally(() => setRecordingStartedAtMs(null));
    // The first fix often arrives during the recording.
    const position = origin.position ?? getOrigin().position;
    return media.drafts.createDraft('video', file, { ...origin, position });
  }

  async function createDraft(source: CaptureSource): Promise<MediaDraft | null> {
    if (source === 'library') {
      const item = await platform.media.pickFromLibrary();
      return item && media.drafts.createLibraryDraft(item);
    }
    const camera = cameraRef.current;
    if (!camera) throw new Error('camera is not mounted');
    const origin = getOrigin();
    platform.haptics.playFeedback('selection');
    if (source === 'video') return recordVideo(camera, origin);
    return media.drafts.createDraft('photo', await camera.takePhoto(), origin);
  }

  const capture = useMutation({
    mutationFn: createDraft,
    async onSuccess(draft) {
      // After Back or a sign-out, no screen will share the draft or delete its plaintext files.
      if (draft && !isMountedRef.current) await media.drafts.discardDraft(draft.id);
    },
    onError: () => platform.haptics.playFeedback('error'),
  });

  return {
    cameraRef,
    isBusy: capture.isPending,
    recordingStartedAtMs,
    errorText: capture.isError
      ? describeMediaError(capture.error, FAILURE_TEXTS[capture.variables])
      : null,
    // A callback of `mutate` is skipped when the user has left the screen meanwhile.
    start: (source) => capture.mutate(source, { onSuccess: (draft) => draft && onDraft() }),
    stopRecording: () => cameraRef.current?.stopRecording(),
  };
}
