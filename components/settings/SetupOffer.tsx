import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SaveFailureBanner } from '@/components/status/SaveFailureBanner';
import {
  AppText,
  BottomSheet,
  Button,
  Card,
  IconTile,
  StatusTag,
  type IconName,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { usePlatform, useServices } from '@/contexts/AppContext';
import { useDeviceStatus, useTracking } from '@/hooks/settings/useDeviceState';
import { usePermissionFixes } from '@/hooks/settings/usePermissionFixes';
import { useSetupOffer } from '@/hooks/settings/useSetupOffer';
import { useCommand } from '@/hooks/useCommand';

import { LOCATION_RATIONALE } from './locationText';

/** Offers notifications and location sharing after a sign-in, before the system asks for either. */
export function SetupOffer(): ReactElement | null {
  const { isDue, dismissOffer } = useSetupOffer();
  const isFocused = useIsFocused();
  return isDue && isFocused ? <SetupSheet onClose={dismissOffer} /> : null;
}

function SetupSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { tracking } = useServices();
  const { backgroundConnection } = usePlatform();
  const { config, status } = useTracking();
  const hasNotifications = useDeviceStatus().notificationPermission === 'granted';
  const fixes = usePermissionFixes();
  const { runCommand, hasFailed } = useCommand();
  const isSharing = status === 'running';
  const isLockedOff = config.lockedByConsole && !config.enabled;
  const isComplete = hasNotifications && (isSharing || isLockedOff);

  function shareLocation(): void {
    if (!config.enabled) runCommand(() => tracking.setEnabled(true));
    else if (status === 'locationServiceOff') fixes.locationService.onPress();
    else fixes.location.onPress();
  }

  return (
    <BottomSheet
      isVisible
      title="Get ready for duty"
      subtitle="You can change both in Settings."
      onClose={onClose}
    >
      <View style={styles.content}>
        <SetupStep
          icon="notifications"
          title="Alerts"
          reason="Orders reach you while the phone is in your pocket, and repeat until you acknowledge."
          isDone={hasNotifications}
          actionLabel="Turn on alerts"
          onPress={fixes.notifications.onPress}
        />
        {!isLockedOff && (
          <SetupStep
            icon="navigate"
            title="Location"
            reason={
              backgroundConnection.isSupported
                ? LOCATION_RATIONALE
                : `${LOCATION_RATIONALE} On iPhone, alerts depend on it too.`
            }
            isDone={isSharing}
            actionLabel="Share my location"
            onPress={shareLocation}
          />
        )}
        {hasFailed && <SaveFailureBanner />}
        <Button
          label={isComplete ? 'Done' : 'Not now'}
          variant={isComplete ? 'primary' : 'secondary'}
          onPress={onClose}
        />
      </View>
    </BottomSheet>
  );
}

interface SetupStepProps {
  icon: IconName;
  title: string;
  reason: string;
  isDone: boolean;
  actionLabel: string;
  onPress: () => void;
}

function SetupStep({
  icon,
  title,
  reason,
  isDone,
  actionLabel,
  onPress,
}: SetupStepProps): ReactElement {
  return (
    <Card style={styles.content}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={isDone ? 'good' : 'info'} />
        <AppText variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
        {isDone && <StatusTag tone="good" icon="checkmark" label="On" />}
      </View>
      <AppText variant="secondary">{reason}</AppText>
      {!isDone && <Button label={actionLabel} size="small" onPress={onPress} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
