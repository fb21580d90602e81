import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText, Button, IconTile, type IconName } from '@/components/ui';
import { colors, fontScaleLimits, spacing, tones, type Tone } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';
import { useCommand } from '@/hooks/useCommand';
import { useIsOffline } from '@/hooks/useIsOffline';
import { formatInterval } from '@/services/format';
import { describeHeartRateAlert, HEART_RATE_ALERT_TITLES } from '@/services/heartRate/alertContent';
import { LOW_BATTERY_PCT } from '@/services/tracking/lowBattery';

/** The heart rate alert or the low-battery suggestion. `PromptLayout` positions it. */
export function Prompts(): ReactElement | null {
  const { heartRate, lowBattery } = useServices();
  const { runCommand } = useCommand();
  const alert = useStore(heartRate.store, (state) => state.activeAlert);
  const intervalSec = useStore(lowBattery.store, (state) => state.suggestedIntervalSec);
  const isOffline = useIsOffline();

  if (alert) {
    const delivery = isOffline
      ? 'Offline, so command may not know. Use your radio.'
      : 'Command is being alerted.';
    return (
      <PromptPanel
        icon={alert.kind === 'noSignal' ? 'heart-dislike' : 'heart'}
        tone="danger"
        title={HEART_RATE_ALERT_TITLES[alert.kind]}
        message={`${describeHeartRateAlert(alert)} ${delivery}`}
      >
        <Button
          label="Dismiss"
          variant="secondary"
          size="small"
          maxFontSizeMultiplier={fontScaleLimits.chrome}
          onPress={() => runCommand(() => heartRate.dismissAlert())}
          style={styles.action}
        />
      </PromptPanel>
    );
  }
  if (intervalSec === null) return null;
  return (
    <PromptPanel
      icon="battery-dead"
      tone="attention"
      title={`Battery below ${LOW_BATTERY_PCT}%`}
      message="Sharing your location less often makes it last longer."
    >
      <Button
        label="Not now"
        variant="secondary"
        size="small"
        maxFontSizeMultiplier={fontScaleLimits.chrome}
        onPress={() => lowBattery.dismissSuggestion()}
        style={styles.action}
      />
      <Button
        label={`Use ${formatInterval(intervalSec)}`}
        size="small"
        maxFontSizeMultiplier={fontScaleLimits.chrome}
        onPress={() => runCommand(() => lowBattery.acceptSuggestion())}
        style={styles.action}
      />
    </PromptPanel>
  );
}

interface PromptPanelProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  children: ReactNode;
}

function PromptPanel({ icon, tone, title, message, children }: PromptPanelProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View
      role="alert"
      aria-live="assertive"
      style={[
        styles.panel,
        // The negative margin hides the status bar padding of the screen below.
        { paddingTop: top + spacing.sm, marginBottom: -top, borderColor: tones[tone].fill },
        tone === 'danger' && styles.alarm,
      ]}
    >
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} shape="circle" />
        <View style={styles.text}>
          <AppText
            role="heading"
            variant="cardTitle"
            maxFontSizeMultiplier={fontScaleLimits.chrome}
          >
            {title}
          </AppText>
          <AppText
            variant="secondary"
            color={colors.body}
            maxFontSizeMultiplier={fontScaleLimits.chrome}
          >
            {message}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    zIndex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 2,
    backgroundColor: colors.card,
  },
  alarm: { backgroundColor: colors.alarm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
