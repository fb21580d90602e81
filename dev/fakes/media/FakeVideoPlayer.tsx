import type { VideoPlayerProps } from '@/platform/media';
import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';

export function FakeVideoPlayer({
  ref,
  uri,
  isPlaying,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (!isPlaying) {
      videoRef.current?.pause();
      return;
    }
    videoRef.current?.play().catch((error: Error) => {
      // A pause rejects a pending play().
      if (error.name !== 'AbortError') onError(error);
    });
  }, [isPlaying, onError]);

  useImperativeHandle(ref, () => ({
    seekTo(positionMs) {
      if (videoRef.current) videoRef.current.currentTime = positionMs / 1000;
    },
  }));

  return (
    <video
      ref={videoRef}
      src={uri}
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%' }}
      onTimeUpdate={({ currentTarget }) => onProgress(currentTarget.currentTime * 1000)}
      onEnded={onEnd}
      onError={({ currentTarget }) => onError(new Error(currentTarget.error?.message))}
    />
  );
}
