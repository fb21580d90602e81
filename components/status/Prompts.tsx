import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText, Button, Card, IconTile, type IconName } from '@/components/ui';
import { colors, shadows, spacing, tones, type Tone } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';
import { useCommand } from '@/hooks/useCommand';
import { formatInterval } from '@/services/format';
import { describeHeartRateAlert, HEART_RATE_ALERT_TITLES } from '@/services/heartRate/alertContent';
import { LOW_BATTERY_PCT } from '@/services/tracking/lowBattery';

/** Floats over any signed-in screen. It is not modal, so orders can still be read and answered. */
export function Prompts(): ReactElement | null {
  const { heartRate, lowBattery } = useServices();
  const { runCommand } = useCommand();
  const alert = useStore(heartRate.store, (state) => state.activeAlert);
  const intervalSec = useStore(lowBattery.store, (state) => state.suggestedIntervalSec);

  if (alert) {
    return (
      <PromptCard
        icon={alert.kind === 'noSignal' ? 'heart-dislike' : 'heart'}
        tone="danger"
        title={HEART_RATE_ALERT_TITLES[alert.kind]}
        message={`${describeHeartRateAlert(alert)} Command is being alerted.`}
      >
        <Button
          label="Dismiss"
          variant="secondary"
          size="small"
          onPress={() => runCommand(() => heartRate.dismissAlert())}
          style={styles.action}
        />
      </PromptCard>
    );
  }
  if (intervalSec === null) return null;
  return (
    <PromptCard
      icon="battery-dead"
      tone="attention"
      title={`Battery below ${LOW_BATTERY_PCT}%`}
      message="Sharing your location less often makes it last longer."
    >
      <Button
        label="Not now"
        variant="secondary"
        size="small"
        onPress={() => lowBattery.dismissSuggestion()}
        style={styles.action}
      />
      <Button
        label={`Use ${formatInterval(intervalSec)}`}
        size="small"
        onPress={() => runCommand(() => lowBattery.acceptSuggestion())}
        style={styles.action}
      />
    </PromptCard>
  );
}

interface PromptCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  children: ReactNode;
}

function PromptCard({ icon, tone, title, message, children }: PromptCardProps): ReactElement {
  const top = useSafeAreaInsets().top + spacing.sm;
  return (
    <Card
      role="alert"
      aria-live="assertive"
      style={[
        styles.card,
        { top, borderColor: tones[tone].fill },
        tone === 'danger' && styles.alarm,
      ]}
    >
      <ScrollView bounces={false} contentContainerStyle={styles.summary}>
        <IconTile icon={icon} tone={tone} size={48} shape="circle" />
        <View style={styles.text}>
          <AppText role="heading" variant="cardTitle">
            {title}
          </AppText>
          <AppText variant="secondary" color={colors.body}>
            {message}
          </AppText>
        </View>
      </ScrollView>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    maxHeight: '60%',
    gap: spacing.md,
    boxShadow: shadows.floating,
  },
  alarm: { backgroundColor: colors.alarm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
