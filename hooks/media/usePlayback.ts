import { type RefObject, useRef, useState } from 'react';

import { useServices } from '@/contexts/AppContext';
import { useIsForeground } from '@/hooks/useIsForeground';
import type { VideoPlayerHandle, VideoPlayerProps } from '@/platform/media';

export interface Playback {
  playerProps: Omit<VideoPlayerProps, 'uri'> & { ref: RefObject<VideoPlayerHandle | null> };
  isPlaying: boolean;
  positionMs: number;
  hasFailed: boolean;
  togglePlaying(): void;
  seekTo(positionMs: number): void;
}

/** Starts paused: sound that the user did not ask for can give away a position. */
export function usePlayback(): Playback {
  const { tasks } = useServices();
  const ref = useRef<VideoPlayerHandle>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionMs, setPositionMs] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  if (!useIsForeground() && isPlaying) setIsPlaying(false);

  function seekTo(nextPositionMs: number): void {
    ref.current?.seekTo(nextPositionMs);
    setPositionMs(nextPositionMs);
  }

  return {
    isPlaying,
    positionMs,
    hasFailed,
    seekTo,
    togglePlaying: () => setIsPlaying(!isPlaying),
    playerProps: {
      ref,
      isPlaying,
      onProgress: setPositionMs,
      onEnd() {
        setIsPlaying(false);
        seekTo(0);
      },
      onError(error) {
        tasks.reportError(error, 'media.playVideo');
        setIsPlaying(false);
        setHasFailed(true);
      },
    },
  };
}
