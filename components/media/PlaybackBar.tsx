import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText, Banner, IconButton } from '@/components/ui';
import { colors, fontScaleLimits, radii, sizes, spacing } from '@/constants/theme';
import { useMeasuredSize } from '@/hooks/media/useMeasuredSize';
import type { Playback } from '@/hooks/media/usePlayback';
import { formatClipTime } from '@/services/media/mediaText';

const ACCESSIBILITY_STEP_MS = 5000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const THUMB_SIZE = 16;

interface PlaybackBarProps {
  playback: Playback;
  durationMs: number;
}

export function PlaybackBar({ playback, durationMs }: PlaybackBarProps): ReactElement {
  const [trackSize, measureTrack] = useMeasuredSize();
  const { isPlaying, positionMs } = playback;
  const fraction = durationMs > 0 ? Math.min(1, positionMs / durationMs) : 0;

  function seekWithinVideo(nextPositionMs: number): void {
    playback.seekTo(Math.min(durationMs, Math.max(0, nextPositionMs)));
  }

  function seekToTouch({ x }: { x: number }): void {
    if (trackSize) seekWithinVideo((x / trackSize.width) * durationMs);
  }

  if (playback.hasFailed) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        message="This phone can’t play this video."
        style={styles.failure}
      />
    );
  }
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        variant="selected"
        onPress={playback.togglePlaying}
      />
      <GestureDetector
        gesture={Gesture.Pan()
          .runOnJS(true)
          .minDistance(0)
          .onBegin(seekToTouch)
          .onUpdate(seekToTouch)}
      >
        <View
          accessible
          role="slider"
          aria-label="Video position"
          aria-valuemin={0}
          aria-valuemax={durationMs}
          aria-valuenow={Math.round(positionMs)}
          aria-valuetext={formatClipTime(positionMs)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            seekWithinVideo(
              positionMs + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_MS,
            )
          }
          onLayout={measureTrack}
          style={styles.slider}
        >
          <View style={[styles.track, styles.playedTrack, { flex: fraction }]} />
          <View style={styles.thumb} />
          <View style={[styles.track, { flex: 1 - fraction }]} />
        </View>
      </GestureDetector>
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={fontScaleLimits.chrome}
        align="right"
        style={styles.time}
      >
        {formatClipTime(positionMs)} / {formatClipTime(durationMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  failure: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  slider: { flex: 1, height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  track: { height: spacing.xs, borderRadius: radii.round, backgroundColor: colors.inputBorder },
  playedTrack: { backgroundColor: colors.focus },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.title,
  },
  time: { minWidth: 72 },
});
