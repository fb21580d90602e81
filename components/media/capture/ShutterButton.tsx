import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui';
import { colors, radii, tones } from '@/constants/theme';
import type { MediaType } from '@/services/api/schema';

interface ShutterButtonProps {
  mode: MediaType;
  isRecording: boolean;
  isBusy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton({
  mode,
  isRecording,
  isBusy,
  disabled,
  onPress,
}: ShutterButtonProps): ReactElement {
  const idleLabel = mode === 'photo' ? 'Take photo' : 'Start recording';
  return (
    <Touchable
      aria-label={isRecording ? 'Stop recording' : idleLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : onPress}
      style={styles.ring}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.title} />
      ) : (
        <View
          style={[styles.center, mode === 'video' && styles.video, isRecording && styles.stop]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.title,
    borderRadius: radii.round,
  },
  center: { width: 64, height: 64, borderRadius: radii.round, backgroundColor: colors.title },
  video: { backgroundColor: tones.danger.fill },
  stop: { width: 32, height: 32, borderRadius: radii.tag },
});
