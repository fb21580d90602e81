import * as ExpoHaptics from 'expo-haptics';

import type { CrashReporter } from '../crashReporter';
import type { HapticFeedback, Haptics } from '../haptics';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  send: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export function createHaptics(crashReporter: CrashReporter): Haptics {
  return {
    playFeedback(feedback) {
      FEEDBACK_PLAYERS[feedback]().catch((error: unknown) =>
        crashReporter.reportError(error, 'haptics.playFeedback'),
      );
    },
  };
}
