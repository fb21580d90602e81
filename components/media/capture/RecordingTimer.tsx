import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { fontScaleLimits, radii, spacing, tones } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { MAX_VIDEO_DURATION_SEC } from '@/services/media/limits';
import { formatClipTime } from '@/services/media/mediaText';
import { SECOND_MS } from '@/services/time/durations';

const MAX_DURATION_MS = MAX_VIDEO_DURATION_SEC * SECOND_MS;
const REFRESH_INTERVAL_MS = 250;

export function RecordingTimer({ startedAtMs }: { startedAtMs: number }): ReactElement {
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const elapsed = formatClipTime(Math.min(MAX_DURATION_MS, Math.max(0, nowMs - startedAtMs)));
  const limit = formatClipTime(MAX_DURATION_MS);
  return (
    <View
      accessible
      role="timer"
      aria-label={`Recording, ${elapsed} of ${limit}`}
      style={styles.timer}
    >
      <Icon name="ellipse" size={12} color={tones.danger.onFill} />
      <AppText
        variant="button"
        color={tones.danger.onFill}
        align="center"
        maxFontSizeMultiplier={fontScaleLimits.chrome}
        style={styles.text}
      >
        {elapsed} / {limit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: tones.danger.fill,
  },
  // Poppins has proportional digits, which would change the width every second.
  text: { minWidth: 88 },
});
