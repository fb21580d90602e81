import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '@/platform/media';

const PROGRESS_INTERVAL_SEC = 0.25;

export function NativeVideoPlayer({
  ref,
  uri,
  isPlaying,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(uri, (createdPlayer) => {
    createdPlayer.timeUpdateEventInterval = PROGRESS_INTERVAL_SEC;
  });

  useEventListener(player, 'timeUpdate', ({ currentTime }) => onProgress(currentTime * 1000));
  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'statusChange', ({ error }) => {
    if (error) onError(new Error(error.message));
  });

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  useImperativeHandle(ref, () => ({
    seekTo(positionMs) {
      player.currentTime = positionMs / 1000;
    },
  }));

  return (
    <VideoView
      player={player}
      style={StyleSheet.absoluteFill}
      contentFit="contain"
      // The system's full-screen player would show the video without its annotation layer.
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      surfaceType="textureView"
    />
  );
}
